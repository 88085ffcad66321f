import { z } from 'zod';

import { id, instant, noteText, optional, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const eventSchema = z
  .object({
    title,
    start: instant,
    end: instant,
    allDay: z.boolean().default(false),
    placeId: optional(id),
    notes: optional(noteText),
  })
  .refine(({ start, end }) => end >= start, { path: ['end'], message: 'endBeforeStart' });

export type CalendarEvent = Stored<typeof eventSchema>;

export const events: KindRules<typeof eventSchema> = {
  event: 'event',
  schema: eventSchema,
  links: { placeId: { kind: 'places', onDelete: 'unlink' } },
};
