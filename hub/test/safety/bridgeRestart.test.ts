import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { listClears, listTriggers, startWaterHome } from './safetyFixtures.js';

const BRIDGE_STATE_TOPIC = 'zigbee2mqtt/bridge/state';

describe('the cache that Zigbee2MQTT republishes at start-up', () => {
  it('does not clear the offline alarm of an unavailable sensor', async () => {
    const { harness, sensor } = await startWaterHome();
    await harness.runAction(sensor, 'sendReport');
    await harness.runAction(sensor, 'setUnavailable', true);

    await harness.simulator.setBridgeOnline(false);
    await harness.simulator.setBridgeOnline(true);
    await harness.flushTraffic();

    expect(listClears(harness, 'offline')).toEqual([]);
    expect(harness.server.getDeviceReport(sensor)?.online).toBe(false);
  });

  it('does not update lastSeen when the broker queued it for the hub', async () => {
    const { harness, sensor } = await startWaterHome();
    await harness.runAction(sensor, 'sendReport');
    await harness.runAction(sensor, 'setUnresponsive', true);
    await harness.stopHub();

    harness.simulator.publishRaw(BRIDGE_STATE_TOPIC, { state: 'online' }, { qos: 1 });
    await harness.simulator.setBridgeOnline(true);
    await harness.restartHub(HOUR_MS);

    expect(harness.server.getDeviceReport(sensor)?.lastSeen).toBe('2026-01-14T12:00:00.000Z');
  });
});

describe('a Zigbee2MQTT that publishes online before it handles requests', () => {
  it('is asked again for the valve position after 5 s', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.simulator.setBridgeOnline(false);
    valve.state.isOpen = false;
    harness.simulator.publishRaw(BRIDGE_STATE_TOPIC, { state: 'online' });
    await harness.flushTraffic();

    harness.simulator.network.isOnline = true;
    await harness.advanceTime(5 * SECOND_MS);

    expect(harness.server.getDeviceReport(valve)?.state).toEqual({ position: 'closed' });
  });
});

describe('a Zigbee2MQTT that republishes no cache', () => {
  it('triggers on a wet report that is the first message after its start', async () => {
    const { harness, sensor } = await startWaterHome();
    harness.simulator.publishRaw(BRIDGE_STATE_TOPIC, { state: 'online' });

    await harness.runAction(sensor, 'setWet', true);

    expect(listTriggers(harness, 'leak')).toHaveLength(1);
  });

  it('updates lastSeen on a first message that comes a minute after its start', async () => {
    const { harness, sensor } = await startWaterHome();
    harness.simulator.publishRaw(BRIDGE_STATE_TOPIC, { state: 'online' });
    await harness.advanceTime(MINUTE_MS);

    await harness.publishReport(sensor, { battery: 80 });

    expect(harness.server.getDeviceReport(sensor)?.lastSeen).toBe('2026-01-14T12:01:00.000Z');
  });
});
