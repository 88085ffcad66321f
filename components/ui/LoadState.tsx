import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAccountIfSignedIn } from '@/context/SessionContext';
import type { Load } from '@/hooks/useLoad';

import { EmptyState } from './EmptyState';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  load: Load;
  /** By default, syncs again. */
  onRetry?(): void;
}

/** Stands in for content that cannot be shown. With a ready load, that means it does not exist. */
export function LoadState({ load: { status, progress }, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccountIfSignedIn();

  if (status === 'ready')
    return (
      <EmptyState icon="help-outline" title={t('load.missingTitle')} hint={t('load.missingHint')} />
    );
  if (status === 'loading') {
    return (
      <Column style={styles.loading}>
        <ActivityIndicator size="large" aria-label={t('load.loading')} />
        {progress !== undefined && (
          <Text color="muted" figures>
            {t('load.progress', { percent: Math.floor(progress * 100) })}
          </Text>
        )}
      </Column>
    );
  }
  return (
    <EmptyState
      icon={status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`load.${status}Title`)}
      hint={t(`load.${status}Hint`)}
      action={{
        label: t('actions.retry'),
        onPress: onRetry ?? (() => void account?.replica.sync()),
      }}
    />
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', paddingVertical: 64 },
});
