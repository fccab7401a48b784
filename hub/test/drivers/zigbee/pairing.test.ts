import { describe, expect, it } from 'vitest';
import { CATALOGUE, type ModelName } from '../../../dev/simulator/catalogue/index.js';
import { startDriverHarness } from '../support/driverHarness.js';

describe('discovery', () => {
  it('offers each catalogue model as its own types first', async () => {
    const harness = await startDriverHarness();

    const devices = (Object.keys(CATALOGUE) as ModelName[]).map((name) =>
      harness.simulator.addDevice(name),
    );
    await harness.simulator.flush();

    for (const { externalId, model, modelName } of devices) {
      const supportedTypes = harness.driver.findDiscoveredDevice(externalId)?.supportedTypes;
      expect(supportedTypes?.slice(0, model.types.length), modelName).toEqual(model.types);
    }
  });

  it.each([
    ['valve', 'light'],
    ['light', 'valve'],
  ] as const)(
    'does not offer a switch that is added as a %s as a %s too',
    async (addedType, otherType) => {
      const harness = await startDriverHarness();

      const { externalId } = await harness.addDevice('lightSwitch', { type: addedType });

      expect(harness.driver.findDiscoveredDevice(externalId)?.supportedTypes).not.toContain(
        otherType,
      );
    },
  );

  it('lists an unsupported device by name, and not the coordinator', async () => {
    const harness = await startDriverHarness();

    harness.simulator.addDevice('remote');
    await harness.simulator.flush();

    expect(harness.driver.listDiscoveredDevices()).toMatchObject([
      { model: 'RC-100', label: 'Remote control', supportedTypes: [], isNewlyJoined: false },
    ]);
  });

  it.each([
    ['smokeWarning', { hasSiren: true }],
    ['smokeBasic', { hasSiren: false }],
    ['dimmer', { hasLevels: true }],
    ['ventilationSwitch', { hasLevels: false }],
    ['thermostat', { setpointRange: { min: 5, max: 30 } }],
    ['evCharger', { chargeCurrentRange: { min: 6, max: 32 } }],
  ] as const)('describes the capabilities of %s', async (model, capabilities) => {
    const harness = await startDriverHarness();

    harness.simulator.addDevice(model);
    await harness.simulator.flush();

    expect(harness.driver.listDiscoveredDevices()).toMatchObject([{ capabilities }]);
  });

  it('does not list a device until its interview has ended', async () => {
    const harness = await startDriverHarness();

    await harness.publishMessage('bridge/devices', [
      { ieee_address: '0x01', friendly_name: 'first', interview_state: 'IN_PROGRESS' },
      { ieee_address: '0x02', friendly_name: 'second', interview_state: 'FAILED' },
    ]);

    expect(harness.driver.listDiscoveredDevices()).toMatchObject([
      { externalId: '0x02', supportedTypes: [] },
    ]);
  });

  it('skips a malformed entry of the device list', async () => {
    const harness = await startDriverHarness();

    await harness.publishMessage('bridge/devices', [
      null,
      { ieee_address: 7 },
      { ieee_address: '0x02', friendly_name: 'second' },
    ]);

    expect(harness.driver.listDiscoveredDevices()).toMatchObject([{ externalId: '0x02' }]);
  });
});

describe('inclusion', () => {
  it('marks only the device that joined during the latest window', async () => {
    const harness = await startDriverHarness();
    await harness.driver.startInclusion('valve', 60_000);
    harness.simulator.pressPairingButton('valve');
    await harness.simulator.flush();
    await harness.driver.startInclusion('leakSensor', 60_000);

    harness.simulator.pressPairingButton('leakSensor');
    await harness.simulator.flush();

    expect(harness.driver.listDiscoveredDevices()).toMatchObject([
      { model: 'WV-100', isNewlyJoined: false },
      { model: 'LS-100', isNewlyJoined: true },
    ]);
  });

  it('admits no device after the window has ended', async () => {
    const harness = await startDriverHarness();
    await harness.driver.startInclusion('valve', 60_000);

    await harness.advanceTime(60_000);

    expect(harness.simulator.pressPairingButton('valve').networkStatus).toBe('pairing');
  });

  it('admits no device after stopInclusion', async () => {
    const harness = await startDriverHarness();
    await harness.driver.startInclusion('valve', 60_000);

    await harness.driver.stopInclusion();

    expect(harness.simulator.pressPairingButton('valve').networkStatus).toBe('pairing');
  });

  it('rejects while the bridge is offline', async () => {
    const harness = await startDriverHarness();
    await harness.simulator.setBridgeOnline(false);

    await expect(harness.driver.startInclusion('valve', 60_000)).rejects.toThrow('offline');
  });

  it.each(['valve', 'leakSensor'] as const)('removes a %s from the network', async (model) => {
    const harness = await startDriverHarness();
    const device = await harness.addDevice(model);

    await harness.driver.removeFromNetwork(device.externalId);

    expect(device.networkStatus).toBe('left');
    expect(harness.driver.listDiscoveredDevices()).toEqual([]);
  });
});
