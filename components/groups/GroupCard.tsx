import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/members/AvatarStack';
import { BalanceWords } from '@/components/money/BalanceWords';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GROUP_ICONS } from '@/constants/icons';
import { SPACE } from '@/constants/layout';
import { GroupContext, useGroup } from '@/context/GroupContext';
import { useOpenGroup } from '@/hooks/useGroups';
import { useMyBalance } from '@/hooks/useMyBalance';
import { useTheme } from '@/hooks/useTheme';
import { groupHref } from '@/lib/navigation';
import type { MyGroup } from '@/shared/groups';

function LiveBalance(): ReactNode {
  const { currency } = useGroup().group;
  return <BalanceWords whose="mine" balanceMinor={useMyBalance()} currency={currency} />;
}

export function GroupCard({ group }: { group: MyGroup }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { colors } = useTheme();
  const { open } = useOpenGroup(group);
  const type = t(`common:groupTypes.${group.type}`);
  const balance = open ? (
    <LiveBalance />
  ) : (
    <BalanceWords whose="mine" balanceMinor={group.balanceMinor} currency={group.currency} />
  );
  return (
    <Card onPress={() => router.push(groupHref(group.id))}>
      <Row>
        <IconDisc name={GROUP_ICONS[group.type]} size={52} />
        <Column fill gap="hair">
          <Text variant="section">{group.name}</Text>
          <Text variant="meta" color="muted">
            {open ? t('typeAndPeople', { type, count: open.activeMembers.length }) : type}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <GroupContext value={open}>
        <Row wrap gap="small" style={[styles.footer, { borderColor: colors.hairline }]}>
          {open && <AvatarStack on="card" />}
          {group.tools.includes('expenses') && <View style={styles.balance}>{balance}</View>}
        </Row>
      </GroupContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 52, paddingTop: SPACE.between, borderTopWidth: 1 },
  balance: { marginStart: 'auto' },
});
