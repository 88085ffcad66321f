import { extensionOf } from '@/shared/files';
import type { GroupDocument } from '@/shared/records/kinds/documents';

import { Unreachable } from '../api/api';
import type { FileStore, OpenFile } from '../device/file-store';
import type { PickedFile } from '../device/pick-file';
import { NotStored } from '../sync/outbox';
import type { QueuedFile } from '../sync/send-write';

type Address = Pick<GroupDocument, 'groupId' | 'id'>;

/** It ends in an extension because that is how iOS tells what a file is. */
export function fileKey(
  accountId: string,
  { groupId, id, mime }: Address & { mime: string },
): string {
  return [accountId, groupId, id, extensionOf(mime)].join('.');
}

export function readFileKey(key: string): Address & { accountId: string } {
  const [accountId = '', groupId = '', id = ''] = key.split('.');
  return { accountId, groupId, id };
}

/** Puts a picked file where its upload finds it, and where it stays as the document's copy. */
export async function queueFile(
  files: FileStore,
  accountId: string,
  document: Address,
  picked: PickedFile,
): Promise<QueuedFile> {
  const { mime, sizeBytes } = picked;
  const key = fileKey(accountId, { ...document, mime });
  try {
    await files.keep(key, picked);
  } catch {
    throw new NotStored();
  }
  return { key, mime, sizeBytes };
}

/** The device's copy of a document's file, downloaded first if there is none. */
export async function openDocumentFile(
  files: FileStore,
  { accountId, token }: { accountId: string; token: string },
  document: Address & Pick<GroupDocument, 'mime' | 'sizeBytes'>,
  signal: AbortSignal,
): Promise<OpenFile> {
  const { groupId, id, mime, sizeBytes } = document;
  const key = fileKey(accountId, document);

  // A Wi-Fi sign-in page can answer in the server's place, and its size gives it away.
  async function openCopy(): Promise<OpenFile | undefined> {
    const copy = await files.open(key, mime);
    if (copy?.sizeBytes === sizeBytes) return copy;
    copy?.close();
  }

  const held = await openCopy();
  if (held) return held;
  await files.download(key, { path: `/groups/${groupId}/documents/${id}/file`, token, signal });
  const downloaded = await openCopy();
  if (!downloaded) throw new Unreachable();
  return downloaded;
}
