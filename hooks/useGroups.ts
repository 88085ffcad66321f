import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type OpenGroup, openGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import type { MyGroup } from '@/shared/groups';

import { type Load, useLoad } from './useLoad';

export function useGroups(): { groups: MyGroup[]; load: Load } {
  const { data } = useQuery(useAccount().replica.cache.groups.query);
  return { groups: data ?? [], load: useLoad(data !== undefined, Boolean(data)) };
}

/** A group with its members, as `GroupContext` takes it. Null until they are on the device. */
export function useOpenGroup(group: MyGroup): { open: OpenGroup | null; load: Load } {
  const copy = useAccount().replica.cache.copyOf(group);
  const { data } = useQuery(copy.members.query);
  const members = data?.items;
  const open = useMemo(
    () => (members ? openGroup(group, members, copy) : null),
    [group, members, copy],
  );
  return { open, load: useLoad(data !== undefined, Boolean(data)) };
}
