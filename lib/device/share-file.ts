import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { safeFileName } from '@/shared/files';

import { passingFolder } from './passing-files';

export interface SharedFile {
  uri: string;
  /** With its extension. It may hold a user's text. */
  name: string;
  mime: string;
}

/** Other apps show a file's own name, so they get a copy. Only the latest copy is kept. */
async function namedCopy({ uri, name }: SharedFile): Promise<File> {
  passingFolder('shared').delete();
  const copy = new File(passingFolder('shared'), safeFileName(name));
  await new File(uri).copy(copy);
  return copy;
}

/** Opens the share sheet, or downloads the file in a browser. */
export async function shareFile(file: SharedFile): Promise<void> {
  if (Platform.OS !== 'web')
    return shareAsync((await namedCopy(file)).uri, { mimeType: file.mime });
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = safeFileName(file.name);
  link.click();
}

const GRANT_READ_PERMISSION = 1;

/** Hands the file to an Android app that can show it, or to the share sheet if there is none. */
export async function openInAndroidViewer(file: SharedFile): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: (await namedCopy(file)).contentUri,
    type: file.mime,
    flags: GRANT_READ_PERMISSION,
  }).catch(() => shareFile(file));
}
