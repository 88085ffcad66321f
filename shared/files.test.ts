import { expect, test } from 'vitest';

import { safeFileName } from './files';

test.each([
  ['Zug nach Köln 1.2.pdf', 'Zug nach Köln 1.2.pdf'],
  ['../../Rent 01/27.pdf', '__.._Rent 01_27.pdf'],
  ['Seat #4: 50% off?\n.png', 'Seat _4_ 50_ off_.png'],
  [`${'🚆'.repeat(100)}.heic`, `${'🚆'.repeat(60)}.heic`],
])('the file name %j becomes %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
