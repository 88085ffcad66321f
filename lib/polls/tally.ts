import type { Poll, PollOption } from '@/shared/records/kinds/polls';
import type { Vote } from '@/shared/records/kinds/votes';

export interface OptionResult extends PollOption {
  voterIds: string[];
}

/** A vote counts only for options that the poll still has, and for one at most if that is its rule. */
export function tally(
  { options, multi }: Pick<Poll, 'options' | 'multi'>,
  votes: readonly Vote[],
): OptionResult[] {
  const results = options.map((option): OptionResult => ({ ...option, voterIds: [] }));
  for (const { optionIds, createdBy } of votes) {
    const chosen = results.filter(({ id }) => optionIds.includes(id));
    if (multi || chosen.length === 1) for (const { voterIds } of chosen) voterIds.push(createdBy);
  }
  return results;
}

/** One entry for each counted choice, so someone who picked several is there several times. */
export function choicesIn(results: readonly OptionResult[]): string[] {
  return results.flatMap(({ voterIds }) => voterIds);
}

/** Someone's choice after they tap an option. Tapping a chosen one takes it back. */
export function toggleChoice(
  chosenIds: readonly string[],
  optionId: string,
  multi: boolean,
): string[] {
  if (chosenIds.includes(optionId)) return chosenIds.filter((id) => id !== optionId);
  return multi ? [...chosenIds, optionId] : [optionId];
}
