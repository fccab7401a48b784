import type { PhoneSocket } from '../../../dev/stack/production/phoneSocket';
import type { InstalledDevice, ProductionHome } from '../../../dev/stack/production/productionHome';
import type { ProductionStack } from '../../../dev/stack/production/productionStack';
import type { ZigbeeModel } from '../../../dev/stack/production/zigbeeDevices';
import type { FaultInjector } from '../support/faultInjector';
import type { SeededRandom } from '../support/seededRandom';

export interface WorkloadContext {
  stack: ProductionStack;
  home: ProductionHome;
  phone: PhoneSocket;
  injector: FaultInjector;
  random: SeededRandom;
  /** Adds to the run's summary. */
  recordSample(name: string, durationMs?: number): void;
}

/** Uses one feature of a home, and throws when the product breaks a guarantee. */
export interface Workload {
  /** The longest that a cycle takes without faults. */
  cycleDurationMs: number;
  runCycle(): Promise<void>;
  /** Runs after the last cycle, when no fault is active. */
  verifyOutcome(): void | Promise<void>;
}

export function installDevices(
  home: ProductionHome,
  model: ZigbeeModel,
  count: number,
): Promise<InstalledDevice[]> {
  return Promise.all(Array.from({ length: count }, () => home.installDevice(model)));
}
