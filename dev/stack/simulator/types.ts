/** The resources of the device simulator's HTTP API. */
import type { DeviceType } from '../../../src/api/schema';

export type ActionValue = boolean | number;

export type SimulatorAction = { name: string; label: string } & (
  | { kind: 'button' }
  | { kind: 'toggle'; value: boolean }
  | { kind: 'number'; value: number; min: number; max: number; unit: string }
);

export interface SimulatorModel {
  name: string;
  label: string;
  /** The types that a user can add it as. */
  types: DeviceType[];
}

export interface SimulatedDevice {
  externalId: string;
  model: string;
  label: string;
  types: DeviceType[];
  room: string;
  networkStatus: 'joined' | 'pairing' | 'left';
  /** The physical state, which can differ from what the device has reported. */
  state: Record<string, unknown>;
  actions: SimulatorAction[];
}

export interface SimulatedDeviceInput {
  model: string;
  room?: string;
  name?: string;
  /** Presses its pairing button. Otherwise the device is already on the network. */
  pairing?: boolean;
}

export interface SimulatedHome {
  mqttUrl: string;
  actions: SimulatorAction[];
  devices: SimulatedDevice[];
}
