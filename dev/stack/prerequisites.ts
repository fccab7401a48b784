import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { bindServer, type ListenAddress } from './network';
import { SERVER_DIRECTORY } from './paths';
import { SetupError } from './setupError';

const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function assertServerPackagesInstalled(): void {
  // npm writes this file last, so an interrupted install lacks it too.
  if (existsSync(path.join(SERVER_DIRECTORY, 'node_modules/.package-lock.json'))) return;
  throw new SetupError("The server's packages are not installed. Run: npm ci --prefix server");
}

export async function assertPortAvailable(address: ListenAddress): Promise<void> {
  const server = createServer();
  await bindServer(server, address).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Port ${address.port} is unavailable (${code}). ` +
        'Stop the program that uses it, such as another `npm run dev`.',
    );
  });
  await promisify(server.close.bind(server))();
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = configuredPath
    ? [configuredPath]
    : CHROMIUM_FILE_NAMES.flatMap((fileName) =>
        directories.map((directory) => path.join(directory, fileName)),
      );
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new SetupError(
    `Chromium was not found ${configuredPath ? `at ${configuredPath}` : 'on PATH'}. ` +
      'Set CHROMIUM_PATH to the executable of Chromium or Google Chrome.',
  );
}
