import type { Context } from './context.js';
import type { HubEvent } from './contract/hubEvents.js';
import type { BoundRoute } from './http/bindRoutes.js';
import type { JobDefinition, RecurringJob } from './jobs/defineJob.js';
import type { DeviceReport, RemovalImpact } from './modules/devices/schemas.js';
import type { LivePower } from './modules/energy/schemas.js';
import type { Home } from './modules/homes/schemas.js';
import type { User } from './modules/users/schemas.js';

export type HubEventOf<Type extends HubEvent['type']> = Extract<HubEvent, { type: Type }>;

export type HubEventHandlers = {
  [Type in HubEvent['type']]?: (
    transaction: Context,
    home: Home,
    event: HubEventOf<Type>,
  ) => Promise<void>;
};

export interface RemovalTarget {
  kind: 'device' | 'room';
  homeId: string;
  id: string;
}

export interface ReceivedDeviceReport {
  homeId: string;
  roomId: string | null;
  report: DeviceReport;
}

export interface ReceivedLivePower {
  homeId: string;
  power: LivePower;
}

/** A hook whose first parameter is `transaction` runs in the caller's, with the home locked. */
export interface ServerModule {
  routes?: BoundRoute[];
  jobs?: JobDefinition[];
  recurringJobs?: RecurringJob[];
  /** Each event is applied once, in order. Several modules can handle one type. */
  hubEvents?: HubEventHandlers;
  /** Runs after the hub has its config: on each connection and when a home claims it. */
  onHubConnected?: (context: Context, home: Home) => Promise<void>;
  onHubDetached?: (transaction: Context, home: Home) => Promise<void>;
  /** Receives one batch across homes, with the latest report of each device. */
  onDeviceReports?: (context: Context, reports: ReceivedDeviceReport[]) => Promise<void>;
  /** Receives one batch across homes, with the latest report of each home. */
  onLivePower?: (context: Context, reports: ReceivedLivePower[]) => Promise<void>;
  onHomeUpdated?: (transaction: Context, home: Home, previousHome: Home) => Promise<void>;
  /** Runs before the row of the home is deleted. */
  onHomeDeletion?: (transaction: Context, home: Home) => Promise<void>;
  /** Runs before the row of the user is deleted, with no home locked. Throw to refuse. */
  onUserDeletion?: (transaction: Context, user: User) => Promise<void>;
  getRemovalImpact?: (context: Context, target: RemovalTarget) => Promise<Partial<RemovalImpact>>;
  /** Runs before the row of the device or room is deleted. */
  onRemoval?: (transaction: Context, target: RemovalTarget) => Promise<void>;
}
