import { set } from 'date-fns/set';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/lib/format/dates';

import { Button } from './Button';
import type { PickerSheetProps } from './DateField';
import { Segmented } from './Choice';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HALVES = ['am', 'pm'] as const;
const NOON = 12;

const series = (length: number, first: number, step = 1): number[] =>
  Array.from({ length }, (_, index) => first + index * step);

interface GridProps {
  label: string;
  numbers: number[];
  textOf(number: number): string;
  value: number;
  onChange(number: number): void;
}

function NumberGrid({ label, numbers, textOf, value, onChange }: GridProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => {
          const selected = number === value;
          const backgroundColor = colors[selected ? 'secondary' : 'inset'];
          return (
            <Touchable
              key={number}
              role="radio"
              label={textOf(number)}
              aria-checked={selected}
              onPress={() => onChange(number)}
              style={styles.cell}
            >
              <View style={[styles.key, { backgroundColor }]}>
                <Text
                  variant="label"
                  color={selected ? 'onFill' : 'text'}
                  maxFontSizeMultiplier={1.3}
                >
                  {textOf(number)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

export function TimeSheet({ title, value, onPick, onClose }: PickerSheetProps): ReactNode {
  const { t } = useTranslation(['controls', 'common']);
  const [time, setTime] = useState(value);
  const [hour, minute] = [time.getHours(), time.getMinutes()];
  const is24Hour = formatDate(set(value, { hours: 23, minutes: 0 }), 'time').includes('23');
  const halfStart = hour < NOON ? 0 : NOON;
  const change = (hours: number, minutes = minute): void => setTime(set(value, { hours, minutes }));

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Row spread>
        <IconButton
          icon="remove"
          label={t('time.earlier')}
          onPress={() => change(hour, minute - 1)}
        />
        <Text aria-live="polite" variant="title" figures maxFontSizeMultiplier={1}>
          {formatDate(time, 'time')}
        </Text>
        <IconButton icon="add" label={t('time.later')} onPress={() => change(hour, minute + 1)} />
      </Row>
      {!is24Hour && (
        <Segmented
          label={t('time.halfOfDay')}
          hideLabel
          options={HALVES.map((half) => ({ value: half, label: t(`time.${half}`) }))}
          value={halfStart === 0 ? 'am' : 'pm'}
          onChange={(half) => change((hour % NOON) + (half === 'am' ? 0 : NOON))}
        />
      )}
      <NumberGrid
        label={t('time.hour')}
        numbers={is24Hour ? series(24, 0) : series(12, halfStart)}
        textOf={(number) => String(is24Hour ? number : number % NOON || NOON)}
        value={hour}
        onChange={change}
      />
      <NumberGrid
        label={t('time.minute')}
        numbers={series(12, 0, 5)}
        textOf={(number) => `:${String(number).padStart(2, '0')}`}
        value={minute}
        onChange={(number) => change(hour, number)}
      />
      <Button label={t('common:actions.done')} onPress={() => onPick(time)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.hair },
  cell: { width: '16.66%', height: TOUCH_SIZE, padding: SPACE.hair },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
