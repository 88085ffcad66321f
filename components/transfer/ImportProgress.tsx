import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

const STAGES = ['sending', 'adding', 'downloading'] as const;

export interface Progress {
  stage: (typeof STAGES)[number];
  /** From 0 to 1, where the stage can tell. */
  fraction?: number;
}

const MARK_SIZE = 24;

export function ImportProgress({ stage: current, fraction }: Progress): ReactNode {
  const { t } = useTranslation('transfer');
  const { colors } = useTheme();
  const reached = STAGES.indexOf(current);

  function markFor(place: number): ReactNode {
    if (place < reached) return <Icon name="checkmark-circle" color="secondary" size={MARK_SIZE} />;
    if (place > reached) return <Icon name="ellipse-outline" color="muted" size={MARK_SIZE} />;
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={t(`progress.${current}`)}
        style={styles.spinner}
      />
    );
  }

  return (
    <Card>
      {STAGES.map((stage, place) => (
        <Item
          key={stage}
          title={t(`progress.${stage}`)}
          muted={place > reached}
          leading={markFor(place)}
          trailing={
            place === reached &&
            fraction !== undefined && (
              <Text color="muted" figures>
                {t('progress.percent', { percent: Math.floor(fraction * 100) })}
              </Text>
            )
          }
        />
      ))}
      <Text variant="meta" color="muted">
        {t('progress.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MARK_SIZE },
});
