import { type ErrorCode, Refusal } from '@/shared/errors';

import type { QueuedWrite } from './outbox';

/** The refused writes for one record. */
export interface NotSaved extends Pick<QueuedWrite, 'groupId' | 'kind' | 'id'> {
  writes: QueuedWrite[];
  refusal: Refusal;
  /** What the user entered, later writes over earlier ones. */
  fields: Record<string, unknown>;
}

/** Refusals whose cause can pass while the write stays as it is. */
const PASSING_REFUSALS: readonly ErrorCode[] = [
  'internal',
  'not_found',
  'unknown_link',
  'link_deleted',
  'removed_member',
  'too_many_records',
  'storage_limit',
];

export function isWorthRetrying({ refusal }: NotSaved): boolean {
  return PASSING_REFUSALS.includes(refusal.code);
}

export function listNotSaved(writes: readonly QueuedWrite[]): NotSaved[] {
  const entries = new Map<string, NotSaved>();
  for (const write of writes) {
    if (!write.refusal) continue;
    const { groupId, kind, id } = write;
    const address = `${groupId}/${kind}/${id}`;
    const earlier = entries.get(address);
    entries.set(address, {
      groupId,
      kind,
      id,
      refusal: new Refusal(write.refusal.code, write.refusal.details),
      writes: [...(earlier?.writes ?? []), write],
      fields: { ...earlier?.fields, ...write.fields },
    });
  }
  return [...entries.values()];
}
