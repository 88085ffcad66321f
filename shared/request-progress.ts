import { isActive, type Member } from './members';
import type { Answer } from './records/kinds/answers';
import type { DocumentRequest } from './records/kinds/document-requests';

export interface RequestProgress {
  /** The document that each asked member answered with, by member id. */
  fulfilled: Record<string, string>;
  /** Those asked who are still members and have yet to answer. */
  awaitedIds: string[];
  status: 'open' | 'done';
}

type GivenAnswer = Pick<Answer, 'requestId' | 'documentId' | 'createdBy'>;

/** How far each request has come, from the live answers. It is never stored, so it cannot go stale. */
export function withProgress<Request extends Pick<DocumentRequest, 'id' | 'askedIds'>>(
  requests: readonly Request[],
  answers: readonly GivenAnswer[],
  members: readonly Member[],
): (Request & RequestProgress)[] {
  const activeIds = new Set(members.filter(isActive).map(({ id }) => id));
  const given = new Map(
    answers.map(({ requestId, createdBy, documentId }) => [requestId + createdBy, documentId]),
  );
  return requests.map((request) => {
    const fulfilled: RequestProgress['fulfilled'] = {};
    const awaitedIds: string[] = [];
    for (const memberId of request.askedIds) {
      const documentId = given.get(request.id + memberId);
      if (documentId) fulfilled[memberId] = documentId;
      else if (activeIds.has(memberId)) awaitedIds.push(memberId);
    }
    return { ...request, fulfilled, awaitedIds, status: awaitedIds.length > 0 ? 'open' : 'done' };
  });
}
