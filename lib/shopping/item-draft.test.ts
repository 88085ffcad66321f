import { expect, test } from 'vitest';

import { fieldIssues } from '@/shared/issues';

import { formatQuantity, itemDraftSchema, splitQuantity, stepQuantity } from './item-draft';

const read = (typed) => itemDraftSchema.safeParse({ name: ' Flour ', ...splitQuantity(typed) });

test.each([
  ['', 1, null],
  ['1,5', 1.5, null],
  ['1.5', 1.5, null],
  [' 1,5 kg ', 1.5, 'kg'],
  ['500g', 500, 'g'],
  ['0,250 l', 0.25, 'l'],
  ['1 000 g', 1000, 'g'],
  ['2x', 2, null],
  ['×3', 3, null],
  ['6 x 330 ml', 6, 'x 330 ml'],
  ['bunch', 1, 'bunch'],
  ['２個', 2, '個'],
])('the quantity %j reads as %d %s', (typed, quantity, unit) => {
  expect(read(typed).data).toEqual({ name: 'Flour', quantity, unit });
});

test.each([
  ['0', 'tooSmall'],
  ['-2', 'negative'],
  ['1/2 kg', 'notAQuantity'],
  ['1½', 'notAQuantity'],
  ['1,500 g', 'unclearQuantity'],
  ['0.0001', 'tooManyDecimals'],
  ['1000000', 'tooLarge'],
])('the quantity %j is refused as %s', (typed, code) => {
  expect(fieldIssues(read(typed).error)).toMatchObject([{ path: 'quantity', code }]);
});

test.each([0.001, 1.125, 1.5, 1500, 999_999])('%d reads back as it is shown', (quantity) => {
  expect(read(formatQuantity({ quantity })).data.quantity).toBe(quantity);
});

test('stepping keeps the decimals and never reaches zero', () => {
  expect(read(stepQuantity('1,1', 1)).data.quantity).toBe(2.1);
  expect(stepQuantity('1', -1)).toBe('1');
});
