import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import type { InstalledDevice } from '../../../dev/stack/production/productionHome';
import { MINUTE_MS, SECOND_MS, waitUntil } from '../../../dev/stack/time';
import { RECOVERY_TIMEOUT_MS } from '../support/observations';
import { installDevices, type Workload, type WorkloadContext } from './workload';

const LOCK_COUNT = 3;
const RELOCK_DELAY_MS = 2 * MINUTE_MS;
const MAX_UNLOCK_DELAY_MS = 15 * SECOND_MS;

/** Every door that the app unlocks must be locked again. */
export async function createRelockWorkload(context: WorkloadContext): Promise<Workload> {
  const { home, phone, random, recordSample } = context;
  const locks = await installDevices(home, 'lock', LOCK_COUNT);

  async function attemptUnlock(lock: InstalledDevice): Promise<boolean> {
    phone.sendCommand({ deviceId: lock.id, command: 'unlockDoor' });
    await setTimeout(SECOND_MS);
    return lock.state.state === 'UNLOCK';
  }

  async function runLockCycle(lock: InstalledDevice): Promise<void> {
    await setTimeout(random.drawInteger(0, MAX_UNLOCK_DELAY_MS));
    await waitUntil(`${lock.name} is unlocked`, () => attemptUnlock(lock), RECOVERY_TIMEOUT_MS);
    await waitUntil(
      `${lock.name} is locked again (${home.hub.name})`,
      () => lock.state.state === 'LOCK',
      RELOCK_DELAY_MS + RECOVERY_TIMEOUT_MS,
    );
    const unlock = lock.receivedCommands.findLast(({ payload }) => payload.state === 'UNLOCK');
    const unlockedMs = performance.now() - (unlock?.receivedAtMs ?? 0);
    recordSample('relock, after 2 min', unlockedMs - RELOCK_DELAY_MS);
  }

  return {
    cycleDurationMs: MAX_UNLOCK_DELAY_MS + RELOCK_DELAY_MS,
    async runCycle() {
      await Promise.all(locks.map(runLockCycle));
    },
    verifyOutcome() {
      for (const lock of locks) expect(lock.state, lock.name).toEqual({ state: 'LOCK' });
    },
  };
}
