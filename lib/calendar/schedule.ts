import { addDays } from 'date-fns/addDays';

import { ascending } from '@/shared/order';
import { type CalendarEvent, writtenDay } from '@/shared/records/kinds/events';
import { laterOf } from '@/shared/records/stamps';

import { dateOf, dayOf } from '../format/dates';
import type { Shown } from '../sync/overlay';

/** The first and the last day of an event, on this device. */
interface Days {
  first: string;
  last: string;
}

export interface Scheduled extends Days {
  event: Shown<'events'>;
}

type AgendaRow = { id: string; day: string; event?: Shown<'events'> };

export function daysOf({ start, end, allDay }: CalendarEvent): Days {
  if (allDay) return { first: writtenDay(start), last: writtenDay(end) };
  const first = dayOf(new Date(start));
  // An event that ends at midnight takes up none of the next day.
  return { first, last: laterOf(first, dayOf(new Date(Date.parse(end) - 1))) };
}

/** Events in the order they begin, with a day's all-day events ahead of its timed ones. */
export function scheduleOf(events: readonly Shown<'events'>[]): Scheduled[] {
  return events
    .map((event) => ({ event, ...daysOf(event) }))
    .sort(
      (a, b) =>
        ascending(a.first, b.first) ||
        Number(b.event.allDay) - Number(a.event.allDay) ||
        ascending(a.event.start, b.event.start) ||
        ascending(a.event.createdRevision, b.event.createdRevision),
    );
}

export function eventsOn(schedule: readonly Scheduled[], day: string): Shown<'events'>[] {
  return schedule
    .filter(({ first, last }) => first <= day && day <= last)
    .map(({ event }) => event);
}

/** A day's heading, followed by its events. */
export function dayRows(schedule: readonly Scheduled[], day: string): AgendaRow[] {
  const events = eventsOn(schedule, day).map((event) => ({ id: day + event.id, day, event }));
  return [{ id: day, day }, ...events];
}

/**
 * The rows of each busy day from `from` on. One event can last for years, so it stops at the end
 * of the day on which it reaches `rowCount`.
 */
export function agendaRows(
  schedule: readonly Scheduled[],
  from: string,
  rowCount: number,
): AgendaRow[] {
  const rows: AgendaRow[] = [];
  let earliest = from;
  while (rows.length < rowCount) {
    const next = schedule.find(({ last }) => last >= earliest);
    if (!next) break;
    const day = laterOf(earliest, next.first);
    rows.push(...dayRows(schedule, day));
    earliest = dayOf(addDays(dateOf(day), 1));
  }
  return rows;
}

/** The latest event to have begun that is still going on, then the next to begin. */
export function currentAndNext(schedule: readonly Scheduled[], now: Date): Shown<'events'>[] {
  const [today, instant] = [dayOf(now), now.toISOString()];
  const hasBegun = ({ event, first }: Scheduled): boolean =>
    event.allDay ? first <= today : event.start <= instant;
  const notOver = schedule.filter(({ event, last }) =>
    event.allDay ? last >= today : event.end >= instant,
  );
  return [notOver.filter(hasBegun).at(-1), notOver.find((entry) => !hasBegun(entry))].flatMap(
    (entry) => entry?.event ?? [],
  );
}
