import type { Kind } from '@/shared/records/kinds';
import type { Author } from '@/shared/records/next-version';

import type { QueuedWrite } from './outbox';
import { overlay, type RecordView } from './overlay';
import type { RecordMap } from './stored-records';

const latestViews = new WeakMap<
  RecordMap,
  { writeIds: string; members: Author['members']; view: RecordView<Kind> }
>();

/** `overlay`, worked out once for all the screens that show a kind, and again only on a change. */
export function sharedView<K extends Kind>(
  cached: RecordMap,
  pending: readonly QueuedWrite[],
  author: Author,
): RecordView<K> {
  const writeIds = pending.map(({ writeId }) => writeId).join();
  let latest = latestViews.get(cached);
  if (latest?.writeIds !== writeIds || (pending.length > 0 && latest.members !== author.members)) {
    latest = { writeIds, members: author.members, view: overlay(cached, pending, author) };
    latestViews.set(cached, latest);
  }
  return latest.view as RecordView<K>;
}
