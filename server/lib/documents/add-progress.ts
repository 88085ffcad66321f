import { inArray } from 'drizzle-orm';

import { listMembers } from '@/server/db/group-sql';
import { answers } from '@/server/db/schema/documents';
import type { Services } from '@/server/services';
import type { DocumentRequest } from '@/shared/records/kinds/document-requests';
import type { Envelope } from '@/shared/records/rules';
import { withProgress } from '@/shared/request-progress';

import { selectRecords } from '../records/read-records';

/** Gives document requests their `fulfilled` and `status`, as they stand when the reply is made. */
export async function addProgress(
  { db, pool }: Services,
  groupId: string,
  requests: Envelope[],
): Promise<Envelope[]> {
  const ids = requests.map(({ id }) => id);
  if (ids.length === 0) return [];
  const [given, members] = await Promise.all([
    selectRecords(db, groupId, 'answers', inArray(answers.requestId, ids)),
    listMembers(pool, groupId),
  ]);
  return withProgress(requests as DocumentRequest[], given, members);
}
