import type { SimulatedDevice } from '../simulatedDevice.js';
import type { DeviceModel } from './deviceModel.js';
import {
  ACCESS,
  createBinary,
  createEnum,
  createState,
  createSwitch,
  formatOnOff,
  ON_OFF,
  parseOnOff,
} from './exposes.js';

const OCCUPANCY_TIMEOUT_MS = 30_000;

function createLock(
  modelId: string,
  { reportsAfterSet }: { reportsAfterSet: boolean },
): DeviceModel {
  return {
    types: ['lock'],
    modelId,
    description: 'Door lock',
    exposes: [
      {
        type: 'lock',
        features: [
          createState({ value_on: 'LOCK', value_off: 'UNLOCK' }),
          createEnum('lock_state', ['not_fully_locked', 'locked', 'unlocked'], ACCESS.report),
        ],
      },
      {
        type: 'text',
        name: 'last_used_pin_code',
        property: 'last_used_pin_code',
        access: ACCESS.report,
      },
    ],
    initialState: { isLocked: true, isJammed: false, isBoltStuck: false, battery: 76 },
    createReport({ state }) {
      const position = state.isLocked ? 'locked' : 'unlocked';
      return {
        state: state.isLocked ? 'LOCK' : 'UNLOCK',
        lock_state: state.isBoltStuck ? 'not_fully_locked' : position,
        last_used_pin_code: '482913',
      };
    },
    applySet(device, { state }) {
      if (state !== 'LOCK' && state !== 'UNLOCK') return;
      const { isJammed } = device.state;
      device.updateState(
        { isLocked: state === 'LOCK' && !isJammed, isBoltStuck: isJammed },
        reportsAfterSet ? ['state', 'lock_state'] : [],
      );
    },
    createActions: (device) => ({
      setLocked: {
        kind: 'toggle',
        label: 'Locked (at the door)',
        value: device.state.isLocked === true,
        run: (isLocked) => device.updateState({ isLocked, isBoltStuck: false }),
      },
      setJammed: device.createToggle('Jammed', 'isJammed', []),
    }),
  };
}

function detectMotion(device: SimulatedDevice): void {
  device.updateState({ hasMotion: true });
  const clearMotion = () => device.updateState({ hasMotion: false });
  device.timers.setTimer('occupancy', clearMotion, OCCUPANCY_TIMEOUT_MS);
}

export const ACCESS_MODELS = {
  lock: createLock('DL-100', { reportsAfterSet: true }),
  pollOnlyLock: createLock('DL-50', { reportsAfterSet: false }),
  motion: {
    types: ['motion'],
    modelId: 'MS-100',
    description: 'Motion sensor',
    exposes: [createBinary('occupancy')],
    initialState: { hasMotion: false, battery: 67, isTampered: false },
    createReport: ({ state }) => ({ occupancy: state.hasMotion }),
    createActions: (device) => ({
      detectMotion: { kind: 'button', label: 'Walk past', run: () => detectMotion(device) },
    }),
  },
  ioModule: {
    types: ['ioModule'],
    modelId: 'IO-100',
    description: 'IO module',
    exposes: [
      ...['l1', 'l2', 'l3'].map((endpoint) =>
        createBinary('input', {
          endpoint,
          property: `input_${endpoint}`,
          access: ACCESS.reportAndGet,
          ...ON_OFF,
        }),
      ),
      ...['l11', 'l12'].map((endpoint) =>
        createSwitch({ endpoint, property: `state_${endpoint}` }),
      ),
    ],
    initialState: { input1: false, input2: false, input3: false, output1: false, output2: false },
    createReport: ({ state }) => ({
      input_l1: formatOnOff(state.input1),
      input_l2: formatOnOff(state.input2),
      input_l3: formatOnOff(state.input3),
      state_l11: formatOnOff(state.output1),
      state_l12: formatOnOff(state.output2),
    }),
    applySet(device, payload) {
      const output1 = parseOnOff(payload.state_l11) ?? device.state.output1;
      const output2 = parseOnOff(payload.state_l12) ?? device.state.output2;
      device.updateState({ output1, output2 }, Object.keys(payload));
    },
    createActions: (device) => ({
      setInput1: device.createToggle('Input 1: open valve', 'input1', ['input_l1']),
      setInput2: device.createToggle('Input 2: close valve', 'input2', ['input_l2']),
      setInput3: device.createToggle('Input 3: silence', 'input3', ['input_l3']),
    }),
  },
  remote: {
    types: [],
    modelId: 'RC-100',
    description: 'Remote control',
    exposes: [createEnum('action', ['on', 'off'], ACCESS.report)],
    initialState: { battery: 100 },
    createReport: () => ({}),
  },
} satisfies Record<string, DeviceModel>;
