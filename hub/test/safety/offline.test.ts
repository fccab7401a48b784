import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { startHubHarness } from '../support/hubHarness.js';
import { listClears, listTriggers, startWaterHome } from './safetyFixtures.js';

describe('offline safety devices', () => {
  it.each([
    ['setUnavailable', 'unavailable'],
    ['leaveNetwork', 'leftNetwork'],
  ])('raise one alarm after %s', async (action, offlineCause) => {
    const { harness, sensor } = await startWaterHome();

    await harness.runAction(sensor, action, true);
    await harness.restartHub();

    expect(harness.server.events).toMatchObject([
      { alarmType: 'offline', deviceId: sensor.id, offlineCause },
    ]);
    expect(harness.server.getDeviceReport(sensor)?.online).toBe(false);
  });

  it('do not include a light', async () => {
    const harness = await startHubHarness();
    const light = await harness.addDevice('dimmer', 'light');

    await harness.runAction(light, 'setUnavailable', true);

    expect(listTriggers(harness, 'offline')).toEqual([]);
  });

  it('raise an alarm after 25 h without a report, not counting hub downtime', async () => {
    const harness = await startHubHarness();
    const sensor = await harness.addDevice('leakSensor', 'leakSensor');
    await harness.runAction(sensor, 'setUnresponsive', true);

    await harness.clock.advanceTime(25 * HOUR_MS - MINUTE_MS);
    await harness.restartHub(30 * HOUR_MS);
    expect(listTriggers(harness, 'offline')).toEqual([]);

    await harness.advanceTime(MINUTE_MS);
    expect(listTriggers(harness, 'offline')).toMatchObject([{ offlineCause: 'unresponsive' }]);
  });

  it('raise no alarm when their first report repeats the state from before they were added', async () => {
    const harness = await startHubHarness();
    const sensor = await harness.addDevice('leakSensor', 'leakSensor');
    await harness.runAction(sensor, 'setUnresponsive', true);
    await harness.clock.advanceTime(24 * HOUR_MS);

    await harness.publishReport(sensor, { water_leak: false, battery: 90 });
    await harness.clock.advanceTime(24 * HOUR_MS);
    await harness.flushTraffic();

    expect(listTriggers(harness, 'offline')).toEqual([]);
  });

  it('clear the alarm with their next report', async () => {
    const harness = await startHubHarness();
    const sensor = await harness.addDevice('leakSensor', 'leakSensor');
    await harness.runAction(sensor, 'setUnresponsive', true);
    await harness.clock.advanceTime(26 * HOUR_MS);

    await harness.runAction(sensor, 'setUnresponsive', false);

    expect(listClears(harness, 'offline')).toMatchObject([{ deviceId: sensor.id }]);
    expect(harness.server.getDeviceReport(sensor)?.online).toBe(true);
  });

  it('raise no alarm when the clock jumps ahead', async () => {
    const { harness } = await startWaterHome();

    harness.clock.shiftWallClock(100 * HOUR_MS);
    await harness.advanceTime(2 * MINUTE_MS);

    expect(listTriggers(harness, 'offline')).toEqual([]);
  });
});

describe('device network outage', () => {
  it('marks the network and its devices offline at once, and raises the alarm at 10 min', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.simulator.setBridgeOnline(false);

    await harness.advanceTime(10 * MINUTE_MS - 1);
    expect(harness.server.status?.isDeviceNetworkOnline).toBe(false);
    expect(harness.server.getDeviceReport(valve)?.online).toBe(false);
    expect(listTriggers(harness, 'offline')).toEqual([]);

    await harness.advanceTime(1);
    expect(listTriggers(harness, 'offline')).toMatchObject([{ offlineCause: 'deviceNetwork' }]);
  });

  it('raises the alarm when the hub starts with the broker down', async () => {
    const { harness } = await startWaterHome();
    await harness.simulator.setBrokerOnline(false);
    await harness.restartHub();

    await harness.advanceTime(10 * MINUTE_MS);

    expect(listTriggers(harness, 'offline')).toMatchObject([{ offlineCause: 'deviceNetwork' }]);
  });

  it('raises one alarm, not one per device, however long it lasts', async () => {
    const { harness } = await startWaterHome();
    await harness.simulator.setBridgeOnline(false);
    await harness.clock.advanceTime(30 * HOUR_MS);

    await harness.simulator.setBridgeOnline(true);
    await harness.advanceTime(2 * MINUTE_MS);

    expect(harness.server.events).toMatchObject([
      { type: 'alarmTriggered', deviceId: null },
      { type: 'alarmCleared', deviceId: null },
    ]);
  });
});
