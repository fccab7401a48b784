import { DEFAULT_LOAD_KW } from '../../contract/constants.js';
import type { Load } from '../loads/loadRegistry.js';
import { resolveLoadTarget } from '../loads/resolveLoadTarget.js';
import { WATTS_PER_KW } from '../units.js';
import type { LimitableLoad, Restriction } from './restriction.js';

/** Below this a device is in standby, and pausing it saves nothing. */
const MIN_DRAW_W = 50;

/** Whether the load would run without the limit. Only chargers are limited without a rule. */
export function isLimitable(load: Load): boolean {
  if (!load.plan && load.type !== 'evCharger') return false;
  if (load.isReheating || load.state.pluggedIn === false) return false;
  const { on, setpoint } = resolveLoadTarget(load);
  return on ?? (setpoint !== undefined && setpoint === load.normal.setpoint);
}

/** The device's own measurement, or else the rule's `loadKw` while the device is active. */
export function estimateDrawKw({ type, plan, normal, reported, state }: Load): number {
  // Checked first, because a message can repeat the power from before the device stopped.
  if (reported.on === false || state.charging === false || state.heating === false) return 0;
  if (typeof state.powerW === 'number') {
    return state.powerW < MIN_DRAW_W ? 0 : state.powerW / WATTS_PER_KW;
  }
  const loadKw = plan?.loadKw ?? DEFAULT_LOAD_KW[type];
  if (!reported.currentA || !normal.currentA) return loadKw;
  return (loadKw * reported.currentA) / normal.currentA;
}

/** Undefined also for a charger that has not applied `restriction`, so that it is paused. */
export function findAdjustableCurrent(
  { minCurrentA, normal, reported }: Load,
  restriction: Restriction | undefined,
): LimitableLoad['current'] {
  if (!reported.currentA || !normal.currentA || reported.currentA < minCurrentA) return undefined;
  if (reported.currentA > (restriction?.currentA ?? Infinity)) return undefined;
  return { minA: minCurrentA, presentA: reported.currentA, normalA: normal.currentA };
}
