import { z } from 'zod';

import type { DefaultSplit } from '../groups';
import { isActive, type Member } from '../members';
import { checkWeights, shareList } from './fields';

/** Exact amounts fit one total only, so they make no default. */
export const DEFAULT_SPLIT_MODES = ['equal', 'percent', 'shares'] as const;

export const defaultSplitSchema = z
  .object({ splitMode: z.enum(DEFAULT_SPLIT_MODES), shares: shareList })
  .superRefine(checkWeights);

/** Whether people have come or gone since it was saved. It is `unusable` if it names one who left. */
export function defaultSplitDrift(
  split: DefaultSplit | null,
  members: readonly Member[],
): 'unusable' | 'outdated' | null {
  if (!split) return null;
  const activeIds = new Set(members.filter(isActive).map(({ id }) => id));
  if (split.shares.some(({ memberId }) => !activeIds.has(memberId))) return 'unusable';
  const isSameRoster =
    split.rosterIds.length === activeIds.size && split.rosterIds.every((id) => activeIds.has(id));
  return isSameRoster ? null : 'outdated';
}
