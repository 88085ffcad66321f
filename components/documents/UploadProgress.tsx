import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { uploadProgress } from '@/lib/sync/send-write';

/** For a pending document: a bar while its file goes up, and the badge before and after. */
export function UploadProgress({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  const fraction = useSyncExternalStore(uploadProgress.subscribe, () =>
    uploadProgress.get().get(documentId),
  );
  if (!fraction) return <PendingBadge />;

  const percent = Math.floor(fraction * 100);
  return (
    <Row
      gap="small"
      accessible
      role="progressbar"
      aria-label={t('uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={[styles.track, { backgroundColor: colors.secondaryTint }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.secondary }]} />
      </View>
      <Text variant="label" color="secondary" figures>
        {t('percent', { percent })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: RADIUS.round, overflow: 'hidden' },
  bar: { height: 6 },
});
