import { LOW_BATTERY_PERCENT } from '@/api/constants';
import type { Device } from '@/api/schema';

const PROBLEMS = [
  { code: 'offline', tone: 'neutral', icon: 'cloud-offline' },
  { code: 'fault', tone: 'danger', icon: 'alert-circle' },
  { code: 'tampered', tone: 'warning', icon: 'warning' },
  { code: 'lowBattery', tone: 'warning', icon: 'battery-dead' },
] as const;

export function hasLowBattery({ battery, isBatteryLow }: Device): boolean {
  return isBatteryLow === true || (battery !== null && battery < LOW_BATTERY_PERCENT);
}

/** Most important first. */
export function listDeviceProblems(device: Device) {
  const isPresent = {
    offline: !device.online,
    fault: device.hasFault,
    tampered: device.isTampered,
    lowBattery: hasLowBattery(device),
  };
  return PROBLEMS.filter(({ code }) => isPresent[code]);
}
