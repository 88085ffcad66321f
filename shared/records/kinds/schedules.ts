import { z } from 'zod';

import { day, optional, requiredText } from '../../fields';
import type { KindRules, Stored } from '../rules';
import { checkCostAddsUp, checkCurrency, costFields, peopleInCost } from './expenses';

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;

export const scheduleSchema = costFields
  .extend({
    frequency: z.enum(FREQUENCIES),
    startDate: day,
    endDate: optional(day),
    timeZone: requiredText(64),
  })
  .superRefine(checkCostAddsUp);

interface Derived {
  /** The day of the latest expense posted. Only the server sets it. */
  postedThrough: string | null;
}

export type Schedule = Stored<typeof scheduleSchema, Derived>;

export const schedules: KindRules<typeof scheduleSchema, Derived> = {
  event: 'schedule',
  schema: scheduleSchema,
  memberIds: peopleInCost,
  derive: (_fields, { previous }) => ({ postedThrough: previous?.postedThrough ?? null }),
  check: checkCurrency,
};
