import { useMemo } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import { GroupRequests } from '@/lib/groups/group-requests';

export function useGroupRequests(): GroupRequests {
  const { replica } = useAccount();
  const groupId = useGroup().group.id;
  return useMemo(() => new GroupRequests(replica, groupId), [replica, groupId]);
}
