import { z } from 'zod';

import { Refusal } from '../../errors';
import { id, optional } from '../../fields';
import { ownRecordId } from '../own-record-id';
import type { KindRules, Stored } from '../rules';
import type { DocumentRequest } from './document-requests';

/**
 * One member's answer to one document request. The member is `createdBy`, and the id is
 * `ownRecordId`. Without a document it counts as not given.
 */
export const answerSchema = z.object({ requestId: id, documentId: optional(id) });

export type Answer = Stored<typeof answerSchema>;

export const answers: KindRules<typeof answerSchema> = {
  event: 'answer',
  schema: answerSchema,
  links: {
    // Undoing a request's deletion brings its answers back.
    requestId: { kind: 'document-requests', onDelete: 'keep' },
    documentId: { kind: 'documents', onDelete: 'unlink' },
  },
  check(answer, { actorId, linked }) {
    if (answer.id !== ownRecordId(answer.requestId, actorId))
      throw new Refusal('not_your_answer', { id: ownRecordId(answer.requestId, actorId) });
    const request = linked.requestId as DocumentRequest;
    if (request.deleted) throw new Refusal('link_deleted');
    if (!request.askedIds.includes(actorId)) throw new Refusal('not_asked');
  },
};
