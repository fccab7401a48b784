import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication');

describe('deviceAuthenticator', () => {
  it.each([
    ['noScreenLock', SecurityLevel.NONE, { success: true }],
    ['passed', SecurityLevel.SECRET, { success: true }],
    ['cancelled', SecurityLevel.BIOMETRIC_STRONG, { success: false, error: 'user_cancel' }],
    ['failed', SecurityLevel.BIOMETRIC_STRONG, { success: false, error: 'lockout' }],
  ] as const)('returns %s', async (expectedResult, securityLevel, nativeResult) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(securityLevel);
    jest.mocked(authenticateAsync).mockResolvedValue(nativeResult);

    expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(expectedResult);
  });
});
