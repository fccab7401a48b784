import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HomeSnapshot } from '@/api/schema';
import { useDevicesOfType, useHomeSnapshot, type DeviceOfType } from '@/api/snapshot';
import { AppText, Card, IconTile, type IconName } from '@/components';
import { LockButton } from '@/devices/lock/LockButton';
import { useRelockCountdown } from '@/devices/lock/useRelockCountdown';
import { summarizeLock } from '@/devices/summaries';
import type { Tone } from '@/theme/colors';
import { joinDetails } from '@/utils/text';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { MotionButton } from './MotionButton';
import { isDeviceNetworkReachable } from './safetyStatus';

interface SecurityCardProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  isFilled?: boolean;
  title: string;
  statusText: string;
  /** A line across the whole card, for what does not fit beside the icon. */
  note?: string | null;
  /** Puts the text below the icon, where a device's own name has room. */
  isStacked: boolean;
}

function SecurityCard({
  title,
  statusText,
  note,
  isStacked,
  children,
  ...iconProps
}: SecurityCardProps) {
  return (
    <Card className="shrink grow basis-[40%] justify-between">
      <View accessible className="flex-row flex-wrap items-center gap-x-2.5 gap-y-2">
        <IconTile {...iconProps} />
        <View className={`shrink grow ${isStacked ? 'basis-full' : '-mr-3 basis-[88px]'}`}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary">{statusText}</AppText>
        </View>
        {!!note && (
          <AppText variant="secondary" color="text" className="basis-full">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

function DoorCard({ lock, showsName }: { lock: DeviceOfType<'lock'>; showsName: boolean }) {
  const { t } = useTranslation();
  const title = showsName ? lock.name : t('safety.door');
  const isReporting = useHomeSnapshot(isDeviceNetworkReachable) && lock.online;
  const countdown = useRelockCountdown(lock);
  const { icon = 'lock-closed', tone, text } = summarizeLock(lock.state);
  useAnnouncement(joinDetails(title, text));
  return (
    <SecurityCard
      isStacked={showsName}
      icon={icon}
      tone={isReporting ? tone : 'neutral'}
      title={title}
      statusText={isReporting ? text : t('common.unknown')}
      note={isReporting && countdown ? t('devices.lock.relockDetail', { countdown }) : null}
    >
      <LockButton lock={lock} variant="outline" />
    </SecurityCard>
  );
}

function hasReportingMotionSensor(snapshot: HomeSnapshot): boolean {
  return (
    isDeviceNetworkReachable(snapshot) &&
    snapshot.devices.some(({ type, online }) => type === 'motion' && online)
  );
}

function MotionCard({ isStacked }: Pick<SecurityCardProps, 'isStacked'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { isMotionArmed, motionSuspendedUntil } = useHomeSnapshot(({ status }) => status);
  const isReporting = useHomeSnapshot(hasReportingMotionSensor);
  const armedText = motionSuspendedUntil
    ? t('safety.motion.suspended')
    : joinDetails(t('safety.motion.armed'), !isReporting && t('safety.sensors.notReporting'));
  const statusText = isMotionArmed ? armedText : t('safety.motion.disarmed');
  useAnnouncement(joinDetails(t('safety.motion.title'), statusText));
  return (
    <SecurityCard
      isStacked={isStacked}
      icon="walk"
      tone={isReporting ? 'primary' : 'neutral'}
      isFilled={isReporting && isMotionArmed && !motionSuspendedUntil}
      title={t('safety.motion.title')}
      statusText={statusText}
      note={
        isMotionArmed && motionSuspendedUntil
          ? t('safety.motion.resumesAt', { time: formatTime(motionSuspendedUntil) })
          : null
      }
    >
      <MotionButton variant="outline" />
    </SecurityCard>
  );
}

/** One card per door lock and one for motion, two in a row. */
export function SecurityCards() {
  const locks = useDevicesOfType('lock');
  const hasMotionSensor = useHomeSnapshot(({ devices }) =>
    devices.some(({ type }) => type === 'motion'),
  );
  const hasSeveralLocks = locks.length > 1;
  if (locks.length === 0 && !hasMotionSensor) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {locks.map((lock) => (
        <DoorCard key={lock.id} lock={lock} showsName={hasSeveralLocks} />
      ))}
      {hasMotionSensor && <MotionCard isStacked={hasSeveralLocks} />}
    </View>
  );
}
