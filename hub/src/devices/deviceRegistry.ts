import { isDeepStrictEqual } from 'node:util';
import type { DeviceConfig, DeviceReport, DeviceType } from '../contract/schema.js';
import type {
  DeviceAvailability,
  DeviceHealth,
  DeviceState,
  DriverReport,
} from '../drivers/deviceDriver.js';
import type { HubContext } from '../hubContext.js';
import { formatInstant } from '../time.js';
import { UNKNOWN_HEALTH, UNKNOWN_STATES, type DeviceStates } from './deviceTypes.js';

export type AppliedReport = {
  [Type in DeviceType]: Extract<DriverReport, { type: Type }> & {
    previousState: DeviceState<Type>;
    previousHealth: DeviceHealth;
  };
}[DeviceType];

type Availability = DeviceAvailability | 'unresponsive';

interface DeviceRecord {
  state: object;
  health: DeviceHealth;
  lastSeenAt: number | null;
  availability: Availability;
}

/** Safety decisions rest on these: a change is committed at once, and no replay overwrites it. */
const CRITICAL_TYPES = new Set<DeviceType>(['valve', 'leakSensor', 'smoke', 'lock', 'ioModule']);

const UNKNOWN_RECORD: DeviceRecord = {
  state: {},
  health: UNKNOWN_HEALTH,
  lastSeenAt: null,
  availability: 'available',
};

/** The last known state of every device. */
export class DeviceRegistry {
  private readonly records = new Map<string, DeviceRecord>();
  private readonly derivedStates = new Map<string, object>();

  constructor(
    private readonly context: Pick<HubContext, 'bus' | 'clock' | 'driver' | 'home' | 'store'>,
  ) {
    for (const { id } of context.home.listDevices()) {
      this.records.set(id, context.store.readValue(getStoreKey(id)) ?? UNKNOWN_RECORD);
    }
  }

  /** What the device reported, without derived values. */
  getState<Type extends DeviceType>(deviceId: string, type: Type): DeviceStates[Type] {
    return { ...UNKNOWN_STATES[type], ...this.getRecord(deviceId).state };
  }

  /** What users see: the reported state with the derived values over it. */
  getEffectiveState<Type extends DeviceType>(deviceId: string, type: Type): DeviceStates[Type] {
    return { ...this.getState(deviceId, type), ...this.derivedStates.get(deviceId) };
  }

  getHealth(deviceId: string): DeviceHealth {
    return this.getRecord(deviceId).health;
  }

  /** The wall-clock time of the last report that was not cached. */
  getLastSeenAt(deviceId: string): number | null {
    return this.getRecord(deviceId).lastSeenAt;
  }

  getAvailability(deviceId: string): Availability {
    return this.getRecord(deviceId).availability;
  }

  isOnline(deviceId: string): boolean {
    const device = this.context.home.findDevice(deviceId);
    if (!device || this.getAvailability(deviceId) !== 'available') return false;
    return this.context.driver.isNetworkOnline(device.externalId);
  }

  createDeviceReport(deviceId: string, type: DeviceType): DeviceReport {
    const lastSeenAt = this.getLastSeenAt(deviceId);
    // The assertion restores the correlation of `type` and `state`.
    return {
      deviceId,
      type,
      state: this.getEffectiveState(deviceId, type),
      online: this.isOnline(deviceId),
      lastSeen: lastSeenAt === null ? null : formatInstant(lastSeenAt),
      ...this.getHealth(deviceId),
    } as DeviceReport;
  }

  applyReport(report: DriverReport): AppliedReport {
    const { deviceId, type, isCached } = report;
    const previous = this.getRecord(deviceId);
    const previousState = this.getState(deviceId, type);
    const isCritical = CRITICAL_TYPES.has(type);
    const changes =
      isCached && isCritical ? omitKnownValues(report.state, previous.state) : report.state;
    const record = {
      ...previous,
      state: { ...previous.state, ...changes },
      health: { ...previous.health, ...report.health },
      lastSeenAt: isCached ? previous.lastSeenAt : this.context.clock.getTime(),
    };
    this.saveRecord(deviceId, record, {
      isDurable: isCritical && JSON.stringify(record.state) !== JSON.stringify(previous.state),
    });
    // On Node 20, keys that are added after a leading spread allocate hidden classes on each call.
    return { previousState, previousHealth: previous.health, ...report } as AppliedReport;
  }

  /** Makes the state unknown until the device reports again. */
  resetState(deviceId: string): void {
    const record = this.records.get(deviceId);
    if (!record || Object.keys(record.state).length === 0) return;
    this.saveRecord(deviceId, { ...record, state: {} }, { isDurable: true });
  }

  setAvailability(deviceId: string, availability: Availability): void {
    const record = this.records.get(deviceId);
    if (!record || record.availability === availability) return;
    this.saveRecord(deviceId, { ...record, availability }, { isDurable: true });
    this.context.bus.emitEvent('availabilityChanged', deviceId);
  }

  /** Replaces the values that the hub lays over the reported state. They are not stored. */
  setDerivedState<Type extends DeviceType>(
    deviceId: string,
    state: Partial<DeviceState<Type>>,
  ): void {
    if (isDeepStrictEqual(this.derivedStates.get(deviceId) ?? {}, state)) return;
    this.derivedStates.set(deviceId, state);
    this.context.bus.emitEvent('deviceChanged', deviceId);
  }

  /** Adds and removes records to match the configuration. */
  syncDevices(previousDevices: readonly DeviceConfig[]): void {
    const { home, store } = this.context;
    for (const deviceId of this.records.keys()) {
      if (home.findDevice(deviceId)) continue;
      this.records.delete(deviceId);
      this.derivedStates.delete(deviceId);
      store.stageValue(getStoreKey(deviceId), undefined);
    }
    for (const { id } of home.listDevices()) this.records.set(id, this.getRecord(id));
    for (const previous of previousDevices) {
      const isInverted = home.findDevice(previous.id)?.polarity === 'inverted';
      if (isInverted !== (previous.polarity === 'inverted')) this.resetState(previous.id);
    }
  }

  private getRecord(deviceId: string): DeviceRecord {
    return this.records.get(deviceId) ?? UNKNOWN_RECORD;
  }

  private saveRecord(
    deviceId: string,
    record: DeviceRecord,
    options: { isDurable: boolean },
  ): void {
    const { store, bus } = this.context;
    this.records.set(deviceId, record);
    if (options.isDurable) store.stageValue(getStoreKey(deviceId), record);
    else store.deferValue(getStoreKey(deviceId), record);
    bus.emitEvent('deviceChanged', deviceId);
  }
}

/** A release removes every device except the safety devices, and their records with them. */
function getStoreKey(deviceId: string): string {
  return `protection/devices/${deviceId}`;
}

/** `sounding` is exempt: the driver reports it as cached for models that have no siren state. */
function omitKnownValues(values: object, knownState: object): object {
  const knownKeys = Object.entries(knownState)
    .filter(([key, value]) => value !== null && key !== 'sounding')
    .map(([key]) => key);
  return Object.fromEntries(Object.entries(values).filter(([key]) => !knownKeys.includes(key)));
}
