import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BuildingAlarm } from '@/api/schema';
import { useHomeSnapshot, useIsHomeLive } from '@/api/snapshot';
import { AppText, Button, Icon } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { joinDetails } from '@/utils/text';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { DoneButton } from './AlarmActions';
import { AlarmHint, AlarmLayout, AlarmPanel } from './AlarmLayout';
import { CallFireServiceButton } from './CallButtons';
import { OtherAlarmLinks } from './OtherAlarmLinks';
import { useSilence } from './useSilence';

const EVACUATION_STEPS = [
  { name: 'leave', icon: 'exit-outline' },
  { name: 'stairs', icon: 'footsteps-outline' },
  { name: 'call', icon: 'call-outline' },
] as const;

function OngoingBuildingAlarm({ buildingAlarm }: { buildingAlarm: BuildingAlarm | null }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { isSounding, silenceAction } = useSilence([], buildingAlarm);
  return (
    <AlarmLayout
      tone="danger"
      icon="business"
      isPulsing={isSounding}
      title={t('alarms.building.title')}
      subtitle={
        buildingAlarm
          ? joinDetails(buildingAlarm.associationName, formatTimestamp(buildingAlarm.raisedAt))
          : t('alarms.building.unconfirmed')
      }
      actions={
        <>
          <CallFireServiceButton variant="alarm" isLarge />
          {buildingAlarm && <Button {...silenceAction} icon="volume-mute" variant="alarmOutline" />}
        </>
      }
      secondaryActions={<AlarmHint text={t('alarms.building.silenceHint')} />}
    >
      <AlarmPanel>
        <AppText variant="label" color="onGradient">
          {t('alarms.building.detected')}
        </AppText>
        {EVACUATION_STEPS.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-3">
            <Icon name={icon} size={21} color="onGradient" />
            <AppText color="onGradient" className="flex-1">
              {t(`alarms.building.steps.${name}`)}
            </AppText>
          </View>
        ))}
      </AlarmPanel>
      <HubNotice />
      <OtherAlarmLinks />
    </AlarmLayout>
  );
}

/** The relay also ends on a timeout, so this does not claim that the smoke has cleared. */
function EndedBuildingAlarm() {
  const { t } = useTranslation();
  return (
    <AlarmLayout
      tone="neutral"
      icon="business"
      isPulsing={false}
      title={t('alarms.building.ended')}
      actions={<DoneButton />}
    >
      <AlarmPanel>
        <AppText color="onGradient">{t('alarms.building.endedAdvice')}</AppText>
        <CallFireServiceButton variant="alarmOutline" />
      </AlarmPanel>
      <OtherAlarmLinks />
    </AlarmLayout>
  );
}

export function BuildingAlarmScreen() {
  const { t } = useTranslation();
  const buildingAlarm = useHomeSnapshot((snapshot) => snapshot.buildingAlarm);
  // A notification can open this screen over a cached snapshot that predates the alarm.
  const hasEnded = useIsHomeLive() && !buildingAlarm;
  useAnnouncement(t(`alarms.building.${hasEnded ? 'ended' : 'title'}`), {
    includesInitialMessage: true,
  });
  return hasEnded ? <EndedBuildingAlarm /> : <OngoingBuildingAlarm buildingAlarm={buildingAlarm} />;
}
