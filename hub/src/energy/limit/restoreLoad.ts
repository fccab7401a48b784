import { MINUTE_MS } from '../../time.js';
import { MIN_OFF_TIME_MS, MIN_ON_TIME_MS, type HourBudget } from './hourBudget.js';
import {
  allocatePower,
  estimateDemandKw,
  getReducibleKw,
  isPaused,
  type LimitableLoad,
  type RestrictionChange,
} from './restriction.js';

const CURRENT_INCREASE_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_CURRENT_INCREASE_A = 2;

/**
 * Relaxes at most one restriction, so that the meter shows its effect before the next: paused
 * loads by priority, then charge currents. `loads` is ordered highest priority first.
 */
export function restoreLoad(loads: LimitableLoad[], budget: HourBudget): RestrictionChange[] {
  // The headroom of an hour's last minutes says nothing about the next hour.
  if (budget.remainingMs < MIN_ON_TIME_MS) return [];
  const spareKw = budget.headroomKw - budget.hysteresisKw;
  const pausedLoad = loads.find(isPaused);
  if (pausedLoad) return resumeLoad(pausedLoad, spareKw, sumReclaimableKw(loads, pausedLoad));
  return loads.flatMap((load) => raiseCurrent(load, spareKw)).slice(0, 1);
}

/** The power that `shedLoads` would take from other loads before it paused `pausedLoad` again. */
function sumReclaimableKw(loads: LimitableLoad[], pausedLoad: LimitableLoad): number {
  const pausedIndex = loads.indexOf(pausedLoad);
  return loads.reduce((sum, load, index) => {
    if (isPaused(load)) return sum;
    return sum + (index > pausedIndex ? load.drawKw : getReducibleKw(load));
  }, 0);
}

function resumeLoad(
  load: LimitableLoad,
  spareKw: number,
  reclaimableKw: number,
): RestrictionChange[] {
  const { current, restriction } = load;
  if (!restriction || load.switchAgeMs < MIN_OFF_TIME_MS) return [];
  const { demandKw } = restriction;
  const minKw = current ? (demandKw * current.minA) / current.normalA : demandKw;
  // Lowered heating still draws power in a cold room, and the meter already includes that.
  const availableKw = spareKw + load.drawKw;
  if (minKw > availableKw + reclaimableKw) return [];
  return [allocatePower(load, Math.max(minKw, availableKw), demandKw)];
}

function raiseCurrent(load: LimitableLoad, spareKw: number): RestrictionChange[] {
  const presentA = load.restriction?.currentA;
  if (!presentA || spareKw <= 0 || load.changeAgeMs < CURRENT_INCREASE_INTERVAL_MS) return [];
  const change = allocatePower(load, load.drawKw + spareKw, estimateDemandKw(load));
  const increaseA = (change.restriction?.currentA ?? Infinity) - presentA;
  return increaseA >= MIN_CURRENT_INCREASE_A ? [change] : [];
}
