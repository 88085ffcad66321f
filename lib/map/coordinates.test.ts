import { expect, test } from 'vitest';

import { formatCoordinates, readCoordinates } from './coordinates';

test.each([
  '38.7225, -9.14',
  '38.7225,-9.14',
  ' (38.7225  −9.14)\n',
  '+38.7225; -9.14',
  '38,7225, -9,14',
  '38,7225 -9,14',
  '38.7225° N, 9.14° W',
  '38,7225° N, 9,14° W',
  '9.14w 38.7225n',
  `38°43'21.0"N 9°08'24.0"W`,
  '38° 43′ 21″ N, 9° 8′ 24″ W',
  'geo:38.7225,-9.14',
  'https://maps.example/?ll=38.7225%2C-9.14&z=9',
  'https://maps.example/place/@40.1,-8.2,15z/data=!3d38.7225!4d-9.14',
])('reads %j', (typed) => {
  expect(formatCoordinates(readCoordinates(typed))).toBe('38.72250, -9.14000');
});

test.each([
  '',
  'Lisbon',
  '38.7225',
  '38,7225',
  '38,72',
  '38,7,9,1',
  '91, 10',
  '10, 181',
  '10N 20S',
  '12 Main St 4',
])('finds no position in %j', (typed) => {
  expect(readCoordinates(typed)).toBeNull();
});
