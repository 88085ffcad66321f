import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { positionBetween } from '@/shared/positions';
import type { InputOf } from '@/shared/records/kinds';
import type { Category } from '@/shared/records/kinds/expenses';
import { ownRecordId } from '@/shared/records/own-record-id';

import type { Seat } from '../person';

type Split = Pick<InputOf<'expenses'>, 'splitMode' | 'shares'>;

export type Spending = [
  daysAgo: number,
  payer: Seat,
  title: string,
  category: Category,
  amountMinor: number,
  more?: Partial<InputOf<'expenses'>>,
];

export function positionAt(index: number): number {
  return positionBetween(0, undefined, index);
}

export function dayIn(days: number, from = new Date()): string {
  return lightFormat(addDays(from, days), 'yyyy-MM-dd');
}

/** A time of day on this machine, such as `19:30`, some days from now. */
export function timeIn(days: number, time: string): string {
  return new Date(`${dayIn(days)}T${time}`).toISOString();
}

export function split(
  splitMode: Split['splitMode'],
  people: readonly { id: string }[],
  values: readonly number[],
): Split {
  return {
    splitMode,
    shares: people.map(({ id }, index) => ({ memberId: id, value: values[index] })),
  };
}

export async function spend(
  among: readonly { id: string }[],
  rows: Spending[],
  usualSplit?: Split,
): Promise<void> {
  for (const [daysAgo, payer, title, category, amountMinor, more] of rows) {
    await payer.pay(amountMinor, among, {
      title,
      category,
      date: dayIn(-daysAgo),
      ...usualSplit,
      ...more,
    });
  }
}

export async function listShopping(seat: Seat, items: InputOf<'shopping'>[]): Promise<void> {
  for (const [index, item] of items.entries())
    await seat.put('shopping', { ...item, position: positionAt(index) });
}

/** `voters` holds each option's label, and who chose it. */
export async function holdPoll(
  seat: Seat,
  poll: Omit<InputOf<'polls'>, 'options'>,
  voters: Record<string, Seat[]>,
): Promise<void> {
  const options = Object.keys(voters).map((label) => ({ id: randomUUID(), label }));
  const { id: pollId } = await seat.put('polls', { ...poll, options });
  for (const { id, label } of options) {
    for (const voter of voters[label] ?? [])
      await voter.put('votes', { pollId, optionIds: [id] }, ownRecordId(pollId, voter.id));
  }
}
