import type { Command } from '../../commands/command.js';
import { DURATIONS_MS } from '../../contract/constants.js';
import type { CommandOutcome, ShutoffStatus } from '../../contract/schema.js';
import type { DriverReport } from '../../drivers/deviceDriver.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { StoredMap } from '../../store/storedMap.js';
import { StoredDeadlines } from '../storedDeadlines.js';
import { combineShutoffStatuses, type ValveShutoffStatus } from './shutoffStatus.js';

const REPORTED_STATUS_KEY = 'leak/reportedShutoffStatus';

/** Keeps every valve closed while a leak alarm is open, unless a user has overridden it. */
export class LeakShutoff implements Feature {
  /** Not stored: whatever stopped the hub or its network may have reopened a valve. */
  private readonly closedValveIds = new Set<string>();
  private readonly failedValves: StoredMap<true>;
  private readonly overrides: StoredDeadlines;

  constructor(private readonly context: HubContext) {
    this.failedValves = new StoredMap(context.store, 'protection/failedValves');
    this.overrides = new StoredDeadlines(context, 'protection/leakOverrides', (valveId) => {
      this.closedValveIds.delete(valveId);
      this.enforceShutoff();
    });
  }

  startFeature(): void {
    const { alarms, bus, commands } = this.context;
    commands.addInterlock((command) => {
      const needsOverride = command.command === 'openValve' && alarms.hasOpenAlarm('leak');
      return needsOverride && !isUserOverride(command) ? 'leakAlarmOpen' : undefined;
    });
    bus.addListener('deviceReported', (report) => this.handleReport(report));
    bus.addListener('commandStarted', (command) => this.handleStartedCommand(command));
    bus.addListener('commandFinished', (command, outcome) => this.handleOutcome(command, outcome));
    bus.addListener('alarmsChanged', (alarmType) => {
      if (alarmType === 'leak') this.enforceShutoff();
    });
    bus.addListener('networkChanged', (isOnline) => {
      if (isOnline) this.closedValveIds.clear();
      this.enforceShutoff();
    });
    bus.addListener('availabilityChanged', (deviceId) => {
      const isOnline = this.context.devices.isOnline(deviceId);
      if (isOnline && this.closedValveIds.delete(deviceId)) this.enforceShutoff();
    });
    bus.addListener('deviceListChanged', () => this.enforceShutoff());
    this.enforceShutoff();
  }

  /** Closes every valve, whatever it last reported, and returns the status for the trigger. */
  closeAllValves(): ShutoffStatus {
    const { alarms, home, store } = this.context;
    for (const { id } of home.listDevices('valve')) this.closeValve(id);
    this.closedValveIds.clear();
    this.overrides.cancelAllDeadlines();
    const status = this.getShutoffStatus();
    // With no earlier alarm to update, the trigger event is the only report that is needed.
    if (!alarms.hasOpenAlarm('leak')) store.stageValue(REPORTED_STATUS_KEY, status);
    return status;
  }

  private handleReport(report: DriverReport): void {
    if (report.type !== 'valve' || report.state.position === undefined) return;
    if (report.state.position !== 'closed') {
      this.closedValveIds.delete(report.deviceId);
    } else if (!report.isCached) {
      this.closedValveIds.add(report.deviceId);
      this.failedValves.deleteEntry(report.deviceId);
    }
    this.enforceShutoff();
  }

  private handleStartedCommand(command: Command): void {
    const { deviceId } = command;
    if (isUserOverride(command)) {
      this.closedValveIds.delete(deviceId);
      this.failedValves.deleteEntry(deviceId);
      this.overrides.setDeadline(deviceId, DURATIONS_MS.leakOverride);
      this.enforceShutoff();
    } else if (command.command === 'closeValve' && command.source !== 'safety') {
      this.overrides.cancelDeadline(deviceId);
      this.enforceShutoff();
    }
  }

  private handleOutcome(command: Command, { reason }: CommandOutcome): void {
    if (!isLeakClosure(command) || reason !== 'timeout') return;
    if (!this.failedValves.getEntry(command.deviceId)) {
      this.failedValves.setEntry(command.deviceId, true);
    }
    this.enforceShutoff();
  }

  private enforceShutoff(): void {
    const { alarms, home, status } = this.context;
    if (alarms.hasOpenAlarm('leak')) {
      for (const { id } of home.listDevices('valve')) {
        const mustClose = !this.overrides.hasDeadline(id) && !this.isConfirmedClosed(id);
        if (mustClose && !this.isClosing(id)) this.closeValve(id);
      }
      this.reportShutoffStatus();
    } else {
      this.resetShutoff();
    }
    status.updateStatus({ leakOverrideUntil: this.overrides.getLatestDueInstant() });
  }

  private resetShutoff(): void {
    const { store } = this.context;
    this.overrides.cancelAllDeadlines();
    this.closedValveIds.clear();
    for (const id of this.failedValves.listKeys()) this.failedValves.deleteEntry(id);
    if (store.readValue(REPORTED_STATUS_KEY)) store.stageValue(REPORTED_STATUS_KEY, undefined);
  }

  private closeValve(deviceId: string): void {
    void this.context.commands.executeCommand(
      { deviceId, command: 'closeValve' },
      {
        source: 'safety',
        shouldRetry: !this.isClosing(deviceId),
        shouldLogFailure: !this.failedValves.getEntry(deviceId),
      },
    );
  }

  private isClosing(deviceId: string): boolean {
    return this.context.commands
      .listPendingCommands(deviceId)
      .some((command) => isLeakClosure(command) && command.shouldRetry);
  }

  /** The registry is consulted too, since a change of polarity resets the position there. */
  private isConfirmedClosed(deviceId: string): boolean {
    const { position } = this.context.devices.getState(deviceId, 'valve');
    return position === 'closed' && this.closedValveIds.has(deviceId);
  }

  private getValveStatus(deviceId: string): ValveShutoffStatus {
    if (this.overrides.hasDeadline(deviceId)) return 'overridden';
    if (this.isConfirmedClosed(deviceId)) return 'closed';
    return this.failedValves.getEntry(deviceId) ? 'failed' : 'closing';
  }

  private getShutoffStatus(): ShutoffStatus {
    const { home } = this.context;
    const valves = home.listDevices('valve');
    // No user can remove a retained valve, so a dismantled one must not fail the added valves.
    const addedValves = valves.filter(({ id }) => !home.isRetainedDevice(id));
    const reportedValves = addedValves.length > 0 ? addedValves : valves;
    return combineShutoffStatuses(reportedValves.map(({ id }) => this.getValveStatus(id)));
  }

  private reportShutoffStatus(): void {
    const { outbox, store } = this.context;
    const status = this.getShutoffStatus();
    if (status === store.readValue(REPORTED_STATUS_KEY)) return;
    store.stageValue(REPORTED_STATUS_KEY, status);
    outbox.appendEvent({ type: 'shutoffChanged', status });
  }
}

function isLeakClosure({ command, source }: Command): boolean {
  return command === 'closeValve' && source === 'safety';
}

function isUserOverride(command: Command): boolean {
  return (
    command.source === 'app' && command.command === 'openValve' && !!command.value?.overrideLeak
  );
}
