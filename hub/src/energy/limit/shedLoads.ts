import { MIN_ON_TIME_MS, type HourBudget } from './hourBudget.js';
import {
  allocatePower,
  estimateDemandKw,
  getReducibleKw,
  isPaused,
  type LimitableLoad,
  type RestrictionChange,
} from './restriction.js';

/**
 * Removes the budget's deficit: by lowering charge currents if that suffices, and otherwise by
 * also pausing loads from the lowest priority up. `loads` is ordered highest priority first.
 */
export function shedLoads(loads: LimitableLoad[], budget: HourBudget): RestrictionChange[] {
  const runningLoads = loads.filter((load) => !isPaused(load) && load.drawKw > 0).reverse();
  const pausedLoads = selectLoadsToPause(runningLoads, budget);
  const changes = pausedLoads.map(pauseLoad);
  // Aiming inside the hysteresis band keeps the current from falling one ampere at a time.
  let excessKw = budget.hysteresisKw / 2 - budget.headroomKw;
  for (const load of pausedLoads) excessKw -= load.drawKw;
  for (const load of runningLoads) {
    const reductionKw = Math.min(excessKw, getReducibleKw(load));
    if (reductionKw <= 0 || pausedLoads.includes(load)) continue;
    changes.push(allocatePower(load, load.drawKw - reductionKw, estimateDemandKw(load)));
    excessKw -= reductionKw;
  }
  return changes;
}

function selectLoadsToPause(runningLoads: LimitableLoad[], budget: HourBudget): LimitableLoad[] {
  const selectedLoads: LimitableLoad[] = [];
  let excessKw = -budget.headroomKw;
  for (const load of runningLoads) excessKw -= getReducibleKw(load);
  for (const load of runningLoads) {
    const savingKw = load.drawKw - getReducibleKw(load);
    if (excessKw <= 0 || canFinishMinOnTime(load, excessKw / savingKw, budget)) break;
    selectedLoads.push(load);
    excessKw -= savingKw;
  }
  return selectedLoads;
}

/** The minimum on time yields only if pausing the load after it would be too late for the hour. */
function canFinishMinOnTime(load: LimitableLoad, offShare: number, budget: HourBudget): boolean {
  const waitMs = MIN_ON_TIME_MS - load.switchAgeMs;
  return waitMs > 0 && waitMs <= budget.remainingMs * (1 - offShare);
}

function pauseLoad(load: LimitableLoad): RestrictionChange {
  const currentA = load.restriction?.currentA ?? null;
  const demandKw = estimateDemandKw(load);
  return { deviceId: load.deviceId, restriction: { action: 'paused', currentA, demandKw } };
}
