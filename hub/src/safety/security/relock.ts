import type { Command } from '../../commands/command.js';
import { getRelockMinutes } from '../../commands/validateAction.js';
import type { CommandFailureReason } from '../../contract/schema.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { StoredMap } from '../../store/storedMap.js';
import { MINUTE_MS } from '../../time.js';
import { TimerMap } from '../../timerMap.js';
import { StoredDeadlines } from '../storedDeadlines.js';

/** A jam is reported at once; retrying at once would drain the lock's battery. */
const JAM_RETRY_DELAY_MS = MINUTE_MS;

/** Locks a door again after a remote unlock, whatever the lock last reported. */
export class Relock implements Feature {
  private readonly deadlines: StoredDeadlines;
  /** Relocks whose deadline has passed and that the lock has not confirmed. */
  private readonly dueRelocks: StoredMap<{ hasFailed: boolean }>;
  private readonly retryTimers: TimerMap<string>;

  constructor(private readonly context: HubContext) {
    this.dueRelocks = new StoredMap(context.store, 'lock/dueRelocks');
    this.retryTimers = new TimerMap(context.clock);
    this.deadlines = new StoredDeadlines(context, 'lock/relockDeadlines', (lockId) =>
      this.startRelock(lockId),
    );
  }

  startFeature(): void {
    const { bus, commands, home } = this.context;
    commands.addPreparation((command) => this.prepareUnlock(command));
    bus.addListener('homeReleasing', () => {
      for (const { id } of home.listDevices('lock')) this.relockBeforeRemoval(id);
    });
    bus.addListener('deviceRemoving', (deviceId) => this.relockBeforeRemoval(deviceId));
    for (const { id } of home.listDevices('lock')) this.updateCountdown(id);
    for (const lockId of this.dueRelocks.listKeys()) void this.attemptRelock(lockId);
  }

  private prepareUnlock(command: Command): CommandFailureReason | undefined {
    if (command.command !== 'unlockDoor') return undefined;
    const { deviceId } = command;
    const hadRelock = this.deadlines.hasDeadline(deviceId) || !!this.dueRelocks.getEntry(deviceId);
    this.deadlines.setDeadline(deviceId, getRelockMinutes(command) * MINUTE_MS);
    this.dueRelocks.deleteEntry(deviceId);
    if (this.context.writeQueue.commitDurably()) {
      this.updateCountdown(deviceId);
      return undefined;
    }
    // The failed unlock must not postpone the relock of an earlier one.
    if (hadRelock) this.startRelock(deviceId);
    else this.deadlines.cancelDeadline(deviceId);
    return 'internalError';
  }

  private relockBeforeRemoval(deviceId: string): void {
    if (this.deadlines.hasDeadline(deviceId)) this.startRelock(deviceId);
  }

  private startRelock(lockId: string): void {
    this.deadlines.cancelDeadline(lockId);
    this.dueRelocks.setEntry(lockId, { hasFailed: false });
    this.updateCountdown(lockId);
    void this.attemptRelock(lockId);
  }

  private async attemptRelock(deviceId: string): Promise<void> {
    const relock = this.dueRelocks.getEntry(deviceId);
    if (!relock) return;
    const { status, reason } = await this.context.commands.executeCommand(
      { deviceId, command: 'lockDoor' },
      { source: 'safety', shouldRetry: true, shouldLogFailure: !relock.hasFailed },
    );
    if (status === 'done' || reason === 'deviceNotFound') this.dueRelocks.deleteEntry(deviceId);
    else this.retryRelock(deviceId, reason === 'timeout' ? 0 : JAM_RETRY_DELAY_MS);
  }

  private retryRelock(deviceId: string, delayMs: number): void {
    if (this.dueRelocks.getEntry(deviceId)?.hasFailed === false) {
      this.dueRelocks.setEntry(deviceId, { hasFailed: true });
      this.context.outbox.appendEvent({ type: 'relockFailed', deviceId });
    }
    this.retryTimers.setTimer(deviceId, () => void this.attemptRelock(deviceId), delayMs);
  }

  private updateCountdown(lockId: string): void {
    const relockAt = this.deadlines.getDueInstant(lockId);
    this.context.devices.setDerivedState<'lock'>(lockId, { relockAt });
  }
}
