import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormAmount } from '@/components/form/FormAmount';
import { useGroup } from '@/context/GroupContext';
import { formatMoney } from '@/lib/format/money';
import { readsTwoWays } from '@/shared/decimal';

import { type DraftForm, useReading } from './useDraftForm';

export function AmountField({ editor }: { editor: DraftForm }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { currency } = useGroup().group;
  const { form, draft } = editor;
  const reading = useReading(editor);
  const { title, amount: typed } = form.getValues();
  const [isAllThatIsMissing] = useState(title !== '' && typed === '');

  function hint(): string | undefined {
    if (reading.amount.problem || reading.amountMinor === undefined) return undefined;
    const paid = formatMoney(reading.amount.value, draft.currency);
    if (reading.conversion)
      return t('foreign.comesTo', { paid, amount: formatMoney(reading.amountMinor, currency) });
    return readsTwoWays(typed) ? t('readAs', { amount: paid }) : undefined;
  }

  return (
    <FormAmount
      control={form.control}
      name="amount"
      label={t('amount')}
      hint={hint()}
      currency={draft.currency}
      autoFocus={isAllThatIsMissing}
    />
  );
}
