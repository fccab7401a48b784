import type {
  CommandFailureReason,
  CommandOutcome,
  CommandSource,
  DeviceAction,
} from '../contract/schema.js';

export interface CommandOptions {
  source: CommandSource;
  commandId?: string;
  userId?: string;
  automationId?: string;
  /** Resends every 5 s until the command finishes, instead of failing while the network is down. */
  shouldRetry?: boolean;
  /** For a repeated attempt, whose first failure is already in the history. */
  shouldLogFailure?: boolean;
}

export type Command = DeviceAction & CommandOptions;

/** Returns the reason to stop the command, or undefined to let it pass. */
export type CommandGuard = (command: Command) => CommandFailureReason | undefined;

export function createFailure(reason: CommandFailureReason): CommandOutcome {
  return { status: 'failed', reason };
}
