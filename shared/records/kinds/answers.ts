import { z } from 'zod';

import { id } from '../../fields';
import type { KindRules, Stored } from '../rules';

/** One member's answer to one document request. The member is `createdBy`. */
export const answerSchema = z.object({ requestId: id, documentId: id });

export type Answer = Stored<typeof answerSchema>;

export const answers: KindRules<typeof answerSchema> = {
  event: 'answer',
  schema: answerSchema,
  links: {
    requestId: { kind: 'document-requests', onDelete: 'delete' },
    documentId: { kind: 'documents', onDelete: 'delete' },
  },
};
