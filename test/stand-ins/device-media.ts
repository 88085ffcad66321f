import { File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/device/file-store';
import { phoneFiles } from '@/lib/device/phone-files';
import { DOCUMENT_TYPES, requireFileSize, requireFileType } from '@/shared/files';
import { LIMITS } from '@/shared/limits';

import type { MemoryServer } from './memory-server';

const storedFile = (id: string) => new File(Paths.document, `media-${id}`);

/**
 * Media storage that writes to the device's file system in place of a server's disk. It adds the
 * upload route, and returns the phone's own file store with downloads served from those files.
 */
export function deviceMedia(server: MemoryServer, isOnline: () => boolean): FileStore {
  server.route('POST', '/groups/:groupId/documents', async ({ user, held, body }) => {
    const [file] = body.getAll('file');
    const { id, writeId, updatedAt, ...fields } = Object.fromEntries(
      body.getParts().flatMap(({ fieldName, string }) => (string ? [[fieldName, string]] : [])),
    );
    const content = new File(file.uri);
    requireFileSize(content.size, LIMITS.fileBytes);
    const mime = requireFileType(file.type, DOCUMENT_TYPES);
    await content.copy(storedFile(id), { overwrite: true });
    return held.write(
      user,
      { kind: 'documents', action: 'put', id, writeId, updatedAt, fields },
      { fileRef: id, mime, sizeBytes: content.size },
    );
  });

  const files = phoneFiles('https://tallyfolk.test');
  return {
    ...files,
    async download(key, { path }) {
      if (!isOnline()) throw new Error('No signal');
      await files.keep(key, storedFile(path.split('/').at(-2)));
    },
  };
}
