import { useTranslation } from 'react-i18next';
import { useHomeSnapshot, useIsHomeLive } from '@/api/snapshot';
import { Button, CardList, CardRow, StatusBanner } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { AlarmRow } from '../alarms/AlarmRow';
import { sortAlarms } from '../alarms/alarmTypes';
import { useSilence } from '../alarms/useSilence';
import { describeSafetyStatus } from './bannerContent';
import { getSafetyStatus, isDeviceNetworkReachable, type SafetyStatus } from './safetyStatus';

function SafetyBanner({ status, gapCount }: { status: SafetyStatus; gapCount: number }) {
  const navigation = useAppNavigation();
  const context = { gapCount, isDeviceNetworkReachable: useHomeSnapshot(isDeviceNetworkReachable) };
  const content = describeSafetyStatus(status, context, useFormatters());
  useAnnouncement(content.title);

  function openDetails() {
    if (status.kind === 'alarm') navigation.navigate('Alarm', { alarmId: status.alarm.id });
    else if (status.kind === 'buildingAlarm') navigation.navigate('BuildingAlarm');
    else navigation.navigate('ProtectionCheck');
  }

  return <StatusBanner {...content} onPress={openDetails} />;
}

/** The banner, Silence alarm, and every open alarm that the banner does not show. */
export function SafetyOverview({ gapCount }: { gapCount: number }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useAppNavigation();
  const isLive = useIsHomeLive();
  const { status, alarms, buildingAlarm } = useHomeSnapshot((snapshot) => ({
    status: getSafetyStatus(snapshot, isLive),
    alarms: sortAlarms(snapshot.openAlarms),
    buildingAlarm: snapshot.buildingAlarm,
  }));
  const { isSounding, silenceAction } = useSilence(alarms, buildingAlarm);
  const otherAlarms = status.kind === 'alarm' ? alarms.slice(1) : alarms;
  const otherBuildingAlarm = status.kind === 'buildingAlarm' ? null : buildingAlarm;

  return (
    <>
      <SafetyBanner status={status} gapCount={gapCount} />
      {isSounding && (
        <Button
          {...silenceAction}
          label={t('safety.silenceAlarm')}
          icon="volume-mute"
          variant="danger"
        />
      )}
      {(otherAlarms.length > 0 || otherBuildingAlarm) && (
        <CardList>
          {otherBuildingAlarm && (
            <CardRow
              icon="business"
              tone="danger"
              title={t('alarms.building.title')}
              subtitle={formatTimestamp(otherBuildingAlarm.raisedAt)}
              onPress={() => navigation.navigate('BuildingAlarm')}
            />
          )}
          {otherAlarms.map((alarm) => (
            <AlarmRow key={alarm.id} alarm={alarm} timeText={formatTimestamp(alarm.triggeredAt)} />
          ))}
        </CardList>
      )}
    </>
  );
}
