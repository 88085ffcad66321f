import { z } from 'zod';

import { noteText, optional, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const PLACE_CATEGORIES = ['home', 'food', 'meeting', 'lodging', 'other'] as const;

export const placeSchema = z.object({
  name: title,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  address: optional(title),
  category: z.enum(PLACE_CATEGORIES).default('other'),
  note: optional(noteText),
});

export type Place = Stored<typeof placeSchema>;

export const places: KindRules<typeof placeSchema> = { event: 'place', schema: placeSchema };
