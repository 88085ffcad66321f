import { randomUUID } from 'node:crypto';

import { and, lte, not, sql } from 'drizzle-orm';

import { schedules } from '@/server/db/schema/money';
import type { Job } from '@/server/jobs';
import type { Services } from '@/server/services';
import { LIMITS } from '@/shared/limits';
import { dueDays, nextDay } from '@/shared/money/recurrence';
import { judgeWrite } from '@/shared/records/judge-write';
import { pauseOf, type Schedule } from '@/shared/records/kinds/schedules';

import { changeGroup, type GroupChange } from '../groups/group-change';
import { groupStateOf } from '../records/apply-write';
import { findRecord } from '../records/read-records';
import { storeVersions, type Version } from '../records/store-versions';
import { dayIn } from './local-day';

const EARLIEST_ZONE = 'Pacific/Kiritimati';

/** A long backlog goes in several runs, so that none holds the group's lock for long. */
const MOST_POSTED_AT_ONCE = 500;

type ScheduleKey = Pick<Schedule, 'groupId' | 'id'>;

async function findDue({ db, now }: Services): Promise<ScheduleKey[]> {
  const { groupId, id, timeZone, nextDate, deleted, paused } = schedules;
  const keys = sql<ScheduleKey[]>`json_agg(json_build_object('groupId', ${groupId}, 'id', ${id}))`;
  const batches = await db
    .select({ timeZone, nextDate, keys })
    .from(schedules)
    .where(and(not(deleted), not(paused), lte(nextDate, dayIn(EARLIEST_ZONE, now()))))
    .groupBy(timeZone, nextDate);
  return batches.flatMap((batch) =>
    batch.nextDate && batch.nextDate <= dayIn(batch.timeZone, now()) ? batch.keys : [],
  );
}

async function expenseOn(date: string, schedule: Schedule, change: GroupChange): Promise<Version> {
  const after = await judgeWrite(
    {
      kind: 'expenses',
      action: 'put',
      id: randomUUID(),
      writeId: randomUUID(),
      updatedAt: change.now,
      fields: { ...schedule, date },
    },
    undefined,
    groupStateOf(change, schedule.updatedBy),
    { scheduleId: schedule.id },
  );
  return { before: undefined, after };
}

/** The schedule's stamp stays as it was, so an edit that someone made offline is still accepted. */
function noteProgress(change: GroupChange, before: Schedule, progress: Partial<Schedule>): void {
  storeVersions(change, 'schedules', [{ before, after: { ...before, ...progress } }]);
}

/** Reads the schedule again under the lock, since another process may have just posted it. */
async function postDue(change: GroupChange, scheduleId: string): Promise<void> {
  const { connection, group, members, liveCounts, now } = change;
  const schedule = await findRecord(connection, group.id, 'schedules', scheduleId);
  if (!schedule || schedule.deleted || schedule.paused) return;
  const today = dayIn(schedule.timeZone, new Date(now));
  const days = dueDays(schedule, schedule.postedThrough, today).slice(0, MOST_POSTED_AT_ONCE);
  const postedThrough = days.at(-1);
  if (!postedThrough) return;

  const hasRoom = (liveCounts.expenses ?? 0) + days.length <= LIMITS.recordsPerKind;
  if (!hasRoom || pauseOf(schedule, group.currency, members))
    return noteProgress(change, schedule, { paused: true });

  const versions = await Promise.all(days.map((date) => expenseOn(date, schedule, change)));
  storeVersions(change, 'expenses', versions);
  noteProgress(change, schedule, { postedThrough, nextDate: nextDay(schedule, postedThrough) });
}

export const postRepeatingExpenses: Job = {
  name: 'repeating expenses',
  everyMs: 10_000,
  async run(services) {
    for (const { groupId, id } of await findDue(services)) {
      // One schedule that fails must not hold up the others.
      await changeGroup(services, groupId, (change) => postDue(change, id)).catch(
        (error: unknown) =>
          services.logger.error({ error, scheduleId: id }, 'repeating expense not posted'),
      );
    }
  },
};
