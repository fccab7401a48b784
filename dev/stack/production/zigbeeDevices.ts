import { randomBytes } from 'node:crypto';

export type Payload = Record<string, unknown>;

export interface ZigbeeDevice {
  /** The IEEE address, which is also the friendly name. */
  externalId: string;
  /** As in `bridge/devices`. */
  definition: object;
  /** The physical state, in the properties that the device reports. */
  state: Payload;
  /** What the hub has set through `device/options`. */
  options: { qos?: 0 | 1 };
  /** The payloads of `NAME/set`, with their `performance.now()`. */
  receivedCommands: { payload: Payload; receivedAtMs: number }[];
}

const REPORT_ACCESS = 1;
const FULL_ACCESS = 7;

function createFlag(name: string) {
  const values = { value_on: true, value_off: false };
  return { type: 'binary', name, property: name, access: REPORT_ACCESS, ...values };
}

function createControl(type: string, onValue: string, offValue: string) {
  const values = { value_on: onValue, value_off: offValue };
  return { type, features: [{ ...createFlag('state'), access: FULL_ACCESS, ...values }] };
}

const SETPOINT_FEATURE = {
  type: 'numeric',
  name: 'occupied_heating_setpoint',
  property: 'setpoint',
  access: FULL_ACCESS,
  value_step: 0.01,
};

const MODELS = {
  valve: { expose: createControl('switch', 'ON', 'OFF'), state: { state: 'ON' } },
  leakSensor: { expose: createFlag('water_leak'), state: { water_leak: false } },
  smoke: { expose: createFlag('smoke'), state: { smoke: false } },
  lock: { expose: createControl('lock', 'LOCK', 'UNLOCK'), state: { state: 'LOCK' } },
  thermostat: {
    expose: { type: 'climate', features: [SETPOINT_FEATURE] },
    state: { setpoint: 20 },
  },
};

export type ZigbeeModel = keyof typeof MODELS;

export function createZigbeeDevice(model: ZigbeeModel, extraExposes: object[] = []): ZigbeeDevice {
  const { expose, state } = MODELS[model];
  return {
    externalId: `0x${randomBytes(8).toString('hex')}`,
    definition: { vendor: 'Fake', model, description: model, exposes: [expose, ...extraExposes] },
    state: { ...state },
    options: {},
    receivedCommands: [],
  };
}
