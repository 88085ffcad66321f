import '@/lib/i18n';

import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { act, configure, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/ServicesContext';
import type { Person } from '@/dev/person';
import type { NetworkListener } from '@/lib/device/network';
import type { Services } from '@/lib/services';
import { sendWriteWithFiles } from '@/lib/sync/send-write';

import { deviceMedia } from '../stand-ins/device-media';
import type { MemoryServer } from '../stand-ins/memory-server';
import { MemoryStorage } from '../stand-ins/memory-storage';

// expo-router's test library mocks Reanimated, and the drag library needs the real one.
jest.dontMock('react-native-reanimated');

configure({ asyncUtilTimeout: 10_000 });

/** Opens the app's real routes at `url`, signed in as `person` (or signed out), on stand-ins. */
export function renderApp(
  server: MemoryServer,
  person: Person | null,
  url: string,
  overrides: Partial<Services> = {},
) {
  let signIn = person && { token: person.token, user: person.user };
  let online = true;
  const networkListeners = new Set<NetworkListener>();
  const files = deviceMedia(server, () => online);
  const services: Services = {
    serverUrl: 'https://tallyfolk.test',
    linkUrl: 'https://tallyfolk.test',
    storage: new MemoryStorage(),
    signInStore: { load: async () => signIn, save: async (next) => void (signIn = next) },
    transport: (call) => (online ? server.transport(call) : Promise.reject(new Error('No signal'))),
    realtime: server.hub.connect,
    network(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    files,
    sendWrite: sendWriteWithFiles(files),
    newId: randomUUID,
    now: () => new Date(),
    ...overrides,
  };

  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  async function setOnline(next: boolean) {
    online = next;
    await act(async () =>
      networkListeners.forEach((listener) => (next ? listener.onChance() : listener.onLost())),
    );
  }
  return { view, services, setOnline };
}
