import { describe, expect, it } from 'vitest';
import {
  ACCESS,
  createBinary,
  createEnum,
  createNumeric,
  createState,
  createSwitch,
  ON_OFF,
} from '../../../dev/simulator/catalogue/exposes.js';
import type { DeviceType } from '../../../src/contract/schema.js';
import { startDriverHarness } from '../support/driverHarness.js';

const SETTABLE = { access: ACCESS.all, ...ON_OFF };
const COVER = { type: 'cover', features: [createEnum('state', ['OPEN', 'CLOSE', 'STOP'])] };
const VALVE_CONTROLLER = ['Power', 'Cold water valve', 'Hot water valve'].map(
  (description, index) => createSwitch({ property: `state_${index + 1}`, description }),
);

async function addCustomDevice(
  type: DeviceType,
  exposes: readonly unknown[],
  description?: string,
) {
  const harness = await startDriverHarness();
  const sentPayloads: unknown[] = [];
  harness.simulator.broker.onClientMessage((topic, body) => {
    if (topic === 'zigbee2mqtt/custom/set') sentPayloads.push(JSON.parse(body.toString()));
  });
  const device = await harness.configureDevice(
    await harness.publishDefinition([...exposes], description),
    type,
  );
  return { harness, device, sentPayloads };
}

function createFan(speedFeature: object) {
  return { type: 'fan', features: [createState(), speedFeature] };
}

describe('variants of exposes', () => {
  it.each([
    ['leakSensor', createBinary('water_sensor'), true, { wet: true }],
    [
      'leakSensor',
      createBinary('input_1_leak_detect', { value_on: 'Leak' }),
      'Leak',
      { wet: true },
    ],
    ['leakSensor', createBinary('alarm_1'), true, { wet: true }],
    ['smoke', createBinary('smoke_alarm_1'), true, { smoke: true }],
    [
      'smoke',
      createEnum('smoke_state', ['alarm', 'normal'], ACCESS.report),
      'normal',
      { smoke: false },
    ],
    [
      'smoke',
      createEnum('smoke_state', ['alarm', 'unknown'], ACCESS.report),
      'unknown',
      { smoke: null },
    ],
    ['motion', createBinary('presence'), true, { motion: true }],
    ['valve', createBinary('valve_1', SETTABLE), 'OFF', { position: 'closed' }],
  ] as const)('reads %s variant %#', async (type, expose, value, expectedState) => {
    const { harness, device } = await addCustomDevice(type, [expose], 'Water leak sensor');

    await harness.publishMessage('custom', { [expose.property!]: value });

    expect(harness.listener.getState(device)).toEqual(expectedState);
  });

  it.each([
    ['a setting in a switch group', createSwitch({ property: 'window_detection' })],
    [
      'a setting named like a valve',
      createBinary('valve_state', { ...SETTABLE, category: 'config' }),
    ],
    ['a child lock', { type: 'lock', features: [createState({ property: 'child_lock' })] }],
    ['a calibration trigger', createBinary('calibrate_valve', SETTABLE)],
    ['a backlight', createSwitch({ property: 'state_backlight' })],
    ['a curtain', COVER],
    ['a generic alarm', createBinary('alarm_1')],
    ['a buzzer setting', createBinary('water_leak_buzzer', SETTABLE)],
  ])('offers no type for %s', async (_name, expose) => {
    const harness = await startDriverHarness();

    const device = await harness.publishDefinition([expose]);

    expect(device.supportedTypes).toEqual([]);
  });

  it('stays wet when a partial message clears only one of two wet probes', async () => {
    const { harness, device } = await addCustomDevice('leakSensor', [
      createBinary('water_leak'),
      createBinary('active_water_leak'),
    ]);
    await harness.publishMessage('custom', { water_leak: true, active_water_leak: true });

    await harness.publishMessage('custom', { active_water_leak: false });

    expect(harness.listener.getState(device)).toEqual({ wet: true });
  });

  it('reads a low battery from battery_state', async () => {
    const batteryState = createEnum('battery_state', ['low', 'high'], ACCESS.report);
    const { harness, device } = await addCustomDevice('smoke', [
      createBinary('smoke'),
      batteryState,
    ]);

    await harness.publishMessage('custom', { battery_state: 'low' });

    expect(harness.listener.getLastReport(device)?.health).toEqual({ isBatteryLow: true });
  });

  it('does not take the tank temperature of a relay for the room temperature', async () => {
    const exposes = [createSwitch(), createBinary('water_leak'), createNumeric('temperature')];
    const { harness, device } = await addCustomDevice('leakSensor', exposes);

    await harness.publishMessage('custom', { temperature: 65 });

    expect(harness.listener.getLastReport(device)?.health).toEqual({});
  });

  it('closes every valve output of a controller, and not its power switch', async () => {
    const { harness, device, sentPayloads } = await addCustomDevice('valve', VALVE_CONTROLLER);

    await harness.sendCommand(device, { command: 'closeValve' });

    expect(sentPayloads).toEqual([{ state_2: 'OFF', state_3: 'OFF' }]);
  });

  it('reports a controller as closed only when every valve output is', async () => {
    const { harness } = await addCustomDevice('valve', VALVE_CONTROLLER);

    await harness.publishMessage('custom', { state_2: 'OFF' });
    await harness.publishMessage('custom', { state_3: 'OFF' });

    expect(harness.listener.reports.map(({ state }) => state)).toEqual([
      { position: null },
      { position: 'closed' },
    ]);
  });

  it('does not offer a siren with a smoke flag as a detector', async () => {
    const harness = await startDriverHarness();

    const device = await harness.publishDefinition([createBinary('smoke')], 'Indoor siren');

    expect(device.supportedTypes).toEqual([]);
  });

  it('closes a valve that is exposed as a cover', async () => {
    const { harness, device, sentPayloads } = await addCustomDevice(
      'valve',
      [COVER],
      'Water valve',
    );

    await harness.sendCommand(device, { command: 'closeValve' });

    expect(sentPayloads).toEqual([{ state: 'CLOSE' }]);
  });

  it.each([
    ['named modes', createEnum('mode', ['off', 'low', 'medium', 'high', 'on'])],
    ['named modes without off', createEnum('mode', ['low', 'medium', 'high', 'auto'])],
    ['a numeric speed', createNumeric('speed', { access: ACCESS.all, value_max: 254 })],
  ])('reports each commanded level of a fan with %s', async (_name, speedFeature) => {
    const { harness, device, sentPayloads } = await addCustomDevice('ventilation', [
      createFan(speedFeature),
    ]);
    const levels = [1, 2, 3, 4, 0];

    for (const value of levels) {
      await harness.sendCommand(device, { command: 'setLevel', value });
      await harness.publishMessage('custom', sentPayloads.at(-1));
    }

    expect(harness.listener.reports.map(({ state }) => state)).toEqual(
      levels.map((level) => ({ level })),
    );
  });
});
