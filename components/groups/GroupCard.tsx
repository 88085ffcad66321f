import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarStack } from '@/components/members/AvatarStack';
import { BalanceWords } from '@/components/money/BalanceWords';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { WithFigures } from '@/components/ui/WithFigures';
import { GROUP_ICONS } from '@/constants/icons';
import { GroupContext, useGroup } from '@/context/GroupContext';
import { useOpenGroup } from '@/hooks/useGroups';
import { useMyBalance } from '@/hooks/useMyBalance';
import { groupHref } from '@/lib/navigation';
import type { MyGroup } from '@/shared/groups';

import { CoverCard } from './CoverCard';

function LiveBalance(): ReactNode {
  const { currency } = useGroup().group;
  return <BalanceWords whose="mine" balanceMinor={useMyBalance()} currency={currency} />;
}

export function GroupCard({ group }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { open } = useOpenGroup(group);
  const type = t(`common:groupTypes.${group.type}`);
  const balance = open ? (
    <LiveBalance />
  ) : (
    <BalanceWords whose="mine" balanceMinor={group.balanceMinor} currency={group.currency} />
  );
  return (
    <GroupContext value={open}>
      <CoverCard
        type={group.type}
        overlay={open && <AvatarStack />}
        onPress={() => router.navigate(groupHref(group.id))}
      >
        <Row>
          <IconDisc name={GROUP_ICONS[group.type]} size={40} />
          <WithFigures figures={group.tools.includes('expenses') && balance}>
            <Text variant="section">{group.name}</Text>
            <Text variant="meta" color="muted">
              {open ? t('typeAndPeople', { type, count: open.activeMembers.length }) : type}
            </Text>
          </WithFigures>
        </Row>
      </CoverCard>
    </GroupContext>
  );
}
