import { describe, expect, it } from 'vitest';
import { measureSeed } from '../../bench/powerLimit/summary.js';
import { MINUTE_MS } from '../../src/time.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';
import { advanceToMinute, buildPlan, sendSchedule } from './energyFixtures.js';

/** Under a limit of 12 kW, the car draws 7.4 kW at 32 A, the heater 2 kW and the rest 0.4 kW. */
async function startLimitedHome(extraLoadKw: number, { hasRules = true } = {}) {
  const harness = await startHubHarness();
  const heater = await harness.addDevice('waterHeater', 'waterHeater');
  const charger = await harness.addDevice('evCharger', 'evCharger');
  const meter = await harness.addDevice('meterReader', 'meterReader');
  const loads = hasRules ? [heater, charger].map((device) => buildPlan(device, [[0, 120]])) : [];
  await sendSchedule(harness, { maxKw: 12, loads });
  const setExtraLoad = (powerKw: number) => harness.runAction(meter, 'setExtraLoad', powerKw);
  await setExtraLoad(extraLoadKw);
  return { harness, heater, charger, meter, loads, setExtraLoad };
}

describe('live power limit', () => {
  it('does nothing while the projected hour is well under the limit', async () => {
    const { harness } = await startLimitedHome(0);
    await advanceToMinute(harness, 1);

    expect(harness.server.listEvents('loadLimited')).toEqual([]);
  });

  it("lowers the car's current first, and reports why", async () => {
    const { harness, heater, charger } = await startLimitedHome(5);
    const limitedLoad = {
      deviceId: charger.id,
      action: 'reduced',
      currentA: charger.state.currentLimitA,
    };

    expect([heater.state.isOn, charger.state.isOn]).toEqual([true, true]);
    expect(harness.simulator.building.getPowerW()).toBeLessThan(12_000);
    expect(harness.server.power?.limitedLoads).toMatchObject([limitedLoad]);
    expect(harness.server.listEvents('loadLimited')).toMatchObject([
      { ...limitedLoad, projectedKwh: 14.76, maxKw: 12 },
    ]);
  });

  it('pauses loads by priority with no server', async () => {
    const { harness, heater, charger, setExtraLoad } = await startLimitedHome(0);
    await harness.stopServer();
    await setExtraLoad(7.5);

    expect([heater.state.isOn, charger.state.isOn]).toEqual([true, false]);

    await setExtraLoad(10);
    await advanceToMinute(harness, 1);

    expect(heater.state.isOn).toBe(false);
  });

  it('limits a charger with no rule, but no other load without one', async () => {
    const { heater, charger } = await startLimitedHome(12, { hasRules: false });

    expect([heater.state.isOn, charger.state.isOn]).toEqual([true, false]);
  });

  it('resumes a paused load after its minimum off time, also across a restart', async () => {
    const { harness, charger, setExtraLoad } = await startLimitedHome(12, { hasRules: false });
    await setExtraLoad(0);
    await harness.restartHub();
    await advanceToMinute(harness, 4.5);

    expect(charger.state.isOn).toBe(false);

    await advanceToMinute(harness, 5.5);

    expect(charger.state.isOn).toBe(true);
  });

  it("restores the user's current after two reductions and a restart", async () => {
    const { harness, charger, setExtraLoad } = await startLimitedHome(0);
    await harness.sendCommand(charger, { command: 'setChargeCurrent', value: 25 });
    for (const extraLoadKw of [4, 6]) {
      await setExtraLoad(extraLoadKw);
      await harness.advanceTime(MINUTE_MS / 2);
    }
    await harness.restartHub();
    await setExtraLoad(0);
    const actions = harness.server.listEvents('loadLimited').map(({ action }) => action);

    expect(actions).toEqual(['reduced', 'reduced', 'restored']);
    expect(charger.state.currentLimitA).toBe(25);
  });

  it('pauses the next load when the charger is unresponsive', async () => {
    const { harness, heater, charger, setExtraLoad } = await startLimitedHome(0);
    await harness.runAction(charger, 'setUnresponsive', true);
    await setExtraLoad(3);
    await advanceToMinute(harness, 1.5);

    expect(heater.state.isOn).toBe(false);
  });

  it('follows the plan when the meter is unresponsive', async () => {
    const { harness, heater, charger, meter } = await startLimitedHome(12);
    await harness.runAction(meter, 'setUnresponsive', true);
    await advanceToMinute(harness, 6);

    expect([heater.state.isOn, charger.state.isOn]).toEqual([true, true]);
  });

  it('restores every load when the limit is removed', async () => {
    const { harness, heater, charger, loads } = await startLimitedHome(12);
    await sendSchedule(harness, { maxKw: null, loads });

    expect([heater.state.isOn, charger.state.isOn]).toEqual([true, true]);
    expect(harness.server.power?.limitedLoads).toEqual([]);
  });

  it.each([
    [12, { command: 'setPowerState', value: true }],
    [5, { command: 'setChargeCurrent', value: 30 }],
  ] as const)(
    'with %d kW of other load, refuses the manual command %o',
    async (loadKw, command) => {
      const { harness, charger } = await startLimitedHome(loadKw);
      const { outcome } = await harness.sendCommand(charger, command);
      expect(outcome).toEqual({ status: 'failed', reason: 'powerLimit' });
    },
  );

  it("applies an automation's current once the limit allows it", async () => {
    const { harness, charger, loads } = await startLimitedHome(5);
    const limitedCurrentA = charger.state.currentLimitA;
    const actions = [{ deviceId: charger.id, command: 'setChargeCurrent', value: 28 } as const];
    await harness.sendRequest('runActions', { userId: USER_ID, actions });

    expect(charger.state.currentLimitA).toBe(limitedCurrentA);

    await sendSchedule(harness, { maxKw: null, loads });

    expect(charger.state.currentLimitA).toBe(28);
  });

  it('reports charging at a reduced current as a shorter run', async () => {
    const { harness, charger } = await startLimitedHome(5);
    const expectedRunMs = (2 * MINUTE_MS * Number(charger.state.currentLimitA)) / 32;
    await advanceToMinute(harness, 2);
    await harness.runAction(charger, 'setPluggedIn', false);
    const runs = harness.server.listEvents('loadRan');

    expect(runs.map(({ start, end }) => Date.parse(end) - Date.parse(start))).toEqual([
      expectedRunMs,
    ]);
  });

  it('leaves no preventable hour and no unreported shortfall in three simulated days', async () => {
    const { planAlone, liveLimit } = await measureSeed(1, 3);

    expect(planAlone.preventable).toBeGreaterThan(0);
    expect(liveLimit).toMatchObject({ preventable: 0, unreported: 0 });
  });
});
