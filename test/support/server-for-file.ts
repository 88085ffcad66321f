import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer } from './server';

/** A server that runs for the length of a test file. Its fields are set once the tests begin. */
export function serverForFile(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
}
