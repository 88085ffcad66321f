import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import type { Shown } from '@/lib/sync/overlay';
import { ascending } from '@/shared/order';

/** One poll's votes, in the order people first voted. */
export function usePollVotes(pollId: string): Shown<'votes'>[] {
  const { records } = useRecords('votes');
  return useMemo(
    () =>
      records
        .filter((vote) => vote.pollId === pollId)
        .sort((a, b) => ascending(a.createdRevision, b.createdRevision)),
    [records, pollId],
  );
}
