import { isDeepStrictEqual } from 'node:util';
import type { Command } from '../commands/command.js';
import { TargetSender } from '../commands/targetSender.js';
import { RANGES } from '../contract/constants.js';
import type { DeviceConfig } from '../contract/schema.js';
import type { AppliedReport } from '../devices/deviceRegistry.js';
import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';
import { MinuteTimer } from '../minuteTimer.js';
import { StoredMap } from '../store/storedMap.js';
import { formatInstant } from '../time.js';
import { getMaxAirReadings } from './airReadings.js';
import { BASE_LEVEL, selectVentilationLevel } from './ventilationLevel.js';

interface FanRecord {
  isAuto: boolean;
  /** The level that the air last called for, from which the hysteresis continues. */
  demandLevel: number | null;
  /** The level that automatic control last sent. */
  sentLevel: number | null;
  levelChangedAt: string | null;
}

const NEW_FAN_RECORD: FanRecord = {
  isAuto: true,
  demandLevel: null,
  sentLevel: null,
  levelChangedAt: null,
};

/** Sets each ventilation device that is in auto mode from the worst air in the home. */
export class ClimateFeature implements Feature {
  private readonly records: StoredMap<FanRecord>;
  private readonly sender: TargetSender;
  private readonly timer: MinuteTimer;
  /** Not stored: a power cut restarts hub and fan, and that change of level is not a manual one. */
  private readonly reportedLevels = new Map<string, number>();

  constructor(private readonly context: HubContext) {
    this.records = new StoredMap(context.store, 'climate/fans');
    this.sender = new TargetSender(context, 'climate');
    this.timer = new MinuteTimer(context.clock, () => this.reconcileFans());
  }

  startFeature(): void {
    const { bus } = this.context;
    bus.addListener('deviceReported', (report, isCommandConfirmation) => {
      if (report.type === 'ventilation') this.recordLevel(report, isCommandConfirmation);
      if (report.type === 'ventilation' || report.type === 'airSensor') this.reconcileFans();
    });
    bus.addListener('commandStarted', (command) => this.handleCommand(command));
    bus.addListener('deviceRemoving', (deviceId) => {
      this.records.deleteEntry(deviceId);
      this.reportedLevels.delete(deviceId);
    });
    bus.addListener('deviceListChanged', () => this.applyDeviceList());
    this.applyDeviceList();
  }

  private applyDeviceList(): void {
    this.timer.setEnabled(this.context.home.listDevices('ventilation').length > 0);
    this.reconcileFans();
  }

  private handleCommand(command: Command): void {
    if (command.command === 'setAutoMode') {
      this.updateRecord(command.deviceId, { isAuto: command.value, sentLevel: null });
      this.reconcileFans();
    } else if (command.command === 'setLevel' && command.source !== 'climate') {
      const isFan = this.context.home.findDevice(command.deviceId)?.type === 'ventilation';
      if (isFan) this.updateRecord(command.deviceId, { isAuto: false });
    }
  }

  private recordLevel(
    { deviceId, state, isCached }: Extract<AppliedReport, { type: 'ventilation' }>,
    isCommandConfirmation: boolean,
  ): void {
    const { clock, commands } = this.context;
    if (isCached || typeof state.level !== 'number') return;
    const previousLevel = this.reportedLevels.get(deviceId) ?? state.level;
    this.reportedLevels.set(deviceId, state.level);
    if (state.level === previousLevel) return;
    const { isAuto, sentLevel } = this.getRecord(deviceId);
    const isCommanded =
      isCommandConfirmation ||
      state.level === sentLevel ||
      commands.listPendingCommands(deviceId).length > 0;
    this.updateRecord(deviceId, {
      isAuto: isAuto && isCommanded,
      levelChangedAt: formatInstant(clock.getTime()),
    });
  }

  private reconcileFans(): void {
    for (const fan of this.context.home.listDevices('ventilation')) {
      const record = this.getRecord(fan.id);
      const demandLevel = selectVentilationLevel(
        getMaxAirReadings(this.context),
        record.demandLevel,
      );
      this.updateRecord(fan.id, { demandLevel });
      if (record.isAuto && demandLevel !== null) this.sendLevel(fan, demandLevel);
    }
  }

  private sendLevel(fan: DeviceConfig, demandLevel: number): void {
    const { devices, driver } = this.context;
    // A fan on a switch has no low speed, so it runs only when the base level is not enough.
    const isSwitch = driver.findDiscoveredDevice(fan.externalId)?.capabilities.hasLevels === false;
    const switchLevel = demandLevel > BASE_LEVEL ? RANGES.ventilationLevel.max : 0;
    const level = isSwitch ? switchLevel : demandLevel;
    const action = { deviceId: fan.id, command: 'setLevel', value: level } as const;
    if (devices.getState(fan.id, 'ventilation').level === level) return;
    if (!this.sender.canSendAction(action)) return;
    this.updateRecord(fan.id, { sentLevel: level });
    this.sender.sendAction(action);
  }

  private getRecord(deviceId: string): FanRecord {
    return this.records.getEntry(deviceId) ?? NEW_FAN_RECORD;
  }

  private updateRecord(deviceId: string, changes: Partial<FanRecord>): void {
    const previous = this.getRecord(deviceId);
    const record = { ...previous, ...changes };
    if (!isDeepStrictEqual(record, previous)) this.records.setEntry(deviceId, record);
    this.context.devices.setDerivedState<'ventilation'>(deviceId, {
      auto: record.isAuto,
      levelChangedAt: record.levelChangedAt,
    });
  }
}
