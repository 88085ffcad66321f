import fc from 'fast-check';
import { expect, test } from 'vitest';

import { inListOrder, placementsAfterMove, positionBetween } from './positions';

const sorted = (list) => inListOrder(list, ({ position }) => position);
const listOf = (positions) => sorted(positions.map((position, id) => ({ id: `${id}`, position })));

test('a move rewrites one record while there is room', () => {
  const list = listOf([0, 100, 200]);
  expect(placementsAfterMove(list, 2, 1)).toEqual([{ id: '2', position: 50 }]);
  expect(placementsAfterMove(list, 0, 2)).toEqual([
    { id: '0', position: positionBetween(200, undefined) },
  ]);
  expect(placementsAfterMove(list, 1, 1)).toEqual([]);
});

test('with no room, only the shorter side of the list shifts', () => {
  expect(placementsAfterMove(listOf(Array(2000).fill(0)), 1000, 2)).toHaveLength(3);
});

test('any run of moves gives the order asked for, even from equal positions', () => {
  const positions = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1 });
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(positions, moves, (start, steps) => {
      let list = listOf(start);
      for (const [from, to] of steps.map((step) => step.map((index) => index % start.length))) {
        const wanted = list.map(({ id }) => id);
        wanted.splice(to, 0, ...wanted.splice(from, 1));
        const placements = placementsAfterMove(list, from, to);
        list = sorted(list.map((entry) => placements.find(({ id }) => id === entry.id) ?? entry));
        expect(list.map(({ id }) => id)).toEqual(wanted);
        expect(placements.every(({ position }) => Number.isSafeInteger(position))).toBe(true);
      }
    }),
    { seed: 1 },
  );
});
