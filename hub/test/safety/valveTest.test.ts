import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { blockDatabaseWrites } from '../support/dataDirectory.js';
import { buildHomeConfig } from '../support/homeConfig.js';
import type { HubHarness } from '../support/hubHarness.js';
import { dryAndResolveLeak, startWaterHome } from './safetyFixtures.js';

async function startValveTest() {
  const home = await startWaterHome();
  await home.harness.sendRequest('startValveTest', { deviceId: home.valve.id });
  return home;
}

function listOutcomes(harness: HubHarness) {
  return harness.server.listEvents('valveTestFinished').map(({ outcome }) => outcome);
}

describe('valve test', () => {
  it('closes, reopens and records the travel time', async () => {
    const { harness, valve } = await startValveTest();
    expect(harness.server.status?.isValveTestRunning).toBe(true);

    await harness.advanceTime(2 * VALVE_TRAVEL_MS);

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }, { state: 'ON' }]);
    expect(harness.server.listEvents('valveTestFinished')).toMatchObject([
      { outcome: 'passed', travelTimeMs: VALVE_TRAVEL_MS },
    ]);
    expect(harness.server.status?.isValveTestRunning).toBe(false);
  });

  it.each([
    [0, 'closeFailed'],
    [VALVE_TRAVEL_MS, 'openFailed'],
  ])('reports a jam at %i ms as %s', async (jamDelayMs, outcome) => {
    const { harness, valve } = await startValveTest();
    await harness.advanceTime(jamDelayMs);

    await harness.runAction(valve, 'setJammed', true);
    await harness.advanceTime(MINUTE_MS);

    expect(listOutcomes(harness)).toEqual([outcome]);
    expect(valve.receivedCommands.at(-1)).toEqual({ state: 'ON' });
    expect(harness.server.status?.isValveTestRunning).toBe(false);
  });

  it('does not reopen after a leak, even a resolved one', async () => {
    const { harness, valve, sensor } = await startValveTest();

    await harness.runAction(sensor, 'setWet', true);
    await dryAndResolveLeak(harness, sensor);
    await harness.advanceTime(MINUTE_MS);

    expect(valve.state.isOpen).toBe(false);
    expect(listOutcomes(harness)).toEqual(['interrupted']);
  });

  it('does not reopen after a close command', async () => {
    const { harness, valve } = await startValveTest();

    await harness.sendCommand(valve, { command: 'closeValve' });
    await harness.advanceTime(MINUTE_MS);

    expect(valve.state.isOpen).toBe(false);
    expect(listOutcomes(harness)).toEqual(['interrupted']);
  });

  it.each([0, VALVE_TRAVEL_MS])('finishes after a restart at %i ms', async (restartDelayMs) => {
    const { harness, valve } = await startValveTest();
    await harness.advanceTime(restartDelayMs);

    await harness.restartHub(5 * MINUTE_MS);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(true);
    expect(listOutcomes(harness)).toEqual(['passed']);
  });

  it('does not reopen when a leak was reported while the hub was down', async () => {
    const { harness, valve, sensor } = await startValveTest();
    await harness.stopHub();
    await harness.advanceTime(MINUTE_MS);
    await harness.runAction(sensor, 'setWet', true);

    await harness.startHub();
    await harness.advanceTime(MINUTE_MS);

    expect(valve.receivedCommands).not.toContainEqual({ state: 'ON' });
  });

  it('reopens when the device network returns', async () => {
    const { harness, valve } = await startValveTest();
    await harness.simulator.setBridgeOnline(false);
    await harness.advanceTime(2 * MINUTE_MS);

    await harness.simulator.setBridgeOnline(true);
    await harness.advanceTime(MINUTE_MS);

    expect(valve.state.isOpen).toBe(true);
    expect(listOutcomes(harness)).toEqual(['passed']);
  });

  it('runs after a close command that a jammed valve answered with open', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.runAction(valve, 'setJammed', true);
    await harness.sendCommand(valve, { command: 'closeValve' });
    await harness.advanceTime(MINUTE_MS);
    await harness.runAction(valve, 'setJammed', false);

    await harness.sendRequest('startValveTest', { deviceId: valve.id });
    await harness.advanceTime(2 * VALVE_TRAVEL_MS);

    expect(listOutcomes(harness)).toEqual(['passed']);
  });

  type WaterHome = Awaited<ReturnType<typeof startWaterHome>>;
  it.each<[string, (home: WaterHome) => unknown]>([
    ['valveNotOpen', ({ harness, valve }) => harness.runAction(valve, 'setOpen', false)],
    ['leakAlarmOpen', ({ harness, sensor }) => harness.runAction(sensor, 'setWet', true)],
    [
      'valveTestRunning',
      ({ harness, valve }) => harness.sendRequest('startValveTest', { deviceId: valve.id }),
    ],
    ['deviceNetworkOffline', ({ harness }) => harness.simulator.setBridgeOnline(false)],
    ['notFound', ({ harness, valve }) => harness.removeDevice(valve)],
    ['internalError', ({ harness }) => blockDatabaseWrites(harness.dataDirectory)],
  ])('is refused with %s', async (code, arrangeHome) => {
    const home = await startWaterHome();
    await arrangeHome(home);

    const response = await home.harness.sendRequest('startValveTest', { deviceId: home.valve.id });

    expect(response).toEqual({ ok: false, code });
  });
});

describe('weekly valve test', () => {
  function startScheduledHome(startTime: string, schedule = {}) {
    const valveTest = { enabled: true, weekday: 7, hour: 2, ...schedule };
    const protection = { ...buildHomeConfig().protection, valveTest };
    return startWaterHome({ startTime, home: { protection } });
  }

  it.each([
    ['an ordinary Sunday', '2026-01-18T00:50:00Z'],
    ['the day that skips the hour', '2026-03-29T00:50:00Z'],
    ['the day that repeats the hour', '2026-10-24T23:50:00Z'],
  ])('runs once on %s, also with a restart', async (_day, startTime) => {
    const { harness } = await startScheduledHome(startTime);

    await harness.advanceTime(9 * MINUTE_MS);
    expect(listOutcomes(harness)).toEqual([]);

    await harness.advanceTime(5 * MINUTE_MS);
    await harness.restartHub();
    await harness.advanceTime(HOUR_MS);
    expect(listOutcomes(harness)).toEqual(['passed']);
  });

  it.each([{ enabled: false }, { weekday: 1 }, { hour: 0 }])(
    'does not run with %o',
    async (schedule) => {
      const { harness, valve } = await startScheduledHome('2026-01-18T01:00:00Z', schedule);

      await harness.advanceTime(5 * MINUTE_MS);

      expect(valve.receivedCommands).toEqual([]);
    },
  );

  it('skips a closed valve', async () => {
    const { harness, valve } = await startScheduledHome('2026-01-18T01:00:00Z');
    await harness.runAction(valve, 'setOpen', false);

    await harness.advanceTime(5 * MINUTE_MS);

    expect(listOutcomes(harness)).toEqual(['skipped']);
    expect(valve.receivedCommands).toEqual([]);
  });
});
