import {
  findNextPhaseChange,
  getPlanPhase,
  getRunNowEnd,
  type LoadPlan,
  type PlanPhase,
} from '../schedule.js';

/** Suspends the plan after a manual or automation command. It records the plan at that time. */
export interface Hold {
  phase: PlanPhase;
  runNowEnd: string | null;
  /** Fixed, because replanning can remove the change that the hold was waiting for. */
  expiresAt: number | null;
}

export function createHold(plan: LoadPlan, time: number): Hold {
  return {
    phase: getPlanPhase(plan, time),
    runNowEnd: getRunNowEnd(plan, time),
    expiresAt: findNextPhaseChange(plan, time) ?? null,
  };
}

export function isHoldActive(hold: Hold | null, plan: LoadPlan | undefined, time: number): boolean {
  if (!hold || !plan) return false;
  return (
    time < (hold.expiresAt ?? Infinity) &&
    hold.phase === getPlanPhase(plan, time) &&
    hold.runNowEnd === getRunNowEnd(plan, time)
  );
}
