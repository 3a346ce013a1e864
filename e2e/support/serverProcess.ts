import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

export interface ServerProcess {
  origin: string;
  stop: () => Promise<void>;
}

/** Starts server/dev/e2e_server.py, whose first line of output is its origin. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev.e2e_server', PREVIEW_DIRECTORY],
    { cwd: SERVER_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const origin = await new Promise<string>((resolve, reject) => {
    lines.once('line', resolve);
    exit.then(([code]) => reject(new Error(`dev.e2e_server exited with code=${code}`)), reject);
  });
  lines.on('line', (line) => console.error(`server: ${line}`));

  return {
    origin,
    stop: async () => {
      child.stdin.end();
      await exit;
    },
  };
}
