import type { Command } from '../../commands/command.js';
import type { CommandSource } from '../../contract/schema.js';
import type { AppliedReport } from '../../devices/deviceRegistry.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { StoredMap } from '../../store/storedMap.js';

/** The sources that close a valve with the intent to reopen it. */
type TemporarySource = 'away' | 'valveTest';

/**
 * Records which source owns each valve's closure. Away and the valve test can reopen only a closure
 * that they own, so a leak or a user's close command cancels their reopening by taking it over.
 */
export class ValveClosures implements Feature {
  private readonly owners: StoredMap<CommandSource>;

  constructor(private readonly context: HubContext) {
    this.owners = new StoredMap(context.store, 'protection/valveClosureOwners');
  }

  start(): void {
    const { bus, commands } = this.context;
    commands.addInterlock(({ command, deviceId, source }) => {
      if (command !== 'openValve' || source === 'app' || source === 'bms') return undefined;
      const isOwner = isTemporarySource(source) && this.getOwner(deviceId) === source;
      return isOwner ? undefined : 'notPermitted';
    });
    bus.addListener('commandStarted', (command) => this.recordCommand(command));
    bus.addListener('commandFinished', (command, { reason }) => {
      const wasNotSent = reason === 'deviceNetworkOffline' || reason === 'deviceOffline';
      const hasOwner = this.getOwner(command.deviceId) !== undefined;
      if (command.command === 'closeValve' && wasNotSent && hasOwner) this.recordCommand(command);
    });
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

  /** A valve that reports open while nothing is closing it has no closure left to own. */
  private handleReport(report: AppliedReport): void {
    if (report.type !== 'valve' || report.isCached || report.state.position !== 'open') return;
    const { alarms, commands } = this.context;
    const { deviceId } = report;
    if (alarms.hasOpenAlarm('leak') || commands.listPendingCommands(deviceId).length > 0) return;
    // After a restart, a temporary closure can be in progress with no pending command.
    const mayBeClosing = report.previousState.position === 'open';
    if (mayBeClosing && isTemporarySource(this.getOwner(deviceId))) return;
    this.owners.deleteEntry(deviceId);
  }
}

function isTemporarySource(source: CommandSource | undefined): source is TemporarySource {
  return source === 'away' || source === 'valveTest';
}
