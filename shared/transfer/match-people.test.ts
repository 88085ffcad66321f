import { expect, test } from 'vitest';

import { matchPeople } from './match-people';

const match = (names: string[], members: string[]) =>
  matchPeople(
    names,
    members.map((displayName) => ({ id: displayName, displayName })),
  );

test('names match whatever their case, accents or length', () => {
  expect(match(['ZOE', 'Ana Silva', 'Ben K.', 'Kit'], ['Ana', 'Ben Kim', 'Zoë'])).toEqual([
    'Zoë',
    'Ana',
    'Ben Kim',
    null,
  ]);
});

test('a whole name wins over a first name', () => {
  expect(match(['Sam', 'Sam Lee'], ['Sam Lee'])).toEqual([null, 'Sam Lee']);
});

test('nobody is matched where two could be meant, or the surnames differ', () => {
  expect(match(['Sam Lee', 'Sam Roy', 'Ana Costa'], ['Sam', 'Ana Silva'])).toEqual([
    null,
    null,
    null,
  ]);
});
