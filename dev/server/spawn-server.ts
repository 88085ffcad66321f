import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Environment } from '@/server/settings';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Starts a server that logs its port as JSON once it listens. */
export async function spawnServer(
  script: string,
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [script], {
    env: { ...process.env, NODE_ENV: 'production', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const logged = JSON.parse(line) as { port?: number };
      if (logged.port) resolve(logged.port);
      else console.error(line);
    });
    void exited.then(() => reject(new Error(`${script} did not start.`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async stop() {
      child.kill();
      await exited;
      return child.exitCode;
    },
  };
}
