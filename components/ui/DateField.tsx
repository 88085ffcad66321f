import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { dateOf, dayOf, formatDate, formatDay, today } from '@/lib/format/dates';

import { DaySheet } from './DaySheet';
import type { FieldProps } from './Field';
import { IosPickerSheet } from './IosPickerSheet';
import { PickerField } from './PickerField';
import { TimeSheet } from './TimeSheet';

interface Picking {
  mode: 'date' | 'time';
  value: Date;
  /** Only the part that `mode` names counts. */
  onPick(value: Date): void;
}

export interface PickerSheetProps extends Picking {
  title: string;
  onClose(): void;
}

const BROWSER_SHEETS = { date: DaySheet, time: TimeSheet };

/** Opens the system's picker on a phone, and a sheet of the app's own in a browser. */
function FieldWithPicker({
  mode,
  value,
  onPick,
  ...field
}: Picking & Omit<ComponentProps<typeof PickerField>, 'onPress'>): ReactNode {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const PickerSheet = Platform.OS === 'ios' ? IosPickerSheet : BROWSER_SHEETS[mode];

  function open(): void {
    if (Platform.OS !== 'android') return setSheetOpen(true);
    DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onPick(date) });
  }

  return (
    <>
      <PickerField {...field} onPress={open} />
      {isSheetOpen && (
        <PickerSheet
          mode={mode}
          title={field.label}
          value={value}
          onPick={(date) => {
            setSheetOpen(false);
            onPick(date);
          }}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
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
  return (
    <FieldWithPicker
      {...field}
      mode="date"
      icon="calendar-outline"
      text={value ? formatDay(value) : t('dates.none')}
      value={dateOf(value ?? today())}
      onPick={(date) => onChange(dayOf(date))}
      onClear={value ? onClear : undefined}
    />
  );
}

/** `value` is `HH:mm`. */
export function TimeField({
  value,
  onChange,
  ...field
}: FieldProps & { value: string; onChange(time: string): void }): ReactNode {
  // A day on which no clocks change, under the zone's present rules.
  const time = dateOf(`${new Date().getFullYear()}-01-02T${value}`);
  return (
    <FieldWithPicker
      {...field}
      mode="time"
      icon="time-outline"
      text={formatDate(time, 'time')}
      value={time}
      onPick={(date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}
