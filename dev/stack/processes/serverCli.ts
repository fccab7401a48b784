import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '../paths';
import { TSX_ARGUMENTS } from './devEntry';

export interface HubCredentials {
  serial: string;
  secret: string;
}

/** Runs one of the operator's scripts from its source, and returns its last output line. */
export async function runServerScript(
  databaseUrl: string,
  scriptName: string,
  ...scriptArguments: string[]
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...TSX_ARGUMENTS, `src/cli/${scriptName}.ts`, ...scriptArguments],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return stdout.trim().split('\n').at(-1) ?? '';
}

export async function createHubCredentials(databaseUrl: string): Promise<HubCredentials> {
  return JSON.parse(await runServerScript(databaseUrl, 'createHub'));
}
