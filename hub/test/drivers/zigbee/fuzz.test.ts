import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATALOGUE, type ModelName } from '../../../dev/simulator/catalogue/index.js';
import { DEVICE_TYPES } from '../../../src/contract/constants.js';
import { startDriverHarness, type DriverHarness } from '../support/driverHarness.js';

const SEED = 2026;
const BRIDGE_TOPICS = [
  'bridge/state',
  'bridge/devices',
  'bridge/event',
  'bridge/response/permit_join',
];
const FEATURE_NAMES = [
  'state',
  'water_leak',
  'smoke',
  'warning',
  'alarm_control',
  'mode',
  'speed',
  'brightness',
  'power',
  'energy',
  'input',
  'charge_limit',
  'occupied_heating_setpoint',
  '__proto__',
];

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('ON', 'OFF', 'low', 1e308),
);

const feature = fc.record(
  {
    type: fc.constantFrom('binary', 'numeric', 'enum', 'composite'),
    name: fc.constantFrom(...FEATURE_NAMES),
    property: fc.constantFrom(...FEATURE_NAMES),
    access: fc.constantFrom(1, 7, -1),
    value_on: anyValue,
    value_max: fc.oneof(fc.integer(), anyValue),
    values: fc.array(anyValue, { maxLength: 2 }),
  },
  { requiredKeys: ['type', 'name', 'property', 'access'] },
);
const group = fc.record({
  type: fc.constantFrom('switch', 'light', 'lock', 'climate', 'fan'),
  features: fc.array(fc.oneof(feature, anyValue)),
});

function createPayloadArbitrary(properties: string[]) {
  return fc.dictionary(fc.constantFrom(...properties), anyValue);
}

function listInvalidValues({ listener }: DriverHarness) {
  return listener.reports
    .flatMap(({ state, health }) => Object.values({ ...state, ...health }))
    .filter(
      (value) =>
        ![null, true, false, 'open', 'closed'].includes(value as never) && !Number.isFinite(value),
    );
}

describe('malformed MQTT input', () => {
  it('reports only valid values for arbitrary state payloads', async () => {
    const harness = await startDriverHarness();
    const modelNames = (Object.keys(CATALOGUE) as ModelName[]).filter((name) => name !== 'remote');

    for (const modelName of modelNames) {
      const device = await harness.addDevice(modelName);
      const payload = createPayloadArbitrary([
        ...Object.keys(device.model.createReport(device)),
        'battery',
        '__proto__',
      ]);
      for (const body of fc.sample(payload, { seed: SEED, numRuns: 40 })) {
        harness.simulator.publishRaw(`zigbee2mqtt/${device.friendlyName}`, body);
      }
    }
    await harness.simulator.flush();

    expect(harness.listener.reports.length).toBeGreaterThan(modelNames.length * 40);
    expect(listInvalidValues(harness)).toEqual([]);
    expect(harness.logger.error).not.toHaveBeenCalled();
  });

  it('reports only valid values for arbitrary definitions', async () => {
    const harness = await startDriverHarness();
    const device = await harness.publishDefinition([]);
    for (const type of DEVICE_TYPES) await harness.configureDevice(device, type);
    const input = fc.tuple(
      fc.array(fc.oneof(feature, group, anyValue)),
      createPayloadArbitrary(FEATURE_NAMES),
    );

    for (const [exposes, payload] of fc.sample(input, { seed: SEED, numRuns: 150 })) {
      await harness.publishDefinition(exposes);
      await harness.publishMessage('custom', payload);
    }

    expect(listInvalidValues(harness)).toEqual([]);
    expect(harness.logger.error).not.toHaveBeenCalled();
  });

  it('still reports a leak after arbitrary bytes on every topic', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensor');
    const topic = fc.constantFrom(
      ...BRIDGE_TOPICS,
      sensor.friendlyName,
      `${sensor.friendlyName}/availability`,
      'other',
    );
    const body = fc.oneof(
      fc.json(),
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    );
    for (const [name, bytes] of fc.sample(fc.tuple(topic, body), { seed: SEED, numRuns: 600 })) {
      harness.simulator.publishRaw(`zigbee2mqtt/${name}`, bytes);
    }

    await harness.runAction(sensor, 'setWet', true);

    expect(harness.listener.getLastReport(sensor)).toMatchObject({
      state: { wet: true },
      isCached: false,
    });
    expect(harness.logger.error).not.toHaveBeenCalled();
  });
});
