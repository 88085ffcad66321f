import { Refusal } from '../../errors';
import { day, optional, requiredText } from '../../fields';
import { isActive, type Member } from '../../members';
import { checkEndsAfterStart, nextDay, recurrenceSchema } from '../../money/recurrence';
import type { KindRules, Stored } from '../rules';
import { laterOf } from '../stamps';
import { checkCostAddsUp, checkCurrency, costFields, type Expense, peopleInCost } from './expenses';

export const scheduleSchema = costFields
  .extend({
    ...recurrenceSchema.shape,
    /** Whose midnight begins a day. */
    timeZone: requiredText(64),
    /**
     * The day of the latest expense made. A phone that made the first one itself says so here.
     * It never moves back, so an edit of an old copy posts nothing twice.
     */
    postedThrough: optional(day),
  })
  .superRefine(checkCostAddsUp)
  .superRefine(checkEndsAfterStart);

interface Derived {
  /** Null once the last one is posted. */
  nextDate: string | null;
  /** Set by the server when one came due and could not be posted. Any edit lifts it. */
  paused: boolean;
}

export type Schedule = Stored<typeof scheduleSchema, Derived>;

/** Where to look for an expense's schedule. One made from an expense takes that expense's id. */
export function scheduleIdOf(expense: Pick<Expense, 'id' | 'scheduleId'>): string {
  return expense.scheduleId ?? expense.id;
}

export interface Pause {
  reason: 'memberLeft' | 'currencyChanged' | 'missed';
  memberId: string | null;
}

/** Why a schedule posts nothing until someone edits it, or null if it is running or has ended. */
export function pauseOf(
  schedule: Schedule,
  currency: string,
  members: readonly Member[],
): Pause | null {
  if (!schedule.nextDate) return null;
  const named = peopleInCost(schedule);
  const gone = members.find((member) => !isActive(member) && named.includes(member.id));
  if (gone) return { reason: 'memberLeft', memberId: gone.id };
  if (schedule.currency !== currency) return { reason: 'currencyChanged', memberId: null };
  return schedule.paused ? { reason: 'missed', memberId: null } : null;
}

/** Not part of the schema, since a phone may not know the zone of the one that made the schedule. */
function checkTimeZone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new Refusal('invalid', {
      issues: [{ path: 'timeZone', code: 'unknownTimeZone', params: {} }],
    });
  }
}

function postedThroughAfter(
  { postedThrough: seen, startDate }: Pick<Schedule, 'postedThrough' | 'startDate'>,
  stored: string | null,
): string | null {
  if (!seen || !stored) return seen ?? stored;
  // If the edit moves the next one and that was posted meanwhile, its new day is not posted too.
  return seen < stored ? laterOf(stored, startDate) : seen;
}

export const schedules: KindRules<typeof scheduleSchema, Derived> = {
  event: 'schedule',
  schema: scheduleSchema,
  memberIds: peopleInCost,
  derive(fields, { previous }) {
    const postedThrough = postedThroughAfter(fields, previous?.postedThrough ?? null);
    return { postedThrough, nextDate: nextDay(fields, postedThrough), paused: false };
  },
  check(schedule, group) {
    checkCurrency(schedule, group);
    checkTimeZone(schedule.timeZone);
  },
};
