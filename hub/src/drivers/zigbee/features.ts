/**
 * Finds features and reads their values. Each reader returns undefined when the payload lacks
 * the property, and null when the value is unknown or invalid.
 */
import type { Feature } from './deviceList.js';

export type Payload = Record<string, unknown>;
export type Reading<Value> = Value | null | undefined;

/** A feature with two states. An enum can have several values for each. */
export interface Flag extends Feature {
  onValues: unknown[];
  offValues: unknown[];
}

const ACCESS_BITS = { published: 1, settable: 2, gettable: 4 };
const INDICATOR_PROPERTY = /_(backlight|button_light|buzzer|alarm)$/;

export function hasAccess(feature: Feature, access: keyof typeof ACCESS_BITS): boolean {
  return (feature.access & ACCESS_BITS[access]) !== 0;
}

function convertToFlag(feature: Feature): Flag {
  return { ...feature, onValues: [feature.value_on], offValues: [feature.value_off] };
}

/** Binary features that the device reports and that cannot be set. */
export function findSensorFlags(features: Feature[], namePattern: RegExp): Flag[] {
  return features
    .filter((feature) => feature.type === 'binary' && namePattern.test(feature.name))
    .filter((feature) => hasAccess(feature, 'published') && !hasAccess(feature, 'settable'))
    .map(convertToFlag);
}

export function findEnumFlags(
  features: Feature[],
  namePattern: RegExp,
  values: Pick<Flag, 'onValues' | 'offValues'>,
): Flag[] {
  return features
    .filter((feature) => namePattern.test(feature.name) && hasAccess(feature, 'published'))
    .filter((feature) => feature.values?.some((value) => values.onValues.includes(value)))
    .map((feature) => ({ ...feature, ...values }));
}

export function findControlFlags(features: Feature[], propertyPattern: RegExp): Flag[] {
  return features
    .filter((feature) => feature.type === 'binary' && propertyPattern.test(feature.property))
    .filter((feature) => hasAccess(feature, 'settable'))
    .map(convertToFlag);
}

/** Matches the property: `switch` groups also wrap settings such as `window_detection`. */
export function findSwitches(features: Feature[]): Flag[] {
  return findControlFlags(features, /^state(_|$)|^switch$/)
    .filter(
      ({ group, name }) => group === 'switch' || (!group && ['state', 'switch'].includes(name)),
    )
    .filter(({ property }) => !INDICATOR_PROPERTY.test(property));
}

/** The features of the first group of that type. */
export function findGroup(features: Feature[], group: Feature['group']): Feature[] {
  const members = features.filter((feature) => feature.group === group);
  return members.filter((feature) => feature.endpoint === members[0]?.endpoint);
}

/** `names` is in order of preference. */
export function findNumeric(features: Feature[], ...names: string[]): Feature | undefined {
  return names.flatMap((name) =>
    features.filter((feature) => feature.type === 'numeric' && feature.name === name),
  )[0];
}

/** On three-phase devices `power` can be the first phase only, so a total is preferred. */
export function findPower(features: Feature[]): Feature | undefined {
  return findNumeric(features, 'total_active_power', 'total_power', 'power', 'active_power');
}

export function readFlag(flag: Flag | undefined, payload: Payload): Reading<boolean> {
  const value = flag && payload[flag.property];
  if (!flag || value === undefined) return undefined;
  if (flag.onValues.includes(value)) return true;
  return flag.offValues.includes(value) ? false : null;
}

/** True if any flag is on. A partial payload cannot clear a flag that it does not carry. */
export function readAnyFlag(
  flags: Flag[],
  payload: Payload,
  lastValues: Payload,
): Reading<boolean> {
  const readings = flags.map((flag) => readFlag(flag, payload));
  if (readings.includes(true)) return true;
  if (flags.some((flag) => readFlag(flag, lastValues))) return undefined;
  if (readings.includes(false)) return false;
  return readings.includes(null) ? null : undefined;
}

export function readNumber(feature: Feature | undefined, payload: Payload): Reading<number> {
  const value = feature && payload[feature.property];
  if (value === undefined) return undefined;
  // The bound also excludes values that would overflow to Infinity when scaled.
  return typeof value === 'number' && Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}

export function readPowerW(feature: Feature | undefined, payload: Payload): Reading<number> {
  const value = readNumber(feature, payload);
  return value && feature?.unit === 'kW' ? Math.round(value * 1000) : value;
}

export function encodeFlag(flag: Flag, isOn: boolean): Payload {
  return { [flag.property]: isOn ? flag.onValues[0] : flag.offValues[0] };
}

export function clampToRange(value: number, range: { min: number; max: number }): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** The part of `range` that the feature accepts. */
export function intersectRange(feature: Feature, range: { min: number; max: number }) {
  return {
    min: clampToRange(feature.value_min ?? range.min, range),
    max: clampToRange(feature.value_max ?? range.max, range),
  };
}
