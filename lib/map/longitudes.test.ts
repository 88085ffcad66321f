import { expect, test } from 'vitest';

import { unbroken } from './longitudes';

test('a route from Fiji to Samoa and back crosses 180° and not the rest of the world', () => {
  const path = [178, -172, 178].map((lng) => ({ lat: -15, lng }));
  expect(unbroken(path).map(({ lng }) => lng)).toEqual([178, 188, 178]);
});
