import { RANGES } from '@/api/constants';
import type { Device } from '@/api/schema';

export type DeviceHardware = Pick<Device, 'type' | 'capabilities'>;

export interface Range {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

function intersectRanges(range: Range, deviceRange: Range | null): Range {
  if (!deviceRange) return range;
  return { min: clampToRange(deviceRange.min, range), max: clampToRange(deviceRange.max, range) };
}

export function getSetpointRange({ capabilities }: DeviceHardware): Range {
  return intersectRanges(RANGES.setpoint, capabilities.setpointRange);
}

export function getChargeCurrentRange({ capabilities }: DeviceHardware): Range {
  return intersectRanges(RANGES.chargeCurrent, capabilities.chargeCurrentRange);
}
