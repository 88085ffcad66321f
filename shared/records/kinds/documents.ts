import { z } from 'zod';

import { Refusal } from '../../errors';
import { id, optional, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const DOCUMENT_KINDS = ['ticket', 'reservation', 'other'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const documentSchema = z.object({
  title,
  kind: z.enum(DOCUMENT_KINDS).default('other'),
  eventId: optional(id),
  expenseId: optional(id),
});

/** Only the server sets these, from the upload. */
interface Derived {
  fileRef: string;
  mime: string;
  sizeBytes: number;
  uploadedBy: string;
}

export type GroupDocument = Stored<typeof documentSchema, Derived>;

export const documents: KindRules<typeof documentSchema, Derived> = {
  event: 'document',
  schema: documentSchema,
  links: {
    eventId: { kind: 'events', onDelete: 'unlink' },
    // A deleted expense can be restored, and its receipt comes back with it.
    expenseId: { kind: 'expenses', onDelete: 'keep' },
  },
  derive: (_fields, { previous, actorId }) => ({
    fileRef: previous?.fileRef ?? '',
    mime: previous?.mime ?? '',
    sizeBytes: previous?.sizeBytes ?? 0,
    uploadedBy: previous?.uploadedBy ?? actorId,
  }),
  check({ fileRef }, { previous }) {
    if (!fileRef) throw new Refusal('upload_needed');
    // Its file went when it was deleted, so there is nothing to restore.
    if (previous?.deleted) throw new Refusal('record_deleted');
  },
};
