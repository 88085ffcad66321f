import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { type SharedFile, shareFile } from './share-file';

// Safari reads the content only once the user has allowed the download.
const DOWNLOAD_LIFE_MS = 60_000;

/** `shareFile`, for content that the app has just made. */
export async function shareTextFile({
  text,
  ...file
}: Omit<SharedFile, 'uri'> & { text: string }): Promise<void> {
  if (Platform.OS === 'web') {
    const uri = URL.createObjectURL(new Blob([text], { type: file.mime }));
    setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_LIFE_MS);
    return shareFile({ ...file, uri });
  }
  const draft = new File(Paths.cache, 'text-to-share');
  draft.create({ overwrite: true });
  try {
    draft.write(text);
    await shareFile({ ...file, uri: draft.uri });
  } finally {
    draft.delete();
  }
}
