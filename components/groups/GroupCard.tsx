import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/members/AvatarStack';
import { BalanceWords } from '@/components/money/BalanceWords';
import { IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GROUP_ICONS } from '@/constants/icons';
import { SPACE } from '@/constants/layout';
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
        <Row wrap style={styles.summary}>
          <IconDisc name={GROUP_ICONS[group.type]} size={40} />
          <Column gap="hair" style={styles.words}>
            <Text variant="section">{group.name}</Text>
            <Text variant="meta" color="muted">
              {open ? t('typeAndPeople', { type, count: open.activeMembers.length }) : type}
            </Text>
          </Column>
          {group.tools.includes('expenses') && <View style={styles.balance}>{balance}</View>}
        </Row>
      </CoverCard>
    </GroupContext>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: SPACE.tight },
  // With less room than this for the name, a long amount moves to a line of its own.
  words: { flexBasis: 100, flexGrow: 1, flexShrink: 1 },
  balance: { marginStart: 'auto' },
});
