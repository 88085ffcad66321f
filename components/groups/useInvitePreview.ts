import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/context/SessionContext';
import { INVITE_LENGTH, type InvitePreview } from '@/shared/invites';

interface Lookup {
  preview: InvitePreview | undefined;
  error: Error | null;
  isFetching: boolean;
  /** Waits for the answer, and asks again if there was none. A failure shows as `error`. */
  settle(): Promise<InvitePreview | undefined>;
  refresh(): void;
}

/** Looks a code up as soon as it is whole. */
export function useInvitePreview(code: string): Lookup {
  const { api } = useAccount().replica;
  const queries = useQueryClient();
  const query = queryOptions({
    queryKey: ['invite-preview', code],
    queryFn: () => api.post<InvitePreview>('/join/preview', { code }),
    gcTime: 0,
  });
  const { data, error, isFetching, refetch } = useQuery({
    ...query,
    enabled: code.length === INVITE_LENGTH,
  });
  return {
    preview: error ? undefined : data,
    error,
    isFetching,
    settle: () =>
      queries.fetchQuery(error ? { ...query, staleTime: 0 } : query).catch(() => undefined),
    refresh: () => void refetch(),
  };
}
