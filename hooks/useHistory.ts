import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import { type ActivityPage, joinPages } from '@/shared/activity';

import type { Load } from './useLoad';
import { useWatched } from './useWatched';

export interface History extends ActivityPage {
  /** Whether any of it is on the device. */
  isHeld: boolean;
  /** How the latest fetch stands. */
  status: Load['status'];
  fetchOlder(): void;
  retry(): void;
}

/**
 * The group's history, or one record's, kept on the device once fetched. It looks for newer
 * entries whenever `version` changes.
 */
export function useHistory(version: string | number, subjectId?: string): History {
  const { replica } = useAccount();
  const { group, copy } = useGroup();
  const online = useWatched(replica.online);
  const snapshot = copy.snapshot<ActivityPage>(`activity/${subjectId ?? 'all'}`);
  const { data: held } = useQuery(snapshot.query);

  const { mutate, variables, isError, isSuccess } = useMutation({
    async mutationFn(query: { before?: number }) {
      const page = await replica.api.get<ActivityPage>(`/groups/${group.id}/activity`, {
        ...query,
        ...(subjectId && { subjectId }),
      });
      await snapshot.update((current) => joinPages(current, page, query.before));
    },
  });

  useEffect(() => {
    if (online) mutate({});
  }, [mutate, online, version, subjectId]);

  function statusOf(): Load['status'] {
    if (held === undefined) return 'loading';
    if (!online) return 'offline';
    if (isError) return 'error';
    return isSuccess ? 'ready' : 'loading';
  }

  const { items = [], more = false } = held ?? {};
  const status = statusOf();
  return {
    items,
    more,
    isHeld: Boolean(held),
    status,
    fetchOlder() {
      if (more && status === 'ready') mutate({ before: items.at(-1)?.revision });
    },
    retry: () => mutate(variables ?? {}),
  };
}
