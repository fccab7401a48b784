import type { DeviceType } from '../../../src/contract/schema.js';
import type { Actions } from '../actions.js';
import type { DeviceEffect } from '../building.js';
import type { SimulatedDevice } from '../simulatedDevice.js';
import type { Expose } from './exposes.js';

export type Payload = Record<string, unknown>;

/** What is physically true of a device, whatever it has reported. Each model uses a subset. */
export interface PhysicalState {
  isOpen?: boolean;
  isJammed?: boolean;
  isWet?: boolean;
  hasSmoke?: boolean;
  isTesting?: boolean;
  isSounding?: boolean;
  isLocked?: boolean;
  isBoltStuck?: boolean;
  hasMotion?: boolean;
  isOn?: boolean;
  brightness?: number;
  setpoint?: number;
  isHeating?: boolean;
  speed?: number;
  currentLimitA?: number;
  isPluggedIn?: boolean;
  hourlyTotalKwh?: number;
  totalHourIndex?: number;
  input1?: boolean;
  input2?: boolean;
  input3?: boolean;
  output1?: boolean;
  output2?: boolean;
  battery?: number;
  isTampered?: boolean;
  hasFault?: boolean;
  isUnresponsive?: boolean;
}

export interface DeviceModel {
  /** The types that a user would add it as. */
  types: DeviceType[];
  modelId: string;
  description: string;
  /** Battery, tamper and fault are added for the models whose `initialState` has them. */
  exposes: Expose[];
  initialState: PhysicalState;
  createReport(device: SimulatedDevice): Payload;
  applySet?(device: SimulatedDevice, payload: Payload): void;
  createActions?(device: SimulatedDevice): Actions;
  getEffect?(device: SimulatedDevice): DeviceEffect;
  /** Runs on each simulation step. */
  updateMeasurements?(device: SimulatedDevice): void;
}
