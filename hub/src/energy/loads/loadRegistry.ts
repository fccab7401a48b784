import { isDeepStrictEqual } from 'node:util';
import type { Command } from '../../commands/command.js';
import { LOAD_DEVICE_TYPES, RANGES } from '../../contract/constants.js';
import type { EvChargerState, HeatingState } from '../../contract/schema.js';
import type { HubContext } from '../../hubContext.js';
import { StoredMap } from '../../store/storedMap.js';
import { readSchedule } from '../schedule.js';
import {
  advanceLoadRecord,
  EMPTY_LOAD_RECORD,
  recordReportedSetting,
  recordSentSetting,
  recordUserSetting,
  type LoadConditions,
  type LoadRecord,
} from './loadRecord.js';
import { isLoadType, SETTING_BY_COMMAND, type LoadCommand } from './loadSettings.js';
import type { LoadTargetInput } from './resolveLoadTarget.js';

/** A controllable load at one instant. */
export interface Load extends Omit<LoadTargetInput, 'restriction'>, LoadConditions {
  deviceId: string;
  reported: LoadRecord['reported'];
  state: Partial<EvChargerState & HeatingState>;
  isOnline: boolean;
  minCurrentA: number;
}

/** Keeps the stored record of each load, and combines it with plan, Away and device state. */
export class LoadRegistry {
  private readonly records: StoredMap<LoadRecord>;

  constructor(private readonly context: HubContext) {
    this.records = new StoredMap(context.store, 'energy/loads');
  }

  /** Highest priority first. Loads with no rule come last. */
  listLoads(): Load[] {
    const { home, store } = this.context;
    const deviceIds = new Set([
      ...(readSchedule(store)?.loads.map(({ deviceId }) => deviceId) ?? []),
      ...LOAD_DEVICE_TYPES.flatMap((type) => home.listDevices(type)).map(({ id }) => id),
    ]);
    return [...deviceIds].flatMap((deviceId) => this.findLoad(deviceId) ?? []);
  }

  findLoad(deviceId: string): Load | undefined {
    const { clock, devices, driver, home, status, store } = this.context;
    const device = home.findDevice(deviceId);
    if (!device || !isLoadType(device.type)) return undefined;
    const lowersHeating = home.getConfig()?.protection.away.lowerHeating === true;
    const conditions = {
      type: device.type,
      time: clock.getTime(),
      plan: readSchedule(store)?.loads.find((plan) => plan.deviceId === deviceId),
      isAway: lowersHeating && status.getStatus().awaySince !== null,
    };
    const record = advanceLoadRecord(this.getRecord(deviceId), conditions);
    const capabilities = driver.findDiscoveredDevice(device.externalId)?.capabilities;
    return {
      deviceId,
      normal: record.normal,
      reported: record.reported,
      hold: record.hold,
      isLoweredForAway: conditions.isAway && !record.overridesAway,
      isReheating: record.reheatUntil !== null,
      state: devices.getState(deviceId, device.type),
      isOnline: devices.isOnline(deviceId),
      minSetpoint: (capabilities?.setpointRange ?? RANGES.setpoint).min,
      minCurrentA: (capabilities?.chargeCurrentRange ?? RANGES.chargeCurrent).min,
      ...conditions,
    };
  }

  advanceRecord(load: Load): void {
    this.saveRecord(load.deviceId, advanceLoadRecord(this.getRecord(load.deviceId), load));
  }

  /** A cached value can predate the hub's own commands, so it only fills an unknown setting. */
  recordReport(deviceId: string, values: Record<string, unknown>, isCached: boolean): void {
    const load = this.findLoad(deviceId);
    if (!load) return;
    let record = this.getRecord(deviceId);
    for (const name of Object.values(SETTING_BY_COMMAND)) {
      const value = values[name];
      if (typeof value !== 'number' && typeof value !== 'boolean') continue;
      if (isCached && record.reported[name] !== undefined) continue;
      record = recordReportedSetting(record, { name, value }, load);
    }
    this.saveRecord(deviceId, record);
  }

  recordUserCommand({ deviceId, command, value, source }: Command & LoadCommand): void {
    const load = this.findLoad(deviceId);
    if (!load) return;
    const name = SETTING_BY_COMMAND[command];
    // The device may have rounded the commanded value.
    const setting = { name, value: load.state[name] ?? value };
    const conditions = { ...load, isAutomation: source === 'automation' };
    this.saveRecord(deviceId, recordUserSetting(this.getRecord(deviceId), setting, conditions));
  }

  recordHubCommand(deviceId: string, { command, value }: LoadCommand): void {
    const setting = { name: SETTING_BY_COMMAND[command], value };
    this.saveRecord(deviceId, recordSentSetting(this.getRecord(deviceId), setting));
  }

  deleteRecord(deviceId: string): void {
    this.records.deleteEntry(deviceId);
  }

  private getRecord(deviceId: string): LoadRecord {
    return this.records.getEntry(deviceId) ?? EMPTY_LOAD_RECORD;
  }

  private saveRecord(deviceId: string, record: LoadRecord): void {
    if (isDeepStrictEqual(record, this.getRecord(deviceId))) return;
    this.records.setEntry(deviceId, record);
  }
}
