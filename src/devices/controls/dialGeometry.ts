import { clampToRange, type Range } from '../ranges';

export const DIAL_SIZE = 248;
export const DIAL_STROKE_WIDTH = 18;
export const SETPOINT_STEP_C = 0.5;

const CENTER = DIAL_SIZE / 2;
const RADIUS = CENTER - 14;
const TOUCH_TOLERANCE = 24;
/** The arc is symmetric about 12 o'clock, from which angles run clockwise. */
const SWEEP_RADIANS = (280 * Math.PI) / 180;

interface Point {
  x: number;
  y: number;
}

/** `fraction` is 0 at the start of the arc and 1 at its end. */
export function getArcPoint(fraction: number): Point {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + RADIUS * Math.sin(angle), y: CENTER - RADIUS * Math.cos(angle) };
}

export function createArcPath(fraction: number): string {
  const start = getArcPoint(0);
  const end = getArcPoint(fraction);
  const largeArcFlag = fraction * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M ${start.x} ${start.y} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

export function isNearArcPoint(point: Point, fraction: number): boolean {
  const { x, y } = getArcPoint(fraction);
  return Math.hypot(point.x - x, point.y - y) <= TOUCH_TOLERANCE;
}

export function roundSetpoint(setpoint: number, range: Range): number {
  return clampToRange(Math.round(setpoint / SETPOINT_STEP_C) * SETPOINT_STEP_C, range);
}

export function getSetpointAtPoint({ x, y }: Point, range: Range): number {
  const fraction = Math.atan2(x - CENTER, CENTER - y) / SWEEP_RADIANS + 0.5;
  return roundSetpoint(range.min + fraction * (range.max - range.min), range);
}
