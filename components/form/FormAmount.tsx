import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TYPE } from '@/constants/typography';
import { writeAmount } from '@/shared/money/amount-text';

import { FormText } from './FormText';

/** A form's main amount, as typed, in large figures beside its currency. */
export function FormAmount<Draft extends FieldValues, Output>({
  currency,
  ...props
}: ComponentProps<typeof FormText<Draft, Output>> & { currency: string }): ReactNode {
  return (
    <FormText
      {...props}
      placeholder={writeAmount(0, currency)}
      inputMode="decimal"
      autoComplete="off"
      trailing={
        <Text variant="strong" color="muted">
          {currency}
        </Text>
      }
      style={styles.amount}
    />
  );
}

const styles = StyleSheet.create({
  amount: {
    fontFamily: TYPE.heading.fontFamily,
    fontSize: TYPE.heading.fontSize,
    fontVariant: ['tabular-nums'],
  },
});
