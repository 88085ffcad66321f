import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { Unreachable } from '../api/api';
import type { FileStore } from './file-store';
import { withRoom } from './room';

export function browserFiles(serverUrl: string): FileStore {
  const store = createStore('tallyfolk-files', 'files');

  async function keepFrom(key: string, url: string, init?: RequestInit): Promise<void> {
    const response = await fetch(url, init);
    if (!response.ok) throw new Unreachable();
    // Bytes, since a picked `File` stops being readable once the original is moved or edited.
    await set(key, await response.arrayBuffer(), store);
  }

  return {
    keys: () => keys<string>(store),
    keep: (key, { uri }) => withRoom(() => keepFrom(key, uri)),
    download: (key, { path, token, signal }) =>
      keepFrom(key, `${serverUrl}/api${path}`, {
        signal,
        headers: { Authorization: `Bearer ${token}` },
      }),
    async open(key, mime) {
      const bytes = await get<ArrayBuffer>(key, store);
      if (!bytes) return null;
      const blob = new Blob([bytes], { type: mime });
      const uri = URL.createObjectURL(blob);
      return { uri, blob, sizeBytes: blob.size, close: () => URL.revokeObjectURL(uri) };
    },
    remove: (removed) => delMany(removed, store),
  };
}
