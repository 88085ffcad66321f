import type { Member } from '../members';
import { fold } from '../search';

const wordsOf = (name: string): string[] => fold(name).trim().split(/\s+/);

function areSame(a: string[], b: string[]): boolean {
  return a.join() === b.join();
}

/** "Ana" and "Ana S." can both be "Ana Silva". "Ana Costa" cannot. */
function couldBeSame(a: string[], b: string[]): boolean {
  return a[0] === b[0] && (!a[1] || !b[1] || a[1][0] === b[1][0]);
}

/** The member whom each name in a file most likely means, or null where there is doubt. */
export function matchPeople(
  names: readonly (string | null)[],
  members: readonly Pick<Member, 'id' | 'displayName'>[],
): (string | null)[] {
  const matches = names.map((): string | null => null);
  for (const fits of [areSame, couldBeSame]) {
    const pairs = names.flatMap((name, person) =>
      members
        .filter(({ id }) => !matches[person] && !matches.includes(id))
        .filter(({ displayName }) => name !== null && fits(wordsOf(name), wordsOf(displayName)))
        .map(({ id }) => ({ person, id })),
    );
    for (const { person, id } of pairs) {
      const rivals = pairs.filter((pair) => pair.person === person || pair.id === id);
      if (rivals.length === 1) matches[person] = id;
    }
  }
  return matches;
}
