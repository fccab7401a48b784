import type { EnergySchedule } from '../contract/schema.js';
import type { ValueStore } from '../store/valueStore.js';
import { getHourStart } from './units.js';

const SCHEDULE_KEY = 'energy/schedule';

export type LoadPlan = EnergySchedule['loads'][number];
export type PlanPhase = 'run' | 'idle' | 'expired';

export function readSchedule(store: ValueStore): EnergySchedule | undefined {
  return store.readValue(SCHEDULE_KEY);
}

export function writeSchedule(store: ValueStore, schedule: EnergySchedule): void {
  store.writeValue(SCHEDULE_KEY, schedule);
}

export function findPrice(schedule: EnergySchedule | undefined, time: number): number | undefined {
  const hourStart = getHourStart(time);
  return schedule?.prices.find((price) => Date.parse(price.hourStart) === hourStart)?.pricePerKwh;
}

/** The end of "Run now", or null when it is not in effect. */
export function getRunNowEnd({ runNowUntil }: LoadPlan, time: number): string | null {
  return runNowUntil !== null && time < Date.parse(runNowUntil) ? runNowUntil : null;
}

export function getPlanPhase(plan: LoadPlan, time: number): PlanPhase {
  if (getRunNowEnd(plan, time)) return 'run';
  if (time >= Date.parse(plan.validUntil)) return 'expired';
  const isInInterval = plan.runIntervals.some(
    ({ start, end }) => Date.parse(start) <= time && time < Date.parse(end),
  );
  return isInInterval ? 'run' : 'idle';
}

export function findNextPhaseChange(plan: LoadPlan, time: number): number | undefined {
  const phase = getPlanPhase(plan, time);
  return plan.runIntervals
    .flatMap(({ start, end }) => [start, end])
    .concat(plan.validUntil, plan.runNowUntil ?? [])
    .map((instant) => Date.parse(instant))
    .sort((first, second) => first - second)
    .find((boundary) => boundary > time && getPlanPhase(plan, boundary) !== phase);
}
