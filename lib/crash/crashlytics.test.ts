import { inspect } from 'node:util';

import { beforeEach, expect, test, vi } from 'vitest';

import { Refusal } from '@/shared/errors';

import { scrubbed } from './crash-reporter';
import { crashlyticsReporter } from './crashlytics';

const device = vi.hoisted(() => ({
  platform: { OS: 'ios' },
  extra: { crashlytics: true },
  recorded: [],
  crashedWith: [],
  onUncaught: undefined,
}));

vi.mock('react-native', () => ({ Platform: device.platform }));
vi.mock('expo-constants', () => ({ default: { expoConfig: { extra: device.extra } } }));
vi.mock('@react-native-firebase/crashlytics', () => ({
  // Like the library, this takes over uncaught errors and sends them as they are.
  getCrashlytics: () => void (device.onUncaught = (error) => device.crashedWith.push(error)),
  recordError: (_crashlytics, error) => device.recorded.push(error),
}));
vi.stubGlobal('ErrorUtils', {
  getGlobalHandler: () => device.onUncaught,
  setGlobalHandler: (handler) => (device.onUncaught = handler),
});

beforeEach(() => {
  device.platform.OS = 'ios';
  device.extra.crashlytics = true;
});

const PERSONAL = ['tok_9fQz', 'ana@example.test', 'Ana Silva', 'Dentist', '84.50'];
const QUOTING = PERSONAL.join(' ');

test('no report holds a token, address, name, title or amount', async () => {
  const faults = [
    new TypeError(QUOTING, { cause: new Error(QUOTING) }),
    new Error(`A note of two lines\n    at Dentist (84.50.js:1:1)`),
    Object.assign(new Error(`Changed later\n    at ${QUOTING} (10:30:00)`), { message: 'Other' }),
    Object.assign(new Error(), {
      name: 'Dentist',
      config: { headers: { Authorization: QUOTING } },
    }),
    new Refusal('invalid', { value: QUOTING }),
    QUOTING,
    { stack: QUOTING },
  ];
  const reporter = crashlyticsReporter();
  for (const fault of faults) reporter.report(fault);
  await expect.poll(() => device.recorded).toHaveLength(faults.length);
  for (const fault of faults)
    for (const isFatal of [true, false]) device.onUncaught(fault, isFatal);

  expect(device.recorded).toHaveLength(2 * faults.length);
  expect(device.crashedWith.map(({ message }) => message)).toEqual([
    'TypeError',
    'Error',
    'Error',
    'Error',
    'invalid',
    'NonError',
    'NonError',
  ]);
  const sent = inspect([device.recorded, device.crashedWith], { showHidden: true, depth: null });
  for (const secret of PERSONAL) expect(sent).not.toContain(secret);
});

test('a report keeps the frames of a Hermes stack, without their folders', () => {
  const error = new RangeError(QUOTING);
  error.stack = `RangeError: ${QUOTING}
    at apportion (address at /var/containers/Bundle/Application/1F2E/Tallyfolk.app/main.jsbundle:1:4821)
    at map (native)
    at ?anon_0_ (address at index.android.bundle:1:977)`;
  expect(scrubbed(error).stack).toBe(`Error: RangeError
    at apportion (address at main.jsbundle:1:4821)
    at ?anon_0_ (address at index.android.bundle:1:977)`);
});

test('there is no reporter without Firebase’s files, or in a browser', () => {
  device.extra.crashlytics = false;
  expect(crashlyticsReporter()).toBeUndefined();
  device.extra.crashlytics = true;
  device.platform.OS = 'web';
  expect(crashlyticsReporter()).toBeUndefined();
});
