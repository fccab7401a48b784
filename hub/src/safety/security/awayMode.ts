import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { formatInstant } from '../../time.js';
import type { ValveClosures } from '../water/valveClosures.js';
import type { MotionAlarm } from './motionAlarm.js';

const AWAY_SINCE_KEY = 'away/since';

/**
 * Arms motion, locks the doors and closes the valves; coming home undoes only what Away did. The
 * energy feature lowers the heating from `awaySince`.
 */
export class AwayMode implements Feature {
  constructor(
    private readonly context: HubContext,
    private readonly motion: MotionAlarm,
    private readonly closures: ValveClosures,
  ) {}

  startFeature(): void {
    const { bus, home, requests, status, store } = this.context;
    requests.setHandler('setAway', ({ isAway, userId }) => {
      if (isAway && !this.isAway()) this.startAway(userId);
      else if (!isAway && this.isAway()) this.endAway(userId);
      return status.getStatus();
    });
    bus.addListener('homeReleasing', () => {
      this.setAwaySince(null);
      for (const { id } of home.listDevices('valve')) this.releaseValve(id);
    });
    status.updateStatus({ awaySince: store.readValue<string>(AWAY_SINCE_KEY) ?? null });
    for (const { id } of home.listDevices('valve')) this.releaseValve(id);
  }

  private startAway(userId: string): void {
    const { clock, commands, home, outbox } = this.context;
    outbox.appendEvent({ type: 'awayChanged', isAway: true, userId });
    this.setAwaySince(formatInstant(clock.getTime()));
    this.motion.setArmSource(this.motion.getArmSource() ?? 'away', userId);
    for (const { id } of home.listDevices('lock')) {
      void commands.executeCommand(
        { deviceId: id, command: 'lockDoor' },
        { source: 'away', userId },
      );
    }
    if (!home.getConfig()?.protection.away.closeValve) return;
    for (const { id } of home.listDevices('valve')) this.closeValve(id, userId);
  }

  private endAway(userId: string): void {
    this.context.outbox.appendEvent({ type: 'awayChanged', isAway: false, userId });
    this.setAwaySince(null);
    if (this.motion.getArmSource() === 'away') this.motion.setArmSource(undefined, userId);
    for (const { id } of this.context.home.listDevices('valve')) {
      if (this.closures.getOwner(id) === 'away') void this.reopenValve(id, userId);
    }
  }

  private closeValve(deviceId: string, userId: string): void {
    const { alarms, commands, devices } = this.context;
    const owner = this.closures.getOwner(deviceId);
    const isClosed = devices.getEffectiveState(deviceId, 'valve').position === 'closed';
    const isMeantToBeOpen = owner === 'valveTest' || (owner === undefined && !isClosed);
    if (isMeantToBeOpen && !alarms.hasOpenAlarm('leak')) {
      this.closures.acquireClosure(deviceId, 'away');
    }
    void commands.executeCommand({ deviceId, command: 'closeValve' }, { source: 'away', userId });
  }

  private async reopenValve(deviceId: string, userId: string): Promise<void> {
    const { commands } = this.context;
    await commands.executeCommand({ deviceId, command: 'openValve' }, { source: 'away', userId });
    this.releaseValve(deviceId);
  }

  private releaseValve(deviceId: string): void {
    if (!this.isAway()) this.closures.releaseClosure(deviceId, 'away');
  }

  private isAway(): boolean {
    return this.context.status.getStatus().awaySince !== null;
  }

  private setAwaySince(awaySince: string | null): void {
    this.context.store.stageValue(AWAY_SINCE_KEY, awaySince);
    this.context.status.updateStatus({ awaySince });
  }
}
