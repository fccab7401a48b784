import { DAY_MS, getTimeFromNow } from '../../clock.js';
import type { Context } from '../../context.js';
import { LOW_BATTERY_PERCENT, SAFETY_DEVICE_TYPES } from '../../contract/constants.js';
import { listContacts } from '../contacts/service.js';
import type { Device, DeviceType } from '../devices/schemas.js';
import { listDevices } from '../devices/service.js';
import { getHubWithStatus } from '../hubs/service.js';
import { isReachableWhenAppClosed } from '../notifications/service.js';
import type { User } from '../users/schemas.js';
import type { ProtectionCheck } from './schemas.js';

const DETECTOR_TEST_INTERVAL_MS = 183 * DAY_MS;

type CheckCode = ProtectionCheck['code'];

function createHomeCheck(code: CheckCode, isPassed: boolean): ProtectionCheck {
  return { code, isPassed, deviceIds: [] };
}

/** Empty when the check applies to no device. */
function checkDevices(
  code: CheckCode,
  devices: Device[],
  isPassing: (device: Device) => boolean,
): ProtectionCheck[] {
  if (devices.length === 0) return [];
  const deviceIds = devices.filter((device) => !isPassing(device)).map((device) => device.id);
  return [{ code, isPassed: deviceIds.length === 0, deviceIds }];
}

function reportsBattery({ battery, isBatteryLow }: Device): boolean {
  return battery !== null || isBatteryLow !== null;
}

function isBatterySufficient({ battery, isBatteryLow }: Device): boolean {
  return !isBatteryLow && (battery === null || battery >= LOW_BATTERY_PERCENT);
}

function listDeviceChecks(
  { clock }: Context,
  devices: Device[],
  isDeviceNetworkOnline: boolean,
): ProtectionCheck[] {
  const selectDevices = (...types: DeviceType[]) =>
    devices.filter(({ type }) => types.includes(type));
  const valves = selectDevices('valve');
  const detectors = selectDevices('smoke');
  const safetyDevices = selectDevices(...SAFETY_DEVICE_TYPES);
  const testDeadline = getTimeFromNow(clock, -DETECTOR_TEST_INTERVAL_MS);
  return [
    createHomeCheck('valvePresent', valves.length > 0),
    ...checkDevices('valveVerified', valves, ({ polarity }) => polarity !== null),
    ...checkDevices('valveTestPassed', valves, ({ lastTest }) => lastTest?.outcome === 'passed'),
    createHomeCheck('leakSensorPresent', selectDevices('leakSensor').length > 0),
    createHomeCheck('smokeDetectorPresent', detectors.length > 0),
    ...checkDevices(
      'detectorsTested',
      detectors,
      ({ lastTest }) => lastTest !== null && new Date(lastTest.at) > testDeadline,
    ),
    ...checkDevices(
      'devicesReporting',
      safetyDevices,
      ({ online }) => online && isDeviceNetworkOnline,
    ),
    ...checkDevices('batteriesCharged', devices.filter(reportsBattery), isBatterySufficient),
    ...checkDevices(
      'devicesFaultFree',
      devices,
      (device) => !device.isTampered && !device.hasFault,
    ),
  ];
}

export async function listProtectionChecks(
  context: Context,
  homeId: string,
  user: User,
): Promise<ProtectionCheck[]> {
  const [{ hub, status }, devices, contacts, isReachable] = await Promise.all([
    getHubWithStatus(context, homeId),
    listDevices(context, homeId),
    listContacts(context, homeId),
    isReachableWhenAppClosed(context, user),
  ]);
  const isHubOnline = hub?.online ?? false;
  return [
    createHomeCheck('hubOnline', isHubOnline),
    ...listDeviceChecks(context, devices, isHubOnline && status.isDeviceNetworkOnline),
    createHomeCheck('emergencyContactPresent', contacts.length > 0),
    createHomeCheck('reachableWhenAppClosed', isReachable),
  ];
}
