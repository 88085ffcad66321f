import { useMemo } from 'react';

import { useGroup } from '@/context/GroupContext';
import type { Load } from '@/hooks/useLoad';
import { useRecords } from '@/hooks/useRecords';
import type { Shown } from '@/lib/sync/overlay';
import { ascending, descending } from '@/shared/order';
import type { Task } from '@/shared/records/kinds/tasks';

export const TASK_VIEWS = ['open', 'mine', 'done'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

const AFTER_ANY_DAY = '9999';

function soonestFirst(a: Task, b: Task): number {
  return (
    ascending(a.due ?? AFTER_ANY_DAY, b.due ?? AFTER_ANY_DAY) ||
    descending(a.createdRevision, b.createdRevision)
  );
}

export function useTasks(view: TaskView): { tasks: Shown<'tasks'>[]; load: Load } {
  const { myId } = useGroup();
  const { records, load } = useRecords('tasks');
  const tasks = useMemo(
    () =>
      view === 'done'
        ? records
            .filter(({ done }) => done)
            .sort((a, b) => descending(a.doneAt ?? '', b.doneAt ?? ''))
        : records
            .filter(({ done, assigneeId }) => !done && (view === 'open' || assigneeId === myId))
            .sort(soonestFirst),
    [records, view, myId],
  );
  return { tasks, load };
}
