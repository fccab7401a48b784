import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '@/api/snapshot';
import { showErrorToast, type Action } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useServices } from '@/services/useServices';
import { requiresAdmin, type Check } from './checks';

/** Undefined when the user may not fix `gap`, or when it is fixed on each of its devices. */
export function useFixAction(gap: Check): Action | undefined {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { openSystemSettings } = useServices();
  const isAdmin = useIsAdmin();
  const {
    code,
    deviceIds: [deviceId],
  } = gap;

  const fixes = {
    notificationsAllowed: () => openSystemSettings().catch(showErrorToast),
    hubOnline: () => navigate('HomeSettings'),
    valvePresent: () => navigate('PairDevice', { type: 'valve' }),
    valveVerified: () => deviceId && navigate('ValveCheck', { deviceId }),
    leakSensorPresent: () => navigate('PairDevice', { type: 'leakSensor' }),
    smokeDetectorPresent: () => navigate('PairDevice', { type: 'smoke' }),
    emergencyContactPresent: () => navigate('Household'),
    reachableWhenAppClosed: () => navigate('NotificationSettings'),
  };
  const hasFix = (checkCode: string): checkCode is keyof typeof fixes => checkCode in fixes;

  if (!hasFix(code) || (requiresAdmin(gap) && !isAdmin)) return undefined;
  return { label: t(`protection.fixes.${code}`), onPress: fixes[code] };
}
