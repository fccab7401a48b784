import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '../paths';
import { TSX_ARGUMENTS } from './devEntry';

/** Runs one of the operator's scripts from its source. */
export async function runServerScript(
  databaseUrl: string,
  scriptName: string,
  ...scriptArguments: string[]
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [...TSX_ARGUMENTS, `src/cli/${scriptName}.ts`, ...scriptArguments],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
