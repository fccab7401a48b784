import type { DeviceModel } from './deviceModel.js';
import { createSwitch, formatOnOff, parseOnOff } from './exposes.js';

/** The behaviour that all on/off models share. */
export const RELAY = {
  exposes: [createSwitch()],
  createReport: ({ state }) => ({ state: formatOnOff(state.isOn) }),
  applySet: (device, { state }) =>
    device.updateState({ isOn: parseOnOff(state) ?? device.state.isOn }),
  createActions: (device) => ({ setOn: device.createToggle('On (by hand)', 'isOn') }),
} satisfies Partial<DeviceModel>;
