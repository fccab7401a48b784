import { useTranslation } from 'react-i18next';
import type { Alarm } from '@/api/schema';
import { useAppNavigation } from '@/navigation/stack';
import { BadgeRow } from '@/components';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import {
  ALARM_PRESENTATIONS,
  getAlarmTitle,
  isUrgentAlarm,
  TONE_BY_ALARM_STATE,
} from './alarmTypes';

export function AlarmRow({ alarm, timeText }: { alarm: Alarm; timeText: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const { id, type, state, deviceName, roomName, raisedAt, clearedAt } = alarm;
  const isUrgent = isUrgentAlarm(alarm);
  const openTone = isUrgent ? 'danger' : 'warning';
  const source = isUrgent || type === 'frost' ? (roomName ?? deviceName) : deviceName;
  const duration =
    type === 'offline' && clearedAt && formatDuration(Date.parse(clearedAt) - Date.parse(raisedAt));
  return (
    <BadgeRow
      icon={ALARM_PRESENTATIONS[type].icon}
      tone={state === 'resolved' ? 'primary' : openTone}
      title={getAlarmTitle(alarm)}
      subtitle={joinDetails(source, duration, timeText)}
      badge={{ label: t(`alarms.states.${state}`), tone: TONE_BY_ALARM_STATE[state] }}
      onPress={() => navigation.navigate('Alarm', { alarmId: id })}
    />
  );
}
