import type { EnergySchedule } from '../contract/schema.js';
import type { AppliedReport } from '../devices/deviceRegistry.js';
import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';
import { MinuteTimer } from '../minuteTimer.js';
import { RequestError } from '../sync/requestRouter.js';
import { LoadController } from './loadController.js';
import { LoadRegistry } from './loads/loadRegistry.js';
import { isLoadType } from './loads/loadSettings.js';
import { Meter } from './metering/meter.js';
import { writeSchedule } from './schedule.js';

/** Connects metering, plan execution and the live limit to the hub's events. */
export class EnergyFeature implements Feature {
  private readonly meter: Meter;
  private readonly registry: LoadRegistry;
  private readonly controller: LoadController;
  private readonly timer: MinuteTimer;
  /** Per connection, since a server that was restored from a backup has lower versions. */
  private scheduleVersion = -Infinity;

  constructor(private readonly context: HubContext) {
    this.meter = new Meter(context);
    this.registry = new LoadRegistry(context);
    this.controller = new LoadController(context, this.registry, this.meter);
    this.timer = new MinuteTimer(context.clock, () => this.controller.reconcileLoads());
  }

  startFeature(): void {
    const { bus, commands, requests } = this.context;
    requests.setHandler('applyEnergySchedule', (schedule) => this.applySchedule(schedule));
    // An automation is not refused: its value becomes the normal one, and the limit is reapplied.
    commands.addInterlock((command) =>
      command.source === 'app' && this.controller.isBlockedByLimit(command)
        ? 'powerLimit'
        : undefined,
    );
    bus.addListener('serverConnected', () => void (this.scheduleVersion = -Infinity));
    bus.addListener('deviceReported', (report) => this.handleReport(report));
    bus.addListener('commandFinished', (command, { status }) => {
      if (status === 'done') this.controller.handleConfirmedCommand(command);
    });
    bus.addListener('configChanged', () => this.applyConfig());
    bus.addListener('statusChanged', () => this.controller.reconcileLoads());
    bus.addListener('availabilityChanged', (deviceId) => this.reconcileDevice(deviceId));
    bus.addListener('deviceRemoving', (deviceId) => this.controller.releaseLoad(deviceId));
    bus.addListener('homeReleasing', () => this.releaseHome());
    this.applyConfig();
  }

  private applyConfig(): void {
    const devices = this.context.home.listDevices();
    this.timer.setEnabled(devices.some(({ type }) => type === 'meterReader' || isLoadType(type)));
    this.controller.reconcileLoads();
  }

  private applySchedule(schedule: EnergySchedule): void {
    if (schedule.homeId !== this.context.home.getConfig()?.id) throw new RequestError('notFound');
    if (schedule.version < this.scheduleVersion) return;
    this.scheduleVersion = schedule.version;
    writeSchedule(this.context.store, schedule);
    this.controller.reconcileLoads();
  }

  private handleReport(report: AppliedReport): void {
    if (isLoadType(report.type)) {
      this.registry.recordReport(report.deviceId, report.state, report.isCached);
      this.reconcileDevice(report.deviceId);
    } else if (report.type === 'meterReader') {
      if (report.isCached || report.deviceId !== this.meter.findDeviceId()) return;
      this.meter.applyReport(report.state);
      if (typeof report.state.powerW === 'number') this.controller.handlePowerSample();
    }
  }

  /** The state of one load is no input to the target of another. */
  private reconcileDevice(deviceId: string): void {
    const load = this.registry.findLoad(deviceId);
    if (load) this.controller.reconcileLoads([load]);
  }

  private releaseHome(): void {
    for (const { deviceId } of this.registry.listLoads()) this.controller.releaseLoad(deviceId);
    this.scheduleVersion = -Infinity;
  }
}
