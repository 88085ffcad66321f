import { useMemo } from 'react';

import type { Load } from '@/hooks/useLoad';
import { useRecords } from '@/hooks/useRecords';
import { type Scheduled, scheduleOf } from '@/lib/calendar/schedule';

export function useSchedule(): { schedule: Scheduled[]; load: Load } {
  const { records, load } = useRecords('events');
  return { schedule: useMemo(() => scheduleOf(records), [records]), load };
}
