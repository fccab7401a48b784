import { describe, expect, it } from 'vitest';
import { createHold } from '../../src/energy/loads/hold.js';
import {
  resolveLoadTarget,
  type LoadTargetInput,
} from '../../src/energy/loads/resolveLoadTarget.js';
import { buildPlan, formatMinute, getTimeAt } from './energyFixtures.js';

type Case<Expected> = [name: string, input: Partial<LoadTargetInput>, expected: Expected];

const device = { id: 'load' };
const idle = { plan: buildPlan(device, [[60, 120]]) };
const running = { plan: buildPlan(device, [[0, 60]]) };
const expired = { plan: buildPlan(device, [], { validUntil: formatMinute(5) }) };
const runNow = { plan: buildPlan(device, [], { runNowUntil: formatMinute(60) }) };
const idleHold = { hold: createHold(idle.plan, getTimeAt(0)) };
const runHold = { hold: createHold(running.plan, getTimeAt(0)) };
const away = { isLoweredForAway: true };
const paused = { restriction: { action: 'paused', currentA: null } } as const;
const reduced = { restriction: { action: 'reduced', currentA: 10 } } as const;

function resolveTarget(input: Partial<LoadTargetInput>) {
  return resolveLoadTarget({
    type: 'waterHeater',
    time: getTimeAt(10),
    normal: { on: true, setpoint: 22, currentA: 16 },
    minSetpoint: 5,
    plan: undefined,
    hold: null,
    isLoweredForAway: false,
    isReheating: false,
    restriction: undefined,
    ...input,
  });
}

describe('resolveLoadTarget', () => {
  it.each<Case<number | undefined>>([
    ['is normal with no rule', {}, 22],
    ['is normal in its hours', running, 22],
    ['is 3 °C lower outside its hours', idle, 19],
    ['is normal when the plan has run out', expired, 22],
    ['is normal during a hold', { ...idle, ...idleHold }, 22],
    ['is lowered by Away, also in its hours', { ...running, ...away }, 19],
    ['is normal for Run now during Away', { ...runNow, ...away }, 22],
    ['is lowered by the limit during a hold', { ...idle, ...idleHold, ...paused }, 19],
    ['is lowered once by plan, Away and limit together', { ...idle, ...away, ...paused }, 19],
    ['stops at the minimum of the device', { ...idle, minSetpoint: 20 }, 20],
    ['is not raised to the minimum', { ...idle, normal: { setpoint: 4 } }, 4],
    ['is left alone while unknown', { ...idle, normal: {} }, undefined],
  ])('the setpoint %s', (_name, input, setpoint) => {
    expect(resolveTarget({ type: 'floorHeat', ...input })).toEqual({ setpoint });
  });

  it.each<Case<boolean>>([
    ['stays as the user left it with no rule', { normal: { on: false } }, false],
    ['is off outside its hours', idle, false],
    ['is on in its hours', { ...running, normal: { on: false } }, true],
    ['is on when the plan has run out', expired, true],
    ['is on for Run now', runNow, true],
    ['is unaffected by Away', { ...running, ...away }, true],
    ['is held on outside its hours', { ...idle, ...idleHold }, true],
    ['is held off in its hours', { ...running, ...runHold, normal: { on: false } }, false],
    [
      'is no longer held after a planned run',
      { ...idle, ...idleHold, time: getTimeAt(130) },
      false,
    ],
    ['is no longer held off after Run now', { ...runNow, ...runHold, normal: { on: false } }, true],
    ['is paused by the limit during Run now', { ...runNow, ...paused }, false],
    ['reheats whatever plan and limit say', { ...idle, ...paused, isReheating: true }, true],
  ])('the water heater %s', (_name, input, on) => {
    expect(resolveTarget(input)).toEqual({ on });
  });

  it.each<Case<object>>([
    ['pauses outside its hours', idle, { on: false, currentA: 16 }],
    ['takes the reduced current', { ...running, ...reduced }, { on: true, currentA: 10 }],
    ['is paused by the limit with no rule', paused, { on: false, currentA: 16 }],
    [
      'never exceeds the normal current',
      { ...reduced, normal: { on: true, currentA: 8 } },
      { on: true, currentA: 8 },
    ],
  ])('the charger %s', (_name, input, expected) => {
    expect(resolveTarget({ type: 'evCharger', ...input })).toEqual(expected);
  });
});
