import { expect, test } from 'vitest';

import { joinPages } from './activity';

const page = (revisions: number[], more: boolean) => ({
  items: revisions.map((revision) => ({ revision })),
  more,
});

test('the newest page goes on top of what is held, which stays', () => {
  expect(joinPages(page([7, 5, 2], false), page([9, 7], true))).toEqual(page([9, 7, 5, 2], false));
});

test('what is held is dropped when entries may lie between it and the newest page', () => {
  expect(joinPages(page([5, 2], false), page([9, 8], true))).toEqual(page([9, 8], true));
});

test('a slow reply takes nothing away', () => {
  expect(joinPages(page([9, 7], true), page([7, 5], true))).toEqual(page([9, 7], true));
  expect(joinPages(page([2], false), page([], false))).toEqual(page([2], false));
});

test('an older page is added once, and only where it follows on', () => {
  const held = joinPages(page([9, 7], true), page([5, 2], false), 7);
  expect(held).toEqual(page([9, 7, 5, 2], false));
  expect(joinPages(held, page([5, 2], false), 7)).toEqual(held);
});
