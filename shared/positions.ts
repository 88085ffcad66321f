import { ascending } from './order';

/** Room for twenty moves into the same spot before a neighbour has to shift. */
const GAP = 2 ** 20;

export interface Placement {
  id: string;
  position: number;
}

/** Two phones can pick the same position, so ids break ties, the same way everywhere. */
export function inListOrder<Entry extends { id: string }>(
  entries: readonly Entry[],
  positionOf: (entry: Entry) => number,
): Entry[] {
  return [...entries].sort((a, b) => positionOf(a) - positionOf(b) || ascending(a.id, b.id));
}

/** The `nth` of `count` evenly spread positions between two neighbours. Either may be missing. */
export function positionBetween(
  before: number | undefined,
  after: number | undefined,
  nth = 1,
  count = 1,
): number {
  if (after === undefined) return (before ?? 0) + GAP * nth;
  if (before === undefined) return after - GAP * (count + 1 - nth);
  return before + Math.floor((after - before) / (count + 1)) * nth;
}

/** What to store so that the entry at `from` ends up at `to`: itself, and neighbours in its way. */
export function placementsAfterMove(
  list: readonly Placement[],
  from: number,
  to: number,
): Placement[] {
  if (from === to) return [];
  const moved = [...list];
  moved.splice(to, 0, ...moved.splice(from, 1));

  let [first, last] = [to, to];
  const before = (): number | undefined => moved[first - 1]?.position;
  const after = (): number | undefined => moved[last + 1]?.position;
  while ((after() ?? Infinity) - (before() ?? -Infinity) <= last - first + 1) {
    if (to < moved.length / 2) first--;
    else last++;
  }
  return moved.slice(first, last + 1).map(({ id }, index, { length }) => ({
    id,
    position: positionBetween(before(), after(), index + 1, length),
  }));
}
