import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

registerTranslation('en', en);

const MONDAY = 2;

export interface PickerProps {
  mode: 'day' | 'time';
  label: string;
  value: Date;
  /** In time mode, only the hours and minutes count. */
  onPick(value: Date): void;
  onClose(): void;
}

export function PaperPickers({ mode, label, value, onPick, onClose }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const common = { visible: true, locale: 'en', label, onDismiss: onClose };

  function pick({ date }: { date: Date | undefined }): void {
    if (date) onPick(date);
    onClose();
  }

  return mode === 'day' ? (
    <DatePickerModal
      {...common}
      mode="single"
      date={value}
      startYear={1970}
      endYear={2100}
      startWeekOnMonday={Number(firstWeekday) === MONDAY}
      saveLabel={t('actions.done')}
      onConfirm={pick}
    />
  ) : (
    <TimePickerModal
      {...common}
      hours={value.getHours()}
      minutes={value.getMinutes()}
      use24HourClock={uses24hourClock ?? undefined}
      cancelLabel={t('actions.cancel')}
      confirmLabel={t('actions.done')}
      onConfirm={({ hours, minutes }) => pick({ date: new Date(2000, 0, 1, hours, minutes) })}
    />
  );
}
