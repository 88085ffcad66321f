import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGroup } from '@/context/GroupContext';

interface Props {
  screen: 'settings' | 'invite' | 'delete';
  children: ReactNode;
}

/** Tells everyone but the owner whom to ask, in place of the screen. */
export function OwnerOnly({ screen, children }: Props): ReactNode {
  const { t } = useTranslation('groups');
  const { isOwner, members, nameOf } = useGroup();
  if (isOwner) return children;
  const name = nameOf(members.find(({ role }) => role === 'owner')?.id ?? null);
  return (
    <GroupScreen title={t(`${screen}.title`)}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('askOwner', { name })}
        hint={t(`${screen}.ownerOnly`)}
      />
    </GroupScreen>
  );
}
