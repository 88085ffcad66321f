import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { i18n } from '../i18n';
import { showToast } from '../toast';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text);
  showToast(i18n.t(copied ? 'copied' : 'errors.unexpected'), { isError: !copied });
}

/** Opens the share sheet. Desktop browsers that have none get the text on the clipboard. */
export async function shareText(message: string): Promise<void> {
  if (Platform.OS === 'web' && !('share' in navigator)) return copyText(message);
  // A browser rejects when the user closes the sheet.
  await Share.share({ message }).catch(() => undefined);
}
