import { onTestFinished } from 'vitest';

import type { Seat } from '@/dev/person';

import { Phone } from './phone';

/** A phone that has synced once, and is switched off when the test ends. */
export async function openPhone(serverUrl: string, { person }: Seat, parts: Partial<Phone> = {}) {
  const phone = Object.assign(new Phone(serverUrl, person), parts);
  onTestFinished(() => phone.kill());
  await phone.launch();
  await phone.sync();
  return phone;
}

/** Holds whatever waits at it until the test opens it. */
export function gate() {
  let open;
  let arrive;
  const opened = new Promise((resolve) => (open = resolve));
  const reached = new Promise((resolve) => (arrive = resolve));
  return { open, reached, wait: () => (arrive(), opened) };
}
