/** Battery, tamper and fault, for the models whose physical state has them. */
import type { Actions } from './actions.js';
import type { Payload, PhysicalState } from './catalogue/deviceModel.js';
import { ACCESS, createBinary, createNumeric, type Expose } from './catalogue/exposes.js';
import type { SimulatedDevice } from './simulatedDevice.js';

export function createHealthReport({ battery, isTampered, hasFault }: PhysicalState): Payload {
  return {
    ...(battery !== undefined && { battery }),
    ...(isTampered !== undefined && { tamper: isTampered }),
    ...(hasFault !== undefined && { fault: hasFault }),
    linkquality: 180,
  };
}

export function createHealthExposes(state: PhysicalState): Expose[] {
  return Object.entries(createHealthReport(state)).map(([name, value]) =>
    typeof value === 'number'
      ? createNumeric(name, { access: ACCESS.report, category: 'diagnostic' })
      : createBinary(name),
  );
}

export function createHealthActions(device: SimulatedDevice): Actions {
  const { battery, isTampered, hasFault } = device.state;
  const actions: Actions = {};
  if (battery !== undefined) {
    actions.setBattery = {
      kind: 'number',
      label: 'Battery',
      min: 0,
      max: 100,
      unit: '%',
      value: battery,
      run: (value) => device.updateState({ battery: value }, ['battery']),
    };
  }
  if (isTampered !== undefined) {
    actions.setTampered = device.createToggle('Tampered', 'isTampered', ['tamper']);
  }
  if (hasFault !== undefined) {
    actions.setFault = device.createToggle('Fault', 'hasFault', ['fault']);
  }
  return actions;
}
