import { randomUUID } from 'node:crypto';
import { COMMANDS_FORBIDDEN_IN_AUTOMATIONS } from '../contract/constants.js';
import type {
  CommandFailureReason,
  CommandOutcome,
  DeviceAction,
  DeviceConfig,
} from '../contract/schema.js';
import type { DriverCommand, DriverReport } from '../drivers/deviceDriver.js';
import type { HubContext } from '../hubContext.js';
import { createFailure, type Command, type CommandGuard, type CommandOptions } from './command.js';
import { findReportedOutcome } from './confirmation.js';
import { PendingCommands } from './pendingCommands.js';
import { validateAction } from './validateAction.js';

type Signal = Extract<DriverCommand, { command: 'setSiren' | 'setOutputs' }>;
type OutcomeCallback = (outcome: CommandOutcome, loggedStatus?: 'refused') => void;

/** The one path from any source to a device: checks, interlocks, confirmation and logging. */
export class CommandExecutor {
  private readonly interlocks: CommandGuard[] = [refuseForbiddenAutomation];
  private readonly preparations: CommandGuard[] = [];
  private readonly unloggedCommands = new WeakSet<Command>();
  private readonly pending: PendingCommands;

  constructor(
    private readonly context: Pick<
      HubContext,
      'bus' | 'clock' | 'devices' | 'driver' | 'home' | 'logger' | 'outbox'
    >,
  ) {
    this.pending = new PendingCommands(context.clock);
  }

  /** An interlock only decides; it must have no side effect. */
  addInterlock(interlock: CommandGuard): void {
    this.interlocks.push(interlock);
  }

  /** A preparation runs last before sending, to commit what must be on disk first. */
  addPreparation(preparation: CommandGuard): void {
    this.preparations.push(preparation);
  }

  /** Hands the command to the driver before it returns. The promise never rejects. */
  executeCommand(action: DeviceAction, options: CommandOptions): Promise<CommandOutcome> {
    const command = { ...action, ...options };
    return new Promise((resolve) => {
      const onFinish: OutcomeCallback = (outcome, loggedStatus) => {
        this.logCommand(command, outcome, loggedStatus);
        this.context.bus.emitEvent('commandFinished', command, outcome);
        resolve(outcome);
      };
      try {
        this.dispatchCommand(command, onFinish);
      } catch (error) {
        this.context.logger.error({ err: error, command: action.command }, 'Command failed');
        onFinish(createFailure('internalError'));
      }
    });
  }

  /** Sirens and IO outputs mirror hub state, so they are neither confirmed nor logged. */
  sendSignal(deviceId: string, signal: Signal): boolean {
    return this.context.driver.sendCommand(deviceId, signal);
  }

  listPendingCommands(deviceId: string): Command[] {
    return this.pending.listCommands(deviceId);
  }

  /** Finishes the commands that the report decides, and returns whether there were any. */
  settleCommands(report: DriverReport): boolean {
    let hasSettledCommand = false;
    for (const command of this.pending.listCommands(report.deviceId)) {
      const outcome = findReportedOutcome(command, report, this.context.driver);
      if (!outcome) continue;
      hasSettledCommand = true;
      this.pending.finishCommand(command, outcome);
    }
    return hasSettledCommand;
  }

  resendRetriedCommands(): void {
    this.pending.resendRetriedCommands();
  }

  failCommandsOfRemovedDevices(): void {
    for (const command of this.pending.listCommands()) {
      if (this.context.home.findDevice(command.deviceId)) continue;
      this.pending.finishCommand(command, createFailure('deviceNotFound'));
    }
  }

  /** Keeps the commands of a released home out of the next home's history. */
  suppressPendingLogs(): void {
    for (const command of this.pending.listCommands()) this.unloggedCommands.add(command);
  }

  private dispatchCommand(command: Command, onFinish: OutcomeCallback): void {
    const device = this.context.home.findDevice(command.deviceId);
    if (!device) return onFinish(createFailure('deviceNotFound'));
    const findCapabilities = () =>
      this.context.driver.findDiscoveredDevice(device.externalId)?.capabilities;
    const validationFailure = validateAction(command, device.type, findCapabilities);
    if (validationFailure) return onFinish(validationFailure);
    const refusalReason = runGuards(this.interlocks, command);
    if (refusalReason) return onFinish(createFailure(refusalReason), 'refused');
    const failureReason =
      this.checkReachability(command, device) ?? runGuards(this.preparations, command);
    if (failureReason) return onFinish(createFailure(failureReason));
    this.startCommand(command, onFinish);
  }

  private checkReachability(
    command: Command,
    device: DeviceConfig,
  ): CommandFailureReason | undefined {
    if (command.shouldRetry || command.command === 'setAutoMode') return undefined;
    if (!this.context.driver.isNetworkOnline(device.externalId)) return 'deviceNetworkOffline';
    // Availability can be out of date, so a command towards safety is always attempted.
    if (command.command === 'closeValve' || command.command === 'lockDoor') return undefined;
    const availability = this.context.devices.getAvailability(device.id);
    const isOffline = availability === 'unavailable' || availability === 'leftNetwork';
    return isOffline ? 'deviceOffline' : undefined;
  }

  private startCommand(command: Command, onFinish: OutcomeCallback): void {
    const { bus, driver } = this.context;
    if (command.command === 'setAutoMode') {
      // Auto mode is hub state: the climate feature applies it on `commandStarted`.
      bus.emitEvent('commandStarted', command);
      return onFinish({ status: 'done' });
    }
    const sendCommand = () => driver.sendCommand(command.deviceId, command);
    if (!sendCommand() && !command.shouldRetry) return onFinish(createFailure('deviceOffline'));
    this.pending.addCommand(command, { resendCommand: sendCommand, onFinish });
    bus.emitEvent('commandStarted', command);
    this.pending.supersedeConflictingCommands(command);
  }

  private logCommand(
    command: Command,
    { status, reason }: CommandOutcome,
    loggedStatus?: 'refused',
  ): void {
    if (this.unloggedCommands.has(command)) return;
    if (status === 'failed' && command.shouldLogFailure === false) return;
    this.context.outbox.appendEvent({
      type: 'commandFinished',
      commandId: command.commandId ?? randomUUID(),
      deviceId: command.deviceId,
      userId: command.userId ?? null,
      automationId: command.automationId ?? null,
      command: command.command,
      value: command.value ?? null,
      source: command.source,
      status: loggedStatus ?? status,
      reason: reason ?? null,
    });
  }
}

function runGuards(guards: CommandGuard[], command: Command): CommandFailureReason | undefined {
  for (const guard of guards) {
    const reason = guard(command);
    if (reason) return reason;
  }
  return undefined;
}

function refuseForbiddenAutomation({ source, command }: Command): CommandFailureReason | undefined {
  const isForbidden = COMMANDS_FORBIDDEN_IN_AUTOMATIONS.some((name) => name === command);
  return source === 'automation' && isForbidden ? 'notPermitted' : undefined;
}
