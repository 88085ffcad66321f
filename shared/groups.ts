import { z } from 'zod';

import { id, requiredText } from './fields';
import { LIMITS } from './limits';
import { currencyCode } from './money/fields';
import type { Share, SplitMode } from './money/split';
import type { Kind } from './records/kinds';

export const GROUP_TYPES = ['home', 'couple', 'trip', 'other'] as const;
export type GroupType = (typeof GROUP_TYPES)[number];

export const TOOLS = [
  'expenses',
  'shopping',
  'calendar',
  'tasks',
  'notes',
  'polls',
  'documents',
  'map',
] as const;
export type Tool = (typeof TOOLS)[number];

/** A part of a group that changes, and is fetched, by itself. */
export type Topic = Kind | 'members' | 'group';

export interface DefaultSplit {
  splitMode: Exclude<SplitMode, 'exact'>;
  shares: Share[];
  /** Who was in the group when it was saved, to tell when it needs another look. */
  rosterIds: string[];
}

export interface Group {
  id: string;
  name: string;
  type: GroupType;
  currency: string;
  tools: Tool[];
  ownerId: string;
  createdAt: string;
  defaultSplit: DefaultSplit | null;
  revision: number;
  /** The latest revision of each topic that has ever changed. */
  heads: Partial<Record<Topic, number>>;
  /** Changes when the server is restored from a backup, which makes phones download afresh. */
  epoch: string;
}

/** A group as one of its members sees it. */
export interface MyGroup extends Group {
  memberId: string;
  balanceMinor: number;
}

export const groupSettingsSchema = z.object({
  name: requiredText(LIMITS.groupNameLength),
  type: z.enum(GROUP_TYPES),
  currency: currencyCode,
  tools: z
    .array(z.enum(TOOLS))
    .transform((chosen) => TOOLS.filter((tool) => chosen.includes(tool))),
});

export type GroupSettings = z.output<typeof groupSettingsSchema>;

export const groupEditSchema = groupSettingsSchema.partial();

export const newGroupSchema = groupSettingsSchema.extend({ id });
export type NewGroup = z.output<typeof newGroupSchema>;

export function isCurrencyLocked(group: Pick<Group, 'heads'>): boolean {
  return Boolean(group.heads.expenses ?? group.heads.repayments);
}

export function withTool(tools: readonly Tool[], tool: Tool, on: boolean): Tool[] {
  return TOOLS.filter((each) => (each === tool ? on : tools.includes(each)));
}
