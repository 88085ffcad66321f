import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { z } from 'zod';

import type { FieldsOf, InputOf } from '@/shared/records/kinds';
import { eventSchema, writtenDay } from '@/shared/records/kinds/events';

import { dateOf, dayOf } from '../format/dates';

/** Its start and end are instants even while it is all day, so switching that off loses no times. */
type EventDraft = FieldsOf<'events'>;

const MORNING_HOUR = 9;
// Any later, and a new event would end on the next day.
const LATEST_HOUR = 22;

export const eventDraftSchema = z
  .custom<EventDraft>()
  .transform((draft): InputOf<'events'> =>
    draft.allDay
      ? { ...draft, start: dayOf(new Date(draft.start)), end: dayOf(new Date(draft.end)) }
      : draft,
  )
  .pipe(eventSchema);

function startingAt(hour: number, first: string, last: string): Pick<EventDraft, 'start' | 'end'> {
  return {
    start: setHours(dateOf(first), hour).toISOString(),
    end: addHours(setHours(dateOf(last), hour), 1).toISOString(),
  };
}

export function newEventDraft(day: string, now: Date): EventDraft {
  const hour = day === dayOf(now) ? Math.min(now.getHours() + 1, LATEST_HOUR) : MORNING_HOUR;
  return { title: '', allDay: false, placeId: null, notes: null, ...startingAt(hour, day, day) };
}

export function draftOfEvent(event: FieldsOf<'events'>): EventDraft {
  return event.allDay
    ? { ...event, ...startingAt(MORNING_HOUR, writtenDay(event.start), writtenDay(event.end)) }
    : event;
}

/** Where the end goes when the start moves. Whole days move by the calendar, across clock changes too. */
export function endAfterMove({ start, end }: EventDraft, newStart: string): string {
  const days = differenceInCalendarDays(newStart, start);
  const rest = Date.parse(newStart) - addDays(start, days).getTime();
  return new Date(addDays(end, days).getTime() + rest).toISOString();
}
