import { z } from 'zod';

import { id, listPosition, optional } from '../../fields';
import type { KindRules, Stored } from '../rules';

/** A place on an event's itinerary, or with no event, on the whole trip's. */
export const stopSchema = z.object({ eventId: optional(id), placeId: id, order: listPosition });

export type Stop = Stored<typeof stopSchema>;

export const stops: KindRules<typeof stopSchema> = {
  event: 'stop',
  schema: stopSchema,
  links: {
    eventId: { kind: 'events', onDelete: 'delete' },
    placeId: { kind: 'places', onDelete: 'delete' },
  },
};
