import { floorTime, listHourStarts, type Interval } from '../../calendar.js';
import { HOUR_MS, MINUTE_MS } from '../../clock.js';
import { roundNumber } from '../../numbers.js';
import type { PriceByHour } from '../prices/service.js';

/** Switching delays leave a remainder up to this long, which is not worth another start. */
export const RUN_TIME_TOLERANCE_MS = 2 * MINUTE_MS;

/** A request for `durationMs` of run time within an interval. */
export interface Demand extends Interval {
  ruleId: string;
  loadKw: number;
  durationMs: number;
  strategy: 'cheapest' | 'earliest';
}

export interface Allocation {
  /** Each lies within one clock hour. */
  runs: Interval[];
  shortfallMs: number;
  displacedByRuleIds: string[];
}

/** A part of one clock hour throughout which the same loads run. */
interface Slot extends Interval {
  price: number;
  usedKw: number;
  ruleIds: string[];
}

/** Tracks the power that is reserved over time, and never lets it exceed `maxKw`. */
export class Timeline {
  private readonly slots: Slot[];

  constructor(
    { startMs, endMs }: Interval,
    priceByHour: PriceByHour,
    private readonly maxKw: number,
  ) {
    this.slots = listHourStarts({ startMs: floorTime(startMs, HOUR_MS), endMs }).map((hourMs) => ({
      startMs: hourMs,
      endMs: hourMs + HOUR_MS,
      // An hour with no price is used only when the priced hours do not suffice.
      price: priceByHour.get(hourMs) ?? Number.MAX_VALUE,
      usedKw: 0,
      ruleIds: [],
    }));
  }

  allocateDemand(demand: Demand): Allocation {
    const runs: Interval[] = [];
    const blockingRuleIds = new Set<string>();
    let remainingMs = demand.durationMs;
    for (const slot of this.rankSlots(demand)) {
      if (remainingMs <= RUN_TIME_TOLERANCE_MS) break;
      if (this.hasCapacity(slot, demand.loadKw)) {
        const endMs = Math.min(slot.endMs, slot.startMs + remainingMs);
        if (endMs < slot.endMs) this.splitSlotAt(endMs);
        runs.push(this.occupySlot(slot, demand));
        remainingMs -= endMs - slot.startMs;
      } else {
        for (const ruleId of slot.ruleIds) blockingRuleIds.add(ruleId);
      }
    }
    return {
      runs,
      shortfallMs: remainingMs > RUN_TIME_TOLERANCE_MS ? remainingMs : 0,
      displacedByRuleIds: [...blockingRuleIds],
    };
  }

  /** Reserves the whole interval, or nothing if any part of it lacks the capacity. */
  reserveInterval(interval: Interval, load: Pick<Demand, 'ruleId' | 'loadKw'>): Interval[] {
    const slots = this.selectSlots(interval);
    if (!slots.every((slot) => this.hasCapacity(slot, load.loadKw))) return [];
    return slots.map((slot) => this.occupySlot(slot, load));
  }

  private hasCapacity(slot: Slot, loadKw: number): boolean {
    return roundNumber(slot.usedKw + loadKw) <= this.maxKw;
  }

  private occupySlot(slot: Slot, { ruleId, loadKw }: Pick<Demand, 'ruleId' | 'loadKw'>): Interval {
    slot.usedKw += loadKw;
    slot.ruleIds.push(ruleId);
    return { startMs: slot.startMs, endMs: slot.endMs };
  }

  /** The sort is stable, so the earlier of two equal prices comes first. */
  private rankSlots(demand: Demand): Slot[] {
    const slots = this.selectSlots(demand).filter((slot) => !slot.ruleIds.includes(demand.ruleId));
    if (demand.strategy === 'earliest') return slots;
    return slots.sort((first, second) => first.price - second.price);
  }

  private selectSlots({ startMs, endMs }: Interval): Slot[] {
    this.splitSlotAt(startMs);
    this.splitSlotAt(endMs);
    return this.slots.filter((slot) => slot.startMs >= startMs && slot.endMs <= endMs);
  }

  private splitSlotAt(timeMs: number): void {
    const index = this.slots.findIndex((slot) => slot.endMs > timeMs);
    const slot = this.slots[index];
    if (!slot || slot.startMs >= timeMs) return;
    this.slots.splice(index + 1, 0, { ...slot, startMs: timeMs, ruleIds: [...slot.ruleIds] });
    slot.endMs = timeMs;
  }
}
