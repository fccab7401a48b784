import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { FROST_THRESHOLD_C } from '@/api/constants';
import { useAlarmDetail } from '@/api/resources/alarms';
import type { Alarm, Delivery } from '@/api/schema';
import { useDevice, useHomeSnapshot, useIsHomeLive } from '@/api/snapshot';
import { AppText, Notice, QueryView, Screen } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import type { ScreenProps } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { isDeviceNetworkReachable } from '../safety/safetyStatus';
import { AlarmActions, SecondaryAlarmActions } from './AlarmActions';
import { AlarmHint, AlarmLayout } from './AlarmLayout';
import { ALARM_PRESENTATIONS, getAlarmSubtype, getAlarmTitle, isUrgentAlarm } from './alarmTypes';
import { selectCurrentDeliveries } from './deliveryEntries';
import { EscalationCountdown } from './EscalationCountdown';
import { OtherAlarmLinks } from './OtherAlarmLinks';
import { RemovalOffer } from './RemovalOffer';
import { ReopenOffer } from './ReopenOffer';
import { Timeline } from './Timeline';
import { listTimelineEntries } from './timelineEntries';

const RESOLVED_PRESENTATION = { icon: 'checkmark', gradient: 'primary' } as const;

interface Props {
  alarm: Alarm;
  deliveries: Delivery[];
}

function AlarmAdvice({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const subtype = getAlarmSubtype(alarm);
  // The advice for a leak depends on the shut-off, and is part of the timeline.
  if (subtype === 'leak' || (subtype === 'smoke' && alarm.clearedAt)) return null;
  return (
    <AppText weight="medium" color="onGradient" className="text-center">
      {t(`alarms.advice.${subtype}`, { frostThreshold: FROST_THRESHOLD_C })}
    </AppText>
  );
}

function AlarmTimeline({ alarm, deliveries }: Props) {
  const formatters = useFormatters();
  const isLive = useIsHomeLive();
  const isReachable = useHomeSnapshot(isDeviceNetworkReachable);
  const isDeviceOnline = useDevice(alarm.deviceId)?.online ?? false;
  const isCauseObservable = isLive && (alarm.type === 'offline' || (isReachable && isDeviceOnline));
  return (
    <Timeline
      entries={listTimelineEntries(
        { alarm, deliveries, isCauseObservable, isDeviceNetworkReachable: isReachable },
        formatters,
      )}
    />
  );
}

function OpenAlarmDetails({ alarm, deliveries }: Props) {
  const { t } = useTranslation();
  const isLive = useIsHomeLive();
  const device = useDevice(alarm.deviceId);
  return (
    <>
      <AlarmAdvice alarm={alarm} />
      {isLive && alarm.escalatesAt !== null && (
        <EscalationCountdown escalatesAt={alarm.escalatesAt} deliveries={deliveries} />
      )}
      <AlarmTimeline alarm={alarm} deliveries={deliveries} />
      {!isUrgentAlarm(alarm) && <AlarmHint text={t(`alarms.causes.${alarm.type}.hint`)} />}
      {device && <HubNotice />}
      {device && <RemovalOffer alarm={alarm} device={device} />}
    </>
  );
}

function AlarmView({ alarm, deliveries, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isResolved = alarm.state === 'resolved';
  const { icon, gradient } = isResolved ? RESOLVED_PRESENTATION : ALARM_PRESENTATIONS[alarm.type];
  const title = getAlarmTitle(alarm);
  const subtitle = joinDetails(
    alarm.deviceName,
    alarm.roomName,
    formatTimestamp(alarm.triggeredAt),
  );
  const shutoffText = alarm.shutoff && t(`alarms.shutoff.${alarm.shutoff.status}`);
  useAnnouncement(joinDetails(title, t(`alarms.states.${alarm.state}`), shutoffText, subtitle), {
    includesInitialMessage: true,
  });

  return (
    <AlarmLayout
      tone={gradient}
      icon={icon}
      isPulsing={isUrgentAlarm(alarm) && !isResolved && !alarm.acknowledgedAt}
      title={title}
      subtitle={subtitle}
      badgeLabel={isResolved ? t('alarms.states.resolved') : undefined}
      actions={<AlarmActions alarm={alarm} />}
      secondaryActions={<SecondaryAlarmActions alarm={alarm} />}
    >
      {isResolved && alarm.type === 'leak' && <ReopenOffer />}
      {isResolved ? (
        <AlarmTimeline alarm={alarm} deliveries={deliveries} />
      ) : (
        <OpenAlarmDetails alarm={alarm} deliveries={deliveries} />
      )}
      {children}
      <OtherAlarmLinks alarmId={alarm.id} />
    </AlarmLayout>
  );
}

export function AlarmScreen({ route }: ScreenProps<'Alarm'>) {
  const { t } = useTranslation();
  const { alarmId } = route.params;
  const isOnline = useIsOnline();
  const detailQuery = useAlarmDetail(alarmId);
  // The snapshot has every open alarm, so those are shown without waiting for a request.
  const openAlarm = useHomeSnapshot(({ openAlarms }) =>
    openAlarms.find(({ id }) => id === alarmId),
  );
  const alarm = openAlarm ?? detailQuery.data;

  if (!alarm) {
    return (
      <Screen title={t('alarms.screenTitle')}>
        <QueryView query={detailQuery} skeletonHeights={[180, 160]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const deliveries = selectCurrentDeliveries(alarm, detailQuery.data?.deliveries ?? []);
  return (
    <AlarmView key={alarmId} alarm={alarm} deliveries={deliveries}>
      {isOnline && detailQuery.isError && (
        <Notice
          tone="neutral"
          message={t('alarms.deliveries.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => detailQuery.refetch() }}
        />
      )}
    </AlarmView>
  );
}
