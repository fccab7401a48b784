import type { Command } from '../commands/command.js';
import { TargetSender } from '../commands/targetSender.js';
import type { HubContext } from '../hubContext.js';
import { PowerLimiter } from './limit/powerLimiter.js';
import { createLivePower, shouldPublishLivePower } from './livePower.js';
import type { Load, LoadRegistry } from './loads/loadRegistry.js';
import {
  isLoadCommand,
  listRequiredCommands,
  SETTING_BY_COMMAND,
  type LoadSettings,
} from './loads/loadSettings.js';
import { resolveLoadTarget } from './loads/resolveLoadTarget.js';
import { RunTimeReporter } from './loads/runTimeReporter.js';
import type { HourUsage } from './metering/hourUsage.js';
import type { Meter } from './metering/meter.js';

/** Brings each load to the target that `resolveLoadTarget` gives it, and reports the result. */
export class LoadController {
  private readonly limiter: PowerLimiter;
  private readonly runTime: RunTimeReporter;
  private readonly sender: TargetSender;

  constructor(
    private readonly context: HubContext,
    private readonly registry: LoadRegistry,
    private readonly meter: Meter,
  ) {
    this.limiter = new PowerLimiter(context, registry);
    this.runTime = new RunTimeReporter(context);
    this.sender = new TargetSender(context, 'energy');
  }

  /** Idempotent, so it is called whenever any of its inputs may have changed. */
  reconcileLoads(loads = this.registry.listLoads()): void {
    const usage = this.meter.findUsage();
    for (const load of loads) {
      this.registry.advanceRecord(load);
      this.runTime.sampleLoad(load);
      this.limiter.liftObsoleteRestriction(load, usage);
      const restriction = this.limiter.findRestriction(load.deviceId);
      this.sendTarget(load, resolveLoadTarget({ restriction, ...load }));
    }
    this.publishLivePower(usage);
  }

  handlePowerSample(): void {
    const usage = this.meter.findUsage();
    if (usage && this.limiter.adjustRestrictions(usage)) this.reconcileLoads();
    else this.publishLivePower(usage);
  }

  /** The confirming report follows, and reconciles the loads. */
  handleConfirmedCommand(command: Command): void {
    if (!isLoadCommand(command) || !this.registry.findLoad(command.deviceId)) return;
    this.limiter.restartSettlingTime();
    if (command.source !== 'energy') this.registry.recordUserCommand(command);
  }

  /** Returns a load to its normal settings before the hub stops controlling it. */
  releaseLoad(deviceId: string): void {
    const load = this.registry.findLoad(deviceId);
    if (!load) return;
    this.sendTarget(load, load.normal);
    this.limiter.removeLoad(deviceId);
    this.runTime.removeLoad(deviceId);
    this.registry.deleteRecord(deviceId);
  }

  /** Whether the live limit would undo the command at once. */
  isBlockedByLimit(command: Command): boolean {
    if (!isLoadCommand(command)) return false;
    const restriction = this.limiter.findRestriction(command.deviceId);
    const load = this.registry.findLoad(command.deviceId);
    if (!restriction || !load) return false;
    const name = SETTING_BY_COMMAND[command.command];
    if (name === 'currentA') return Number(command.value) > (restriction.currentA ?? Infinity);
    return restriction.action === 'paused' && Number(command.value) > Number(load.reported[name]);
  }

  private sendTarget({ deviceId, normal, reported }: Load, target: LoadSettings): void {
    for (const command of listRequiredCommands(reported, target)) {
      const action = { deviceId, ...command };
      if (!this.sender.canSendAction(action)) continue;
      // Without this record on disk, a restarted hub would take a lowered value for the user's.
      this.registry.recordHubCommand(deviceId, command);
      const isCommitted = this.context.writeQueue.commitStagedWrites();
      const normalValue = normal[SETTING_BY_COMMAND[command.command]];
      const isLowering = Number(command.value) < Number(normalValue);
      if (isCommitted || !isLowering) this.sender.sendAction(action);
    }
  }

  private publishLivePower(usage: HourUsage | undefined): void {
    const { clock, status } = this.context;
    const livePower = createLivePower(clock.getTime(), usage, this.limiter.listRestrictions());
    if (shouldPublishLivePower(status.getLivePower(), livePower)) status.setLivePower(livePower);
  }
}
