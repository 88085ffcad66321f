import { z } from 'zod';

import type { MyGroup } from '@/shared/groups';
import type { Member } from '@/shared/members';
import { writeAmount } from '@/shared/money/amount-text';
import { FREQUENCIES, type Frequency, nextDay } from '@/shared/money/recurrence';
import { CATEGORIES, type Category, type Cost } from '@/shared/records/kinds/expenses';
import type { FieldsOf } from '@/shared/records/kinds';

import { type Typed, writePortions } from './portions';
import {
  activeAmong,
  type SplitDraft,
  splitDraftOf,
  startingSplit,
  withoutRemoved,
} from './split-draft';

export interface PayersDraft {
  /** While false, the one member named paid it all. */
  several: boolean;
  memberIds: string[];
  typed: Typed;
}

/** An expense as it stands in the editor: numbers are still the text that was typed. */
export interface ExpenseDraft {
  kind: Cost['kind'];
  title: string;
  /** In `currency`, which may be a foreign one. */
  amount: string;
  currency: string;
  date: string;
  category: Category;
  note: string;
  payers: PayersDraft;
  shares: SplitDraft;
  /** Which of the two texts below turns a foreign amount into the group's currency. */
  convertBy: 'rate' | 'charged';
  rate: string;
  charged: string;
  /** Whether the amounts beside people are in the group's currency, and not in `currency`. */
  inGroupCurrency: Record<'payers' | 'shares', boolean>;
  repeat: { frequency: Frequency | 'never'; endDate: string | null };
}

/** A draft without what changes key by key in every expense. The category follows the title. */
export type DraftChoices = Omit<ExpenseDraft, 'title' | 'category' | 'amount' | 'note'>;

type DraftGroup = Pick<MyGroup, 'currency' | 'defaultSplit' | 'memberId'>;

/** What a link may fill in. Whatever it gets wrong is left as it would be. */
const prefillSchema = z.object({
  title: z.string().catch(''),
  category: z.enum(CATEGORIES).catch('other'),
  note: z.string().catch(''),
  repeat: z.enum([...FREQUENCIES, 'never']).catch('never'),
});

export function newDraft(
  group: DraftGroup,
  members: readonly Member[],
  date: string,
  prefill: object = {},
): ExpenseDraft {
  const { title, category, note, repeat } = prefillSchema.parse(prefill);
  return {
    kind: 'expense',
    title,
    amount: '',
    currency: group.currency,
    date,
    category,
    note,
    payers: { several: false, memberIds: [group.memberId], typed: {} },
    shares: startingSplit(group, members),
    convertBy: 'rate',
    rate: '',
    charged: '',
    inGroupCurrency: { payers: false, shares: false },
    repeat: { frequency: repeat, endDate: null },
  };
}

/** One typed before the group changed its currency opens as a foreign amount that needs a rate. */
export function draftOf(cost: Cost, date: string, groupCurrency: string): ExpenseDraft {
  const { foreign, currency } = cost;
  const paid = foreign ?? cost;
  const conversion = currency === groupCurrency ? foreign : null;
  const isCharged = conversion?.rate === null;
  const several = cost.payers.length > 1;
  const payments = cost.payers.map(({ memberId, paidMinor }) => ({ memberId, value: paidMinor }));
  return {
    kind: cost.kind,
    title: cost.title,
    amount: writeAmount(paid.amountMinor, paid.currency),
    currency: paid.currency,
    date,
    category: cost.category,
    note: cost.note ?? '',
    payers: {
      several,
      memberIds: payments.map(({ memberId }) => memberId),
      typed: several ? writePortions(payments, { currency }) : {},
    },
    shares: splitDraftOf(cost, foreign?.exactShares ? foreign.currency : currency),
    convertBy: isCharged ? 'charged' : 'rate',
    rate: conversion?.rate ?? '',
    charged: isCharged ? writeAmount(cost.amountMinor, currency) : '',
    inGroupCurrency: {
      payers: conversion !== null && several,
      shares: cost.splitMode === 'exact' && conversion?.exactShares === false,
    },
    repeat: { frequency: 'never', endDate: null },
  };
}

/** A new expense like an earlier one, without the people who have left since. */
export function duplicateDraft(
  cost: Cost,
  group: DraftGroup,
  members: readonly Member[],
  date: string,
): ExpenseDraft {
  const draft = draftOf(cost, date, group.currency);
  const payerIds = activeAmong(draft.payers.memberIds, members);
  return {
    ...draft,
    payers: { ...draft.payers, memberIds: payerIds.length > 0 ? payerIds : [group.memberId] },
    shares: withoutRemoved(draft.shares, members),
  };
}

/** The date that a schedule's editor shows: the next one, were it never to end. */
export function upcomingDay(schedule: FieldsOf<'schedules'>): string {
  return nextDay({ ...schedule, endDate: null }, schedule.postedThrough) ?? schedule.startDate;
}

export function scheduleDraft(
  schedule: FieldsOf<'schedules'>,
  groupCurrency: string,
): ExpenseDraft {
  const { frequency, endDate } = schedule;
  return {
    ...draftOf(schedule, upcomingDay(schedule), groupCurrency),
    repeat: { frequency, endDate },
  };
}
