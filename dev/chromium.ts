import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions, Locator, Page } from '@playwright/test';

import type { SignIn } from '@/shared/users';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/Berlin',
};

/** The Chromium that `CHROMIUM_PATH` names, or the first on the PATH. */
export function chromiumLaunchOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

/** A browser's stored state once `signIn` has happened at `origin`. */
export function signedInState(
  origin: string,
  { token, user }: SignIn,
): BrowserContextOptions['storageState'] {
  const localStorage = [{ name: 'tallyfolk.sign-in', value: JSON.stringify({ token, user }) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}
