import { z } from 'zod';

import { day, id, optional, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const taskSchema = z.object({
  title,
  assigneeId: optional(id),
  due: optional(day),
  done: z.boolean().default(false),
});

interface Derived {
  doneAt: string | null;
}

export type Task = Stored<typeof taskSchema, Derived>;

export const tasks: KindRules<typeof taskSchema, Derived> = {
  event: 'task',
  schema: taskSchema,
  mergesFields: true,
  memberIds: ({ assigneeId }) => [assigneeId],
  derive: ({ done }, { previous, at }) => ({ doneAt: done ? (previous?.doneAt ?? at) : null }),
};
