import { z } from 'zod';

import type { Editing } from '@/hooks/useEditing';
import { documentSchema } from '@/shared/records/kinds/documents';

import type { ChosenFile } from './FileField';

export const editSchema = documentSchema.extend({ file: z.custom<ChosenFile | null>() });
export const uploadSchema = editSchema.extend({
  file: editSchema.shape.file.refine(Boolean, 'noFile'),
});

export type CheckedDraft = z.output<typeof editSchema>;

/** What a new document starts with, and the request that it answers. */
export type DraftParams = Partial<Record<'title' | 'eventId' | 'expenseId' | 'requestId', string>>;

export function draftOf(
  { initial, reopened }: Editing<'documents'>,
  { title = '', eventId, expenseId }: DraftParams,
): z.input<typeof editSchema> {
  const { code, details } = reopened?.refusal ?? {};
  return {
    ...(initial ?? {
      title,
      kind: 'other',
      eventId: eventId ?? null,
      expenseId: expenseId ?? null,
    }),
    // What it pointed at was never saved, so the link would be refused again.
    ...(code === 'unknown_link' && { [String(details?.field)]: null }),
    file: reopened?.writes.find(({ file }) => file)?.file ?? null,
  };
}
