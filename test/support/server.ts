import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { scratchDatabase } from '@/dev/server/database';
import { type DevServerOptions, startDevServer } from '@/dev/server/start-dev-server';

/** The dev server on a free port, with a database and an upload folder that go when it stops. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const database = await scratchDatabase();
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'tallyfolk-'));
  const server = await startDevServer({
    ...options,
    environment: {
      DATABASE_URL: database.url,
      PORT: '0',
      UPLOAD_DIR: uploadDirectory,
      ...options.environment,
    },
  });
  return {
    url: `http://127.0.0.1:${server.port}`,
    services: server.services,
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), rm(uploadDirectory, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
