import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-store';
import { passingFolder } from './passing-files';
import { withRoom } from './room';

/** Not in the cache folder, which the system empties when it likes. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

function removeIfThere(file: File): void {
  if (file.exists) file.delete();
}

export function phoneFiles(serverUrl: string): FileStore {
  return {
    keys: async () =>
      folder()
        .list()
        .map(({ name }) => name),
    keep: (key, { uri }) =>
      withRoom(() => new File(uri).copy(new File(folder(), key), { overwrite: true })),
    async download(key, { path, token, signal }) {
      // Android writes straight into the target, and leaves half a file if the signal goes.
      const partName = `${Date.now()}-${key}`;
      try {
        const whole = await File.downloadFileAsync(
          `${serverUrl}/api${path}`,
          new File(passingFolder('downloading'), partName),
          { signal, headers: { Authorization: `Bearer ${token}` } },
        );
        await whole.move(new File(folder(), key), { overwrite: true });
      } finally {
        removeIfThere(new File(passingFolder('downloading'), partName));
      }
    },
    async open(key) {
      const file = new File(folder(), key);
      return file.exists ? { uri: file.uri, sizeBytes: file.size, close: () => undefined } : null;
    },
    remove: async (keys) => keys.forEach((key) => removeIfThere(new File(folder(), key))),
  };
}
