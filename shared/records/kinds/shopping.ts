import { z } from 'zod';

import { listPosition, optional, requiredText, title } from '../../fields';
import type { KindRules, Stored } from '../rules';

export const shoppingItemSchema = z.object({
  name: title,
  quantity: z.number().min(0.001).max(999_999).default(1),
  unit: optional(requiredText(20)),
  position: listPosition.default(0),
  checked: z.boolean().default(false),
});

interface Derived {
  checkedBy: string | null;
  checkedAt: string | null;
}

export type ShoppingItem = Stored<typeof shoppingItemSchema, Derived>;

export const shopping: KindRules<typeof shoppingItemSchema, Derived> = {
  event: 'shopping',
  schema: shoppingItemSchema,
  mergesFields: true,
  derive: ({ checked }, { previous, actorId, at }) => ({
    checkedBy: checked ? (previous?.checkedBy ?? actorId) : null,
    checkedAt: checked ? (previous?.checkedAt ?? at) : null,
  }),
};
