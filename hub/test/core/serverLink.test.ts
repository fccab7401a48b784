import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { listTriggers, startWaterHome } from '../safety/safetyFixtures.js';
import { startHubHarness, USER_ID, type HubHarness } from '../support/hubHarness.js';
import { waitUntil } from '../support/waitUntil.js';

describe('server connection', () => {
  it('authenticates with serial, secret and firmware', async () => {
    const { server } = await startHubHarness();

    expect(server.socket?.handshake.auth).toEqual({
      serial: 'VRD-7K3M-9QXT-2HFA',
      secret: 'test-secret',
      firmware: expect.stringMatching(/^\d+\.\d+\.\d+/),
    });
  });

  it('reconnects after a server-side disconnect and refused handshakes', async () => {
    const harness = await startHubHarness();
    await harness.stopServer();
    await waitUntil(async () => {
      await harness.advanceTime(SECOND_MS);
      return harness.server.handshakeCount > 6;
    });

    await harness.startServer();

    expect(await harness.sendRequest('getUptime', null)).toEqual({
      ok: true,
      response: { uptimeMs: harness.clock.getUptime() },
    });
  });

  it('rejects a command that was in transit for more than 5 s', async () => {
    const harness = await startHubHarness();
    const lock = await harness.addDevice('lock', 'lock');
    const action = { deviceId: lock.id, command: 'unlockDoor' } as const;
    const request = { commandId: randomUUID(), userId: USER_ID, action };

    const response = await harness.server.sendRequest('executeCommand', request, MINUTE_MS);
    await harness.flushTraffic();

    expect(response).toEqual({ ok: false, code: 'expired' });
    expect(lock.receivedCommands).toEqual([]);
  });
});

describe('configuration snapshots', () => {
  async function removeValveWithOldVersion(harness: HubHarness, valve: { id: string }) {
    await harness.server.sendRequest(
      'applyConfig',
      { version: 0, home: { ...harness.home, devices: [] } },
      MINUTE_MS,
    );
    return (await harness.sendCommand(valve, { command: 'openValve' })).outcome;
  }

  it('ignore a lower version within one connection', async () => {
    const { harness, valve } = await startWaterHome();

    expect(await removeValveWithOldVersion(harness, valve)).toEqual({ status: 'done' });
  });

  it('apply the first of a connection, whatever its version and transit time', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.stopServer();
    harness.server.isAcceptingConnections = true;
    await harness.advanceTime(SECOND_MS);
    await waitUntil(() => harness.server.isHubConnected());

    expect(await removeValveWithOldVersion(harness, valve)).toMatchObject({
      reason: 'deviceNotFound',
    });
  });
});

describe('outbox', () => {
  it('resends an event with the same id until the server has stored it', async () => {
    const { harness, sensor } = await startWaterHome();
    harness.server.isStoring = false;
    await harness.runAction(sensor, 'setWet', true);

    harness.server.isStoring = true;
    await harness.advanceTime(MINUTE_MS);

    const sentTriggers = harness.server.eventBatches
      .flat()
      .filter(({ type }) => type === 'alarmTriggered');
    expect(sentTriggers).toEqual([
      ...listTriggers(harness, 'leak'),
      ...listTriggers(harness, 'leak'),
    ]);
  });

  it('keeps the time of a late trigger and adds how long its cause has been clear', async () => {
    const { harness, sensor } = await startWaterHome();
    await harness.stopServer();
    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(MINUTE_MS);
    await harness.runAction(sensor, 'setWet', false);
    await harness.stopHub();

    harness.server.isAcceptingConnections = true;
    await harness.restartHub(11 * MINUTE_MS);

    expect(listTriggers(harness, 'leak')).toMatchObject([
      { occurredAt: '2026-01-14T12:00:00.000Z', clearedForMs: 11 * MINUTE_MS },
    ]);
  });

  it('adds the time since its own clear to a trigger that a later trigger follows', async () => {
    const { harness, sensor } = await startWaterHome();
    await harness.stopServer();
    await harness.runAction(sensor, 'setWet', true);
    await harness.runAction(sensor, 'setWet', false);
    await harness.restartHub(HOUR_MS);
    await harness.runAction(sensor, 'setWet', true);

    harness.server.isAcceptingConnections = true;
    await harness.restartHub();

    expect(listTriggers(harness, 'leak').map(({ clearedForMs }) => clearedForMs)).toEqual([
      HOUR_MS,
      undefined,
    ]);
  });

  it('does not count a clock jump as time that the cause has been clear', async () => {
    const { harness, sensor } = await startWaterHome();
    harness.server.isStoring = false;
    await harness.runAction(sensor, 'setWet', true);
    await harness.runAction(sensor, 'setWet', false);

    harness.clock.shiftWallClock(HOUR_MS);
    harness.server.isStoring = true;
    await harness.advanceTime(2 * SECOND_MS);

    expect(listTriggers(harness, 'leak')).toMatchObject([{ clearedForMs: 2 * SECOND_MS }]);
  });

  it('sends an alarm ahead of a backlog of more than one batch', async () => {
    const { harness, sensor } = await startWaterHome();
    const lock = await harness.addDevice('lock', 'lock');
    await harness.stopServer();
    const lockStates = Array.from({ length: 150 }, (_, index) => index % 2 === 1);
    for (const isLocked of lockStates) lock.runAction('setLocked', isLocked);
    await harness.runAction(sensor, 'setWet', true);

    await harness.startServer();

    expect(harness.server.events[0]?.type).toBe('alarmTriggered');
    expect(harness.server.listEvents('doorOperated').map(({ isLocked }) => isLocked)).toEqual(
      lockStates,
    );
  });
});

describe('state reports', () => {
  it('are coalesced to the latest state during a server outage', async () => {
    const harness = await startHubHarness();
    const sensor = await harness.addDevice('airSensor', 'airSensor');
    await harness.stopServer();
    const initialReportCount = harness.server.deviceReports.length;
    for (const co2 of [700, 800, 900]) await harness.runAction(sensor, 'setCo2', co2);

    await harness.startServer();

    expect(harness.server.deviceReports.slice(initialReportCount)).toMatchObject([
      { state: { co2: 900 } },
    ]);
  });

  it('are sent again when the server could not store them', async () => {
    const harness = await startHubHarness();
    const sensor = await harness.addDevice('airSensor', 'airSensor');
    harness.server.isStoring = false;
    await harness.runAction(sensor, 'setCo2', 900);

    harness.server.isStoring = true;
    await harness.advanceTime(2 * SECOND_MS);

    expect(harness.server.getDeviceReport(sensor)?.state).toMatchObject({ co2: 900 });
  });
});
