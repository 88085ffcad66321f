import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Item } from '@/components/ui/Item';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useGroupRequests } from '@/hooks/useGroupRequests';
import { useMyBalance } from '@/hooks/useMyBalance';
import { useWatched } from '@/hooks/useWatched';
import { showToast } from '@/lib/toast';
import { possibleOwners } from '@/shared/members';

import { MemberBalance } from './MemberBalance';

function UnsentWritesNotice(): ReactNode {
  const { t } = useTranslation('members');
  const { group } = useGroup();
  const writes = useWatched(useAccount().replica.outbox.writes);
  const count = writes.filter(({ groupId }) => groupId === group.id).length;
  return count > 0 && <Notice icon="time-outline" message={t('leave.unsent', { count })} />;
}

function LeaveChoices({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('members');
  const { group, myId, isOwner: isLastAccount, href } = useGroup();
  const requests = useGroupRequests();
  const balanceMinor = useMyBalance();

  const leave = useAction(async () => {
    await requests.leave(myId, () => {
      onClose();
      router.dismissTo('/');
    });
    showToast(t('leave.done', { group: group.name }));
  });

  function detour(label: string, path: string): ReactNode {
    const open = (): void => {
      onClose();
      router.navigate(href(path));
    };
    return <Button label={label} look="tinted" tone="secondary" onPress={open} />;
  }

  return (
    <>
      <Card>
        <Item title={t('leave.balance')} leading={<MemberAvatar memberId={myId} />}>
          <MemberBalance memberId={myId} balanceMinor={balanceMinor} />
        </Item>
      </Card>
      <Text color="muted">{t(isLastAccount ? 'leave.lastHint' : 'leave.hint')}</Text>
      <UnsentWritesNotice />
      {isLastAccount
        ? detour(t('leave.export'), 'export')
        : balanceMinor !== 0 &&
          group.tools.includes('expenses') &&
          detour(t('leave.settle'), 'expenses/settle')}
      <Button
        label={t(isLastAccount ? 'leave.lastConfirm' : 'leave.confirm')}
        tone="error"
        busy={leave.isRunning}
        onPress={leave.run}
      />
    </>
  );
}

function HandOverFirst(): ReactNode {
  const { t } = useTranslation('members');
  const { members, nameOf } = useGroup();
  const requests = useGroupRequests();
  const handOver = useAction((memberId: string) => requests.handOver(memberId));
  return (
    <>
      <Text color="muted">{t('leave.handOverFirst')}</Text>
      {possibleOwners(members).map(({ id }) => (
        <Item
          key={id}
          title={nameOf(id)}
          leading={<MemberAvatar memberId={id} />}
          trailing={
            <Button
              label={t('handOver.label')}
              spokenLabel={t('leave.handOverTo', { name: nameOf(id) })}
              look="tinted"
              tone="secondary"
              compact
              disabled={handOver.isRunning}
              onPress={() => handOver.run(id)}
            />
          }
        />
      ))}
    </>
  );
}

export function LeaveSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('members');
  const { group, members, isOwner } = useGroup();
  const othersHaveAccounts = possibleOwners(members).length > 0;
  return (
    <Sheet visible title={t('leave.title', { group: group.name })} onClose={onClose}>
      {isOwner && othersHaveAccounts ? <HandOverFirst /> : <LeaveChoices onClose={onClose} />}
    </Sheet>
  );
}
