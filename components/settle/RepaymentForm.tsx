import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmount } from '@/components/form/FormAmount';
import { RecordEditor } from '@/components/form/RecordEditor';
import { MemberPicker } from '@/components/group/MemberPicker';
import { RecordHistory } from '@/components/history/RecordHistory';
import { DateField } from '@/components/ui/DateField';
import { useGroup } from '@/context/GroupContext';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Editing } from '@/hooks/useEditing';
import { useLedger } from '@/hooks/useLedger';
import { today } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import { readsTwoWays } from '@/shared/decimal';
import { isActive } from '@/shared/members';
import { readAmount, writeAmount } from '@/shared/money/amount-text';

import { type Leaver, type RepaymentDraft, repaymentDraftSchema } from './repayment-draft';
import { RepaymentPreview } from './RepaymentPreview';

/** The repayment being edited, or else the suggestion in the address, or else one from me. */
function useFirstDraft({ initial }: Editing<'repayments'>): RepaymentDraft {
  const { group, myId, activeMembers, memberById } = useGroup();
  const suggested = useLocalSearchParams<{ fromId?: string; toId?: string; amount?: string }>();
  if (initial) {
    const { fromId, toId, amountMinor, currency, date } = initial;
    const amount = currency === group.currency ? writeAmount(amountMinor, currency) : '';
    return { fromId, toId, amount, date };
  }
  const others = activeMembers.filter(({ id }) => id !== myId);
  const onlyOther = others.length === 1 ? others[0] : undefined;
  return {
    fromId: memberById(suggested.fromId ?? null)?.id ?? myId,
    toId: (memberById(suggested.toId ?? null) ?? onlyOther)?.id ?? '',
    amount: String(suggested.amount ?? ''),
    date: today(),
  };
}

function useLeavers({ record }: Editing<'repayments'>): Leaver[] {
  const { members, nameOf } = useGroup();
  const { balanceOf } = useLedger();
  return members
    .filter((member) => !isActive(member) && ![record?.fromId, record?.toId].includes(member.id))
    .map(({ id }) => ({ memberId: id, name: nameOf(id), balanceMinor: balanceOf(id) }));
}

const SIDES = ['fromId', 'toId'] as const;

export function RepaymentForm({ editing }: { editing: Editing<'repayments'> }): ReactNode {
  const { t } = useTranslation(['ledger', 'expenseEditor']);
  const { currency } = useGroup().group;
  const firstDraft = useFirstDraft(editing);
  const form = useCheckedForm(repaymentDraftSchema(currency, useLeavers(editing)), firstDraft);
  const { control } = form;
  const draft = { ...firstDraft, ...useWatch({ control }) };
  const { isDirty } = useFormState({ control });
  // Writing an untouched one would undo someone else's edit, and could reshuffle the settle plan.
  const isUntouched = editing.record !== undefined && !editing.reopened && !isDirty;

  function amountHint(): string | undefined {
    const { value } = readAmount(draft.amount, currency);
    if (value && draft.amount !== firstDraft.amount && readsTwoWays(draft.amount))
      return t('expenseEditor:readAs', { amount: formatMoney(value, currency) });
    return editing.record ? undefined : t('repayment.partHint');
  }

  return (
    <RecordEditor
      title={t(editing.record ? 'repayment.editTitle' : 'repayment.newTitle')}
      editing={editing}
      form={form}
      onSave={async (repayment) => isUntouched || editing.save(repayment)}
    >
      {SIDES.map((side) => (
        <Controller
          key={side}
          control={control}
          name={side}
          rules={{ deps: [...SIDES, 'amount'] }}
          render={({ field, fieldState }) => (
            <MemberPicker
              label={t(`repayment.${side}`)}
              oneLine
              selectedIds={[field.value]}
              onPick={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <FormAmount
        control={control}
        name="amount"
        label={t('fields.amount')}
        hint={amountHint()}
        currency={currency}
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('fields.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <RepaymentPreview id={editing.id} draft={draft} />
      {editing.record && <RecordHistory record={editing.record} />}
    </RecordEditor>
  );
}
