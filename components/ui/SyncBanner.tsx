import { router, usePathname } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountContext, useAccount } from '@/context/SessionContext';
import { useNotSaved } from '@/hooks/useNotSaved';
import { useWatched } from '@/hooks/useWatched';
import { NOT_SAVED_HREF } from '@/lib/navigation';

import { Notice } from './Notice';

function NotSavedNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (usePathname() === NOT_SAVED_HREF) return null;
  const action = { label: t('banner.review'), onPress: () => router.navigate(NOT_SAVED_HREF) };
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={t('banner.notSaved', { count })}
      action={action}
    />
  );
}

function AccountNotices(): ReactNode {
  const { t } = useTranslation();
  const online = useWatched(useAccount().replica.online);
  const notSaved = useNotSaved();
  return (
    <>
      {!online && (
        <Notice tone="muted" icon="cloud-offline-outline" message={t('banner.offline')} />
      )}
      {notSaved.length > 0 && <NotSavedNotice count={notSaved.length} />}
    </>
  );
}

export function SyncBanner(): ReactNode {
  return use(AccountContext) && <AccountNotices />;
}
