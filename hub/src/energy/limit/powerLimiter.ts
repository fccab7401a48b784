import type { HubContext } from '../../hubContext.js';
import { StoredMap } from '../../store/storedMap.js';
import { SECOND_MS } from '../../time.js';
import type { Load, LoadRegistry } from '../loads/loadRegistry.js';
import { projectHourKwh, type HourUsage } from '../metering/hourUsage.js';
import { readSchedule } from '../schedule.js';
import { roundMeasurement } from '../units.js';
import { calculateHourBudget } from './hourBudget.js';
import { estimateDrawKw, findAdjustableCurrent, isLimitable } from './loadPower.js';
import { restoreLoad } from './restoreLoad.js';
import {
  isPaused,
  type DeviceRestriction,
  type LimitableLoad,
  type RestrictionChange,
} from './restriction.js';
import { shedLoads } from './shedLoads.js';

/** The time for a car to follow a new current, and for the meter and the device to report it. */
const SETTLING_TIME_MS = 20 * SECOND_MS;

/** Keeps the clock hour's consumption under `maxKw` by restricting loads. It sends no command. */
export class PowerLimiter {
  private readonly restrictions: StoredMap<DeviceRestriction>;
  private readonly switchUptimes = new Map<string, number>();
  private readonly changeUptimes = new Map<string, number>();
  private lastChangeUptime = -Infinity;

  constructor(
    private readonly context: Pick<HubContext, 'clock' | 'outbox' | 'store'>,
    private readonly registry: LoadRegistry,
  ) {
    this.restrictions = new StoredMap(context.store, 'energy/restrictions');
    for (const deviceId of this.restrictions.listKeys()) {
      this.switchUptimes.set(deviceId, context.clock.getUptime());
    }
  }

  findRestriction(deviceId: string): DeviceRestriction | undefined {
    return this.restrictions.getEntry(deviceId);
  }

  listRestrictions(): DeviceRestriction[] {
    return this.restrictions.listValues();
  }

  /** Returns whether any changed. `usage` must be new, to show the effect of the last change. */
  adjustRestrictions(usage: HourUsage): boolean {
    const maxKw = this.getMaxKw();
    const isSettling = this.context.clock.getUptime() - this.lastChangeUptime < SETTLING_TIME_MS;
    if (maxKw === null || isSettling) return false;
    const budget = calculateHourBudget(usage, maxKw);
    if (budget.headroomKw >= 0 && this.listRestrictions().length === 0) return false;
    const loads = this.registry
      .listLoads()
      .filter((load) => load.isOnline && isLimitable(load))
      .map((load) => this.describeLoad(load));
    const changes = budget.headroomKw < 0 ? shedLoads(loads, budget) : restoreLoad(loads, budget);
    for (const change of changes) this.applyChange(change, usage);
    return changes.length > 0;
  }

  /** Postpones the next adjustment until the meter can show what a load has just done. */
  restartSettlingTime(): void {
    this.lastChangeUptime = this.context.clock.getUptime();
  }

  /** With no limit or an unresponsive meter, every load follows its plan. */
  liftObsoleteRestriction(load: Load, usage: HourUsage | undefined): void {
    if (!this.findRestriction(load.deviceId)) return;
    if (usage && this.getMaxKw() !== null && isLimitable(load)) return;
    this.applyChange({ deviceId: load.deviceId, restriction: undefined }, usage);
  }

  removeLoad(deviceId: string): void {
    this.restrictions.deleteEntry(deviceId);
    this.switchUptimes.delete(deviceId);
    this.changeUptimes.delete(deviceId);
  }

  private getMaxKw(): number | null {
    return readSchedule(this.context.store)?.maxKw ?? null;
  }

  private describeLoad(load: Load): LimitableLoad {
    const { deviceId } = load;
    const uptime = this.context.clock.getUptime();
    const restriction = this.findRestriction(deviceId);
    return {
      deviceId,
      restriction,
      drawKw: estimateDrawKw(load),
      current: findAdjustableCurrent(load, restriction),
      switchAgeMs: uptime - (this.switchUptimes.get(deviceId) ?? -Infinity),
      changeAgeMs: uptime - (this.changeUptimes.get(deviceId) ?? -Infinity),
    };
  }

  private applyChange(change: RestrictionChange, usage: HourUsage | undefined): void {
    const { clock, outbox } = this.context;
    const { deviceId, restriction } = change;
    const previous = this.findRestriction(deviceId);
    this.restartSettlingTime();
    this.changeUptimes.set(deviceId, clock.getUptime());
    if (isPaused(change) || previous?.action === 'paused') {
      this.switchUptimes.set(deviceId, clock.getUptime());
    }
    if (restriction) {
      const since = previous?.action === restriction.action ? previous.since : clock.getTime();
      this.restrictions.setEntry(deviceId, { ...restriction, deviceId, since });
    } else {
      this.restrictions.deleteEntry(deviceId);
    }
    outbox.appendEvent({
      type: 'loadLimited',
      deviceId,
      action: restriction?.action ?? 'restored',
      currentA: restriction?.action === 'reduced' ? restriction.currentA : null,
      projectedKwh: usage ? roundMeasurement(projectHourKwh(usage)) : 0,
      maxKw: this.getMaxKw(),
    });
  }
}
