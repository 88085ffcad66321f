import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormText } from '@/components/form/FormText';
import { Text } from '@/components/ui/Text';
import { TYPE } from '@/constants/typography';
import { useGroup } from '@/context/GroupContext';
import { formatMoney } from '@/lib/format/money';
import { writeAmount } from '@/shared/money/amount-text';

import type { DraftForm } from './useDraftForm';

// A mark before three last digits groups thousands in some currencies and begins decimals in others.
const READS_TWO_WAYS = /^\D*\d+[.,]\d{3}\D*$/;

export function AmountField({ editor }: { editor: DraftForm }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { currency } = useGroup().group;
  const { form, draft, reading } = editor;
  const [isAllThatIsMissing] = useState(draft.title !== '' && draft.amount === '');

  function hint(): string | undefined {
    if (reading.amount.problem || reading.amountMinor === undefined) return undefined;
    const paid = formatMoney(reading.amount.value, draft.currency);
    if (reading.conversion)
      return t('foreign.comesTo', { paid, amount: formatMoney(reading.amountMinor, currency) });
    return READS_TWO_WAYS.test(draft.amount) ? t('readAs', { amount: paid }) : undefined;
  }

  return (
    <FormText
      control={form.control}
      name="amount"
      label={t('amount')}
      hint={hint()}
      placeholder={writeAmount(0, draft.currency)}
      inputMode="decimal"
      autoComplete="off"
      autoFocus={isAllThatIsMissing}
      trailing={
        <Text variant="strong" color="muted">
          {draft.currency}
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
