import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { formatMinute, sendSchedule } from '../energy/energyFixtures.js';
import { startHubHarness } from '../support/hubHarness.js';
import { automateLightOffline } from './automationFixtures.js';

describe('a motion trigger with no server', () => {
  async function startMotionHome() {
    const harness = await startHubHarness();
    const roomId = await harness.addRoom();
    const sensor = await harness.addDevice('motion', 'motion', { roomId });
    const otherSensor = await harness.addDevice('motion', 'motion');
    const countRuns = await automateLightOffline(harness, { kind: 'motion', params: { roomId } });
    return { harness, sensor, otherSensor, countRuns };
  }

  it('fires for motion in its room only', async () => {
    const { harness, sensor, otherSensor, countRuns } = await startMotionHome();
    await harness.runAction(otherSensor, 'detectMotion');

    expect(countRuns()).toBe(0);

    await harness.runAction(sensor, 'detectMotion');

    expect(countRuns()).toBe(1);
  });

  it('does not fire for a battery report that repeats the motion', async () => {
    const { harness, sensor, countRuns } = await startMotionHome();
    await harness.runAction(sensor, 'detectMotion');
    await harness.runAction(sensor, 'setBattery', 50);

    expect(countRuns()).toBe(1);
  });
});

describe('a door trigger', () => {
  it('fires once for each unlocking at the door with no server', async () => {
    const harness = await startHubHarness();
    const lock = await harness.addDevice('lock', 'lock');
    const countRuns = await automateLightOffline(harness, { kind: 'doorUnlocked', params: {} });
    for (const isLocked of [false, false, true, false]) {
      await harness.runAction(lock, 'setLocked', isLocked);
    }

    expect(countRuns()).toBe(2);
  });

  it('fires when the app unlocks its lock, and not another', async () => {
    const harness = await startHubHarness();
    const lock = await harness.addDevice('lock', 'lock');
    const otherLock = await harness.addDevice('lock', 'lock');
    const trigger = { kind: 'doorUnlocked', params: { deviceId: lock.id } } as const;
    const countRuns = await automateLightOffline(harness, trigger);
    await harness.startServer();
    await harness.sendCommand(otherLock, { command: 'unlockDoor' });

    expect(countRuns()).toBe(0);

    await harness.sendCommand(lock, { command: 'unlockDoor' });

    expect(countRuns()).toBe(1);
  });
});

describe('a CO₂ trigger at 1000 ppm with no server', () => {
  async function startAirHome(initialPpm: number) {
    const harness = await startHubHarness();
    const roomId = await harness.addRoom();
    const sensor = await harness.addDevice('airSensor', 'airSensor', { roomId });
    const otherSensor = await harness.addDevice('airSensor', 'airSensor');
    const setCo2 = (ppm: number) => harness.runAction(sensor, 'setCo2', ppm);
    await setCo2(initialPpm);
    const trigger = { kind: 'co2Above', params: { ppm: 1000, roomId } } as const;
    return {
      harness,
      otherSensor,
      setCo2,
      countRuns: await automateLightOffline(harness, trigger),
    };
  }

  it.each([
    ['fires on crossing, not on each report', 600, [1100, 1200, 1300], 1],
    ['fires again after the level has fallen', 600, [1100, 800, 1100], 2],
    ['takes noise around the threshold for one crossing', 600, [1010, 990, 1010], 1],
    ['does not fire at the threshold', 600, [1000], 0],
    ['does not fire for a level that was above when it was saved', 1200, [1300], 0],
  ])('%s', async (_name, initialPpm, levels, expected) => {
    const { setCo2, countRuns } = await startAirHome(initialPpm);
    for (const ppm of levels) await setCo2(ppm);

    expect(countRuns()).toBe(expected);
  });

  it('does not fire again after a restart', async () => {
    const { harness, setCo2, countRuns } = await startAirHome(600);
    await setCo2(1100);
    await harness.restartHub();
    await setCo2(1150);

    expect(countRuns()).toBe(1);
  });

  it('ignores other rooms', async () => {
    const { harness, otherSensor, countRuns } = await startAirHome(600);
    await harness.runAction(otherSensor, 'setCo2', 2000);

    expect(countRuns()).toBe(0);
  });
});

describe('a price trigger at 0.50 kr with no server', () => {
  it.each([
    ['fires on each crossing, not in each cheap hour', [0.9, 0.4, -0.1, 0.5, 0], [1, 1, 1, 2]],
    ['does not fire for a price that was below when it was saved', [0.4, 0.3], [0]],
    [
      'does not take an hour with no price for a crossing',
      [0.9, null, 0.4, null, 0.4],
      [0, 1, 1, 1],
    ],
  ])('%s', async (_name, hourlyPrices, expectedRunCounts) => {
    const harness = await startHubHarness();
    const prices = hourlyPrices.flatMap((pricePerKwh, hourIndex) =>
      pricePerKwh === null ? [] : { hourStart: formatMinute(hourIndex * 60), pricePerKwh },
    );
    await sendSchedule(harness, { prices });
    const trigger = { kind: 'priceBelow', params: { pricePerKwh: 0.5 } } as const;
    const countRuns = await automateLightOffline(harness, trigger);
    for (const expectedRunCount of expectedRunCounts) {
      harness.clock.shiftWallClock(59 * MINUTE_MS);
      await harness.advanceTime(MINUTE_MS);
      expect(countRuns()).toBe(expectedRunCount);
    }
  });
});
