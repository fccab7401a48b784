import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import {
  addContact,
  listSubjects,
  registerPushToken,
  startHomeWithSensor,
} from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addDevice, getSnapshot, startHome } from '../support/builders.js';
import { IDLE_STATUS } from '../support/fakeHub.js';

/** Returns the ids of the failing devices by the code of each failed check. */
async function getFailedChecks(home) {
  const { items } = await readBody(home.admin.api.get(`${home.path}/protection-checks`));
  return Object.fromEntries(
    items.filter((check) => !check.isPassed).map((check) => [check.code, check.deviceIds]),
  );
}

async function startProtectedHome(serverOptions?) {
  const setup = await startHomeWithSensor('leakSensor', serverOptions);
  const { home, hub, admin, api, sensor } = setup;
  const valve = await addDevice(home, 'valve');
  const detector = await addDevice(home, 'smoke');
  const devices = [sensor, valve, detector].map((device) =>
    hub.buildReport(device, {}, { battery: 15 }),
  );
  await hub.sendState({ devices, status: IDLE_STATUS });
  await readBody(api.put(`${home.path}/devices/${valve.id}/polarity`, { polarity: 'normal' }));
  await hub.sendEvent({
    type: 'valveTestFinished',
    deviceId: valve.id,
    outcome: 'passed',
    travelTimeMs: 4000,
  });
  await hub.sendEvent({ type: 'detectorTested', deviceId: detector.id });
  await addContact(home, 'Anne', '91234567');
  await registerPushToken(admin);
  return { ...setup, valve, detector };
}

describe('protection checks', () => {
  it('lists what an empty home lacks', async () => {
    const { home } = await startHome();

    expect(Object.keys(await getFailedChecks(home))).toEqual([
      'valvePresent',
      'leakSensorPresent',
      'smokeDetectorPresent',
      'emergencyContactPresent',
      'reachableWhenAppClosed',
    ]);
  });

  it('passes a fully protected home', async () => {
    const { home } = await startProtectedHome();

    expect(await getFailedChecks(home)).toEqual({});
  });

  it('fails a new valve until it is verified, tested and reporting', async () => {
    const { home } = await startProtectedHome();

    const { id } = await addDevice(home, 'valve');

    expect(await getFailedChecks(home)).toEqual({
      valveVerified: [id],
      valveTestPassed: [id],
      devicesReporting: [id],
    });
  });

  it.each([
    [{ battery: 14 }, 'batteriesCharged'],
    [{ isBatteryLow: true }, 'batteriesCharged'],
    [{ isTampered: true }, 'devicesFaultFree'],
  ])('fails a device that reports %j in %s', async (health, code) => {
    const { home, hub, sensor } = await startProtectedHome();

    await hub.reportDevice(sensor, {}, health);

    expect(await getFailedChecks(home)).toEqual({ [code]: [sensor.id] });
  });

  it('fails a detector whose last test was over six months ago', async () => {
    const { server, home, hub, detector } = await startProtectedHome();
    const occurredAt = new Date(server.clock.now().getTime() - 184 * DAY_MS).toISOString();

    await hub.sendEvent({ type: 'detectorTested', deviceId: detector.id, occurredAt });

    expect(await getFailedChecks(home)).toEqual({ detectorsTested: [detector.id] });
  });

  it('counts no device as reporting while the hub is offline', async () => {
    const { home, hub } = await startProtectedHome();

    await hub.disconnect();

    expect(Object.keys(await getFailedChecks(home))).toEqual(['hubOnline', 'devicesReporting']);
  });

  it('does not count a push registration when the server has no push webhook', async () => {
    const { home } = await startProtectedHome({ environment: { PUSH_WEBHOOK_URL: '' } });

    expect(await getFailedChecks(home)).toEqual({ reachableWhenAppClosed: [] });
  });
});

describe('device tests and failures', () => {
  it.each([
    ['valve', 'startValveTest'],
    ['smoke', 'startDetectorTest'],
  ])('starts the test of a %s device on the hub', async (type, requestName) => {
    const { home, hub, api, sensor } = await startHomeWithSensor(type);

    await readBody(api.post(`${home.path}/devices/${sensor.id}/test`));

    expect(hub.listRequests(requestName)).toEqual([{ deviceId: sensor.id }]);
  });

  it.each([
    ['passed', 'passed', []],
    ['skipped', undefined, []],
    ['closeFailed', 'closeFailed', ['Valve test failed at Solbakken']],
    ['openFailed', 'openFailed', ['The water may be off at Solbakken']],
  ])(
    'stores the valve test outcome %s as %s and notifies %j',
    async (outcome, storedOutcome, subjects) => {
      const { server, home, hub, admin, sensor } = await startHomeWithSensor('valve');

      await hub.sendEvent({
        type: 'valveTestFinished',
        deviceId: sensor.id,
        outcome,
        travelTimeMs: null,
      });

      expect((await getSnapshot(home)).devices[0].lastTest?.outcome).toBe(storedOutcome);
      expect(listSubjects(server, admin)).toEqual(subjects);
    },
  );

  it('notifies members of a failed relock', async () => {
    const { server, hub, admin, sensor } = await startHomeWithSensor('lock');

    await hub.sendEvent({ type: 'relockFailed', deviceId: sensor.id });

    expect(listSubjects(server, admin)).toEqual(['The door did not lock at Solbakken']);
  });
});

describe('protection modes', () => {
  it('sends changed settings to the hub', async () => {
    const { home, hub, api } = await startHome();
    const settings = {
      valveTest: { enabled: false, weekday: 7, hour: 4 },
      away: { closeValve: true, lowerHeating: true },
    };

    await readBody(api.put(`${home.path}/protection-settings`, settings));

    expect(hub.getLastRequest('applyConfig').home.protection).toEqual(settings);
  });

  it.each([
    ['motion', { isArmed: true }, { isMotionArmed: true }],
    ['away', { isAway: true }, { awaySince: expect.any(String) }],
  ])('stores the status with which the hub answers %s', async (resource, body, expectedStatus) => {
    const { home, api } = await startHome();

    await readBody(api.put(`${home.path}/${resource}`, body));

    expect((await getSnapshot(home)).status).toMatchObject(expectedStatus);
  });
});
