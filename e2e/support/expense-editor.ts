import type { Page } from '@playwright/test';

import { button, expect, field } from './fixtures';

export const option = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** A row of the split. Its name is the person's, and then what they owe: `Ben: €33.33`. */
export const sharer = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name: 'Split between' }).getByRole('checkbox', { name, exact: true });

export async function fillIn(page: Page, texts: Record<string, string>) {
  for (const [name, content] of Object.entries(texts)) await field(page, name).fill(content);
}

export async function saveAndClose(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}
