import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';
import { CurrencyField } from '@/components/money/CurrencyField';
import { ChipChoice, Segmented } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { lastRates } from '@/lib/expense-draft/earlier-expenses';
import { formatMoney } from '@/lib/format/money';
import { readsTwoWays } from '@/shared/decimal';

import { type DraftForm, useReading } from './useDraftForm';

const CONVERSIONS = ['rate', 'charged'] as const;
const MOST_RECENT_CURRENCIES = 4;

/** For a foreign expense, which of its two currencies the amounts beside people are typed in. */
export function PortionCurrency({
  editor: { draft, isForeign, change },
  list,
}: {
  editor: DraftForm;
  list: 'payers' | 'shares';
}): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group } = useGroup();
  const { inGroupCurrency } = draft;
  if (!isForeign) return null;
  return (
    <Segmented
      label={t(`foreign.currencyOf.${list}`)}
      hideLabel
      options={[draft.currency, group.currency].map((currency) => ({
        value: currency,
        label: t('foreign.inCurrency', { currency }),
      }))}
      value={inGroupCurrency[list] ? group.currency : draft.currency}
      onChange={(currency) =>
        change({ inGroupCurrency: { ...inGroupCurrency, [list]: currency === group.currency } })
      }
    />
  );
}

function Conversion({ editor, lastRate }: { editor: DraftForm; lastRate?: string }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { currency } = useGroup().group;
  const { form, draft, change } = editor;
  const reading = useReading(editor);
  const { convertBy } = draft;
  const rate = reading.conversion?.rate;

  function hint(): string | undefined {
    if (convertBy === 'charged') return t('foreign.chargedHint');
    const isLastRate = draft.rate === lastRate;
    if (reading.amountMinor === undefined) return isLastRate ? t('foreign.lastRate') : undefined;
    const amount = formatMoney(reading.amountMinor, currency);
    return t(isLastRate ? 'foreign.countsAtLastRate' : 'foreign.countsAs', { amount });
  }

  return (
    <>
      <Segmented
        label={t('foreign.convertBy')}
        hideLabel
        options={CONVERSIONS.map((value) => ({ value, label: t(`foreign.${value}`) }))}
        value={convertBy}
        onChange={(next) => change({ convertBy: next })}
      />
      <FormText
        key={convertBy}
        control={form.control}
        name={convertBy}
        label={t(`foreign.${convertBy}`)}
        hideLabel
        hint={hint()}
        inputMode="decimal"
        autoComplete="off"
        leading={
          convertBy === 'rate' && (
            <Text color="muted">{t('foreign.oneUnit', { currency: draft.currency })}</Text>
          )
        }
        trailing={<Text color="muted">{currency}</Text>}
      />
      {rate && readsTwoWays(draft.rate) ? (
        <Notice
          tone="muted"
          message={t('foreign.rateReadAs', { rate: Number(rate), other: rate.replace('.', '') })}
        />
      ) : null}
    </>
  );
}

export function ForeignFields({ editor }: { editor: DraftForm }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group } = useGroup();
  const { draft, isForeign, change } = editor;
  const { records } = useRecords('expenses');
  const rates = useMemo(() => lastRates(records), [records]);
  const recent = [group.currency, ...rates.keys()].slice(0, MOST_RECENT_CURRENCIES);

  function pick(currency: string): void {
    if (currency !== draft.currency)
      change({ currency, rate: rates.get(currency) ?? '', charged: '' });
  }

  return (
    <Column gap="small">
      <CurrencyField label={t('foreign.currency')} value={draft.currency} onChange={pick} />
      {rates.size > 0 && (
        <ChipChoice
          label={t('foreign.recent')}
          hideLabel
          options={recent.map((value) => ({ value, label: value }))}
          value={draft.currency}
          onChange={pick}
        />
      )}
      {isForeign && <Conversion editor={editor} lastRate={rates.get(draft.currency)} />}
    </Column>
  );
}
