import type { Command } from './commands/command.js';
import type { AlarmType, CommandOutcome } from './contract/schema.js';
import type { AppliedReport } from './devices/deviceRegistry.js';
import type { Logger } from './logger.js';

interface BusEvents {
  /** A driver report, after the registry has applied it and pending commands have seen it. */
  deviceReported: [report: AppliedReport, isCommandConfirmation: boolean];
  /** Anything in the device's `DeviceReport` may have changed. */
  deviceChanged: [deviceId: string];
  availabilityChanged: [deviceId: string];
  networkChanged: [isOnline: boolean];
  discoveryChanged: [];
  /** The command passed every check and was handed to the driver. */
  commandStarted: [command: Command];
  /** Emitted for every command, also for one that never started. */
  commandFinished: [command: Command, outcome: CommandOutcome];
  /** An alarm was triggered, cleared, silenced, resolved or removed with its device. */
  alarmsChanged: [alarmType: AlarmType];
  /** The hub is leaving its home. The old configuration and stored values are still readable. */
  homeReleasing: [];
  /** The home's new configuration lacks the device, which can still be sent a last command. */
  deviceRemoving: [deviceId: string];
  configChanged: [];
  /** Follows `configChanged` when the home or any of its devices differs. */
  deviceListChanged: [];
  statusChanged: [];
  livePowerChanged: [];
  outboxChanged: [];
  serverConnected: [];
}

type EventName = keyof BusEvents;
type Listener<Name extends EventName> = (...parameters: BusEvents[Name]) => void | Promise<unknown>;

/** Calls listeners synchronously, in order of registration. One that fails stops no other. */
export class EventBus {
  private listeners: { [Name in EventName]?: Listener<Name>[] } = {};

  constructor(private readonly logger: Logger) {}

  addListener<Name extends EventName>(eventName: Name, listener: Listener<Name>): void {
    const listeners: Listener<Name>[] = (this.listeners[eventName] ??= []);
    listeners.push(listener);
  }

  emitEvent<Name extends EventName>(eventName: Name, ...parameters: BusEvents[Name]): void {
    const logError = (error: unknown) =>
      this.logger.error({ err: error, eventName }, 'Event listener failed');
    for (const listener of this.listeners[eventName] ?? []) {
      try {
        const result = listener(...parameters);
        if (result instanceof Promise) result.catch(logError);
      } catch (error) {
        logError(error);
      }
    }
  }

  removeAllListeners(): void {
    this.listeners = {};
  }
}
