/** Starts the development server, then Expo, which keeps the terminal. Either one's exit ends both. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PYTHON_PATH = path.resolve('server/.venv/bin/python');
const EXPO_PATH = require.resolve('expo/bin/cli');
const API_PORT = process.env.API_PORT ?? '8000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

function superviseChild<Child extends ChildProcess>(child: Child): Child {
  children.push(child);
  child.once('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

async function requireFreePort(port: string, variableName: string): Promise<void> {
  const listener = createServer().listen(Number(port));
  try {
    await once(listener, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use. Stop what uses it, or set ${variableName}.`);
  }
  listener.close();
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('The server’s packages are missing. Run `poetry -C server install` first.');
  }
  await requireFreePort(API_PORT, 'API_PORT');
  await requireFreePort(EXPO_PORT, 'EXPO_PORT');

  const server = superviseChild(
    spawn(PYTHON_PATH, ['-m', 'dev', '--port', API_PORT, '--preview-port', EXPO_PORT], {
      cwd: 'server',
      stdio: ['ignore', 'pipe', 'inherit'],
    }),
  );
  const serverLines = createInterface(server.stdout).on('line', console.log);
  // The server's first output is its addresses, which it prints once the database is ready.
  await once(serverLines, 'line');

  superviseChild(
    spawn(process.execPath, [EXPO_PATH, 'start', '--port', EXPO_PORT, ...process.argv.slice(2)], {
      cwd: 'dev',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
      stdio: 'inherit',
    }),
  );
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
