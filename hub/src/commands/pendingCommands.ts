import { DURATIONS_MS } from '../contract/constants.js';
import type { CommandOutcome } from '../contract/schema.js';
import type { HubClock } from '../hubClock.js';
import { SECOND_MS } from '../time.js';
import { createFailure, type Command } from './command.js';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Commands that set the same property of a device conflict unless their targets are equal. */
const PROPERTY_BY_COMMAND: Record<Command['command'], string> = {
  openValve: 'position',
  closeValve: 'position',
  lockDoor: 'locked',
  unlockDoor: 'locked',
  setPowerState: 'on',
  setLevel: 'level',
  setSetpoint: 'setpoint',
  setChargeCurrent: 'currentA',
  setAutoMode: 'auto',
};

interface Transmission {
  resendCommand: () => void;
  onFinish: (outcome: CommandOutcome) => void;
}

/** The commands that were sent and wait for the device's report. */
export class PendingCommands {
  private readonly transmissions = new Map<Command, Transmission>();

  constructor(private readonly clock: HubClock) {}

  listCommands(deviceId?: string): Command[] {
    const commands = [...this.transmissions.keys()];
    return deviceId ? commands.filter((command) => command.deviceId === deviceId) : commands;
  }

  addCommand(command: Command, { resendCommand, onFinish }: Transmission): void {
    const cancelTimeout = this.clock.setTimeout(
      () => this.finishCommand(command, createFailure('timeout')),
      DURATIONS_MS.commandTimeout,
    );
    const cancelRetries = command.shouldRetry
      ? this.clock.setInterval(resendCommand, RETRY_INTERVAL_MS)
      : undefined;
    this.transmissions.set(command, {
      resendCommand,
      onFinish(outcome) {
        cancelTimeout();
        cancelRetries?.();
        onFinish(outcome);
      },
    });
  }

  finishCommand(command: Command, outcome: CommandOutcome): void {
    const transmission = this.transmissions.get(command);
    this.transmissions.delete(command);
    transmission?.onFinish(outcome);
  }

  /** Fails the earlier commands that contradict `newCommand`. */
  supersedeConflictingCommands(newCommand: Command): void {
    for (const command of this.listCommands(newCommand.deviceId)) {
      if (command === newCommand) return;
      if (areInConflict(command, newCommand)) {
        this.finishCommand(command, createFailure('superseded'));
      }
    }
  }

  resendRetriedCommands(): void {
    for (const [command, { resendCommand }] of this.transmissions) {
      if (command.shouldRetry) resendCommand();
    }
  }
}

function areInConflict(first: Command, second: Command): boolean {
  if (PROPERTY_BY_COMMAND[first.command] !== PROPERTY_BY_COMMAND[second.command]) return false;
  if (first.command !== second.command) return true;
  // The value of a valve or lock command holds options; its name is the target.
  const isValueTarget = typeof first.value === 'number' || typeof first.value === 'boolean';
  return isValueTarget && first.value !== second.value;
}
