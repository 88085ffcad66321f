import { z } from 'zod';

import { id } from '../../fields';
import type { KindRules, Stored } from '../rules';

/** One member's choice in one poll. The voter is `createdBy`. */
export const voteSchema = z.object({ pollId: id, optionIds: z.array(id).max(10) });

export type Vote = Stored<typeof voteSchema>;

export const votes: KindRules<typeof voteSchema> = {
  event: 'vote',
  schema: voteSchema,
  links: { pollId: { kind: 'polls', onDelete: 'delete' } },
};
