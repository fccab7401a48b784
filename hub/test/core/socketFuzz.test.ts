import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import type { HubRequest, RequestName } from '../../src/sync/requestRouter.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { listTriggers, startWaterHome } from '../safety/safetyFixtures.js';
import { USER_ID, type HubHarness } from '../support/hubHarness.js';

const SEED = 20_260_114;

const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    null,
    -1,
    0,
    1e308,
    Number.MAX_SAFE_INTEGER,
    '',
    '__proto__',
    'constructor',
    [],
    USER_ID,
  ),
);

/** Replaces one node of a JSON tree, so that most payloads get past the first checks. */
function mutateValue(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return arbitraryValue;
  const mutations = Object.entries(value).map(([key, child]) => ({
    weight: typeof child === 'object' ? 8 : 2,
    arbitrary: mutateValue(child).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  }));
  return fc.oneof({ weight: 1, arbitrary: arbitraryValue }, ...mutations);
}

function buildValidRequests(
  { home }: HubHarness,
  deviceId: string,
): { [Name in RequestName]: HubRequest<Name> } {
  const action = { deviceId, command: 'setSetpoint', value: 21 } as const;
  const [start, end] = ['2026-01-14T12:00:00Z', '2026-01-14T13:00:00Z'];
  const automation = {
    id: USER_ID,
    trigger: { kind: 'time' as const, params: { time: '13:01', weekdays: [3] } },
    actions: [action],
  };
  return {
    applyConfig: { version: Number.MAX_SAFE_INTEGER, home: { ...home, automations: [automation] } },
    applyEnergySchedule: {
      homeId: home.id,
      version: 1,
      maxKw: 10,
      prices: [{ hourStart: start, pricePerKwh: 1 }],
      loads: [
        { deviceId, loadKw: 1, runIntervals: [{ start, end }], runNowUntil: null, validUntil: end },
      ],
    },
    applyRelayedSirens: { remainingMs: 1000 },
    getUptime: null,
    executeCommand: { commandId: USER_ID, userId: USER_ID, action },
    startPairing: { type: 'valve' },
    stopPairing: null,
    listDiscoveredDevices: null,
    removeFromNetwork: { externalId: '0x0000000000000001' },
    silenceAlarm: { triggerId: USER_ID },
    startDetectorTest: { deviceId },
    startValveTest: { deviceId },
    setMotionArmed: { isArmed: true, userId: USER_ID },
    setAway: { isAway: false, userId: USER_ID },
    runGoodNight: { userId: USER_ID },
    runActions: { userId: USER_ID, actions: [action] },
  };
}

describe('socket payload fuzzing', () => {
  it('answers every malformed request and goes on protecting', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    const thermostat = await harness.addDevice('thermostat', 'thermostat');
    const requests = buildValidRequests(harness, thermostat.id);
    const envelopes = Object.entries(requests).map(([name, request]) =>
      mutateValue({ name, request, connectionAgeMs: HOUR_MS }),
    );

    for (const envelope of fc.sample(fc.oneof(...envelopes), { seed: SEED, numRuns: 1000 })) {
      harness.server.socket?.emit('hub:request', envelope);
      expect(await harness.server.sendEnvelope(envelope)).toHaveProperty('ok');
      await harness.clock.advanceTime(100);
    }
    await harness.sendRequest('applyConfig', requests.applyConfig);
    await harness.runAction(valve, 'setOpen', true);
    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
    expect(listTriggers(harness, 'leak')).toHaveLength(1);
  });

  it('keeps an event through malformed acknowledgements', async () => {
    const { harness, sensor } = await startWaterHome();
    const acknowledgements = fc.sample(mutateValue({ eventIds: [USER_ID] }), {
      seed: SEED,
      numRuns: 50,
    });
    harness.server.socket
      ?.removeAllListeners('hub:events')
      .on('hub:events', (_request, acknowledge) => acknowledge(acknowledgements.pop()));

    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(2 * MINUTE_MS);
    await harness.restartHub();

    expect(acknowledgements).toEqual([]);
    expect(listTriggers(harness, 'leak')).toHaveLength(1);
  });
});
