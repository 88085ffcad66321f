import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolSection } from '@/components/group/ToolSection';
import { useClock } from '@/hooks/useClock';
import { currentAndNext } from '@/lib/calendar/schedule';

import { EventCard } from './EventCard';
import { useSchedule } from './useSchedule';

/** A week-long stay that is under way shows with the next event, and does not hide it. */
export function NextEventSection(): ReactNode {
  const { t } = useTranslation('calendar');
  const { schedule, load } = useSchedule();
  const minute = useClock((now) => startOfMinute(now).toISOString());
  const events = currentAndNext(schedule, new Date(minute));
  return (
    <ToolSection
      tool="calendar"
      title={t('home.title')}
      seeAllLabel={t('home.seeAll')}
      load={load}
      isEmpty={events.length === 0}
      empty={{ title: t('emptyTitle'), subtitle: t('emptyAction') }}
    >
      {events.map((event) => (
        <EventCard key={event.id} event={event} />
      ))}
    </ToolSection>
  );
}
