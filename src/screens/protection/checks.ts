import type { ProtectionCheck } from '@/api/schema';
import type { IconName } from '@/components';

/** The server's checks of the home, and the app's own check of this phone. */
export interface Check extends Omit<ProtectionCheck, 'code'> {
  code: ProtectionCheck['code'] | 'notificationsAllowed';
}

export const CHECK_ICONS: Record<Check['code'], IconName> = {
  notificationsAllowed: 'notifications-off',
  hubOnline: 'cloud-offline',
  valvePresent: 'water',
  valveVerified: 'water',
  valveTestPassed: 'pulse',
  leakSensorPresent: 'rainy',
  smokeDetectorPresent: 'flame',
  detectorsTested: 'flame',
  devicesReporting: 'radio',
  batteriesCharged: 'battery-dead',
  devicesFaultFree: 'construct',
  emergencyContactPresent: 'call',
  reachableWhenAppClosed: 'chatbubble-ellipses',
};

const ADMIN_FIX_CODES: Check['code'][] = [
  'valvePresent',
  'valveVerified',
  'leakSensorPresent',
  'smokeDetectorPresent',
  'emergencyContactPresent',
];

export function requiresAdmin({ code }: Check): boolean {
  return ADMIN_FIX_CODES.includes(code);
}
