import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { DeviceAuthenticator } from '../types';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export const deviceAuthenticator: DeviceAuthenticator = {
  async authenticateUser(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'passed';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
