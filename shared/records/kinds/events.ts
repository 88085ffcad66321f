import { z } from 'zod';

import { day, id, instant, noteText, optional, title } from '../../fields';
import { addIssue } from '../../issues';
import type { KindRules, Stored } from '../rules';

// An instant keeps its offset until `allDay` is known, since the offset decides which day it names.
const dayOrInstant = z.union([day, instant.in]);

/** The day that a day or an instant spells out, whatever the reader's time zone. */
export function writtenDay(dayOrInstantText: string): string {
  return dayOrInstantText.slice(0, 10);
}

function storedForm(value: string, allDay: boolean): string {
  return allDay ? `${writtenDay(value)}T00:00:00.000Z` : (instant.safeParse(value).data ?? value);
}

/** An all-day event is stored as midnight UTC of its first day and of its last day. */
export const eventSchema = z
  .object({
    title,
    start: dayOrInstant,
    end: dayOrInstant,
    allDay: z.boolean().default(false),
    placeId: optional(id),
    notes: optional(noteText),
  })
  .overwrite((event) => ({
    ...event,
    start: storedForm(event.start, event.allDay),
    end: storedForm(event.end, event.allDay),
  }))
  .superRefine(({ start, end }, context) => {
    if (start === writtenDay(start)) addIssue(context, 'start', 'timeRequired');
    else if (end === writtenDay(end)) addIssue(context, 'end', 'timeRequired');
    else if (end < start) addIssue(context, 'end', 'endBeforeStart');
  });

export type CalendarEvent = Stored<typeof eventSchema>;

export const events: KindRules<typeof eventSchema> = {
  event: 'event',
  schema: eventSchema,
  links: { placeId: { kind: 'places', onDelete: 'unlink' } },
};
