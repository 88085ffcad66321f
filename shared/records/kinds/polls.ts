import { NIL, v5 } from 'uuid';
import { z } from 'zod';

import { Refusal } from '../../errors';
import { allDistinct, id, instant, optional, title } from '../../fields';
import { addIssue } from '../../issues';
import type { KindRules, Stored } from '../rules';

export const POLL_STATUSES = ['open', 'closed'] as const;
export const FEWEST_OPTIONS = 2;
export const MOST_OPTIONS = 10;

// An id that is left out follows from the label, so the same poll sent again keeps its votes.
const optionSchema = z
  .object({ id: id.optional(), label: title })
  .transform((option) => ({ id: option.id ?? v5(option.label, NIL), label: option.label }));

const options = z
  .array(optionSchema)
  .min(FEWEST_OPTIONS)
  .max(MOST_OPTIONS, { abort: true })
  .refine((list) => allDistinct(list.map((option) => option.id)), 'optionTwice')
  .superRefine((list, context) => {
    const labels = list.map(({ label }) => label.toLowerCase());
    labels.forEach((label, index) => {
      if (labels.indexOf(label) < index) addIssue(context, `${index}.label`, 'optionTwice');
    });
  });

export const pollSchema = z.object({
  question: title,
  options,
  multi: z.boolean().default(false),
  closesAt: optional(instant),
  status: z.enum(POLL_STATUSES).default('open'),
});

export type Poll = Stored<typeof pollSchema>;
export type PollOption = Poll['options'][number];

type Choices = Pick<Poll, 'options' | 'multi'>;

export function isClosed({ status, closesAt }: Poll, now: string): boolean {
  return status === 'closed' || (closesAt !== null && closesAt <= now);
}

/**
 * The options that an edit must give new ids, because their votes would say something that the
 * voters did not: a reworded one, or all of them once several choices are no longer allowed.
 */
export function optionsToRenew(before: Choices, after: Choices): PollOption[] {
  const narrowed = before.multi && !after.multi;
  return after.options.filter((option) =>
    before.options.some((old) => old.id === option.id && (narrowed || old.label !== option.label)),
  );
}

export const polls: KindRules<typeof pollSchema> = {
  event: 'poll',
  schema: pollSchema,
  check(poll, { previous }) {
    if (previous && optionsToRenew(previous, poll).length > 0) throw new Refusal('option_changed');
  },
};
