import { addMonths } from 'date-fns/addMonths';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { dateOf, dayOf, today } from '@/lib/format/dates';

import { Button } from './Button';
import type { PickerSheetProps } from './DateField';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';
import { Row } from './Stack';

export function DaySheet({ title, value, onPick, onClose }: PickerSheetProps): ReactNode {
  const { t } = useTranslation(['controls', 'common']);
  const [month, setMonth] = useState(value);
  const turn = (months: number): void => setMonth(addMonths(month, months));
  const pick = (day: string): void => onPick(dateOf(day));

  function yearButton(years: number): ReactNode {
    const year = String(month.getFullYear() + years);
    return (
      <Button
        label={year}
        spokenLabel={t('date.showYear', { year })}
        look="plain"
        tone="muted"
        compact
        onPress={() => turn(years * 12)}
      />
    );
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <View style={styles.grid}>
        <MonthGrid
          month={month}
          today={today()}
          selected={dayOf(value)}
          onTurn={turn}
          onSelect={pick}
        />
      </View>
      <Row spread style={styles.jumps}>
        {yearButton(-1)}
        <Button
          label={t('common:dates.today')}
          look="tinted"
          compact
          onPress={() => pick(today())}
        />
        {yearButton(1)}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall as a month of six weeks, so the arrows stay under the thumb.
  grid: { minHeight: TOUCH_SIZE * 7 + SPACE.section, marginHorizontal: -SPACE.inside },
  jumps: { marginHorizontal: -SPACE.between },
});
