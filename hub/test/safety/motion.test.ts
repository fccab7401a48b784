import { describe, expect, it } from 'vitest';
import { MINUTE_MS, formatInstant } from '../../src/time.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';
import { listTriggers } from './safetyFixtures.js';

const UNLOCK_FOR_DELIVERY = { command: 'unlockDoor', value: { suspendMotion: true } } as const;

async function startArmedHome() {
  const harness = await startHubHarness();
  const sensor = await harness.addDevice('motion', 'motion');
  const lock = await harness.addDevice('lock', 'lock');
  await harness.sendRequest('setMotionArmed', { isArmed: true, userId: USER_ID });
  return { harness, sensor, lock };
}

describe('motion', () => {
  it('triggers and clears while armed, also after a restart', async () => {
    const { harness, sensor } = await startArmedHome();
    await harness.restartHub();

    await harness.runAction(sensor, 'detectMotion');
    await harness.advanceTime(MINUTE_MS);

    expect(harness.server.events).toMatchObject([
      { type: 'motionArmChanged', isArmed: true, userId: USER_ID },
      { type: 'alarmTriggered', alarmType: 'motion', deviceId: sensor.id },
      { type: 'alarmCleared', alarmType: 'motion' },
    ]);
  });

  it('raises no alarm while disarmed', async () => {
    const { harness, sensor } = await startArmedHome();
    await harness.sendRequest('setMotionArmed', { isArmed: false, userId: USER_ID });

    await harness.runAction(sensor, 'detectMotion');

    expect(listTriggers(harness, 'motion')).toEqual([]);
  });

  it('is suspended from an unlock that asks for it until the relock', async () => {
    const { harness, sensor, lock } = await startArmedHome();
    const relockAt = formatInstant(harness.clock.getTime() + 2 * MINUTE_MS);
    await harness.sendCommand(lock, UNLOCK_FOR_DELIVERY);
    await harness.restartHub();

    await harness.runAction(sensor, 'detectMotion');
    expect(listTriggers(harness, 'motion')).toEqual([]);
    expect(harness.server.status?.motionSuspendedUntil).toBe(relockAt);

    await harness.advanceTime(2 * MINUTE_MS);
    await harness.runAction(sensor, 'detectMotion');
    expect(listTriggers(harness, 'motion')).toHaveLength(1);
  });

  it('is not suspended by a plain unlock', async () => {
    const { harness, sensor, lock } = await startArmedHome();
    await harness.sendCommand(lock, { command: 'unlockDoor' });

    await harness.runAction(sensor, 'detectMotion');

    expect(listTriggers(harness, 'motion')).toHaveLength(1);
  });

  it('resumes when a user locks the door early', async () => {
    const { harness, lock } = await startArmedHome();
    await harness.sendCommand(lock, UNLOCK_FOR_DELIVERY);

    await harness.sendCommand(lock, { command: 'lockDoor' });

    expect(harness.server.status?.motionSuspendedUntil).toBeNull();
  });
});
