import { expect, test } from 'vitest';

import { packOutline, unpackOutline } from './outlines';

const island = (east) => ({
  type: 'Polygon',
  coordinates: [
    [
      [178.5, -16.25],
      [east, -17.002],
      [178.5, -16.25],
    ],
  ],
});

test('an outline unpacks to its shape, and its bounds hold it', () => {
  const outline = packOutline(island(179.2), 'land');
  expect(unpackOutline(outline)).toEqual(island(179.2));
  expect(outline.bounds.flat()).toEqual([-18, 178, -16, 180]);
});

test('an outline that crosses 180° is found from either side', () => {
  expect(packOutline(island(180.4), 'land').bounds.flat()).toEqual([-18, -180, -16, 180]);
});
