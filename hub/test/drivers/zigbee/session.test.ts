import { describe, expect, it } from 'vitest';
import { startDriverHarness } from '../support/driverHarness.js';

describe('persistent session', () => {
  it('delivers every report that was queued during a restart, in order', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.driver.stopDriver();
    const expectedStates = Array.from({ length: 50 }, (_, index) => ({ wet: index % 2 === 0 }));
    for (const { wet } of expectedStates) await harness.runAction(sensor, 'setWet', wet);

    await harness.startDriver();

    const freshReports = harness.listener.reports.filter((report) => !report.isCached);
    expect(freshReports.map(({ state }) => state)).toEqual(expectedStates);
  });

  it('can command the valve from a queued report that precedes the device list', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');
    const sensor = await harness.addDevice('leakSensor');
    await harness.driver.stopDriver();
    await harness.runAction(sensor, 'setWet', true);
    harness.listener.onDiscoveryChange.mockClear();
    harness.listener.handleReport = () => {
      const hasDeviceList = harness.listener.onDiscoveryChange.mock.calls.length > 0;
      if (!hasDeviceList) harness.driver.sendCommand(valve.id, { command: 'closeValve' });
    };

    await harness.startDriver();

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
  });

  it('delivers the queued report of a sensor that was renamed during the restart', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.driver.stopDriver();
    harness.simulator.renameDevice(sensor, 'Kitchen sink');
    await harness.runAction(sensor, 'setWet', true);

    await harness.startDriver();

    expect(harness.listener.getLastReport(sensor)).toMatchObject({
      state: { wet: true },
      isCached: false,
    });
  });

  it('reads the state that changed during a restart, in paced batches', async () => {
    const harness = await startDriverHarness();
    const lights = [];
    for (let index = 0; index < 25; index++) lights.push(await harness.addDevice('lightSwitch'));
    await harness.driver.stopDriver();
    for (const light of lights) await harness.runAction(light, 'setOn', true);

    await harness.startDriver();
    const firstBatch = lights.filter((light) => harness.listener.getState(light).on);
    await harness.advanceTime(2000);

    expect(firstBatch).toHaveLength(20);
    expect(lights.filter((light) => harness.listener.getState(light).on)).toHaveLength(25);
  });

  it('deletes the stored name of a removed device', async () => {
    const harness = await startDriverHarness();
    harness.simulator.renameDevice(await harness.addDevice('lock'), 'Karis dør');
    await harness.simulator.flush();

    await harness.setConfigs([]);

    expect([...harness.store.jsonByKey.values()].join()).not.toContain('Karis dør');
  });
});

describe('names', () => {
  it.each(['Bad/under vasken', 'kjøkken availability', 'a/availability'])(
    'follows a rename to "%s"',
    async (name) => {
      const harness = await startDriverHarness();
      const light = await harness.addDevice('lightSwitch');
      harness.simulator.renameDevice(light, name);
      await harness.simulator.flush();

      await harness.sendCommand(light, { command: 'setPowerState', value: true });

      expect(harness.listener.getState(light)).toEqual({ on: true });
    },
  );

  it('sends no command to a device that has taken the name of one that left', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');
    harness.simulator.renameDevice(valve, 'Kitchen');
    await harness.runAction(valve, 'leaveNetwork');
    const light = harness.simulator.addDevice('lightSwitch', { friendlyName: 'Kitchen' });
    await harness.simulator.flush();

    await harness.sendCommand(valve, { command: 'closeValve' });

    expect(light.receivedCommands).toEqual([]);
  });
});

describe('availability', () => {
  it('reports a device that Zigbee2MQTT marks offline as unavailable', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valve');

    await harness.runAction(valve, 'setUnavailable', true);

    expect(harness.listener.availability.get(valve.id)).toBe('unavailable');
  });

  it('reports a device that leaves the network', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');

    await harness.runAction(sensor, 'leaveNetwork');

    expect(harness.listener.availability.get(sensor.id)).toBe('leftNetwork');
  });

  it('reports a device that left the network during a restart', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.driver.stopDriver();
    await harness.runAction(sensor, 'leaveNetwork');

    await harness.startDriver();

    expect(harness.listener.availability.get(sensor.id)).toBe('leftNetwork');
  });

  it('reports a device that is paired again as available', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.runAction(sensor, 'leaveNetwork');
    await harness.driver.startInclusion('leakSensor', 60_000);

    await harness.runAction(sensor, 'pressPairingButton');

    expect(harness.listener.availability.get(sensor.id)).toBe('available');
  });

  it('keeps reading a device whose definition is missing from a later list', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.publishMessage('bridge/devices', [
      { ieee_address: sensor.externalId, friendly_name: sensor.friendlyName },
    ]);

    await harness.runAction(sensor, 'setWet', true);

    expect(harness.listener.getState(sensor)).toEqual({ wet: true });
  });
});
