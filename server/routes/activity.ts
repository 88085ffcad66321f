import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { z } from 'zod';

import { ACTIVITY_PAGE_SIZE } from '@/shared/activity';
import { id } from '@/shared/fields';
import { parseOrRefuse } from '@/shared/issues';

import { activity } from '../db/schema/money';
import { accessOf } from '../middleware/guards';
import type { Feature } from './feature';

const pageQuery = z
  .object({ before: z.coerce.number().pipe(z.int32().min(1)), subjectId: id })
  .partial();

const { groupId, ...entryColumns } = getTableColumns(activity);

export const activityRoutes: Feature = ({ group }, { db }) => {
  group.get('/activity', async (request, response) => {
    const { before, subjectId } = parseOrRefuse(pageQuery, request.query);
    const entries = await db
      .select(entryColumns)
      .from(activity)
      .where(
        and(
          eq(groupId, accessOf(response).group.id),
          before ? lt(activity.revision, before) : undefined,
          subjectId ? eq(activity.subjectId, subjectId) : undefined,
        ),
      )
      .orderBy(desc(activity.revision))
      .limit(ACTIVITY_PAGE_SIZE + 1);
    response.json({
      items: entries.slice(0, ACTIVITY_PAGE_SIZE),
      more: entries.length > ACTIVITY_PAGE_SIZE,
    });
  });
};
