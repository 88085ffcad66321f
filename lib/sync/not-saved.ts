import { Refusal } from '@/shared/errors';

import { type QueuedWrite, sameRecord } from './outbox';

/** The refused writes for one record. */
export interface NotSaved extends Pick<QueuedWrite, 'groupId' | 'kind' | 'id'> {
  writes: QueuedWrite[];
  refusal: Refusal;
  /** What the user entered, later writes over earlier ones. */
  fields: Record<string, unknown>;
}

export function listNotSaved(writes: readonly QueuedWrite[]): NotSaved[] {
  const entries: NotSaved[] = [];
  for (const write of writes) {
    if (!write.refusal) continue;
    const { groupId, kind, id } = write;
    const refusal = new Refusal(write.refusal.code, write.refusal.details);
    let entry = entries.find((other) => sameRecord(other, write));
    if (!entry) entries.push((entry = { groupId, kind, id, refusal, writes: [], fields: {} }));
    entry.refusal = refusal;
    entry.writes.push(write);
    Object.assign(entry.fields, write.fields);
  }
  return entries;
}
