import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverCard } from '@/components/groups/CoverCard';
import { AddPeopleButtons } from '@/components/members/AddPeopleButtons';
import { AvatarStack } from '@/components/members/AvatarStack';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';

/** Who is in the group, or while that is one person, how to bring the others in. */
export function PeopleBanner(): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { group, activeMembers, href } = useGroup();
  const { type } = group;
  if (activeMembers.length === 1) {
    return (
      <CoverCard type={type} overlay={<AvatarStack />}>
        <Column gap="hair">
          <Text variant="strong">{t(`home.alone.${type}`)}</Text>
          <Text variant="meta" color="muted">
            {t('home.aloneHint')}
          </Text>
        </Column>
        <AddPeopleButtons />
      </CoverCard>
    );
  }
  return (
    <CoverCard
      type={type}
      overlay={<AvatarStack />}
      onPress={() => router.navigate(href('members'))}
    >
      <Row>
        <Column fill>
          <Text variant="label">
            {t('typeAndPeople', {
              type: t(`common:groupTypes.${type}`),
              count: activeMembers.length,
            })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </CoverCard>
  );
}
