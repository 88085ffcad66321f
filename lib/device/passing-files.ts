import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

type Purpose = 'picked' | 'shared' | 'downloading';

const FOLDER = 'passing';

/** Where a phone holds copies of a user's files on their way into or out of the app. */
export function passingFolder(purpose: Purpose): Directory {
  const folder = new Directory(Paths.cache, FOLDER, purpose);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** Takes over a copy that a picker has left somewhere in the cache, and returns its new address. */
export async function takeOverCopy(uri: string): Promise<string> {
  if (Platform.OS === 'web') return uri;
  const file = new File(uri);
  const target = new File(passingFolder('picked'), file.name);
  await file.move(target, { overwrite: true });
  return target.uri;
}

export function clearPassingFiles(): void {
  if (Platform.OS === 'web') return;
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}
