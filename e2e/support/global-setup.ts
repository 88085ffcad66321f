import { startTestServer } from '@/test/support/server';

export default async function startSharedServer() {
  const server = await startTestServer({ webDirectory: 'dev/dist' });
  process.env.E2E_SERVER_URL = server.url;
  return server.stop;
}
