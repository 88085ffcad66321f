import { z } from 'zod';

import { allDistinct, id, title } from '../../fields';
import { LIMITS } from '../../limits';
import { isActive, isGuest, type Member } from '../../members';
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

/** Who starts ticked on a new request: everyone else who can answer and is not excluded. */
export function askedByDefault(members: readonly Member[], senderId: string): string[] {
  return members
    .filter((member) => isActive(member) && !isGuest(member) && !member.excludeFromRequests)
    .flatMap((member) => (member.id === senderId ? [] : member.id));
}
