import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipChoice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useGroup } from '@/context/GroupContext';
import { isFinal } from '@/lib/api/api';
import { dateOf, formatDate } from '@/lib/format/dates';
import { describeError } from '@/lib/format/problems';
import { DATE_ORDERS, type DateOrder, type DateQuestion } from '@/shared/transfer/import';

import type { Rates } from './useRates';

interface DateProps {
  question: DateQuestion;
  value: DateOrder | undefined;
  onChange(order: DateOrder): void;
  showProblem: boolean;
}

export function DateOrderSection({ question, value, onChange, showProblem }: DateProps): ReactNode {
  const { t } = useTranslation('transfer');
  return (
    <Section title={t('dates.title')}>
      <ChipChoice
        label={t('dates.question', { text: question.text })}
        hint={t('dates.hint')}
        error={showProblem && !value ? t('dates.required') : undefined}
        value={value}
        onChange={onChange}
        options={DATE_ORDERS.map((order) => ({
          value: order,
          label: formatDate(dateOf(question[order]), 'dayWithYear'),
        }))}
      />
    </Section>
  );
}

export function RatesSection({
  rates,
  showProblems,
}: {
  rates: Rates;
  showProblems: boolean;
}): ReactNode {
  const { t } = useTranslation(['transfer', 'common']);
  const { group } = useGroup();
  const retry = { label: t('common:actions.retry'), onPress: rates.retry };
  return (
    <Section title={t('rates.title')}>
      <Text variant="meta" color="muted">
        {t('rates.hint', { currency: group.currency })}
      </Text>
      {rates.fields.map(({ currency, text, problem }) => (
        <TextField
          key={currency}
          label={t('rates.label', { from: currency, to: group.currency })}
          value={text}
          onChangeText={(next) => rates.type(currency, next)}
          error={showProblems ? problem : undefined}
          inputMode="decimal"
          trailing={<Text color="muted">{group.currency}</Text>}
        />
      ))}
      {rates.error && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={describeError(rates.error)}
          action={isFinal(rates.error) ? undefined : retry}
        />
      )}
    </Section>
  );
}
