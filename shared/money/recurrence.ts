import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { day, optional } from '../fields';
import { addIssue } from '../issues';

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Recurrence {
  frequency: Frequency;
  startDate: string;
  /** The last day that may have one. */
  endDate: string | null;
}

export function checkEndsAfterStart(recurrence: Recurrence, context: z.RefinementCtx): void {
  if (recurrence.endDate && recurrence.endDate < recurrence.startDate)
    addIssue(context, 'endDate', 'repeatEndsFirst');
}

export const recurrenceSchema = z
  .object({ frequency: z.enum(FREQUENCIES), startDate: day, endDate: optional(day) })
  .superRefine(checkEndsAfterStart);

const STEPS = { weekly: addWeeks, monthly: addMonths, yearly: addYears };

/** Each is counted from the start, so the 31st comes back after a short month. */
function* daysAfter(recurrence: Recurrence, after: string | null): Generator<string, null> {
  const { frequency, startDate, endDate } = recurrence;
  const start = parseISO(startDate);
  for (let count = 0; ; count++) {
    const date = lightFormat(STEPS[frequency](start, count), 'yyyy-MM-dd');
    if (after && date <= after) continue;
    if ((endDate && date > endDate) || !day.safeParse(date).success) return null;
    yield date;
  }
}

/** Null once the recurrence has ended. */
export function nextDay(recurrence: Recurrence, after: string | null): string | null {
  return daysAfter(recurrence, after).next().value;
}

export function dueDays(recurrence: Recurrence, after: string | null, today: string): string[] {
  const days = [];
  for (const date of daysAfter(recurrence, after)) {
    if (date > today) break;
    days.push(date);
  }
  return days;
}
