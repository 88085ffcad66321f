import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipChoice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { CATEGORY_ICONS, type IconName } from '@/constants/icons';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';
import { formatMonth } from '@/lib/format/dates';
import { monthOf } from '@/shared/money/timeline';
import { CATEGORIES, type Category } from '@/shared/records/kinds/expenses';

interface FilterProps<Value> {
  /** Undefined lets everything through. */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

interface Props<Value> extends FilterProps<Value> {
  name: 'person' | 'category' | 'month';
  icon: IconName;
  values: readonly Value[];
  labelOf(value: Value): string;
}

const ANY = 'any';

function FilterChip<Value extends string>({
  name,
  icon,
  values,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const [open, setOpen] = useState(false);
  const label = t(`filters.${name}.label`);
  const anyLabel = t(`filters.${name}.any`);
  return (
    <>
      <Chip
        icon={icon}
        label={value ? labelOf(value) : label}
        spokenLabel={t('common:labelAndValue', { label, value: value ? labelOf(value) : anyLabel })}
        selected={value !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <Sheet visible title={label} onClose={() => setOpen(false)}>
          <ChipChoice<string>
            label={label}
            hideLabel
            options={[
              { value: ANY, label: anyLabel },
              ...values.map((option) => ({ value: option, label: labelOf(option) })),
            ]}
            value={value ?? ANY}
            onChange={(picked) => {
              setOpen(false);
              onChange(values.find((option) => option === picked));
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function PersonFilter(props: FilterProps<string>): ReactNode {
  const { members, nameOrYou } = useGroup();
  const ids = members.map(({ id }) => id);
  return (
    <FilterChip {...props} name="person" icon="person-outline" values={ids} labelOf={nameOrYou} />
  );
}

export function CategoryFilter(props: FilterProps<Category>): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChip
      {...props}
      name="category"
      icon={CATEGORY_ICONS[props.value ?? 'other']}
      values={CATEGORIES}
      labelOf={(category) => t(`categories.${category}`)}
    />
  );
}

export function MonthFilter(props: FilterProps<string>): ReactNode {
  const { timeline } = useLedger();
  const months = useMemo(() => [...new Set(timeline().map(monthOf))], [timeline]);
  return (
    <FilterChip
      {...props}
      name="month"
      icon="calendar-outline"
      values={months}
      labelOf={formatMonth}
    />
  );
}
