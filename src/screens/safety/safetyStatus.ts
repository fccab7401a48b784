import type { Alarm, BuildingAlarm, Device, HomeSnapshot } from '@/api/schema';
import { isSafetyType } from '@/devices/typeGuards';
import {
  BUILDING_ALARM_PRIORITY,
  getAlarmPriority,
  isUrgentAlarm,
  sortAlarms,
} from '../alarms/alarmTypes';

export type SafetyStatus =
  | { kind: 'alarm'; alarm: Alarm }
  | { kind: 'buildingAlarm'; buildingAlarm: BuildingAlarm }
  | { kind: 'hubOffline'; lastSeen: string | null }
  | { kind: 'noHub' | 'networkOffline' | 'noDevices' }
  | { kind: 'unresponsive' | 'abnormal' | 'unknown'; deviceNames: string[] }
  | { kind: 'cached'; serverTime: string; hasShutoff: boolean }
  | { kind: 'safe'; deviceCount: number };

/** Whether a device's report would reach the server. */
export function isDeviceNetworkReachable({ hub, status }: HomeSnapshot): boolean {
  return hub?.online === true && status.isDeviceNetworkOnline;
}

export function isStateUnknown({ type, state }: Device): boolean {
  if (type === 'valve') return state.position === null;
  if (type === 'leakSensor') return state.wet === null;
  return type === 'smoke' && state.smoke === null;
}

export function isDetectingHazard({ type, state }: Device): boolean {
  if (type === 'leakSensor') return state.wet === true;
  return type === 'smoke' && state.smoke === true && !state.test;
}

/** Most serious first. */
const DEVICE_CONDITIONS = [
  { kind: 'unresponsive', isPresent: (device: Device) => !device.online },
  {
    kind: 'abnormal',
    isPresent: (device: Device) =>
      device.hasFault || device.isTampered || isDetectingHazard(device),
  },
  { kind: 'unknown', isPresent: isStateUnknown },
] as const;

function getDeviceStatus(devices: Device[]): SafetyStatus {
  const safetyDevices = devices.filter(({ type }) => isSafetyType(type));
  if (safetyDevices.length === 0) return { kind: 'noDevices' };
  for (const { kind, isPresent } of DEVICE_CONDITIONS) {
    const deviceNames = safetyDevices.filter(isPresent).map(({ name }) => name);
    if (deviceNames.length > 0) return { kind, deviceNames };
  }
  return { kind: 'safe', deviceCount: safetyDevices.length };
}

function getCachedStatus({ devices, serverTime }: HomeSnapshot): SafetyStatus {
  const onlineTypes = devices.filter(({ online }) => online).map(({ type }) => type);
  const hasShutoff = onlineTypes.includes('valve') && onlineTypes.includes('leakSensor');
  return { kind: 'cached', serverTime, hasShutoff };
}

/** The most important fact about the home. `isLive` is false for a cached `snapshot`. */
export function getSafetyStatus(snapshot: HomeSnapshot, isLive: boolean): SafetyStatus {
  const { hub, status, openAlarms, buildingAlarm, devices } = snapshot;
  const [alarm] = sortAlarms(openAlarms);
  if (buildingAlarm && (!alarm || getAlarmPriority(alarm) < BUILDING_ALARM_PRIORITY)) {
    return { kind: 'buildingAlarm', buildingAlarm };
  }
  if (alarm && isUrgentAlarm(alarm)) return { kind: 'alarm', alarm };
  if (!hub) return { kind: 'noHub' };
  if (!hub.online) return { kind: 'hubOffline', lastSeen: hub.lastSeen };
  if (!status.isDeviceNetworkOnline) return { kind: 'networkOffline' };
  if (alarm) return { kind: 'alarm', alarm };
  return isLive ? getDeviceStatus(devices) : getCachedStatus(snapshot);
}
