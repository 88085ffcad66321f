import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddPeopleButtons } from '@/components/members/AddPeopleButtons';
import { AvatarStack } from '@/components/members/AvatarStack';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GROUP_ICONS } from '@/constants/icons';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';

function AloneCard(): ReactNode {
  const { t } = useTranslation('groups');
  const { type } = useGroup().group;
  return (
    <Card>
      <Row>
        <IconDisc name={GROUP_ICONS[type]} size={52} />
        <Column fill gap="hair">
          <Text variant="strong">{t(`home.alone.${type}`)}</Text>
          <Text variant="meta" color="muted">
            {t('home.aloneHint')}
          </Text>
        </Column>
      </Row>
      <AddPeopleButtons />
    </Card>
  );
}

/** Who is in the group, or while that is one person, how to bring the others in. */
export function PeopleBanner(): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { group, activeMembers, href } = useGroup();
  if (activeMembers.length === 1) return <AloneCard />;
  return (
    <Touchable label={null} onPress={() => router.push(href('members'))} style={styles.people}>
      <AvatarStack on="page" />
      <Text color="muted" style={styles.words}>
        {t('typeAndPeople', {
          type: t(`common:groupTypes.${group.type}`),
          count: activeMembers.length,
        })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // It belongs to the title above it, so it sits closer than a section would.
  people: {
    minHeight: TOUCH_SIZE,
    marginVertical: -SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
  words: { flex: 1 },
});
