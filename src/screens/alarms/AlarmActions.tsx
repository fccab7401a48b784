import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useAcknowledgeAlarm } from '@/api/resources/alarms';
import type { Alarm } from '@/api/schema';
import { Button, showErrorToast } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { MotionButton } from '../safety/MotionButton';
import { AlarmHint } from './AlarmLayout';
import { isUrgentAlarm } from './alarmTypes';
import { CallContactButton, CallFireServiceButton } from './CallButtons';
import { ResolveButton } from './ResolveButton';
import { useAlarmRequest } from './useAlarmRequest';
import { useSilence } from './useSilence';

interface Props {
  alarm: Alarm;
}

/** Needs only the server, so it stays enabled while the hub is offline. */
function AcknowledgeButton({ alarm }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const awaitRequest = useAlarmRequest();
  const { mutateAsync: acknowledgeAlarm, isPending } = useAcknowledgeAlarm();
  const { id: alarmId, triggerId } = alarm;
  return (
    <Button
      label={t('alarms.acknowledge')}
      variant={isUrgentAlarm(alarm) ? 'alarm' : 'white'}
      isLarge
      isPending={isPending}
      isDisabled={!isOnline}
      onPress={() => awaitRequest(acknowledgeAlarm({ alarmId, triggerId })).catch(showErrorToast)}
    />
  );
}

function SilenceButton({ alarm }: Props) {
  const { silenceAction } = useSilence([alarm]);
  return <Button {...silenceAction} icon="volume-mute" variant="alarmOutline" className="flex-1" />;
}

export function DoneButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Button label={t('common.done')} variant="white" isLarge onPress={navigation.goBack} />;
}

export function AlarmActions({ alarm }: Props) {
  if (alarm.resolvedAt) return <DoneButton />;
  if (!isUrgentAlarm(alarm))
    return alarm.acknowledgedAt ? <DoneButton /> : <AcknowledgeButton alarm={alarm} />;
  return (
    <>
      {!alarm.acknowledgedAt && <AcknowledgeButton alarm={alarm} />}
      <View className="flex-row gap-2.5">
        {alarm.type === 'motion' ? (
          <MotionButton variant="alarmOutline" className="flex-1" />
        ) : (
          <SilenceButton alarm={alarm} />
        )}
        <ResolveButton alarm={alarm} />
      </View>
      {alarm.type === 'smoke' && (
        <CallFireServiceButton variant={alarm.clearedAt ? 'alarmOutline' : 'alarm'} />
      )}
    </>
  );
}

export function SecondaryAlarmActions({ alarm }: Props) {
  const { t } = useTranslation();
  if (alarm.resolvedAt || !isUrgentAlarm(alarm)) return null;
  return (
    <>
      <CallContactButton />
      {!alarm.clearedAt && <AlarmHint text={t(`alarms.causes.${alarm.type}.hint`)} />}
    </>
  );
}
