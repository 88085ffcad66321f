import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import type { Load } from '@/hooks/useLoad';
import { useWatched } from '@/hooks/useWatched';
import type { Invite } from '@/shared/invites';

interface LiveInvite {
  invite: Invite | undefined;
  load: Load;
  retry(): void;
  replace(): Promise<void>;
}

/** The open group's live code. It is never stored, since a code that has ended looks like any other. */
export function useInvite(): LiveInvite {
  const { replica } = useAccount();
  const { id, heads } = useGroup().group;
  const queries = useQueryClient();
  const online = useWatched(replica.online);
  const path = `/groups/${id}/invite`;
  // Removing a member ends the code, so it is read again whenever the members change.
  const queryKey = [path, heads.members];
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => replica.api.get<Invite>(path),
    placeholderData: (previous) => previous,
    enabled: online,
    gcTime: 0,
  });
  const failed = isError && !isFetching;
  return {
    invite: data,
    load: { status: online ? (failed ? 'error' : 'loading') : 'offline' },
    retry: () => void refetch(),
    async replace() {
      queries.setQueryData(queryKey, await replica.api.post<Invite>(path));
    },
  };
}
