import { z } from 'zod';

import { addIssue, type FieldIssue, fieldIssues } from '@/shared/issues';
import { isActive, type Member } from '@/shared/members';
import { type Recurrence, recurrenceSchema } from '@/shared/money/recurrence';
import { splitAmount } from '@/shared/money/split';
import type { FieldsOf } from '@/shared/records/kinds';
import { type Cost, costFields, expenseSchema } from '@/shared/records/kinds/expenses';

import { type DraftChoices, type ExpenseDraft, upcomingDay } from './draft';
import type { Portions, Problem } from './portions';
import { type DraftReading, readDraft } from './read-draft';

export interface DraftSetting {
  currency: string;
  members: readonly Member[];
  /** Those whom the stored expense names. It may keep them after they have left. */
  keptIds?: readonly string[];
  /** The repeating expense being edited. */
  schedule?: FieldsOf<'schedules'>;
}

const checkedDraft = expenseSchema.safeExtend({ repeat: recurrenceSchema.nullable() });
export type CheckedDraft = z.output<typeof checkedDraft>;

const textFields = costFields.pick({ title: true, note: true });

function someoneGone(
  { entries }: Portions,
  draft: ExpenseDraft,
  { members, keptIds = [] }: DraftSetting,
): Problem | undefined {
  const gone = members.find(
    (member) =>
      !isActive(member) &&
      entries.some(({ memberId }) => memberId === member.id) &&
      (draft.repeat.frequency !== 'never' || !keptIds.includes(member.id)),
  );
  return gone && { code: 'hasLeft', params: { memberId: gone.id } };
}

function alreadyPosted({ date }: ExpenseDraft, { schedule }: DraftSetting): Problem | undefined {
  const day = schedule?.postedThrough;
  return day && date <= day ? { code: 'alreadyPosted', params: { day } } : undefined;
}

/** What keeps a draft from being put to the expense's own rules. */
function draftIssues(
  draft: ExpenseDraft,
  { amount, conversion, payers, shares }: DraftReading,
  setting: DraftSetting,
): FieldIssue[] {
  // Payments may be typed in a foreign currency, which the expense's rules never see.
  const payersSum = payers.left ? { code: 'payersSum', params: {} } : undefined;
  return Object.entries({
    amount: amount.problem,
    [draft.convertBy]: conversion?.problem,
    payers: payers.problem ?? payersSum ?? someoneGone(payers, draft, setting),
    shares: shares.problem ?? someoneGone(shares, draft, setting),
    date: alreadyPosted(draft, setting),
  }).flatMap(([path, problem]) => (problem ? [{ path, ...problem }] : []));
}

/** Payments typed in a foreign currency divide the converted amount in the same proportions. */
function payersOf(
  { payers, amountMinor = 0 }: DraftReading,
  members: readonly Member[],
): Cost['payers'] {
  const parts = splitAmount({ amountMinor, splitMode: 'shares', shares: payers.entries }, members);
  return payers.entries.flatMap(({ memberId }) => {
    const paidMinor = parts.find((part) => part.memberId === memberId)?.owedMinor;
    return paidMinor ? [{ memberId, paidMinor }] : [];
  });
}

/** A schedule whose rhythm is untouched keeps its start, so the 31st survives an edit in February. */
export function recurrenceOf(
  { date, repeat: { frequency, endDate } }: DraftChoices,
  schedule?: FieldsOf<'schedules'>,
): Recurrence | null {
  if (frequency === 'never') return null;
  const keepsRhythm = schedule?.frequency === frequency && upcomingDay(schedule) === date;
  return { frequency, endDate, startDate: keepsRhythm ? schedule.startDate : date };
}

function fieldsOf(draft: ExpenseDraft, reading: DraftReading, setting: DraftSetting): unknown {
  const { kind, title, date, category, note, shares } = draft;
  return {
    kind,
    title,
    date,
    category,
    note: note.trim() === '' ? null : note,
    amountMinor: reading.amountMinor,
    currency: setting.currency,
    payers: payersOf(reading, setting.members),
    splitMode: shares.mode,
    shares: reading.shares.entries,
    foreign: reading.conversion && {
      currency: draft.currency,
      amountMinor: reading.amount.value,
      rate: reading.conversion.rate,
      exactShares: shares.mode === 'exact' && !draft.inGroupCurrency.shares,
    },
    repeat: recurrenceOf(draft, setting.schedule),
  };
}

/** Reads a draft, then holds it to the same rules as the server does. */
export function draftSchema(setting: DraftSetting): z.ZodType<CheckedDraft, ExpenseDraft> {
  return z
    .custom<ExpenseDraft>()
    .transform((draft, context) => {
      const reading = readDraft(draft, setting.currency, setting.members);
      const issues = draftIssues(draft, reading, setting);
      if (issues.length === 0) return fieldsOf(draft, reading, setting);

      // The pipe stops here, and one Save should still mark every field that is wrong.
      const { error } = textFields.safeParse(draft);
      for (const { path, code, params } of [...(error ? fieldIssues(error) : []), ...issues])
        addIssue(context, path, code, params);
      return z.NEVER;
    })
    .pipe(checkedDraft);
}
