import { addMonths } from 'date-fns/addMonths';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToolScreen } from '@/components/group/GroupScreen';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choice';
import { List } from '@/components/ui/List';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useClock } from '@/hooks/useClock';
import { useNextAdded } from '@/hooks/useNextAdded';
import { agendaRows, dayRows, daysOf, eventsOn } from '@/lib/calendar/schedule';
import { dateOf, dayOf, formatDay } from '@/lib/format/dates';

import { EventCard } from './EventCard';
import { useSchedule } from './useSchedule';

const VIEWS = ['month', 'agenda'] as const;
type CalendarView = (typeof VIEWS)[number];

const AGENDA_PAGE = 60;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { href } = useGroup();
  const { schedule, load } = useSchedule();
  const today = useClock(dayOf);
  const [view, setView] = useState<CalendarView>('month');
  const [picked, setPicked] = useState<string | null>(null);
  const [rowCount, setRowCount] = useState(AGENDA_PAGE);
  const isMonth = view === 'month';
  const selected = (isMonth && picked) || today;
  const month = dateOf(selected);

  const rows = useMemo(
    () => (isMonth ? dayRows(schedule, selected) : agendaRows(schedule, selected, rowCount)),
    [isMonth, schedule, selected, rowCount],
  );
  // The month turns to a new event, which may have been given another day in the editor.
  const expectEvent = useNextAdded('events', (event) => setPicked(daysOf(event).first));
  const toToday = {
    label: t('common:dates.today'),
    spokenLabel: t('goToToday'),
    onPress: () => setPicked(null),
  };

  function add(): void {
    expectEvent();
    router.navigate(href('calendar/edit', { day: selected }));
  }

  function marksOn(day: string, dayName: string): { count: number; label: string } {
    const count = eventsOn(schedule, day).length;
    return { count, label: t('dayWithEvents', { day: dayName, count }) };
  }

  return (
    <ToolScreen tool="calendar" add={{ label: t('add'), onPress: add }}>
      <List
        load={load}
        items={rows}
        typeOf={({ event }) => (event ? 'event' : 'day')}
        renderItem={({ day, event }) =>
          event ? (
            <EventCard event={event} day={day} />
          ) : (
            <Section title={formatDay(day)} action={selected === today ? undefined : toToday} />
          )
        }
        onEndReached={() => setRowCount(rows.length + AGENDA_PAGE)}
        header={
          <Column>
            <Segmented<CalendarView>
              label={t('view')}
              hideLabel
              options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {isMonth && (
              <Card style={styles.month}>
                <MonthGrid
                  month={month}
                  today={today}
                  selected={selected}
                  marksOn={marksOn}
                  onTurn={(months) => setPicked(dayOf(addMonths(month, months)))}
                  onSelect={setPicked}
                />
              </Card>
            )}
          </Column>
        }
        footer={
          isMonth && !rows.some(({ event }) => event) ? (
            <Text color="muted">{t('freeDay')}</Text>
          ) : null
        }
        empty={{
          icon: 'calendar-outline',
          title: t('emptyTitle'),
          hint: t('emptyHint'),
          action: { label: t('emptyAction'), onPress: add },
        }}
      />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  month: { padding: SPACE.small },
});
