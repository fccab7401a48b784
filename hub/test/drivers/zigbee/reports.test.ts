import { describe, expect, it } from 'vitest';
import { startDriverHarness } from '../support/driverHarness.js';

describe('reports', () => {
  it.each([
    ['leakSensor', 'setWet', true, { wet: true }],
    ['smokeBasic', 'setSmoke', true, { smoke: true }],
    ['smokeWarning', 'pressTestButton', undefined, { smoke: true, test: true }],
    ['motion', 'detectMotion', undefined, { motion: true }],
    ['lock', 'setLocked', false, { locked: false }],
    ['airSensor', 'setCo2', 1400, { co2: 1400, humidity: 40, tempC: 21 }],
    ['meterReader', 'setExtraLoad', 2, { powerW: 2400, totalKwh: 35_000 }],
    ['evCharger', 'setPluggedIn', false, { on: true, pluggedIn: false, charging: false }],
    ['ioModule', 'setInput2', true, { closeInput: true }],
  ] as const)('maps %s after %s', async (model, action, value, state) => {
    const harness = await startDriverHarness();
    const device = await harness.addDevice(model);

    await harness.runAction(device, action, value);

    expect(harness.listener.getLastReport(device)).toMatchObject({ state, isCached: false });
  });

  it.each([
    ['smokeWarning', 'setBattery', 12.4, { battery: 12 }],
    ['smokeWarning', 'setTampered', true, { isTampered: true }],
    ['smokeWarning', 'setFault', true, { hasFault: true }],
    ['leakSensor', 'setRoomTemperature', 3, { roomTempC: 3 }],
    ['thermostat', 'setRoomTemperature', -2, { roomTempC: -2 }],
  ] as const)('maps the health of %s after %s', async (model, action, value, health) => {
    const harness = await startDriverHarness();
    const device = await harness.addDevice(model);

    await harness.runAction(device, action, value);

    expect(harness.listener.getLastReport(device)?.health).toMatchObject(health);
  });

  it.each([null, 'true', 1])('reports water_leak %j as unknown', async (value) => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');

    await harness.publishMessage(sensor.friendlyName, { water_leak: value });

    expect(harness.listener.getLastReport(sensor)?.state).toStrictEqual({ wet: null });
  });

  it('reports the sentinel of a disconnected temperature probe as unknown', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');

    await harness.publishMessage(sensor.friendlyName, { temperature: -327.68 });

    expect(harness.listener.getLastReport(sensor)?.health).toStrictEqual({ roomTempC: null });
  });

  it('reports to each device that one physical device backs', async () => {
    const harness = await startDriverHarness();
    const valve = await harness.addDevice('valveWithLeakSensor');
    const sensor = await harness.configureDevice(valve, 'leakSensor');

    await harness.publishMessage(valve.friendlyName, { state: 'OFF', water_leak: true });

    expect(harness.listener.getState(valve)).toEqual({ position: 'closed' });
    expect(harness.listener.getState(sensor)).toEqual({ wet: true });
  });

  it('neither reports nor stores the PIN that a lock publishes', async () => {
    const harness = await startDriverHarness();
    const lock = await harness.addDevice('lock');

    await harness.publishMessage(lock.friendlyName, {
      state: 'UNLOCK',
      last_used_pin_code: 'pin-7391',
    });

    expect(JSON.stringify([harness.listener.reports, ...harness.store.jsonByKey])).not.toContain(
      'pin-7391',
    );
  });

  it('replays the last known values when a device is added', async () => {
    const harness = await startDriverHarness();

    const sensor = await harness.addDevice('leakSensor');

    expect(harness.listener.listReports(sensor)).toMatchObject([
      { state: { wet: false }, health: { battery: 92 }, isCached: true },
    ]);
  });

  it('stops reporting on a removed device', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    await harness.setConfigs([]);

    await harness.runAction(sensor, 'setWet', true);

    expect(harness.listener.getState(sensor)).toEqual({ wet: false });
  });

  it('keeps reporting after the listener has thrown', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    harness.listener.handleReport = () => {
      throw new Error('listener failed');
    };

    await harness.runAction(sensor, 'setBattery', 50);
    await harness.runAction(sensor, 'setWet', true);

    expect(harness.listener.getState(sensor)).toEqual({ wet: true });
  });
});
