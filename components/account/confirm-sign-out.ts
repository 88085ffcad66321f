import { confirm } from '@/lib/confirm';
import { i18n } from '@/lib/i18n';
import type { Account } from '@/lib/session';

/** Asks only when changes have yet to reach the server. */
export async function confirmSignOut({ replica }: Account): Promise<boolean> {
  const count = replica.outbox.pending.length;
  if (count === 0) return true;
  const t = i18n.getFixedT(null, 'account');
  return confirm({
    title: t('signOut.pendingTitle', { count }),
    message: t('signOut.pendingHint', { count }),
    confirmLabel: t('signOut.anyway'),
    cancelLabel: t('signOut.stay'),
    destructive: true,
  });
}
