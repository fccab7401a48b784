import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { corruptDatabase } from '../support/dataDirectory.js';
import type { HubHarness } from '../support/hubHarness.js';
import { listClears, startWaterHome } from './safetyFixtures.js';

/** Stops the hub. The server's next configuration lists every trigger so far as unresolved. */
async function loseDatabase(harness: HubHarness) {
  harness.home.alarmTriggers = harness.server
    .listEvents('alarmTriggered')
    .map(({ id, alarmType, deviceId }) => ({
      triggerId: id,
      alarmType,
      deviceId,
      isResolved: false,
    }));
  await harness.stopHub();
  corruptDatabase(harness.dataDirectory);
}

describe('a hub that lost its database', () => {
  it.each([
    ['lowBattery', { battery: 5 }, { battery: 100 }],
    ['frost', { temperature: 2 }, { temperature: 20 }],
    ['leak', { water_leak: true }, { water_leak: false }],
  ] as const)(
    'clears an inherited %s alarm when the sensor reports its end',
    async (alarmType, alarmPayload, clearPayload) => {
      const { harness } = await startWaterHome();
      const sensor = await harness.addDevice('leakSensor', 'leakSensor');
      await harness.runAction(sensor, 'setUnresponsive', true);
      await harness.publishReport(sensor, alarmPayload);
      await loseDatabase(harness);
      await harness.startHub();
      expect(listClears(harness, alarmType)).toEqual([]);

      await harness.publishReport(sensor, clearPayload);

      expect(listClears(harness, alarmType)).toMatchObject([{ deviceId: sensor.id }]);
    },
  );

  it('clears an inherited offline alarm only when the device reports', async () => {
    const { harness, sensor } = await startWaterHome();
    await harness.runAction(sensor, 'setUnavailable', true);
    harness.simulator.publishRaw(`zigbee2mqtt/${sensor.friendlyName}/availability`, '', {
      retain: true,
    });
    await loseDatabase(harness);
    await harness.startHub();
    expect(listClears(harness, 'offline')).toEqual([]);

    await harness.publishReport(sensor, { battery: 80 });

    expect(listClears(harness, 'offline')).toMatchObject([{ deviceId: sensor.id }]);
  });

  it('clears the inherited alarm of a device network that has returned', async () => {
    const { harness } = await startWaterHome();
    await harness.simulator.setBridgeOnline(false);
    await harness.advanceTime(10 * MINUTE_MS);
    await loseDatabase(harness);

    await harness.simulator.setBridgeOnline(true);
    await harness.startHub();

    expect(listClears(harness, 'offline')).toMatchObject([{ deviceId: null }]);
  });
});
