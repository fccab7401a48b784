import { getRelockMinutes } from '../../commands/validateAction.js';
import type { DriverReport } from '../../drivers/deviceDriver.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { MINUTE_MS } from '../../time.js';
import { StoredDeadlines } from '../storedDeadlines.js';

const ARMED_BY_KEY = 'motion/armedBy';

type ArmSource = 'user' | 'away';

/** Raises motion alarms while armed, except between an unlock that suspends it and its relock. */
export class MotionAlarm implements Feature {
  private readonly suspensions: StoredDeadlines;

  constructor(private readonly context: HubContext) {
    this.suspensions = new StoredDeadlines(context, 'motion/suspensions', () =>
      this.updateStatus(),
    );
  }

  startFeature(): void {
    const { bus, requests, status } = this.context;
    requests.setHandler('setMotionArmed', ({ isArmed, userId }) => {
      this.setArmSource(isArmed ? 'user' : undefined, userId);
      return status.getStatus();
    });
    bus.addListener('deviceReported', (report) => this.handleReport(report));
    bus.addListener('commandStarted', (command) => {
      if (command.command !== 'unlockDoor') return;
      if (!command.value?.suspendMotion || !this.getArmSource()) return;
      this.suspensions.setDeadline(command.deviceId, getRelockMinutes(command) * MINUTE_MS);
      this.updateStatus();
    });
    bus.addListener('commandFinished', ({ command, deviceId }, outcome) => {
      if (command !== 'lockDoor' || outcome.status !== 'done') return;
      this.suspensions.cancelDeadline(deviceId);
      this.updateStatus();
    });
    bus.addListener('homeReleasing', () => this.setArmSource(undefined, null));
    this.updateStatus();
  }

  /** Undefined while motion is disarmed. */
  getArmSource(): ArmSource | undefined {
    return this.context.store.readValue(ARMED_BY_KEY);
  }

  setArmSource(source: ArmSource | undefined, userId: string | null): void {
    const { alarms, outbox, store } = this.context;
    const isArmed = source !== undefined;
    const wasArmed = this.getArmSource() !== undefined;
    store.stageValue(ARMED_BY_KEY, source);
    this.suspensions.cancelAllDeadlines();
    if (isArmed !== wasArmed) outbox.appendEvent({ type: 'motionArmChanged', isArmed, userId });
    if (!isArmed) {
      for (const { deviceId } of alarms.listAlarms('motion')) alarms.clearAlarm('motion', deviceId);
    }
    this.updateStatus();
  }

  private handleReport(report: DriverReport): void {
    if (report.type !== 'motion' || report.isCached) return;
    const { alarms, status } = this.context;
    const { isMotionArmed, motionSuspendedUntil } = status.getStatus();
    const transition = alarms.classifyReport('motion', report, report.state.motion);
    if (transition === 'clear') {
      alarms.clearAlarm('motion', report.deviceId);
    } else if (transition === 'trigger' && isMotionArmed && motionSuspendedUntil === null) {
      alarms.triggerAlarm('motion', report.deviceId);
    }
  }

  private updateStatus(): void {
    this.context.status.updateStatus({
      isMotionArmed: this.getArmSource() !== undefined,
      motionSuspendedUntil: this.suspensions.getLatestDueInstant(),
    });
  }
}
