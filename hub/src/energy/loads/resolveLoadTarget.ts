import { HEATING_SETBACK_C } from '../../contract/constants.js';
import type { Restriction } from '../limit/restriction.js';
import { getPlanPhase, getRunNowEnd, type LoadPlan } from '../schedule.js';
import { isHoldActive, type Hold } from './hold.js';
import type { LoadSettings, LoadType } from './loadSettings.js';

export interface LoadTargetInput {
  type: LoadType;
  time: number;
  /** The user's own settings. Every target derives from these, never from an earlier target. */
  normal: LoadSettings;
  minSetpoint: number;
  /** Undefined for a load with no enabled rule. */
  plan: LoadPlan | undefined;
  hold: Hold | null;
  isLoweredForAway: boolean;
  /** A water heater that has reached its maximum off time. */
  isReheating: boolean;
  restriction?: Pick<Restriction, 'action' | 'currentA'>;
}

/**
 * Decides the settings that a load should have. In order of precedence: a water heater's reheat,
 * the live limit, Away (except during "Run now"), a hold, the plan, the user's normal settings.
 */
export function resolveLoadTarget(input: LoadTargetInput): LoadSettings {
  switch (input.type) {
    case 'thermostat':
    case 'floorHeat':
      return { setpoint: resolveSetpoint(input) };
    case 'waterHeater':
      return { on: input.isReheating || resolvePowerState(input) };
    case 'evCharger':
      return { on: resolvePowerState(input), currentA: resolveChargeCurrent(input) };
  }
}

function findEffectivePhase({ plan, hold, time }: LoadTargetInput) {
  return plan && !isHoldActive(hold, plan, time) ? getPlanPhase(plan, time) : undefined;
}

function resolvePowerState(input: LoadTargetInput): boolean | undefined {
  if (input.restriction?.action === 'paused') return false;
  const phase = findEffectivePhase(input);
  return phase ? phase !== 'idle' : input.normal.on;
}

function resolveChargeCurrent({ normal, restriction }: LoadTargetInput): number | undefined {
  if (normal.currentA === undefined) return undefined;
  return Math.min(normal.currentA, restriction?.currentA ?? Infinity);
}

function resolveSetpoint(input: LoadTargetInput): number | undefined {
  const { normal, minSetpoint, plan, time } = input;
  if (normal.setpoint === undefined || normal.setpoint <= minSetpoint) return normal.setpoint;
  const isRunningNow = plan !== undefined && getRunNowEnd(plan, time) !== null;
  const isLowered =
    input.restriction?.action === 'paused' ||
    (input.isLoweredForAway && !isRunningNow) ||
    findEffectivePhase(input) === 'idle';
  return isLowered ? Math.max(minSetpoint, normal.setpoint - HEATING_SETBACK_C) : normal.setpoint;
}
