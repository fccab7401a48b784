import { execFile, fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const TSX_ARGUMENTS = ['--import', 'tsx'];

export function runScript(path, scriptArguments, environment) {
  return new Promise((resolve) => {
    const options = { cwd: SERVER_DIRECTORY, env: environment };
    execFile(
      process.execPath,
      [...TSX_ARGUMENTS, path, ...scriptArguments],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts another instance of `server` as a process, with its clock at the same time. */
export async function forkInstance({ environment, clock }) {
  const child = fork('dev/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: TSX_ARGUMENTS,
    env: { ...environment, CLOCK_OFFSET_MS: String(clock.now().getTime() - Date.now()) },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [{ port }] = await once(child, 'message');
  return { child, url: `http://127.0.0.1:${port}` };
}

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function startRedis() {
  const port = await findFreePort();
  const child = spawn('redis-server', [
    '--bind',
    '127.0.0.1',
    '--port',
    String(port),
    '--save',
    '',
  ]);
  onTestFinished(() => void child.kill('SIGKILL'));
  // This rejects with ENOENT when redis-server is not on the PATH.
  await once(child, 'spawn');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output).toContain('Ready to accept connections');
  return `redis://127.0.0.1:${port}`;
}
