import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS, formatInstant } from '../../src/time.js';
import { blockDatabaseWrites } from '../support/dataDirectory.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';

async function startLockHome(model: 'lock' | 'pollOnlyLock' = 'lock') {
  const harness = await startHubHarness();
  return { harness, lock: await harness.addDevice(model, 'lock') };
}

describe('relock', () => {
  it.each(['lock', 'pollOnlyLock'] as const)(
    'locks a %s after 2 min and logs both commands',
    async (model) => {
      const { harness, lock } = await startLockHome(model);
      await harness.sendCommand(lock, { command: 'unlockDoor' });

      await harness.advanceTime(2 * MINUTE_MS - 1);
      expect(lock.state.isLocked).toBe(false);

      await harness.advanceTime(1);
      expect(harness.server.getDeviceReport(lock)?.state).toMatchObject({
        locked: true,
        relockAt: null,
      });
      expect(harness.server.events).toMatchObject([
        { command: 'unlockDoor', source: 'app', userId: USER_ID, status: 'done' },
        { command: 'lockDoor', source: 'safety', status: 'done' },
      ]);
    },
  );

  it('keeps a chosen deadline across a restart', async () => {
    const { harness, lock } = await startLockHome();
    const relockAt = formatInstant(harness.clock.getTime() + 30 * MINUTE_MS);
    await harness.sendCommand(lock, { command: 'unlockDoor', value: { relockMinutes: 30 } });

    await harness.restartHub(29 * MINUTE_MS);
    expect(harness.server.getDeviceReport(lock)?.state).toMatchObject({ locked: false, relockAt });

    await harness.advanceTime(MINUTE_MS);
    expect(lock.state.isLocked).toBe(true);
  });

  it('locks at start when the deadline passed while the hub was down', async () => {
    const { harness, lock } = await startLockHome();
    await harness.sendCommand(lock, { command: 'unlockDoor' });

    await harness.restartHub(HOUR_MS);
    await harness.advanceTime(0);

    expect(lock.state.isLocked).toBe(true);
  });

  it('is not postponed when the clock is set back', async () => {
    const { harness, lock } = await startLockHome();
    await harness.sendCommand(lock, { command: 'unlockDoor' });

    harness.clock.shiftWallClock(-HOUR_MS);
    await harness.advanceTime(2 * MINUTE_MS);

    expect(lock.state.isLocked).toBe(true);
  });

  it('is sent although the lock last reported locked', async () => {
    const { harness, lock } = await startLockHome();
    await harness.sendCommand(lock, { command: 'unlockDoor' });
    await harness.publishReport(lock, { state: 'LOCK', lock_state: 'locked' });

    await harness.advanceTime(2 * MINUTE_MS);

    expect(lock.state.isLocked).toBe(true);
  });

  it.each(['setJammed', 'setUnresponsive'])(
    'after %s reports one failure and retries until locked',
    async (action) => {
      const { harness, lock } = await startLockHome();
      await harness.sendCommand(lock, { command: 'unlockDoor' });
      await harness.runAction(lock, action, true);
      await harness.advanceTime(4 * MINUTE_MS);
      await harness.restartHub();
      await harness.advanceTime(MINUTE_MS);

      await harness.runAction(lock, action, false);
      await harness.advanceTime(MINUTE_MS);

      expect(lock.state.isLocked).toBe(true);
      expect(harness.server.listEvents('relockFailed')).toHaveLength(1);
    },
  );

  it('is sent at once when the lock is removed', async () => {
    const { harness, lock } = await startLockHome();
    await harness.sendCommand(lock, { command: 'unlockDoor' });

    await harness.removeDevice(lock);

    expect(lock.state.isLocked).toBe(true);
  });

  it('fails the unlock when the deadline cannot be committed', async () => {
    const { harness, lock } = await startLockHome();
    blockDatabaseWrites(harness.dataDirectory);

    const { outcome } = await harness.sendCommand(lock, { command: 'unlockDoor' });

    expect(outcome).toEqual({ status: 'failed', reason: 'internalError' });
    expect(lock.receivedCommands).toEqual([]);
  });
});

describe('lock', () => {
  it('is sent unlock although it last reported unlocked', async () => {
    const { harness, lock } = await startLockHome();
    await harness.publishReport(lock, { state: 'UNLOCK', lock_state: 'unlocked' });

    await harness.sendCommand(lock, { command: 'unlockDoor' });

    expect(lock.state.isLocked).toBe(false);
  });

  it('logs operation at the door and does not relock it', async () => {
    const { harness, lock } = await startLockHome();

    await harness.runAction(lock, 'setLocked', false);
    await harness.advanceTime(3 * MINUTE_MS);
    await harness.runAction(lock, 'setLocked', true);

    expect(harness.server.events).toMatchObject([
      { type: 'doorOperated', isLocked: false },
      { type: 'doorOperated', isLocked: true },
    ]);
  });

  it('fails a command and logs the jam when the bolt sticks', async () => {
    const { harness, lock } = await startLockHome();
    await harness.runAction(lock, 'setJammed', true);

    const { outcome } = await harness.sendCommand(lock, { command: 'lockDoor' });

    expect(outcome).toEqual({ status: 'failed', reason: 'jammed' });
    expect(harness.server.listEvents('lockJammed')).toHaveLength(1);
  });

  it('is not shown as locked after an unanswered unlock', async () => {
    const { harness, lock } = await startLockHome();
    await harness.runAction(lock, 'setUnresponsive', true);

    await harness.sendCommand(lock, { command: 'unlockDoor' });
    await harness.advanceTime(30 * SECOND_MS);

    expect(harness.server.getDeviceReport(lock)?.state).toMatchObject({ locked: null });
  });
});
