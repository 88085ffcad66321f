export const SPLIT_MODES = ['equal', 'exact', 'percent', 'shares'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export const WHOLE_IN_BASIS_POINTS = 10_000;

export interface Share {
  memberId: string;
  /** Minor units, basis points or a count of shares, by split mode. An equal split ignores it. */
  value: number;
}

export interface OwedShare extends Share {
  owedMinor: number;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sumOfValues(shares: readonly Share[]): number {
  return sum(shares.map(({ value }) => value));
}

/** Floors each part, then gives the leftover one unit each, in order, to those with a weight. */
export function apportion(amountMinor: number, weights: readonly number[]): number[] {
  // An amount times a weight can pass 2^53.
  const totalWeight = BigInt(sum(weights));
  const parts = weights.map((weight) =>
    Number((BigInt(amountMinor) * BigInt(weight)) / totalWeight),
  );
  let leftover = amountMinor - sum(parts);
  return parts.map((part, index) => (weights[index] !== 0 && leftover-- > 0 ? part + 1 : part));
}

export function inJoinOrder<Entry extends { memberId: string }>(
  entries: readonly Entry[],
  members: readonly { id: string }[],
): Entry[] {
  const placeOf = ({ memberId }: Entry): number => members.findIndex(({ id }) => id === memberId);
  return [...entries].sort((a, b) => placeOf(a) - placeOf(b));
}

/** Decides what each participant owes. `members` is the whole group in join order. */
export function splitAmount(
  split: { amountMinor: number; splitMode: SplitMode; shares: readonly Share[] },
  members: readonly { id: string }[],
): OwedShare[] {
  const shares = inJoinOrder(split.shares, members);
  const weights = shares.map(({ value }) => (split.splitMode === 'equal' ? 1 : value));
  const owed = apportion(split.amountMinor, weights);
  return shares.map(({ memberId, value }, index) => ({
    memberId,
    value,
    owedMinor: owed[index] ?? 0,
  }));
}
