import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useAccountIfSignedIn } from '@/context/SessionContext';
import { keepInvite } from '@/lib/groups/pending-invite';
import { i18n } from '@/lib/i18n';
import { showError, showToast } from '@/lib/toast';

import { joinHref } from './hrefs';

/** Where an invite link lands. It leads to Join, by way of signing in where that is needed. */
export function InviteLanding(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { storage } = useServices();
  const canJoin = Boolean(useAccountIfSignedIn()?.user.displayName);

  useEffect(() => {
    // The link may have opened above a running app, which must not be stacked twice.
    if (canJoin) return router.dismissTo(joinHref(code));
    void keepInvite(storage, code)
      .then(() => showToast(i18n.t('groups:join.signInFirst')), showError)
      .then(() => router.dismissTo('/sign-in'));
  }, [canJoin, storage, code]);

  return null;
}
