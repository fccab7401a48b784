import { connectAsync } from 'mqtt';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { ModelName } from '../../dev/simulator/catalogue/index.js';
import { startSimulatedHome } from '../../dev/simulator/simulatedHome.js';
import { ManualClock } from '../support/manualClock.js';

/** A plain MQTT client sees the defaults, which the hub's driver would correct. */
async function observeDevice(modelName: ModelName) {
  const clock = new ManualClock();
  const home = await startSimulatedHome({ clock });
  const device = home.addDevice(modelName, { friendlyName: 'device' });
  const client = await connectAsync(home.mqttUrl, { clientId: 'observer', clean: false });
  onTestFinished(async () => {
    await client.endAsync();
    await home.stopSimulation();
  });
  const messages: object[] = [];
  client.on('message', (topic, body, { qos }) => {
    if (topic === 'zigbee2mqtt/device') messages.push({ qos, ...JSON.parse(body.toString()) });
  });
  await client.subscribeAsync('zigbee2mqtt/device', { qos: 1 });
  const getLastMessage = () => home.flush().then(() => messages.at(-1));
  return { clock, home, device, client, getLastMessage };
}

describe('fake Zigbee2MQTT', () => {
  it('publishes the commanded state of a jammed valve', async () => {
    const { device, client, getLastMessage } = await observeDevice('valve');
    device.runAction('setJammed', true);

    await client.publishAsync('zigbee2mqtt/device/set', '{"state":"OFF"}');

    expect(await getLastMessage()).toMatchObject({ state: 'OFF' });
  });

  it('repeats the cached leak state in a battery report, at QoS 0', async () => {
    const { device, getLastMessage } = await observeDevice('leakSensor');
    device.runAction('setWet', true);

    device.runAction('setBattery', 50);

    expect(await getLastMessage()).toMatchObject({ battery: 50, water_leak: true, qos: 0 });
  });

  it('republishes an outdated cache after a crash', async () => {
    const { clock, home, device, getLastMessage } = await observeDevice('leakSensor');
    device.runAction('setWet', true);
    await clock.advanceTime(6 * 60_000);
    device.runAction('setWet', false);

    await home.setBridgeOnline(false, { isCrash: true });
    await home.setBridgeOnline(true);

    expect(await getLastMessage()).toMatchObject({ water_leak: true });
  });

  it('sends a new meter total only on the hour', async () => {
    const { clock, home, getLastMessage } = await observeDevice('meterReader');
    home.addDevice('waterHeater');

    await clock.advanceTime(59 * 60_000);
    const messageBeforeHour = await getLastMessage();
    await clock.advanceTime(60_000);

    expect(messageBeforeHour).toMatchObject({ power: 2400, energy: 35_000 });
    expect(await getLastMessage()).toMatchObject({ energy: 35_002.4 });
  });
});
