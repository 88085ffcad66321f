import { expect, test } from 'vitest';

import { tally, toggleChoice } from './tally';

const options = ['a', 'b'].map((id) => ({ id, label: id }));
const votes = [
  { createdBy: 'Ana', optionIds: ['a', 'b'] },
  { createdBy: 'Ben', optionIds: ['removed', 'b'] },
  { createdBy: 'Cy', optionIds: [] },
];
const votersIn = (poll) => tally(poll, votes).map(({ voterIds }) => voterIds);

test('a vote counts only for options that the poll still has', () => {
  expect(votersIn({ options, multi: true })).toEqual([['Ana'], ['Ana', 'Ben']]);
});

test('no one counts twice in a single-choice poll', () => {
  expect(votersIn({ options, multi: false })).toEqual([[], ['Ben']]);
});

test('a tap moves a single choice, adds to several, and takes back a chosen one', () => {
  expect(toggleChoice(['a'], 'b', false)).toEqual(['b']);
  expect(toggleChoice(['a'], 'b', true)).toEqual(['a', 'b']);
  expect(toggleChoice(['a'], 'a', false)).toEqual([]);
});
