import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { blockDatabaseWrites } from '../support/dataDirectory.js';
import { startHubHarness } from '../support/hubHarness.js';
import {
  listShutoffStatuses,
  listTriggers,
  startLeakingHome,
  startWaterHome,
} from './safetyFixtures.js';

describe('leak shut-off', () => {
  it('closes every valve, whatever its protocol and polarity', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    const invertedValve = await harness.addDevice('invertedValve', 'valve', {
      polarity: 'inverted',
    });
    const openCloseValve = await harness.addDevice('openCloseValve', 'valve');

    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect([valve, invertedValve, openCloseValve].filter(({ state }) => state.isOpen)).toEqual([]);
    expect(listTriggers(harness, 'leak')).toMatchObject([
      { deviceId: sensor.id, shutoffStatus: 'closing' },
    ]);
    expect(listShutoffStatuses(harness)).toEqual(['closed']);
  });

  it('closes a valve on a report from its built-in sensor', async () => {
    const harness = await startHubHarness();
    const valve = await harness.addDevice('valveWithLeakSensor', 'valve');
    await harness.configureDevice({ externalId: valve.externalId, type: 'leakSensor' });

    await harness.runAction(valve, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('sends close to a valve that last reported closed', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    await harness.runAction(valve, 'setOpen', false);

    await harness.runAction(sensor, 'setWet', true);

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
  });

  it('reports noValve in a home without one', async () => {
    const harness = await startHubHarness();
    const sensor = await harness.addDevice('leakSensor', 'leakSensor');

    await harness.runAction(sensor, 'setWet', true);

    expect(listTriggers(harness, 'leak')).toMatchObject([{ shutoffStatus: 'noValve' }]);
  });

  it('closes a valve that reopens while the alarm is open', async () => {
    const { harness, valve, sensor } = await startLeakingHome();
    await harness.runAction(sensor, 'setWet', false);

    await harness.runAction(valve, 'setOpen', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('closes a valve that a power cut reopened while the hub was down', async () => {
    const { harness, valve } = await startLeakingHome();
    await harness.stopHub();
    valve.state.isOpen = true;

    await harness.startHub();
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('closes a valve that a power cut reopened when it announces itself', async () => {
    const { harness, valve } = await startLeakingHome();
    valve.state.isOpen = true;

    harness.simulator.publishRaw('zigbee2mqtt/bridge/event', {
      type: 'device_announce',
      data: { ieee_address: valve.externalId },
    });
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('closes a valve whose polarity is corrected during the leak', async () => {
    const { harness } = await startLeakingHome();
    const valve = await harness.addDevice('invertedValve', 'valve');

    await harness.updateConfig({
      devices: harness.home.devices.map((device) =>
        device.id === valve.id ? { ...device, polarity: 'inverted' } : device,
      ),
    });
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('closes the valve as soon as the device network returns', async () => {
    const { harness, valve } = await startLeakingHome();
    await harness.simulator.setBridgeOnline(false);
    valve.state.isOpen = true;

    await harness.simulator.setBridgeOnline(true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('protects with the server down after a restart, and delivers the alarm once', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    await harness.stopServer();
    await harness.restartHub();

    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);
    expect(valve.state.isOpen).toBe(false);

    await harness.restartHub();
    await harness.startServer();
    const sentEvents = harness.server.eventBatches.flat();
    expect(sentEvents.filter(({ type }) => type === 'alarmTriggered')).toHaveLength(1);
  });

  it('closes the valve and sends the alarm when commits fail', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    blockDatabaseWrites(harness.dataDirectory);

    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(harness.logger.error).toHaveBeenCalledWith(expect.anything(), 'Commit failed');
    expect(valve.state.isOpen).toBe(false);
    expect(listTriggers(harness, 'leak')).toHaveLength(1);
  });
});
