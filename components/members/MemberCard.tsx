import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Item } from '@/components/ui/Item';
import { Column, Row } from '@/components/ui/Stack';
import { SavingSwitch } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useGroupRequests } from '@/hooks/useGroupRequests';
import { useTheme } from '@/hooks/useTheme';
import { isActive, isClaimed, isGuest, type Member } from '@/shared/members';

import { MemberActions } from './MemberActions';
import { MemberBalance } from './MemberBalance';

interface Props {
  member: Member;
  balanceMinor: number;
}

function Standing({ member, balanceMinor }: Props): ReactNode {
  const { t } = useTranslation('members');
  const role = isGuest(member) ? 'guest' : member.role;
  return (
    <Row wrap gap="small" style={styles.standing}>
      {isActive(member) && (
        <Badge label={t(`roles.${role}`)} tone={role === 'owner' ? 'secondary' : 'muted'} />
      )}
      {balanceMinor !== 0 && <MemberBalance memberId={member.id} balanceMinor={balanceMinor} />}
    </Row>
  );
}

function ExcludeSwitch({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('members');
  const { colors } = useTheme();
  const { nameOf } = useGroup();
  const requests = useGroupRequests();
  return (
    <Column style={[styles.setting, { borderColor: colors.hairline }]}>
      <SavingSwitch
        quiet
        label={t('exclude')}
        spokenLabel={t('excludeNamed', { name: nameOf(member.id) })}
        value={member.excludeFromRequests}
        save={(excludeFromRequests) => requests.editMember(member.id, { excludeFromRequests })}
      />
    </Column>
  );
}

export function MemberCard({ member, balanceMinor }: Props): ReactNode {
  const { t } = useTranslation('members');
  const { group, isOwner, myId, nameOf } = useGroup();
  const [expanded, setExpanded] = useState(false);
  const name = nameOf(member.id);
  const isMe = member.id === myId;
  const canManage = isOwner && !isMe && (isActive(member) || isClaimed(member));
  const canBeAsked = isActive(member) && !isGuest(member);
  const notes = [
    isClaimed(member) && t('tookOver', { guest: member.guestName }),
    !isOwner && canBeAsked && member.excludeFromRequests && t('excluded'),
  ];
  return (
    <Card testID={`member-${member.id}`}>
      <Item
        title={isMe ? t('nameAndYou', { name }) : name}
        muted={!isActive(member)}
        leading={<MemberAvatar memberId={member.id} size={44} />}
        trailing={
          canManage && (
            <View style={styles.options}>
              <IconButton
                icon={expanded ? 'chevron-up' : 'ellipsis-horizontal'}
                color="muted"
                label={t(expanded ? 'hideOptions' : 'options', { name })}
                onPress={() => setExpanded(!expanded)}
              />
            </View>
          )
        }
      >
        <Standing
          member={member}
          balanceMinor={group.tools.includes('expenses') ? balanceMinor : 0}
        />
        {notes.map(
          (note) =>
            note && (
              <Text key={note} variant="caption" color="muted">
                {note}
              </Text>
            ),
        )}
      </Item>
      {canManage && expanded && (
        <MemberActions
          member={member}
          balanceMinor={balanceMinor}
          onDone={() => setExpanded(false)}
        />
      )}
      {isOwner && canBeAsked && <ExcludeSwitch member={member} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's blank edges give way to a long name or balance.
  options: { marginHorizontal: -SPACE.small },
  standing: { rowGap: SPACE.hair },
  setting: { paddingTop: SPACE.small, marginBottom: -SPACE.small, borderTopWidth: 1 },
});
