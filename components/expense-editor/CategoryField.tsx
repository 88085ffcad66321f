import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipChoice } from '@/components/ui/Choice';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { CATEGORY_ICONS } from '@/constants/icons';
import { CATEGORIES, type Category } from '@/shared/records/kinds/expenses';

import type { DraftForm } from './useDraftForm';

interface Props {
  editor: DraftForm;
  onChange(category: Category): void;
}

export function CategoryField({ editor, onChange }: Props): ReactNode {
  const { t } = useTranslation(['expenseEditor', 'common']);
  const value = useWatch({ control: editor.form.control, name: 'category' });
  const [open, setOpen] = useState(false);
  const label = t('category');

  function pick(category: Category): void {
    setOpen(false);
    onChange(category);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={CATEGORY_ICONS[value]}
        text={t(`common:categories.${value}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <ChipChoice
          label={label}
          hideLabel
          options={CATEGORIES.map((category) => ({
            value: category,
            label: t(`common:categories.${category}`),
            icon: CATEGORY_ICONS[category],
          }))}
          value={value}
          onChange={pick}
        />
      </Sheet>
    </>
  );
}
