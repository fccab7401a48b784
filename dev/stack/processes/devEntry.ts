import path from 'node:path';
import { HUB_DIRECTORY, SERVER_DIRECTORY } from '../paths';
import { NodeProcess, type WriteLog } from './nodeProcess';
import type { ProcessRole, StackClock } from './stackClock';

export const TSX_ARGUMENTS = ['--import', 'tsx'];

const DEV_ENTRIES: Record<ProcessRole, { cwd: string; file: string }> = {
  server: { cwd: SERVER_DIRECTORY, file: 'dev/main.ts' },
  hub: { cwd: HUB_DIRECTORY, file: 'dev/main.ts' },
  simulator: { cwd: HUB_DIRECTORY, file: 'dev/simulatorMain.ts' },
};

export interface ProcessContext {
  clock: StackClock;
  dataDirectory: string;
  writeLog: WriteLog;
}

/** Forks a part's dev entry on the stack's clock. `ready` resolves with its ready message. */
export function forkDevEntry<ReadyMessage>(
  { clock, writeLog }: ProcessContext,
  role: ProcessRole,
  environment: Record<string, string>,
  name: string = role,
) {
  const { cwd, file } = DEV_ENTRIES[role];
  const initialOffsetMs = clock.offsetMs;
  const nodeProcess = new NodeProcess({
    name,
    cwd,
    entryPath: path.join(cwd, file),
    execArgv: TSX_ARGUMENTS,
    environment: { ...environment, CLOCK_OFFSET_MS: String(initialOffsetMs) },
    writeLog,
  });
  const ready = nodeProcess.waitForMessage<ReadyMessage>('ready').then(async (message) => {
    clock.addProcess(nodeProcess, role);
    if (clock.offsetMs !== initialOffsetMs) await clock.synchronizeProcesses(role);
    return message;
  });
  return { nodeProcess, ready };
}
