import { z } from 'zod';

import { id, instant, optional, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const POLL_STATUSES = ['open', 'closed'] as const;

export const pollSchema = z.object({
  question: title,
  options: z
    .array(z.object({ id, label: title }))
    .min(2)
    .max(10),
  multi: z.boolean().default(false),
  closesAt: optional(instant),
  status: z.enum(POLL_STATUSES).default('open'),
});

export type Poll = Stored<typeof pollSchema>;

export const polls: KindRules<typeof pollSchema> = { event: 'poll', schema: pollSchema };
