import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { History } from '@/hooks/useHistory';

/** Stands under what is held of a history: the way to the rest, or why it cannot be had. */
export function HistoryEnd({ history }: { history: History }): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const { status, isHeld, more, fetchOlder, retry } = history;
  if (status === 'offline')
    return <Notice tone="muted" icon="cloud-offline-outline" message={t('history.offline')} />;
  if (status === 'error') {
    const action = { label: t('common:actions.retry'), onPress: retry };
    return <Notice tone="error" message={t('history.failed')} action={action} />;
  }
  if (isHeld && !more) return null;
  return (
    <Button
      label={t(status === 'loading' ? 'common:load.loading' : 'history.older')}
      look="plain"
      compact
      busy={status === 'loading'}
      onPress={fetchOlder}
    />
  );
}
