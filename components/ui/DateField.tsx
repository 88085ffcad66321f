import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { lazyHook } from '@/hooks/useLazy';
import { dateOf, dayOf, formatDate, formatDay, today } from '@/lib/format/dates';

import type { FieldProps } from './Field';
import type { PickerProps } from './PaperPickers';
import { PickerField } from './PickerField';

const usePickers = lazyHook(() => import('./PaperPickers'));

/** A date or time picker. Its code is fetched when a form shows it, ahead of any loss of signal. */
export function Picker({ visible, ...props }: PickerProps & { visible: boolean }): ReactNode {
  const { part } = usePickers();
  return visible && part && <part.PaperPickers {...props} />;
}

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string | null | undefined;
  onChange(day: string): void;
  /** Makes the date optional. */
  onClear?(): void;
}

export function DateField({ value, onChange, onClear, ...field }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        text={value ? formatDay(value) : t('dates.none')}
        onPress={() => setOpen(true)}
        onClear={value ? onClear : undefined}
      />
      <Picker
        mode="day"
        visible={open}
        label={field.label}
        value={dateOf(value ?? today())}
        onPick={(date) => onChange(dayOf(date))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** `value` is `HH:mm`. */
export function TimeField({
  value,
  onChange,
  ...field
}: FieldProps & { value: string; onChange(time: string): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const time = dateOf(`2000-01-01T${value}`);
  return (
    <>
      <PickerField
        {...field}
        icon="time-outline"
        text={formatDate(time, 'time')}
        onPress={() => setOpen(true)}
      />
      <Picker
        mode="time"
        visible={open}
        label={field.label}
        value={time}
        onPick={(date) => onChange(lightFormat(date, 'HH:mm'))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
