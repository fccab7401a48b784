import { describe, expect, it } from 'vitest';
import { startDriverHarness } from '../support/driverHarness.js';

describe('device options', () => {
  it.each([
    ['valve', { optimistic: false, filtered_cache: ['state'] }],
    ['lock', { optimistic: false, filtered_cache: ['state', 'lock_state'] }],
    ['leakSensor', { qos: 1, filtered_cache: ['water_leak'] }],
    ['smokeWarning', { qos: 1, filtered_cache: ['smoke', 'test'] }],
    ['motion', { filtered_cache: ['occupancy'] }],
    [
      'ioModule',
      { filtered_cache: ['input_l1', 'input_l2', 'input_l3', 'state_l11', 'state_l12'] },
    ],
    ['dimmer', {}],
  ] as const)('corrects the defaults of a %s', async (model, expectedOptions) => {
    const harness = await startDriverHarness();

    const device = await harness.addDevice(model);

    expect(device.options).toEqual(expectedOptions);
  });

  it('combines the options of a valve and its built-in leak sensor', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valveWithLeakSensor');

    await harness.configureDevice(valve, 'leakSensor');

    expect(valve.options).toEqual({
      optimistic: false,
      qos: 1,
      filtered_cache: ['state', 'water_leak'],
    });
  });

  it('restores options that were lost while the bridge was offline', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');
    await harness.simulator.setBridgeOnline(false);
    valve.options = {};

    await harness.simulator.setBridgeOnline(true);

    expect(valve.options.optimistic).toBe(false);
  });

  async function addValveWithLostOptionsRequest() {
    const harness = await startDriverHarness();
    const valve = harness.simulator.addDevice('valve');
    await harness.simulator.flush();
    harness.simulator.network.isOnline = false;
    const device = await harness.configureDevice(valve, 'valve');
    harness.simulator.network.isOnline = true;
    return { harness, valve, device };
  }

  it('retries an options request that got no response', async () => {
    const { harness, valve } = await addValveWithLostOptionsRequest();

    await harness.advanceTime(65_000);

    expect(valve.options.optimistic).toBe(false);
  });

  it('ignores the optimistic echo of a jammed valve after its options request failed', async () => {
    const { harness, valve, device } = await addValveWithLostOptionsRequest();
    await harness.advanceTime(10_000);
    await harness.runAction(valve, 'setJammed', true);

    await harness.sendCommand(device, { command: 'closeValve' });

    const states = harness.listener.listReports(device).map((report) => report.state);
    expect(states).not.toContainEqual({ position: 'closed' });
  });

  it('reports the position again once a retry has applied the options', async () => {
    const { harness, device } = await addValveWithLostOptionsRequest();
    await harness.advanceTime(65_000);

    await harness.sendCommand(device, { command: 'closeValve' });
    await harness.advanceTime(5_000);

    expect(harness.listener.getState(device)).toEqual({ position: 'closed' });
  });
});

describe('cached values', () => {
  it('omits the leak state from the one stale message that follows the options', async () => {
    const harness = await startDriverHarness();
    const physicalSensor = harness.simulator.addDevice('leakSensor');
    await harness.runAction(physicalSensor, 'setWet', true);
    const sensor = await harness.configureDevice(physicalSensor, 'leakSensor');

    await harness.runAction(physicalSensor, 'setBattery', 80);

    expect(harness.listener.getLastReport(sensor)?.state).toStrictEqual({});
    expect(harness.listener.getLastReport(sensor)?.health.battery).toBe(80);
  });

  it('reads a commanded valve again when its first answer was omitted as stale', async () => {
    const harness = await startDriverHarness();
    const physicalValve = harness.simulator.addDevice('valve');
    await harness.runAction(physicalValve, 'setUnresponsive', true);
    const valve = await harness.configureDevice(physicalValve, 'valve');
    physicalValve.state.isUnresponsive = false;

    await harness.sendCommand(valve, { command: 'openValve' });
    await harness.advanceTime(2_000);

    expect(harness.listener.getLastReport(valve)).toMatchObject({
      state: { position: 'open' },
      isCached: false,
    });
  });

  it('carries no leak state in a battery report once the cache is filtered', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.runAction(sensor, 'setWet', true);

    await harness.runAction(sensor, 'setBattery', 80);

    expect(harness.listener.getLastReport(sensor)?.state).toStrictEqual({});
  });

  it('reports smoke that repeats with no clear report as fresh', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice('smokeBasic');
    await harness.runAction(detector, 'setSmoke', true);

    await harness.runAction(detector, 'setSmoke', true);

    expect(harness.listener.getLastReport(detector)).toMatchObject({
      state: { smoke: true },
      isCached: false,
    });
  });

  it('reports smoke as fresh when it repeats a report that was queued during a restart', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice('smokeBasic');
    await harness.driver.stopDriver();
    await harness.runAction(detector, 'setSmoke', true);
    await harness.startDriver();

    await harness.runAction(detector, 'setSmoke', true);

    expect(harness.listener.getLastReport(detector)).toMatchObject({
      state: { smoke: true },
      isCached: false,
    });
  });
});

describe('retained messages', () => {
  async function restartWithRetainedWetMessage() {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.driver.stopDriver();
    await harness.publishMessage(sensor.friendlyName, { water_leak: true }, { retain: true });
    await harness.startDriver();
    return { harness, sensor };
  }

  it('marks a retained wet message as cached', async () => {
    const { harness, sensor } = await restartWithRetainedWetMessage();

    expect(harness.listener.getLastReport(sensor)).toMatchObject({
      state: { wet: true },
      isCached: true,
    });
  });

  it('reports a real leak after a stale retained wet message as fresh', async () => {
    const { harness, sensor } = await restartWithRetainedWetMessage();

    await harness.runAction(sensor, 'setWet', true);

    expect(harness.listener.getLastReport(sensor)).toMatchObject({
      state: { wet: true },
      isCached: false,
    });
  });

  it('does not let a retained message override a later report after a reconnect', async () => {
    const { harness, sensor } = await restartWithRetainedWetMessage();
    await harness.runAction(sensor, 'setWet', false);

    await harness.restartBroker();

    expect(harness.listener.getState(sensor)).toEqual({ wet: false });
  });
});
