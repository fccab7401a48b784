import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useDismissWaterCheck } from '@/api/resources/alarms';
import { useHomeSnapshot } from '@/api/snapshot';
import { Notice, showErrorToast } from '@/components';
import { isSafetyType } from '@/devices/typeGuards';
import { useSetupCandidates } from '@/devices/useSetupCandidates';
import { useAppNavigation } from '@/navigation/stack';
import { useFormatters } from '@/utils/useFormatters';
import { CHECK_ICONS, type Check } from '../protection/checks';
import { useFixAction } from '../protection/useFixAction';

export function WaterCheckNotice() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isOnline = useIsOnline();
  const requestedAt = useHomeSnapshot((snapshot) => snapshot.waterCheckRequestedAt);
  const dismissRequest = useDismissWaterCheck();
  if (!requestedAt) return null;
  return (
    <Notice
      tone="warning"
      icon="water"
      title={t('safety.waterCheck.title')}
      message={t('safety.waterCheck.message', { time: formatDayAndTime(requestedAt) })}
      action={{
        label: t('safety.waterCheck.action'),
        isPending: dismissRequest.isPending,
        isDisabled: !isOnline,
        onPress: () => dismissRequest.mutate(undefined, { onError: showErrorToast }),
      }}
    />
  );
}

/** Once the home has devices, only safety devices are offered here; the Devices tab offers all. */
export function SetupNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const candidates = useSetupCandidates();
  const isHomeEmpty = useHomeSnapshot(({ devices }) => devices.length === 0);
  if (!candidates.some(({ type }) => isHomeEmpty || isSafetyType(type))) return null;
  return (
    <Notice
      icon="sparkles"
      title={t('devices.tab.candidates', { count: candidates.length })}
      action={{ label: t('devices.tab.setUp'), onPress: () => navigation.navigate('DeviceSetup') }}
    />
  );
}

function GapNotice({ gap }: { gap: Check }) {
  const { t } = useTranslation();
  const fixAction = useFixAction(gap);
  return (
    <Notice
      tone="warning"
      icon={CHECK_ICONS[gap.code]}
      title={t(`protection.checks.${gap.code}.failed`)}
      message={fixAction ? t(`protection.checks.${gap.code}.advice`) : t('protection.adminOnly')}
      action={fixAction}
    />
  );
}

export function GapNotices({ gaps, codes }: { gaps: Check[]; codes: Check['code'][] }) {
  return gaps
    .filter(({ code }) => codes.includes(code))
    .map((gap) => <GapNotice key={gap.code} gap={gap} />);
}
