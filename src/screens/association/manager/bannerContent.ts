import type { ForwardedAlarm } from '@/api/schema';
import { i18n } from '@/i18n';
import type { GradientTone } from '@/theme/colors';
import { joinDetails } from '@/utils/text';
import type { Formatters } from '@/utils/useFormatters';
import type { ManagedAssociation } from '../AssociationProvider';
import { countUnits, sortUnitsBySeverity } from '../units/unitStatus';

interface BannerContent {
  tone: GradientTone;
  title: string;
  lines: (string | false | undefined)[];
}

/** The units decide the status. `alarms` only adds room and time, because it may lack older pages. */
export function getBannerContent(
  { units, isLive, updatedAt }: ManagedAssociation,
  alarms: ForwardedAlarm[],
  { formatTimestamp }: Formatters,
): BannerContent {
  const okCount = countUnits(units, 'ok');
  const summary = isLive
    ? i18n.t('association.banner.okCount', { okCount, count: units.length })
    : i18n.t('association.banner.outdated', { time: formatTimestamp(updatedAt) });
  const [worstUnit] = sortUnitsBySeverity(units);

  if (worstUnit?.alarmType) {
    const { name, alarmType } = worstUnit;
    const alarm = alarms.find(
      ({ unitName, type, isOver }) => unitName === name && type === alarmType && !isOver,
    );
    const otherCount = countUnits(units, 'alarm') - 1;
    return {
      tone: 'danger',
      title: i18n.t(`association.alarmTitles.${alarmType}`, { name }),
      lines: [
        alarm && joinDetails(alarm.roomName, formatTimestamp(alarm.raisedAt)),
        otherCount > 0 && i18n.t('association.banner.otherAlarms', { count: otherCount }),
        summary,
      ],
    };
  }
  if (!isLive) return { tone: 'neutral', title: i18n.t('homes.status.unknown'), lines: [summary] };

  const offlineCount = units.length - okCount;
  const lines = [
    summary,
    offlineCount > 0 && i18n.t('association.banner.offlineCount', { count: offlineCount }),
  ];
  if (okCount === 0)
    return { tone: 'warning', title: i18n.t('association.banner.allOffline'), lines };
  return { tone: 'primary', title: i18n.t('homes.status.noAlarms'), lines };
}
