import type { ComponentProps } from 'react';
import type { Alarm } from '@/api/schema';
import type { StatusBanner } from '@/components';
import { i18n } from '@/i18n';
import { formatNameList } from '@/utils/nameList';
import { joinDetails } from '@/utils/text';
import type { Formatters } from '@/utils/useFormatters';
import {
  ALARM_PRESENTATIONS,
  getAlarmTitle,
  getShutoffStatus,
  isUrgentAlarm,
  needsManualShutoff,
} from '../alarms/alarmTypes';
import type { SafetyStatus } from './safetyStatus';

type BannerContent = ComponentProps<typeof StatusBanner>;
type StatusOfKind<Kind> = Extract<SafetyStatus, { kind: Kind }>;

interface BannerContext {
  /** The number of failed protection checks. */
  gapCount: number;
  isDeviceNetworkReachable: boolean;
}

function describeShutoff(
  { shutoff }: Alarm,
  isDeviceNetworkReachable: boolean,
  { getDayOffset, formatTime }: Formatters,
) {
  if (!shutoff) return null;
  const { at } = shutoff;
  const status = getShutoffStatus(shutoff.status, isDeviceNetworkReachable);
  if (status === 'closed' && getDayOffset(at) === 0) {
    return i18n.t('safety.banner.shutOffAt', { time: formatTime(at) });
  }
  const text = i18n.t(`alarms.shutoff.${status}`);
  return needsManualShutoff(status) ? `${text}. ${i18n.t('alarms.shutoff.closeByHand')}` : text;
}

function describeAlarm(
  alarm: Alarm,
  isDeviceNetworkReachable: boolean,
  formatters: Formatters,
): BannerContent {
  return {
    tone: isUrgentAlarm(alarm) ? 'danger' : 'warning',
    icon: ALARM_PRESENTATIONS[alarm.type].icon,
    title: getAlarmTitle(alarm),
    lines: [
      joinDetails(alarm.deviceName, alarm.roomName, formatters.formatTimestamp(alarm.triggeredAt)),
      describeShutoff(alarm, isDeviceNetworkReachable, formatters),
      i18n.t('safety.banner.openAlarm'),
    ],
  };
}

function describeBuildingAlarm(
  { buildingAlarm }: StatusOfKind<'buildingAlarm'>,
  { formatTimestamp }: Formatters,
): BannerContent {
  return {
    tone: 'danger',
    icon: 'business',
    title: i18n.t('alarms.building.title'),
    lines: [
      joinDetails(buildingAlarm.associationName, formatTimestamp(buildingAlarm.raisedAt)),
      i18n.t('safety.banner.openAlarm'),
    ],
  };
}

function describeCachedHome(
  { serverTime, hasShutoff }: StatusOfKind<'cached'>,
  { getDayOffset, formatTimestamp }: Formatters,
): BannerContent {
  const isToday = getDayOffset(serverTime) === 0;
  return {
    tone: 'neutral',
    icon: 'shield-half',
    title: i18n.t(`safety.banner.${isToday ? 'cached' : 'cachedEarlier'}`, {
      time: formatTimestamp(serverTime),
    }),
    lines: [i18n.t(`safety.banner.${hasShutoff ? 'worksOffline' : 'mayHaveChanged'}`)],
  };
}

function describeSafeHome({ deviceCount }: StatusOfKind<'safe'>, gapCount: number): BannerContent {
  const gapText = gapCount > 0 && i18n.t('protection.gapCount', { count: gapCount });
  return {
    icon: 'shield-checkmark',
    title: i18n.t('safety.banner.safe'),
    lines: [
      i18n.t('safety.banner.reporting', { count: deviceCount }),
      joinDetails(i18n.t('safety.banner.hubOnline'), gapText),
    ],
  };
}

function createWarning(title: string, ...lines: BannerContent['lines']): BannerContent {
  return { tone: 'warning', icon: 'shield-half', title, lines };
}

export function describeSafetyStatus(
  status: SafetyStatus,
  { gapCount, isDeviceNetworkReachable }: BannerContext,
  formatters: Formatters,
): BannerContent {
  switch (status.kind) {
    case 'alarm':
      return describeAlarm(status.alarm, isDeviceNetworkReachable, formatters);
    case 'buildingAlarm':
      return describeBuildingAlarm(status, formatters);
    case 'cached':
      return describeCachedHome(status, formatters);
    case 'safe':
      return describeSafeHome(status, gapCount);
    case 'hubOffline':
      return createWarning(
        i18n.t('safety.banner.hubOffline.title'),
        i18n.t('safety.banner.hubOffline.message'),
        status.lastSeen &&
          i18n.t('safety.banner.lastSeen', { time: formatters.formatDayAndTime(status.lastSeen) }),
      );
    case 'noHub':
    case 'networkOffline':
    case 'noDevices':
      return createWarning(
        i18n.t(`safety.banner.${status.kind}.title`),
        i18n.t(`safety.banner.${status.kind}.message`),
      );
    case 'unresponsive':
    case 'abnormal':
    case 'unknown':
      return createWarning(
        i18n.t(`safety.banner.${status.kind}`, { count: status.deviceNames.length }),
        formatNameList(status.deviceNames),
        i18n.t(`safety.banner.${status.kind === 'unknown' ? 'testDevice' : 'openCheck'}`),
      );
  }
}
