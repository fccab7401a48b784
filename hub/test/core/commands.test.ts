import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { startWaterHome } from '../safety/safetyFixtures.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';

describe('executeCommand', () => {
  it.each([
    ['dimmer', 'light', { command: 'setPowerState', value: true }],
    ['dimmer', 'light', { command: 'setLevel', value: 37 }],
    ['dimmer', 'light', { command: 'setLevel', value: 0 }],
    ['thermostat', 'thermostat', { command: 'setSetpoint', value: 19.3 }],
    ['floorHeat', 'floorHeat', { command: 'setSetpoint', value: 27 }],
    ['waterHeater', 'waterHeater', { command: 'setPowerState', value: false }],
    ['evCharger', 'evCharger', { command: 'setChargeCurrent', value: 10 }],
    ['ventilation', 'ventilation', { command: 'setLevel', value: 3 }],
    ['ventilation', 'ventilation', { command: 'setAutoMode', value: true }],
  ] as const)('is done when a %s (%s) executes %o', async (model, type, command) => {
    const harness = await startHubHarness();
    const device = await harness.addDevice(model, type);

    const { commandId, outcome } = await harness.sendCommand(device, command);

    expect(outcome).toEqual({ status: 'done' });
    expect(harness.server.events).toContainEqual(
      expect.objectContaining({
        ...command,
        commandId,
        source: 'app',
        userId: USER_ID,
        status: 'done',
      }),
    );
  });

  it.each([
    ['dimmer', 'light', { command: 'openValve' }, 'commandUnsupported', undefined],
    ['lightSwitch', 'light', { command: 'setLevel', value: 50 }, 'commandUnsupported', undefined],
    ['dimmer', 'light', { command: 'setLevel', value: 0.5 }, 'invalidValue', undefined],
    [
      'ventilation',
      'ventilation',
      { command: 'setLevel', value: 5 },
      'outOfRange',
      { min: 0, max: 4 },
    ],
    [
      'thermostat',
      'thermostat',
      { command: 'setSetpoint', value: 31 },
      'outOfRange',
      { min: 5, max: 30 },
    ],
    [
      'lock',
      'lock',
      { command: 'unlockDoor', value: { relockMinutes: 31 } },
      'outOfRange',
      { min: 2, max: 30 },
    ],
  ] as const)(
    'sends nothing to a %s (%s) for %o: %s',
    async (model, type, command, reason, range) => {
      const harness = await startHubHarness();
      const device = await harness.addDevice(model, type);

      const { outcome } = await harness.sendCommand(device, command);

      expect(outcome).toEqual({ status: 'failed', reason, range });
      expect(device.receivedCommands).toEqual([]);
    },
  );

  it('fails for an unknown device', async () => {
    const harness = await startHubHarness();

    const { outcome } = await harness.sendCommand({ id: randomUUID() }, { command: 'closeValve' });

    expect(outcome?.reason).toBe('deviceNotFound');
  });

  it('is pending, with the valve shown as moving, until the valve reports', async () => {
    const { harness, valve } = await startWaterHome();

    const result = await harness.sendCommand(valve, { command: 'closeValve' });
    expect(result.outcome).toBeUndefined();
    expect(harness.server.getDeviceReport(valve)?.state).toEqual({ position: 'moving' });

    await harness.advanceTime(VALVE_TRAVEL_MS);
    expect(result.outcome).toEqual({ status: 'done' });
    expect(harness.server.getDeviceReport(valve)?.state).toEqual({ position: 'closed' });
  });

  it('is not confirmed by the previous setpoint, one step from the commanded one', async () => {
    const harness = await startHubHarness();
    const thermostat = await harness.addDevice('thermostat', 'thermostat');
    await harness.runAction(thermostat, 'setUnresponsive', true);

    const result = await harness.sendCommand(thermostat, { command: 'setSetpoint', value: 21.5 });
    await harness.publishReport(thermostat, { occupied_heating_setpoint: 21 });
    await harness.advanceTime(30 * SECOND_MS);

    expect(result.outcome).toEqual({ status: 'failed', reason: 'timeout' });
  });

  it('logs a valve movement as manual only when no command caused it', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.sendCommand(valve, { command: 'closeValve' });
    await harness.advanceTime(VALVE_TRAVEL_MS);

    await harness.runAction(valve, 'setOpen', true);

    expect(harness.server.listEvents('valveOperated')).toMatchObject([{ position: 'open' }]);
  });

  it('times out after 30 s and is not sent again', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.runAction(valve, 'setJammed', true);

    const result = await harness.sendCommand(valve, { command: 'closeValve' });
    await harness.advanceTime(30 * SECOND_MS);

    expect(result.outcome?.reason).toBe('timeout');
    expect(valve.receivedCommands).toHaveLength(1);
  });

  it.each([
    ['openValve', { status: 'failed', reason: 'superseded' }],
    ['closeValve', { status: 'done' }],
  ] as const)('ends closeValve followed by %s with %o', async (command, expectedOutcome) => {
    const { harness, valve } = await startWaterHome();
    const firstResult = await harness.sendCommand(valve, { command: 'closeValve' });

    await harness.sendCommand(valve, { command });
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(firstResult.outcome).toEqual(expectedOutcome);
  });

  it('fails at once while the device network is down, and never runs later', async () => {
    const harness = await startHubHarness();
    const lock = await harness.addDevice('lock', 'lock');
    await harness.simulator.setBridgeOnline(false);

    const { outcome } = await harness.sendCommand(lock, { command: 'unlockDoor' });
    await harness.simulator.setBridgeOnline(true);
    await harness.advanceTime(MINUTE_MS);

    expect(outcome?.reason).toBe('deviceNetworkOffline');
    expect(lock.receivedCommands).toEqual([]);
  });

  it('attempts to close an unavailable valve, but not to open it', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.runAction(valve, 'setUnavailable', true);
    valve.state.isUnresponsive = false;

    const { outcome } = await harness.sendCommand(valve, { command: 'openValve' });
    await harness.sendCommand(valve, { command: 'closeValve' });

    expect(outcome?.reason).toBe('deviceOffline');
    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
  });
});

describe('pairing requests', () => {
  it('announce and list a device that joins during inclusion', async () => {
    const harness = await startHubHarness();
    const session = await harness.sendRequest('startPairing', { type: 'leakSensor' });
    const initialChangeCount = harness.server.discoveryChangeCount;

    const { externalId } = harness.simulator.pressPairingButton('leakSensor');
    await harness.advanceTime(10 * SECOND_MS);

    expect(session).toEqual({ ok: true, response: { durationMs: MINUTE_MS, ocpp: null } });
    expect(harness.server.discoveryChangeCount).toBeGreaterThan(initialChangeCount);
    expect(await harness.sendRequest('listDiscoveredDevices', null)).toMatchObject({
      response: { devices: [{ externalId, isNewlyJoined: true }] },
    });
  });

  it('fail while the device network is down', async () => {
    const harness = await startHubHarness();
    await harness.simulator.setBridgeOnline(false);

    const response = await harness.sendRequest('startPairing', { type: 'valve' });

    expect(response).toEqual({ ok: false, code: 'deviceNetworkOffline' });
  });
});
