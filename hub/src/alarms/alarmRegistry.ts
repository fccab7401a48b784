import type { AlarmTriggerState, AlarmType, HubEvent } from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';
import { StoredMap } from '../store/storedMap.js';
import { classifySensorReport, type SensorTransition } from './classifySensorReport.js';

/** What the hub knows of one alarm type on one device. `deviceId` is null for the network. */
export interface AlarmRecord {
  alarmType: AlarmType;
  deviceId: string | null;
  /** Null for an alarm inherited from the server, until the hub has checked its cause. */
  isCausePresent: boolean | null;
  /** The time of the latest trigger while the cause is present, else of the clear. */
  changedAt: number;
  /** The latest trigger, until a user resolves it. */
  triggerId: string | null;
  isSilenced: boolean;
}

type TriggerDetails = Pick<
  Extract<HubEvent, { type: 'alarmTriggered' }>,
  'offlineCause' | 'shutoffStatus'
>;

/** Triggers, clears and silences. The server alone acknowledges, resolves and escalates. */
export class AlarmRegistry {
  private readonly records: StoredMap<AlarmRecord>;
  /** `changedAt` on the monotonic clock, for the changes since the hub started. */
  private readonly changeUptimes = new Map<string, number>();

  constructor(
    private readonly context: Pick<HubContext, 'bus' | 'clock' | 'home' | 'outbox' | 'store'>,
  ) {
    this.records = new StoredMap(context.store, 'protection/alarms');
  }

  findAlarm(alarmType: AlarmType, deviceId: string | null): AlarmRecord | undefined {
    return this.records.getEntry(getRecordKey({ alarmType, deviceId }));
  }

  listAlarms(alarmType?: AlarmType): AlarmRecord[] {
    const records = this.records.listValues();
    return alarmType ? records.filter((record) => record.alarmType === alarmType) : records;
  }

  /** An alarm that no user can resolve is open only while its cause is present. */
  isAlarmOpen({ deviceId, triggerId, isCausePresent }: AlarmRecord): boolean {
    const isRetained = deviceId !== null && this.context.home.isRetainedDevice(deviceId);
    return isRetained ? isCausePresent === true : triggerId !== null;
  }

  hasOpenAlarm(alarmType: 'leak' | 'smoke'): boolean {
    return this.listAlarms(alarmType).some((record) => this.isAlarmOpen(record));
  }

  hasAudibleAlarm(alarmType: 'leak' | 'smoke'): boolean {
    return this.listAlarms(alarmType).some(
      (record) => record.isCausePresent && !record.isSilenced && this.isAlarmOpen(record),
    );
  }

  /** Undefined while the cause is present. */
  getClearedForMs(alarmType: AlarmType, deviceId: string | null): number | undefined {
    const record = this.findAlarm(alarmType, deviceId);
    if (record?.isCausePresent !== false) return undefined;
    return Math.max(0, Math.round(this.getMsSinceChange(record)));
  }

  classifyReport(
    alarmType: AlarmType,
    { deviceId, isCached }: { deviceId: string; isCached: boolean },
    value: boolean | null | undefined,
  ): SensorTransition {
    const record = this.findAlarm(alarmType, deviceId);
    return classifySensorReport({
      value,
      isCached,
      isCausePresent: record?.isCausePresent ?? null,
      msSinceTrigger: record ? this.getMsSinceChange(record) : Infinity,
    });
  }

  triggerAlarm(alarmType: AlarmType, deviceId: string | null, details?: TriggerDetails): void {
    const key = { alarmType, deviceId };
    const triggerId = this.context.outbox.appendEvent({
      type: 'alarmTriggered',
      ...key,
      ...details,
    });
    this.saveCauseChange({ ...key, isCausePresent: true, triggerId, isSilenced: false });
  }

  clearAlarm(alarmType: AlarmType, deviceId: string | null): void {
    const key = { alarmType, deviceId };
    const record = this.findAlarm(alarmType, deviceId);
    if (record?.isCausePresent === false) return;
    if (record) this.context.outbox.appendEvent({ type: 'alarmCleared', ...key });
    this.saveCauseChange({
      ...key,
      triggerId: null,
      isSilenced: false,
      ...record,
      isCausePresent: false,
    });
  }

  /** For an alarm that follows a condition: triggers and clears once per episode. */
  setCondition(
    alarmType: AlarmType,
    deviceId: string | null,
    isPresent: boolean,
    details?: TriggerDetails,
  ): void {
    const record = this.findAlarm(alarmType, deviceId);
    if (isPresent === (record ? record.isCausePresent : false)) return;
    if (isPresent) this.triggerAlarm(alarmType, deviceId, details);
    else this.clearAlarm(alarmType, deviceId);
  }

  setSilenced(record: AlarmRecord, isSilenced: boolean): void {
    const { triggerId } = record;
    if (triggerId === null || record.isSilenced === isSilenced) return;
    const type = isSilenced ? 'alarmSilenced' : 'silenceExpired';
    this.context.outbox.appendEvent({ type, triggerId });
    this.saveRecord({ ...record, isSilenced });
  }

  applyServerTrigger({ alarmType, deviceId, triggerId, isResolved }: AlarmTriggerState): void {
    const record = this.findAlarm(alarmType, deviceId);
    if (isResolved && record?.triggerId === triggerId) {
      this.saveRecord({ ...record, triggerId: null });
    } else if (!isResolved && !record?.triggerId) {
      // A hub that lost its database inherits the home's open alarms.
      this.saveCauseChange({
        alarmType,
        deviceId,
        triggerId,
        isCausePresent: null,
        isSilenced: false,
      });
    }
  }

  deleteAlarm(record: AlarmRecord): void {
    this.records.deleteEntry(getRecordKey(record));
    this.changeUptimes.delete(getRecordKey(record));
    this.context.bus.emitEvent('alarmsChanged', record.alarmType);
  }

  private getMsSinceChange(record: AlarmRecord): number {
    const { clock } = this.context;
    const uptime = this.changeUptimes.get(getRecordKey(record));
    return uptime === undefined ? clock.getTime() - record.changedAt : clock.getUptime() - uptime;
  }

  private saveCauseChange(record: Omit<AlarmRecord, 'changedAt'>): void {
    const { clock } = this.context;
    this.changeUptimes.set(getRecordKey(record), clock.getUptime());
    this.saveRecord({ ...record, changedAt: clock.getTime() });
  }

  private saveRecord(record: AlarmRecord): void {
    this.records.setEntry(getRecordKey(record), record);
    this.context.bus.emitEvent('alarmsChanged', record.alarmType);
  }
}

function getRecordKey({
  alarmType,
  deviceId,
}: Pick<AlarmRecord, 'alarmType' | 'deviceId'>): string {
  return `${alarmType}/${deviceId}`;
}
