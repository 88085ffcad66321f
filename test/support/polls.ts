import { randomUUID } from 'node:crypto';

import type { Seat } from '@/dev/person';
import type { InputOf } from '@/shared/records/kinds';
import type { Poll } from '@/shared/records/kinds/polls';
import { ownRecordId } from '@/shared/records/own-record-id';

export const optionsNamed = (...labels: string[]) =>
  labels.map((label) => ({ id: randomUUID(), label }));

export function askPoll(seat: Seat, fields: Partial<InputOf<'polls'>> = {}) {
  return seat.put('polls', {
    question: 'Dinner?',
    options: optionsNamed('Pizza', 'Sushi', 'Tacos'),
    ...fields,
  });
}

/** Votes for the options at these indexes. */
export function vote(seat: Seat, poll: Poll, indexes: number[], fields = {}) {
  const optionIds = indexes.map((index) => poll.options[index].id);
  return seat.put(
    'votes',
    { pollId: poll.id, optionIds, ...fields },
    ownRecordId(poll.id, seat.id),
  );
}
