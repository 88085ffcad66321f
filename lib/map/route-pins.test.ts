import { expect, test } from 'vitest';

import { routePins } from './route-pins';

const labelsAt = (...xs: number[]) =>
  routePins(xs.map((x) => ({ x, y: 50 }))).map(({ label }) => label);

test('stops share a pin where one would hide another’s number', () => {
  expect(labelsAt(50, 80, -500, 110)).toEqual(['1', '2', '4']);
  expect(labelsAt(50, 150, 50)).toEqual(['2', '1, 3']);
  expect(labelsAt(50, 76, 50)).toEqual(['1, 2…']);
});
