import { z } from 'zod';

import type { DefaultSplit } from '@/shared/groups';
import { addIssue } from '@/shared/issues';
import { isActive, type Member } from '@/shared/members';
import { defaultSplitDrift, defaultSplitSchema } from '@/shared/money/default-split';
import {
  type Share,
  splitAmount,
  type SplitMode,
  sumOfValues,
  WHOLE_IN_BASIS_POINTS,
} from '@/shared/money/split';

import { type Portions, readPortions, type Typed, writePortions } from './portions';

export interface SplitDraft {
  mode: SplitMode;
  memberIds: string[];
  /** Each mode keeps its own texts, so trying another loses nothing. */
  typed: Partial<Record<SplitMode, Typed>>;
}

/** What exact amounts or several payers must add up to. It has no amount until one can be read. */
export interface Total {
  currency: string;
  amountMinor?: number;
}

/** `currency` is that of an exact split's values. */
export function splitDraftOf(
  { splitMode: mode, shares }: { splitMode: SplitMode; shares: readonly Share[] },
  currency: string,
): SplitDraft {
  return {
    mode,
    memberIds: shares.map(({ memberId }) => memberId),
    typed:
      mode === 'equal'
        ? {}
        : { [mode]: writePortions(shares, mode === 'exact' ? { currency } : mode) },
  };
}

export function activeAmong(memberIds: readonly string[], members: readonly Member[]): string[] {
  return memberIds.filter((id) => members.some((member) => member.id === id && isActive(member)));
}

export function withoutRemoved(split: SplitDraft, members: readonly Member[]): SplitDraft {
  return { ...split, memberIds: activeAmong(split.memberIds, members) };
}

/** The group's default split while it can be used, or else equal among everyone. */
export function startingSplit(
  { defaultSplit, currency }: { defaultSplit: DefaultSplit | null; currency: string },
  members: readonly Member[],
): SplitDraft {
  return defaultSplit && defaultSplitDrift(defaultSplit, members) !== 'unusable'
    ? splitDraftOf(defaultSplit, currency)
    : { mode: 'equal', memberIds: members.filter(isActive).map(({ id }) => id), typed: {} };
}

function readTypedSplit({ mode, memberIds, typed }: SplitDraft, total: Total): Portions {
  const texts = typed[mode] ?? {};
  if (mode === 'exact')
    return readPortions(memberIds, texts, { currency: total.currency }, total.amountMinor);
  if (mode === 'percent') return readPortions(memberIds, texts, mode, WHOLE_IN_BASIS_POINTS);
  return readPortions(memberIds, texts, 'shares');
}

export function readSplit(split: SplitDraft, total: Total): Portions {
  const portions = readTypedSplit(split, total);
  if (split.memberIds.length > 0 && (portions.problem || portions.entries.length > 0))
    return portions;
  const code = split.memberIds.length === 0 ? 'nobodyShares' : 'nothingAssigned';
  return { ...portions, problem: { code, params: {} } };
}

/** What each person would owe, as far as that can be told yet. */
export function previewOwed(
  amountMinor: number | undefined,
  splitMode: SplitMode,
  { entries: shares, left, problem }: Portions,
  members: readonly { id: string }[],
): Map<string, number> {
  if (amountMinor === undefined) return new Map();
  if (!problem && !left && sumOfValues(shares) > 0) {
    const owed = splitAmount({ amountMinor, splitMode, shares }, members);
    return new Map(owed.map(({ memberId, owedMinor }) => [memberId, owedMinor]));
  }
  // A percentage means something by itself, give or take the leftover cent.
  return new Map(
    (splitMode === 'percent' ? shares : []).map(({ memberId, value }) => [
      memberId,
      Math.floor((amountMinor * value) / WHOLE_IN_BASIS_POINTS),
    ]),
  );
}

export function defaultSplitDraftSchema(
  currency: string,
): z.ZodType<z.output<typeof defaultSplitSchema>, { shares: SplitDraft }> {
  return z
    .custom<{ shares: SplitDraft }>()
    .transform(({ shares }, context): unknown => {
      const { entries, problem } = readSplit(shares, { currency });
      if (problem) addIssue(context, 'shares', problem.code, problem.params);
      return { splitMode: shares.mode, shares: entries };
    })
    .pipe(defaultSplitSchema);
}
