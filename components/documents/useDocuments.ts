import { useMemo } from 'react';

import { KIND_REGISTRY } from '@/constants/tools';
import { useGroup } from '@/context/GroupContext';
import { allLoaded, type Load } from '@/hooks/useLoad';
import { useRecord, useRecords } from '@/hooks/useRecords';
import type { Shown } from '@/lib/sync/overlay';
import { descending } from '@/shared/order';
import type { Envelope } from '@/shared/records/rules';
import { type RequestProgress, withProgress } from '@/shared/request-progress';

export type ShownRequest = Shown<'document-requests'> & RequestProgress;

export function latestFirst(a: Envelope, b: Envelope): number {
  return descending(a.createdAt, b.createdAt);
}

/** The group's documents, latest first. */
export function useDocuments(): { documents: Shown<'documents'>[]; load: Load } {
  const { records, load } = useRecords('documents');
  return { documents: useMemo(() => [...records].sort(latestFirst), [records]), load };
}

/** The group's requests: those that wait for me, then the other open ones, then the done. */
export function useRequests(): { requests: ShownRequest[]; load: Load } {
  const { members, myId } = useGroup();
  const asked = useRecords('document-requests');
  const answers = useRecords('answers');
  const requests = useMemo(() => {
    const urgency = ({ awaitedIds, status }: ShownRequest): number =>
      Number(status === 'open') + Number(awaitedIds.includes(myId));
    return withProgress(asked.records, answers.records, members).sort(
      (a, b) => urgency(b) - urgency(a) || latestFirst(a, b),
    );
  }, [asked.records, answers.records, members, myId]);
  return { requests, load: allLoaded(asked.load, answers.load) };
}

/** What a document is linked to, unless that is deleted or its tool is off. */
export function useLinked<K extends 'events' | 'expenses'>(
  kind: K,
  id: string | null | undefined,
): Shown<K> | undefined {
  const { record } = useRecord(kind, id);
  return useGroup().group.tools.includes(KIND_REGISTRY[kind].tool) ? record : undefined;
}
