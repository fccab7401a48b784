import { randomBytes } from 'node:crypto';
import type { Clock } from '../../src/clock.js';
import { MINUTE_MS } from '../../src/time.js';
import { TimerMap } from '../../src/timerMap.js';
import { runAction, type Action, type Actions } from './actions.js';
import type { Building, DeviceEffect, Room } from './building.js';
import type { DeviceModel, Payload, PhysicalState } from './catalogue/deviceModel.js';
import { createHealthActions, createHealthReport } from './deviceHealth.js';

export const CHECK_IN_INTERVAL_MS = 30 * MINUTE_MS;

export interface DeviceOptions {
  optimistic?: boolean;
  qos?: 0 | 1;
  retain?: boolean;
  filtered_cache?: string[];
}

/** The home and the radio network, as a device sees them. */
export interface DeviceHost {
  clock: Clock;
  building: Building;
  updateMeasurements(): void;
  network: {
    publishState(device: SimulatedDevice, values: Payload): void;
    publishAvailability(device: SimulatedDevice): void;
    requestJoin(device: SimulatedDevice): void;
    leaveNetwork(device: SimulatedDevice): void;
  };
}

export interface DeviceIdentity {
  modelName: string;
  room?: string;
  externalId?: string;
  friendlyName?: string;
}

export class SimulatedDevice {
  readonly modelName: string;
  readonly externalId: string;
  readonly room: Room;
  readonly state: PhysicalState;
  readonly receivedCommands: Payload[] = [];
  readonly timers: TimerMap<string>;
  friendlyName: string;
  options: DeviceOptions = {};
  networkStatus: 'joined' | 'pairing' | 'left' = 'left';
  isUnavailable = false;
  private readonly sentValues: Payload = {};
  private lastCheckInTime = 0;

  constructor(
    readonly host: DeviceHost,
    readonly model: DeviceModel,
    { modelName, room = 'Hallway', externalId, friendlyName }: DeviceIdentity,
  ) {
    this.modelName = modelName;
    this.externalId = externalId ?? `0x${randomBytes(8).toString('hex')}`;
    this.friendlyName = friendlyName ?? this.externalId;
    this.room = host.building.getRoom(room);
    this.state = { ...model.initialState, isUnresponsive: false };
    this.timers = new TimerMap(host.clock);
  }

  runAction(name: string, value?: unknown): void {
    runAction(this.createActions(), name, value);
  }

  createActions(): Actions {
    const { network } = this.host;
    return {
      ...this.model.createActions?.(this),
      ...createHealthActions(this),
      setUnresponsive: this.createToggle('Unresponsive', 'isUnresponsive'),
      setUnavailable: {
        kind: 'toggle',
        label: 'Reported unavailable',
        value: this.isUnavailable,
        run: (isUnavailable) => {
          this.isUnavailable = isUnavailable;
          network.publishAvailability(this);
          this.updateState({ isUnresponsive: isUnavailable });
        },
      },
      sendReport: { kind: 'button', label: 'Send report', run: () => this.sendValues() },
      ...(this.networkStatus === 'joined'
        ? {
            leaveNetwork: {
              kind: 'button',
              label: 'Leave network',
              run: () => network.leaveNetwork(this),
            },
          }
        : {
            pressPairingButton: {
              kind: 'button',
              label: 'Press pairing button',
              run: () => network.requestJoin(this),
            },
          }),
    };
  }

  createToggle(label: string, key: keyof PhysicalState, reportedProperties?: string[]): Action {
    const run = (value: boolean) => this.updateState({ [key]: value }, reportedProperties);
    return { kind: 'toggle', label, value: this.state[key] === true, run };
  }

  getEffect(): DeviceEffect {
    return this.model.getEffect?.(this) ?? {};
  }

  updateState(changes: PhysicalState, reportedProperties?: string[]): void {
    Object.assign(this.state, changes);
    this.sendValues(reportedProperties);
  }

  /** Without `properties` it sends every value. */
  sendValues(properties?: string[]): void {
    const entries = Object.entries(this.readValues()).filter(
      ([property]) => properties?.includes(property) ?? true,
    );
    if (entries.length === 0 || this.state.isUnresponsive) return;
    Object.assign(this.sentValues, Object.fromEntries(entries));
    this.host.network.publishState(this, Object.fromEntries(entries));
  }

  sendChangedValues(properties: string[]): void {
    const values = this.readValues();
    const changed = properties.filter((property) => values[property] !== this.sentValues[property]);
    if (changed.length > 0) this.sendValues(changed);
  }

  /** The periodic check-in carries health values only, as on most battery devices. */
  updateMeasurements(): void {
    this.model.updateMeasurements?.(this);
    const time = this.host.clock.getTime();
    if (Math.abs(time - this.lastCheckInTime) < CHECK_IN_INTERVAL_MS) return;
    this.lastCheckInTime = time;
    this.sendValues(Object.keys(createHealthReport(this.state)));
  }

  private readValues(): Payload {
    return { ...this.model.createReport(this), ...createHealthReport(this.state) };
  }
}
