import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useAccountIfSignedIn } from '@/context/SessionContext';
import { keepInvite } from '@/lib/groups/pending-invite';
import { i18n } from '@/lib/i18n';
import { showError, showToast } from '@/lib/toast';

import { joinHref } from './hrefs';

/** Where an invite link lands. It leads to Join, by way of signing in where that is needed. */
export function InviteLanding(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { storage } = useServices();
  const canJoin = Boolean(useAccountIfSignedIn()?.user.displayName);

  useEffect(() => {
    if (canJoin) return;
    void keepInvite(storage, code)
      .then(() => showToast(i18n.t('groups:join.signInFirst')), showError)
      .then(() => router.dismissTo('/sign-in'));
  }, [canJoin, storage, code]);

  return canJoin && <Redirect href={joinHref(code)} />;
}
