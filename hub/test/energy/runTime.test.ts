import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { startHubHarness } from '../support/hubHarness.js';
import { advanceToMinute, buildPlan, getTimeAt, sendSchedule } from './energyFixtures.js';

async function startPlannedLoad(
  type: 'evCharger' | 'waterHeater' | 'floorHeat',
  runMinutes: [number, number],
) {
  const harness = await startHubHarness();
  const device = await harness.addDevice(type, type);
  await sendSchedule(harness, { loads: [buildPlan(device, [runMinutes])] });
  const parseMinute = (instant: string) => (Date.parse(instant) - getTimeAt(0)) / MINUTE_MS;
  const listRuns = () =>
    harness.server
      .listEvents('loadRan')
      .map(({ start, end }) => `${parseMinute(start)}-${parseMinute(end)}`);
  return { harness, device, listRuns };
}

describe('run time', () => {
  it.each(['evCharger', 'waterHeater', 'floorHeat'] as const)(
    'of %s is reported at each quarter hour and when the run ends',
    async (type) => {
      const { harness, listRuns } = await startPlannedLoad(type, [10, 20]);
      await advanceToMinute(harness, 21);
      expect(listRuns()).toEqual(['10-15', '15-20']);
    },
  );

  it('omits the time that the car was not plugged in', async () => {
    const { harness, device, listRuns } = await startPlannedLoad('evCharger', [1, 8]);
    await harness.runAction(device, 'setPluggedIn', false);
    await advanceToMinute(harness, 5);
    await harness.runAction(device, 'setPluggedIn', true);
    await advanceToMinute(harness, 8);

    expect(listRuns()).toEqual(['5-8']);
  });

  it('omits a planned run that the device did not start', async () => {
    const { harness, device, listRuns } = await startPlannedLoad('waterHeater', [1, 3]);
    await harness.runAction(device, 'setUnresponsive', true);
    await advanceToMinute(harness, 15);

    expect(listRuns()).toEqual([]);
  });

  it('includes a manual run outside the planned hours', async () => {
    const { harness, device, listRuns } = await startPlannedLoad('waterHeater', [60, 120]);
    await harness.runAction(device, 'setOn', true);
    await advanceToMinute(harness, 4);
    await harness.runAction(device, 'setOn', false);

    expect(listRuns()).toEqual(['0-4']);
  });

  it('keeps the time before a restart and omits the downtime', async () => {
    const { harness, listRuns } = await startPlannedLoad('waterHeater', [0, 8]);
    await advanceToMinute(harness, 3);
    await harness.restartHub(2 * MINUTE_MS);
    await advanceToMinute(harness, 8);

    expect(listRuns()).toEqual(['0-3', '5-8']);
  });

  it('does not count a step of the wall clock', async () => {
    const { harness, listRuns } = await startPlannedLoad('waterHeater', [0, 600]);
    harness.clock.shiftWallClock(3 * HOUR_MS);
    await harness.advanceTime(MINUTE_MS);

    expect(listRuns()).toEqual(['0-1']);
  });
});
