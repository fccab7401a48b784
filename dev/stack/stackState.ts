import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { HubRecord } from './processes/devHub';
import { generateSecret } from './receivers/startReceivers';

/** What a stack needs to continue after a restart. */
interface StackState {
  jwtSecret: string;
  clockOffsetMs: number;
  hubs: HubRecord[];
}

export function loadStackState(dataDirectory: string, initialClockOffsetMs: number) {
  const filePath = path.join(dataDirectory, 'stack.json');
  mkdirSync(dataDirectory, { recursive: true });
  const state: StackState = existsSync(filePath)
    ? JSON.parse(readFileSync(filePath, 'utf8'))
    : { jwtSecret: generateSecret(), clockOffsetMs: initialClockOffsetMs, hubs: [] };

  function saveState(): void {
    writeFileSync(`${filePath}.tmp`, JSON.stringify(state, null, 2));
    renameSync(`${filePath}.tmp`, filePath);
  }

  return { state, saveState };
}
