import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { useGroup } from '@/context/GroupContext';

export function MemberAvatar({ memberId, size }: { memberId: string; size?: number }): ReactNode {
  const { memberById, nameOf } = useGroup();
  const member = memberById(memberId);
  return (
    <Avatar
      name={nameOf(memberId)}
      colorIndex={member?.joinOrder}
      avatarUrl={member?.avatarUrl}
      muted={member?.status !== 'active'}
      size={size}
    />
  );
}
