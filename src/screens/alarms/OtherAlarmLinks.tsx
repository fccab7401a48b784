import { useTranslation } from 'react-i18next';
import { useHomeSnapshot } from '@/api/snapshot';
import { AppText, Icon, Touchable } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { AlarmPanel } from './AlarmLayout';
import { ALARM_PRESENTATIONS, getAlarmTitle, isUrgentAlarm, sortAlarms } from './alarmTypes';

/** Keeps the displayed alarm from hiding the home's other urgent alarms, such as spreading smoke. */
export function OtherAlarmLinks({ alarmId }: { alarmId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const otherAlarms = useHomeSnapshot(({ openAlarms }) =>
    sortAlarms(openAlarms.filter((alarm) => alarm.id !== alarmId && isUrgentAlarm(alarm))),
  );
  if (otherAlarms.length === 0) return null;
  return (
    <AlarmPanel>
      {otherAlarms.map((alarm) => (
        <Touchable
          key={alarm.id}
          onPress={() => navigation.navigate('Alarm', { alarmId: alarm.id })}
          className="-my-1.5 min-h-11 flex-row items-center gap-3"
        >
          <Icon name={ALARM_PRESENTATIONS[alarm.type].icon} size={21} color="onGradient" />
          <AppText
            variant="secondary"
            weight="semibold"
            color="onGradient"
            numberOfLines={2}
            className="flex-1"
          >
            {t('alarms.otherAlarm', {
              alarm: joinDetails(getAlarmTitle(alarm), alarm.roomName ?? alarm.deviceName),
            })}
          </AppText>
          <Icon name="chevron-forward" size={18} color="onGradient" />
        </Touchable>
      ))}
    </AlarmPanel>
  );
}
