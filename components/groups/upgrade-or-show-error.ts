import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { showError } from '@/lib/toast';
import { isRefusal } from '@/shared/errors';

/** Upgrade opens over the form that met the free limit, so it is still filled in after buying. */
export function upgradeOrShowError(error: unknown): void {
  if (!isRefusal(error, 'group_limit')) return showError(error);
  Keyboard.dismiss();
  router.navigate('/upgrade?reason=groups');
}
