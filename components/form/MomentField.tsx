import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField, TimeField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Stack';
import { dateOf, dayOf } from '@/lib/format/dates';

interface Props {
  dateLabel: string;
  /** Left out, the time is kept but not shown. */
  timeLabel?: string;
  error?: string;
  value: string;
  onChange(instant: string): void;
}

/** An instant, picked as a date and a time on this device's clock. */
export function MomentField({ dateLabel, timeLabel, error, value, onChange }: Props): ReactNode {
  const day = dayOf(new Date(value));
  const time = lightFormat(value, 'HH:mm');
  const pick = (newDay: string, newTime: string): void =>
    onChange(dateOf(`${newDay}T${newTime}`).toISOString());
  return (
    <Column gap="small">
      <Row wrap style={styles.row}>
        <View style={styles.date}>
          <DateField label={dateLabel} value={day} onChange={(picked) => pick(picked, time)} />
        </View>
        {timeLabel && (
          <View style={styles.time}>
            <TimeField label={timeLabel} value={time} onChange={(picked) => pick(day, picked)} />
          </View>
        )}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flexGrow: 4, flexBasis: 136 },
  time: { flexGrow: 1, flexBasis: 130 },
});
