import { QueryObserver } from '@tanstack/react-query';

import { coalesced } from '../async';
import type { FileStore } from '../device/file-store';
import { clearPassingFiles } from '../device/passing-files';
import { offerRoom } from '../device/room';
import type { Account } from '../session';
import { fileKey, readFileKey } from './document-files';

type Holder = Pick<Account, 'user' | 'replica'>;

function queuedKeys({ replica }: Holder): string[] {
  return replica.outbox.writes.get().flatMap(({ file }) => file?.key ?? []);
}

async function ownKeys(files: FileStore, { user }: Holder): Promise<string[]> {
  return (await files.keys()).filter((key) => readFileKey(key).accountId === user.id);
}

/** An upload keeps its file for as long as it is pending or listed as not saved. */
async function removeUnlessQueued(
  files: FileStore,
  account: Holder,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  // Another browser tab may have queued one.
  await account.replica.outbox.load();
  const queued = queuedKeys(account);
  await files.remove(keys.filter((key) => !queued.includes(key)));
}

/** For signing out. Uploads wait with their writes for this account's next sign-in. */
export async function forgetFiles(files: FileStore, account: Holder): Promise<void> {
  await removeUnlessQueued(files, account, await ownKeys(files, account));
  clearPassingFiles();
}

/** Only a file that the server is known to hold can go. The largest goes, so that few have to. */
async function removeLargestCopy(files: FileStore, account: Holder): Promise<boolean> {
  const copies: { key: string; sizeBytes: number }[] = [];
  for (const key of await ownKeys(files, account)) {
    const { groupId, id } = readFileKey(key);
    const held = await (await account.replica.cache.findCopy(groupId))?.kinds.documents.held();
    const document = held?.records.get(id);
    if (document && !queuedKeys(account).includes(key))
      copies.push({ key, sizeBytes: Number(document.sizeBytes) });
  }
  const [largest] = copies.sort((a, b) => b.sizeBytes - a.sizeBytes);
  if (largest) await files.remove([largest.key]);
  return largest !== undefined;
}

/**
 * Removes each file once its group, its document or its upload is gone, or sooner if a write or an
 * upload needs its room. Returns how to stop.
 */
export function pruneFilesAsTheyGo(files: FileStore, account: Holder): () => void {
  const { cache, outbox } = account.replica;
  const seenQueued = new Set<string>();

  async function isSpare(key: string): Promise<boolean> {
    if (queuedKeys(account).includes(key)) return false;
    const { groupId, id } = readFileKey(key);
    const copy = await cache.findCopy(groupId);
    if (!copy) return true;
    const document = (await copy.kinds.documents.held()).records.get(id);
    // A file is stored just before its write is queued, so an unknown one may be about to go up.
    if (!document) return seenQueued.has(key);
    const mime = String(document.mime);
    return document.deleted || key !== fileKey(account.user.id, { groupId, id, mime });
  }

  const prune = coalesced(async () => {
    if (!(await cache.groups.get())) return;
    const spare: string[] = [];
    for (const key of await ownKeys(files, account)) if (await isSpare(key)) spare.push(key);
    await removeUnlessQueued(files, account, spare);
  });
  // What fails to go now goes next time.
  const pruneSoon = (): void => void prune().catch(() => undefined);

  let documentWrites = 0;
  function onOutboxChange(): void {
    for (const key of queuedKeys(account)) seenQueued.add(key);
    const count = outbox.writes.get().filter(({ kind }) => kind === 'documents').length;
    if (count < documentWrites) pruneSoon();
    documentWrites = count;
  }

  onOutboxChange();
  pruneSoon();
  const stops = [
    offerRoom(() => removeLargestCopy(files, account)),
    outbox.writes.subscribe(onOutboxChange),
    cache.latestArrival.subscribe(
      () => cache.latestArrival.get()?.kind === 'documents' && pruneSoon(),
    ),
    new QueryObserver(cache.queries, cache.groups.query).subscribe(pruneSoon),
  ];
  return () => stops.forEach((stop) => stop());
}
