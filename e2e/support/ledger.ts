import type { Page } from '@playwright/test';

import type { Seat } from '@/dev/person';

import { saveAndClose } from './expense-editor';
import { button, expect, text } from './fixtures';

export const suggestions = (page: Page) => button(page, /^Record: /);

export async function openFromMenu(page: Page, name: string) {
  await button(page, 'Expense tools').click();
  await button(page, name).click();
}

/** Each as the Expenses tab words it, such as `Ben owes €33.33`. */
export async function expectBalances(page: Page, ...balances: string[]) {
  for (const balance of balances) await expect(button(page, balance)).toBeVisible();
}

/** The whole of Settle up, in order, such as `Ben pays you €33.33`. */
export async function expectPlan(page: Page, payments: string[]) {
  await expect
    .poll(() => suggestions(page).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(payments.map((payment) => `Record: ${payment}`));
}

export async function record(page: Page, payment: string) {
  await button(page, `Record: ${payment}`).click();
  await saveAndClose(page);
}

/** Pays the plan from its last payment to its first, and sees the rest hold still each time. */
export async function payOff(page: Page, seat: Seat, payments: string[]) {
  for (const open = [...payments]; open.length > 0;) {
    await expectPlan(page, open);
    await record(page, open.pop());
  }
  await expect(text(page, 'Everyone is settled up')).toBeVisible();
  await expect.poll(async () => new Set(await seat.balances())).toEqual(new Set([0]));
}
