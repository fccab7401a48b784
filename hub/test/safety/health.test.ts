import { describe, expect, it } from 'vitest';
import { startHubHarness } from '../support/hubHarness.js';
import { listTriggers } from './safetyFixtures.js';

async function startSensorHome() {
  const harness = await startHubHarness();
  const roomId = await harness.addRoom();
  const sensor = await harness.addDevice('leakSensor', 'leakSensor', { roomId });
  return { harness, roomId, sensor };
}

describe('low battery', () => {
  it.each([
    { levels: [15], expectedTypes: [] },
    { levels: [14], expectedTypes: ['alarmTriggered'] },
    { levels: [14, 16, 13], expectedTypes: ['alarmTriggered'] },
    { levels: [14, null], expectedTypes: ['alarmTriggered'] },
    { levels: [14, 100], expectedTypes: ['alarmTriggered', 'alarmCleared'] },
  ])('gives $expectedTypes for levels $levels', async ({ levels, expectedTypes }) => {
    const { harness, sensor } = await startSensorHome();

    for (const battery of levels) await harness.publishReport(sensor, { battery });

    expect(harness.server.events).toMatchObject(
      expectedTypes.map((type) => ({ type, alarmType: 'lowBattery' })),
    );
  });
});

describe('device problems', () => {
  it.each([
    ['leakSensor', 'leakSensor', 'setTampered', 'tamper'],
    ['smokeWarning', 'smoke', 'setFault', 'fault'],
  ] as const)('logs each change on a %s once', async (model, type, action, problem) => {
    const harness = await startHubHarness();
    const device = await harness.addDevice(model, type);

    for (const isPresent of [true, true, false]) await harness.runAction(device, action, isPresent);

    expect(harness.server.listEvents('deviceProblemChanged')).toMatchObject([
      { problem, isPresent: true },
      { problem, isPresent: false },
    ]);
  });
});

describe('frost warning', () => {
  it.each([
    { temperatures: [4], triggerCount: 0 },
    { temperatures: [3.9], triggerCount: 1 },
    { temperatures: [3.9, 4.3, 3.5], triggerCount: 1 },
    { temperatures: [3.9, 8, 3.5], triggerCount: 2 },
  ])(
    'triggers $triggerCount times for $temperatures °C',
    async ({ temperatures, triggerCount }) => {
      const { harness, sensor } = await startSensorHome();

      for (const temperature of temperatures) await harness.publishReport(sensor, { temperature });

      expect(listTriggers(harness, 'frost')).toHaveLength(triggerCount);
    },
  );

  it('is one episode for all devices of a room, also across a restart', async () => {
    const { harness, roomId, sensor } = await startSensorHome();
    const airSensor = await harness.addDevice('airSensor', 'airSensor', { roomId });
    await harness.publishReport(sensor, { temperature: 3 });
    await harness.restartHub();

    await harness.publishReport(airSensor, { temperature: 2 });
    await harness.publishReport(sensor, { temperature: 10 });

    expect(harness.server.events).toMatchObject([{ type: 'alarmTriggered', alarmType: 'frost' }]);
  });

  it('clears and stays off when it is turned off for the room', async () => {
    const { harness, roomId, sensor } = await startSensorHome();
    await harness.publishReport(sensor, { temperature: 3 });

    await harness.updateConfig({ rooms: [{ id: roomId, isFrostWarningEnabled: false }] });
    await harness.publishReport(sensor, { temperature: 2 });

    expect(harness.server.events).toMatchObject([
      { type: 'alarmTriggered' },
      { type: 'alarmCleared' },
    ]);
  });
});
