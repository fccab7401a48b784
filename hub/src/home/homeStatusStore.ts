import { isDeepStrictEqual } from 'node:util';
import type { HomeStatus, LivePower } from '../contract/schema.js';
import type { EventBus } from '../eventBus.js';

/** The home-wide state that the hub reports. Each feature restores its own fields at start. */
export class HomeStatusStore {
  private status: HomeStatus = {
    isDeviceNetworkOnline: false,
    isMotionArmed: false,
    motionSuspendedUntil: null,
    awaySince: null,
    leakOverrideUntil: null,
    isValveTestRunning: false,
  };
  private livePower: LivePower | undefined;

  constructor(private readonly bus: EventBus) {}

  getStatus(): HomeStatus {
    return this.status;
  }

  updateStatus(changes: Partial<HomeStatus>): void {
    const status = { ...this.status, ...changes };
    if (isDeepStrictEqual(status, this.status)) return;
    this.status = status;
    this.bus.emitEvent('statusChanged');
  }

  getLivePower(): LivePower | undefined {
    return this.livePower;
  }

  setLivePower(livePower: LivePower | undefined): void {
    this.livePower = livePower;
    this.bus.emitEvent('livePowerChanged');
  }
}
