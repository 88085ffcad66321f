import { z } from 'zod';

import { noteText, optional, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const PLACE_CATEGORIES = ['home', 'food', 'meeting', 'lodging', 'other'] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Position = z.output<typeof positionSchema>;

export const placeSchema = z.object({
  name: title,
  ...positionSchema.shape,
  address: optional(title),
  category: z.enum(PLACE_CATEGORIES).default('other'),
  note: optional(noteText),
});

export type Place = Stored<typeof placeSchema>;

export const places: KindRules<typeof placeSchema> = { event: 'place', schema: placeSchema };
