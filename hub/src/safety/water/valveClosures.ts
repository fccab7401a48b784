import type { Command } from '../../commands/command.js';
import { DURATIONS_MS } from '../../contract/constants.js';
import type { CommandOutcome, CommandSource } from '../../contract/schema.js';
import type { AppliedReport } from '../../devices/deviceRegistry.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { StoredMap } from '../../store/storedMap.js';
import { SECOND_MS } from '../../time.js';

/** At a `closeValve` timeout, an older `open` report does not prove that the valve is open. */
const MAX_REPORT_AGE_MS = 5 * SECOND_MS;

/** The sources that close a valve with the intent to reopen it. */
type TemporarySource = 'away' | 'valveTest';

/**
 * Records which source owns each valve's closure. Away and the valve test can reopen only a closure
 * that they own, so a leak or a user's close command cancels their reopening by taking it over.
 */
export class ValveClosures implements Feature {
  private readonly owners: StoredMap<CommandSource>;
  private readonly startUptime: number;

  constructor(private readonly context: HubContext) {
    this.owners = new StoredMap(context.store, 'protection/valveClosureOwners');
    this.startUptime = context.clock.getUptime();
  }

  startFeature(): void {
    const { bus, commands } = this.context;
    commands.addInterlock(({ command, deviceId, source }) => {
      if (command !== 'openValve' || source === 'app' || source === 'bms') return undefined;
      const isOwner = isTemporarySource(source) && this.getOwner(deviceId) === source;
      return isOwner ? undefined : 'notPermitted';
    });
    bus.addListener('commandStarted', (command) => this.recordCommand(command));
    bus.addListener('commandFinished', (command, outcome) => this.handleOutcome(command, outcome));
    bus.addListener('deviceReported', (report) => this.handleReport(report));
  }

  getOwner(valveId: string): CommandSource | undefined {
    return this.owners.getEntry(valveId);
  }

  acquireClosure(valveId: string, source: TemporarySource): void {
    this.owners.setEntry(valveId, source);
  }

  releaseClosure(valveId: string, source: TemporarySource): void {
    if (this.getOwner(valveId) === source) this.owners.deleteEntry(valveId);
  }

  private recordCommand({ command, deviceId, source }: Command): void {
    if (isTemporarySource(source)) return;
    if (command === 'closeValve' && this.getOwner(deviceId) !== source) {
      this.owners.setEntry(deviceId, source);
    } else if (command === 'openValve') {
      this.owners.deleteEntry(deviceId);
    }
  }

  private handleOutcome(command: Command, { reason }: CommandOutcome): void {
    const { clock, devices } = this.context;
    const owner = this.getOwner(command.deviceId);
    if (command.command !== 'closeValve' || owner === undefined) return;
    if (reason === 'deviceNetworkOffline' || reason === 'deviceOffline') {
      // The command was never sent, but it still cancels a pending reopening.
      this.recordCommand(command);
    } else if (reason === 'timeout' && !isTemporarySource(owner)) {
      const reportAgeMs = clock.getTime() - (devices.getLastSeenAt(command.deviceId) ?? 0);
      if (Math.abs(reportAgeMs) <= MAX_REPORT_AGE_MS) this.releaseIfOpen(command.deviceId);
    }
  }

  private handleReport(report: AppliedReport): void {
    if (report.type !== 'valve' || report.isCached || report.state.position !== 'open') return;
    const { deviceId, previousState } = report;
    // A close command from before a restart can still be in progress, and a valve test resumes.
    const mayBeClosing =
      this.context.clock.getUptime() - this.startUptime < DURATIONS_MS.commandTimeout ||
      isTemporarySource(this.getOwner(deviceId));
    if (previousState.position === 'closed' || !mayBeClosing) this.releaseIfOpen(deviceId);
  }

  /** A valve that is open while nothing is closing it has no closure left to own. */
  private releaseIfOpen(valveId: string): void {
    const { alarms, commands, devices } = this.context;
    if (alarms.hasOpenAlarm('leak') || commands.listPendingCommands(valveId).length > 0) return;
    if (devices.getState(valveId, 'valve').position === 'open') this.owners.deleteEntry(valveId);
  }
}

function isTemporarySource(source: CommandSource | undefined): source is TemporarySource {
  return source === 'away' || source === 'valveTest';
}
