import { z } from 'zod';

import { allDistinct, id, title } from '../../fields';
import { LIMITS } from '../../limits';
import type { KindRules, Stored } from '../rules';

export const documentRequestSchema = z.object({
  title,
  askedIds: z.array(id).min(1).max(LIMITS.peoplePerGroup).refine(allDistinct, 'namedTwice'),
});

export type DocumentRequest = Stored<typeof documentRequestSchema>;

export const documentRequests: KindRules<typeof documentRequestSchema> = {
  event: 'document-request',
  schema: documentRequestSchema,
  memberIds: ({ askedIds }) => askedIds,
};
