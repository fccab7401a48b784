import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useSilenceAlarm, useSilenceBuildingAlarm } from '@/api/resources/alarms';
import type { Alarm, BuildingAlarm } from '@/api/schema';
import { useCanControl } from '@/api/snapshot';
import { showErrorToast, showToast, type Action } from '@/components';
import { isAudibleAlarm } from './alarmTypes';
import { useAlarmRequest } from './useAlarmRequest';

/** The button props that silence whichever of `alarms` and `buildingAlarm` are sounding. */
export function useSilence(alarms: Alarm[], buildingAlarm: BuildingAlarm | null = null) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canControl = useCanControl();
  const awaitRequest = useAlarmRequest();
  const alarmMutation = useSilenceAlarm();
  const buildingMutation = useSilenceBuildingAlarm();

  const soundingAlarms = alarms.filter((alarm) => isAudibleAlarm(alarm) && !alarm.silencedAt);
  const isSounding = soundingAlarms.length > 0 || buildingAlarm?.isSounding === true;
  // The server can stop the neighbours' sirens without this home's hub.
  const isRelayed = soundingAlarms.some(({ type, forwarded }) => type === 'smoke' && forwarded);

  async function silenceAlarm({ id: alarmId, triggerId }: Alarm) {
    const { silencedAt } = await alarmMutation.mutateAsync({ alarmId, triggerId });
    if (!silencedAt) showToast(t('alarms.silencedNeighboursOnly'), 'warning');
  }

  function silenceAlarms() {
    const requests: Promise<unknown>[] = soundingAlarms.map(silenceAlarm);
    if (buildingAlarm?.isSounding) {
      requests.push(buildingMutation.mutateAsync({ buildingAlarmId: buildingAlarm.id }));
    }
    awaitRequest(Promise.all(requests)).catch(showErrorToast);
  }

  const silenceAction: Action = {
    label: t(isSounding ? 'alarms.silence' : 'alarms.states.silenced'),
    onPress: silenceAlarms,
    isPending: alarmMutation.isPending || buildingMutation.isPending,
    isDisabled: !isSounding || !(isRelayed ? isOnline : canControl),
  };
  return { isSounding, silenceAction };
}
