import { spawn } from 'node:child_process';

import { SettingsError } from '@/server/settings';

import { seedDemo } from './demo/seed';
import { DEV_DATABASE_URL, ensureDatabase, NoDatabase } from './server/database';
import { startDevServer } from './server/start-dev-server';

const HOST = process.env.HOST;
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const appUrl = `http://${HOST ?? 'localhost'}:${EXPO_PORT}`;

function startExpo(serverUrl: string): void {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', EXPO_PORT, HOST ? '--lan' : '--localhost'],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        // Nothing here needs Expo's servers, and with no terminal nobody uses its dev tools.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
        // Metro cannot serve on-demand chunks from above its project root, where the app is.
        EXPO_NO_METRO_LAZY: '1',
        ...process.env,
        EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
      },
    },
  );
  expo.once('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => expo.kill(signal));
}

async function main(): Promise<void> {
  await ensureDatabase(DEV_DATABASE_URL);
  const { port } = await startDevServer({
    environment: { PUBLIC_URL: appUrl, ...process.env },
    onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
  });
  const serverUrl = `http://${HOST ?? '127.0.0.1'}:${port}`;
  await seedDemo(serverUrl);
  console.log(`\nThe API is at ${serverUrl}. Mail is printed here.`);
  if (process.argv.includes('--server-only')) return;
  console.log(`Open Tallyfolk at ${appUrl}. The first load takes a minute.\n`);
  startExpo(serverUrl);
}

main().catch((error: NodeJS.ErrnoException) => {
  if (error.code === 'EADDRINUSE') console.error(`${error.message}. Set PORT to a free port.`);
  else
    console.error(
      error instanceof NoDatabase || error instanceof SettingsError ? error.message : error,
    );
  process.exit(1);
});
