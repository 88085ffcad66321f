import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { balanceTone } from '@/components/money/BalanceWords';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useGroupRequests } from '@/hooks/useGroupRequests';
import { confirm } from '@/lib/confirm';
import { formatMoney } from '@/lib/format/money';
import { showToast } from '@/lib/toast';
import { canOwn, isActive, isClaimed, isGuest, type Member } from '@/shared/members';

import { GuestSheet } from './GuestSheet';

const ACTIONS = [
  { action: 'handOver', icon: 'ribbon-outline', tone: 'muted', appliesTo: canOwn },
  { action: 'undoClaim', icon: 'arrow-undo-outline', tone: 'muted', appliesTo: isClaimed },
  { action: 'removeMember', icon: 'person-remove-outline', tone: 'error', appliesTo: isActive },
] as const;

interface Props {
  member: Member;
  balanceMinor: number;
  onDone(): void;
}

function ActionButton({
  action,
  icon,
  tone,
  member,
  balanceMinor,
  onDone,
}: Props & (typeof ACTIONS)[number]): ReactNode {
  const { t } = useTranslation('members');
  const { group, nameOf } = useGroup();
  const requests = useGroupRequests();
  const names = { name: nameOf(member.id), guest: member.guestName };

  const { run, isRunning } = useAction(async () => {
    await requests[action](member.id);
    showToast(t(`${action}.done`, names));
    onDone();
  });

  function openBalance(): string[] {
    const side = balanceTone(balanceMinor);
    if (action !== 'removeMember' || side === 'muted') return [];
    return [
      t(`${action}.${side}`, {
        ...names,
        amount: formatMoney(Math.abs(balanceMinor), group.currency),
      }),
    ];
  }

  async function ask(): Promise<void> {
    const question = {
      title: t(`${action}.title`, names),
      message: [...openBalance(), t(`${action}.hint`, names)].join('\n\n'),
      confirmLabel: t(`${action}.confirm`),
      destructive: action !== 'handOver',
    };
    if (await confirm(question)) run();
  }

  return (
    <Button
      {...LOOK}
      label={t(`${action}.label`)}
      icon={icon}
      tone={tone}
      busy={isRunning}
      onPress={() => void ask()}
    />
  );
}

/** What the owner can do about someone else. */
export function MemberActions(props: Props): ReactNode {
  const { t } = useTranslation('members');
  const [renaming, setRenaming] = useState(false);
  const { member, onDone } = props;
  return (
    <Row wrap gap="small">
      {isGuest(member) && (
        <Button
          {...LOOK}
          label={t('guest.rename')}
          icon="pencil-outline"
          tone="muted"
          onPress={() => setRenaming(true)}
        />
      )}
      {ACTIONS.map(
        (entry) =>
          entry.appliesTo(member) && <ActionButton key={entry.action} {...entry} {...props} />,
      )}
      {renaming && <GuestSheet guest={member} onClose={onDone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

const LOOK = { look: 'tinted', compact: true, style: styles.button } as const;
