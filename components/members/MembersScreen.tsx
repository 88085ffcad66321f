import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { Button } from '@/components/ui/Button';
import { ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';
import { isActive, type Member } from '@/shared/members';

import { AddPeopleButtons } from './AddPeopleButtons';
import { LeaveSheet } from './LeaveSheet';
import { MemberCard } from './MemberCard';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation('members');
  const { members, activeMembers, isOwner } = useGroup();
  const { balanceOf, load } = useLedger();
  const [leaving, setLeaving] = useState(false);
  const gone = members.filter((member) => !isActive(member));

  const cardOf = (member: Member): ReactNode => (
    <MemberCard
      key={member.id}
      member={member}
      balanceMinor={load.status === 'ready' ? balanceOf(member.id) : 0}
    />
  );

  return (
    <GroupScreen title={t('title')}>
      <ScreenBody>
        <Column>
          <AddPeopleButtons />
          {activeMembers.map(cardOf)}
          <Text variant="meta" color="muted">
            {t(isOwner ? 'excludeHint' : 'ownerHint')}
          </Text>
        </Column>
        {gone.length > 0 && <Section title={t('gone')}>{gone.map(cardOf)}</Section>}
        <Button
          label={t('leave.label')}
          icon="exit-outline"
          look="plain"
          tone="error"
          onPress={() => setLeaving(true)}
        />
      </ScreenBody>
      {leaving && <LeaveSheet onClose={() => setLeaving(false)} />}
    </GroupScreen>
  );
}
