import type { DeviceCapabilities, DeviceType, ValvePolarity } from '../../../contract/schema.js';
import type { DeviceState, DriverCommand } from '../../deviceDriver.js';
import type { DeviceDescriptor, Feature } from '../deviceList.js';
import type { Payload } from '../features.js';
import type { SirenProtocol } from '../sirenProtocols.js';

/** How one physical device acts as one device type. */
export interface Mapping<Type extends DeviceType> {
  /** Orders the types that are offered when the device supports several. */
  likelihood: 'high' | 'medium' | 'low';
  /** The features that `readState` depends on. */
  stateFeatures: (Feature | undefined)[];
  /** `lastValues` holds the latest value of every property, those of `payload` included. */
  readState(payload: Payload, lastValues: Payload): Partial<DeviceState<Type>>;
  /** Returns undefined for a command that the device cannot execute. */
  encodeCommand?: (command: DriverCommand) => Payload | undefined;
  roundSetpoint?: (setpoint: number) => number;
  siren?: SirenProtocol;
  capabilities?: Partial<Omit<DeviceCapabilities, 'hasSiren'>>;
}

/** Returns undefined when the device cannot act as `Type`. */
export type MapDevice<Type extends DeviceType> = (
  descriptor: DeviceDescriptor,
  polarity: ValvePolarity | null,
) => Mapping<Type> | undefined;
