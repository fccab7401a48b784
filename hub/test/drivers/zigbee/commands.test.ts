import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../../dev/simulator/catalogue/water.js';
import { startDriverHarness } from '../support/driverHarness.js';

const CLOSE_VALVE = { command: 'closeValve' } as const;

describe('valve commands', () => {
  it.each([
    ['valve', null],
    ['openCloseValve', 'normal'],
    ['valveWithLeakSensor', null],
    ['invertedValve', 'inverted'],
  ] as const)('closes a %s with polarity %s and reports it closed', async (model, polarity) => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice(model, { polarity });

    await harness.sendCommand(valve, CLOSE_VALVE);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
    expect(harness.listener.getLastReport(valve)).toMatchObject({
      state: { position: 'closed' },
      isCached: false,
    });
  });

  it('reports the corrected position when the polarity changes', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('invertedValve');
    await harness.runAction(valve, 'setUnresponsive', true);

    await harness.setConfigs(
      harness.configs.map((config) => ({ ...config, polarity: 'inverted' })),
    );

    expect(harness.listener.getState(valve)).toEqual({ position: 'open' });
  });

  it('never reports a jammed valve as closed', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');
    await harness.runAction(valve, 'setJammed', true);

    await harness.sendCommand(valve, CLOSE_VALVE);
    await harness.advanceTime(60_000);

    expect(harness.listener.reports.map(({ state }) => state)).not.toContainEqual({
      position: 'closed',
    });
  });

  it('reads an idle valve once an hour', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');
    valve.state.isOpen = false;

    await harness.advanceTime(3_600_000);

    expect(harness.listener.getState(valve)).toEqual({ position: 'closed' });
  });
});

describe('lock commands', () => {
  it('reads the state of a lock that reports only after a get', async () => {
    const harness = await startDriverHarness();
    const lock = await harness.addDevice('pollOnlyLock');

    await harness.sendCommand(lock, { command: 'unlockDoor' });

    expect(harness.listener.getState(lock)).toEqual({ locked: false, jammed: false });
  });

  it('reads again until a slow lock reports the commanded state', async () => {
    const harness = await startDriverHarness();
    const lock = await harness.addDevice('pollOnlyLock');
    lock.state.isUnresponsive = true;
    await harness.sendCommand(lock, { command: 'unlockDoor' });
    await harness.advanceTime(5000);

    Object.assign(lock.state, { isUnresponsive: false, isLocked: false });
    await harness.advanceTime(2000);

    expect(harness.listener.getState(lock).locked).toBe(false);
  });

  it('reports a jam with an unknown position', async () => {
    const harness = await startDriverHarness();
    const lock = await harness.addDevice('lock');
    await harness.runAction(lock, 'setJammed', true);

    await harness.sendCommand(lock, { command: 'unlockDoor' });

    expect(harness.listener.getState(lock)).toEqual({ locked: null, jammed: true });
  });

  it('sends unlock although the cached state says unlocked', async () => {
    const harness = await startDriverHarness();
    const lock = await harness.addDevice('lock');
    await harness.publishMessage(lock.friendlyName, { state: 'UNLOCK', lock_state: 'unlocked' });

    await harness.sendCommand(lock, { command: 'unlockDoor' });

    expect(lock.state.isLocked).toBe(false);
  });
});

describe('other commands', () => {
  const outputs = { leakOutput: true, valveClosedOutput: false };

  it.each([
    [
      'dimmer',
      { command: 'setLevel', value: 40 },
      { isOn: true, brightness: 102 },
      { on: true, level: 40 },
    ],
    ['dimmer', { command: 'setLevel', value: 0 }, { isOn: false }, { on: false }],
    ['lightSwitch', { command: 'setPowerState', value: true }, { isOn: true }, { on: true }],
    [
      'thermostat',
      { command: 'setSetpoint', value: 23.4 },
      { setpoint: 23.5 },
      { setpoint: 23.5, heating: true },
    ],
    [
      'floorHeat',
      { command: 'setSetpoint', value: 26 },
      { setpoint: 26 },
      { current: 21, powerW: 1500 },
    ],
    [
      'waterHeater',
      { command: 'setPowerState', value: false },
      { isOn: false },
      { on: false, powerW: 0 },
    ],
    [
      'evCharger',
      { command: 'setPowerState', value: false },
      { isOn: false },
      { on: false, charging: false },
    ],
    [
      'evCharger',
      { command: 'setChargeCurrent', value: 10 },
      { currentLimitA: 10 },
      { currentA: 10, powerW: 2300 },
    ],
    ['ventilation', { command: 'setLevel', value: 3 }, { speed: 7 }, { level: 3 }],
    ['ventilation', { command: 'setLevel', value: 0 }, { speed: 0 }, { level: 0 }],
    ['ventilationSwitch', { command: 'setLevel', value: 2 }, { isOn: true }, { level: 2 }],
    [
      'ioModule',
      { command: 'setOutputs', value: outputs },
      { output1: true, output2: false },
      outputs,
    ],
  ] as const)('%s executes %j', async (model, command, physicalState, reportedState) => {
    const harness = await startDriverHarness();
    const device = await harness.addDevice(model);

    await harness.sendCommand(device, command);

    expect(device.state).toMatchObject(physicalState);
    expect(harness.listener.getState(device)).toMatchObject(reportedState);
  });

  it('refuses a command that does not fit the device', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');

    expect(await harness.sendCommand(valve, { command: 'setPowerState', value: true })).toBe(false);
    expect(valve.receivedCommands).toEqual([]);
  });
});

describe('commands during an outage', () => {
  it('neither writes nor queues a command while the broker is down', async () => {
    const harness = await startDriverHarness();
    const lock = await harness.addDevice('lock');
    let isWritten;

    await harness.restartBroker(() => {
      isWritten = harness.driver.sendCommand(lock.id, { command: 'unlockDoor' });
    });

    expect(isWritten).toBe(false);
    expect(lock.receivedCommands).toEqual([]);
  });

  it('does not write a command while the bridge is offline', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');

    await harness.simulator.setBridgeOnline(false);

    expect(await harness.sendCommand(valve, CLOSE_VALVE)).toBe(false);
    expect(harness.listener.onNetworkChange.mock.calls).toEqual([[true], [false]]);
  });
});
