import type { AlarmType } from '../alarms/schemas.js';
import type { DeviceType } from '../devices/schemas.js';
import type { EventDetails, HistoryCategory } from './schemas.js';

export const CATEGORY_BY_ALARM_TYPE: Record<AlarmType, HistoryCategory> = {
  leak: 'water',
  smoke: 'smoke',
  motion: 'motion',
  offline: 'devices',
  lowBattery: 'devices',
  frost: 'climate',
};

const COMMAND_CATEGORY_BY_DEVICE_TYPE: Record<DeviceType, HistoryCategory> = {
  valve: 'water',
  leakSensor: 'water',
  ioModule: 'water',
  smoke: 'smoke',
  lock: 'door',
  motion: 'motion',
  light: 'devices',
  thermostat: 'climate',
  floorHeat: 'climate',
  ventilation: 'climate',
  airSensor: 'climate',
  waterHeater: 'energy',
  evCharger: 'energy',
  meterReader: 'energy',
};

const CATEGORY_BY_EVENT_CODE: Record<Exclude<EventDetails['code'], 'command'>, HistoryCategory> = {
  valveOperated: 'water',
  valveTestFinished: 'water',
  waterCheckRequested: 'water',
  detectorTested: 'smoke',
  buildingSmoke: 'smoke',
  doorOperated: 'door',
  lockJammed: 'door',
  relockFailed: 'door',
  motionArmChanged: 'motion',
  loadLimited: 'energy',
  deviceProblemChanged: 'devices',
  deviceAdded: 'devices',
  deviceRemoved: 'devices',
  awayChanged: 'home',
  goodNightStarted: 'home',
  automationRan: 'home',
  memberJoined: 'home',
  memberLeft: 'home',
  memberRemoved: 'home',
  adminChanged: 'home',
  associationJoined: 'home',
  associationLeft: 'home',
  hubReplaced: 'home',
  hubRemoved: 'home',
};

export function getEventCategory(details: EventDetails, deviceType?: DeviceType): HistoryCategory {
  if (details.code !== 'command') return CATEGORY_BY_EVENT_CODE[details.code];
  if (details.source === 'energy') return 'energy';
  return deviceType ? COMMAND_CATEGORY_BY_DEVICE_TYPE[deviceType] : 'devices';
}
