import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useTheme } from '@/hooks/useTheme';

const MOST_DISCS = 5;
const SIZE = 30;
const RING = 2;
const OVERLAP = 4;

export function AvatarStack(): ReactNode {
  const { t } = useTranslation('members');
  const { colors } = useTheme();
  const { activeMembers } = useGroup();
  const shown =
    activeMembers.length > MOST_DISCS ? activeMembers.slice(0, MOST_DISCS - 1) : activeMembers;
  const others = activeMembers.length - shown.length;
  const ring = [styles.ring, { borderColor: colors.card }];
  return (
    <View aria-hidden style={styles.stack}>
      {shown.map(({ id }) => (
        <View key={id} style={ring}>
          <MemberAvatar memberId={id} size={SIZE} />
        </View>
      ))}
      {others > 0 && (
        <View style={[ring, { backgroundColor: colors.inset }]}>
          <Text variant="badge" color="muted" allowFontScaling={false}>
            {t('others', { others })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingEnd: OVERLAP },
  ring: {
    width: SIZE + 2 * RING,
    height: SIZE + 2 * RING,
    marginEnd: -OVERLAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: RING,
  },
});
