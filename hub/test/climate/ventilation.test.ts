import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { formatMinute, listLoggedCommands } from '../energy/energyFixtures.js';
import { startHubHarness } from '../support/hubHarness.js';

async function startVentilatedHome(model: 'ventilation' | 'ventilationSwitch' = 'ventilation') {
  const harness = await startHubHarness();
  const fan = await harness.addDevice(model, 'ventilation');
  const sensor = await harness.addDevice('airSensor', 'airSensor');
  const setCo2 = (ppm: number) => harness.runAction(sensor, 'setCo2', ppm);
  await setCo2(500);
  const getFanState = () => harness.server.getDeviceReport(fan)?.state;
  return { harness, fan, sensor, setCo2, getFanState };
}

describe('automatic ventilation', () => {
  it('raises the level with CO₂, and reports when', async () => {
    const { harness, setCo2, getFanState } = await startVentilatedHome();
    await harness.advanceTime(MINUTE_MS);
    await setCo2(1100);

    expect(getFanState()).toEqual({ level: 3, auto: true, levelChangedAt: formatMinute(1) });
  });

  it('follows the worst room with no server', async () => {
    const { harness, fan, setCo2 } = await startVentilatedHome();
    const roomId = await harness.addRoom();
    const bathroomSensor = await harness.addDevice('airSensor', 'airSensor', { roomId });
    await harness.stopServer();
    await harness.runAction(bathroomSensor, 'setHumidity', 85);
    await setCo2(450);

    expect(fan.state.speed).toBe(9);
  });

  it('keeps its level while CO₂ varies around a threshold, also across a restart', async () => {
    const { harness, setCo2 } = await startVentilatedHome();
    await setCo2(1010);
    await harness.restartHub();
    for (const ppm of [980, 1020, 950, 850]) await setCo2(ppm);

    expect(listLoggedCommands(harness, 'climate').map(({ value }) => value)).toEqual([3, 2]);
  });

  it('runs a fan on a switch only while the air needs it', async () => {
    const { fan, setCo2 } = await startVentilatedHome('ventilationSwitch');
    for (const ppm of [900, 1600, 600]) await setCo2(ppm);

    expect(fan.receivedCommands.map(({ state }) => state)).toEqual(['OFF', 'ON', 'OFF']);
  });

  it('leaves the fan alone in a home with no air sensor', async () => {
    const harness = await startHubHarness();
    const fan = await harness.addDevice('ventilation', 'ventilation');
    await harness.advanceTime(2 * MINUTE_MS);

    expect(fan.receivedCommands).toEqual([]);
  });

  it('falls back to level 2 when the last reading is over two hours old', async () => {
    const { harness, sensor, setCo2, getFanState } = await startVentilatedHome();
    await setCo2(1800);
    await harness.runAction(sensor, 'setUnresponsive', true);
    await harness.restartHub(2 * HOUR_MS + MINUTE_MS);

    expect(getFanState()).toMatchObject({ level: 2, auto: true });
  });

  it('retries an unanswered command, and logs one failure', async () => {
    const { harness, fan, setCo2 } = await startVentilatedHome();
    await harness.runAction(fan, 'setUnresponsive', true);
    await setCo2(1800);
    await harness.advanceTime(5 * MINUTE_MS);
    await harness.runAction(fan, 'setUnresponsive', false);
    await harness.advanceTime(MINUTE_MS);
    const statuses = listLoggedCommands(harness, 'climate').map(({ status }) => status);

    expect(statuses).toEqual(['failed', 'done']);
  });

  it('restores the level of a fan that a power cut stopped', async () => {
    const { harness, fan, setCo2, getFanState } = await startVentilatedHome();
    await setCo2(1100);
    await harness.stopHub();
    fan.updateState({ speed: 0 });
    await harness.startHub();

    expect(getFanState()).toMatchObject({ level: 3, auto: true });
  });
});

describe('a manual level', () => {
  it('holds across a restart until auto is chosen again', async () => {
    const { harness, fan, setCo2, getFanState } = await startVentilatedHome();
    await harness.sendCommand(fan, { command: 'setLevel', value: 2 });
    await harness.restartHub();
    await setCo2(1800);

    expect(getFanState()).toMatchObject({ level: 2, auto: false });

    await harness.sendCommand(fan, { command: 'setAutoMode', value: true });

    expect(getFanState()).toMatchObject({ level: 4, auto: true });
  });

  it('holds when it is chosen at the device', async () => {
    const { fan, setCo2, getFanState } = await startVentilatedHome();
    fan.updateState({ speed: 9 });
    await setCo2(450);

    expect(getFanState()).toMatchObject({ level: 4, auto: false });
  });
});
