import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { button, signedInState } from '@/dev/chromium';
import type { Person, Seat } from '@/dev/person';
import type { NewGroup } from '@/shared/groups';
import { formGroup } from '@/test/support/groups';

export { button, expect };

interface Fixtures {
  serverUrl: string;
  formGroup(names: string[], fields?: Partial<NewGroup>): Promise<Seat[]>;
  /** Opens the app on a phone of its own, signed in as `person` or signed out. */
  openApp(person: Person | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

// What the browser itself logs when a test cuts the signal or provokes a refusal.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection/;

export const test = base.extend<Fixtures>({
  serverUrl: process.env.E2E_SERVER_URL,
  formGroup: ({ serverUrl }, provide) =>
    provide((names, fields) => formGroup(serverUrl, names, fields)),

  /** Every test also fails on a console error, or on a request to any other host. */
  async openApp({ browser, serverUrl }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (person, path = '/', { baseURL = serverUrl, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL,
        storageState: person ? signedInState(baseURL, person) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => faults.push(String(failure.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          faults.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
          faults.push(`Outside request: ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

/** Screens further back in the stack stay in the page, so only what shows counts. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content, { exact: true }).filter({ visible: true });

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
