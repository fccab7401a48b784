import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import type { Alarm, Device } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { AppText, Button } from '@/components';
import { useRemoveDevice } from '@/devices/useRemoveDevice';
import { useCurrentTime } from '@/utils/serverClock';
import { AlarmPanel } from './AlarmLayout';
import { isAudibleAlarm } from './alarmTypes';

const STUCK_SENSOR_THRESHOLD_MS = 10 * 60_000;

interface Props {
  alarm: Alarm;
  device: Device;
}

function findRemovalReason({ alarm, device }: Props, currentTime: Date) {
  if (alarm.clearedAt) return null;
  if (alarm.type === 'offline' || !device.online) return 'unresponsive';
  // Measured from `raisedAt`, because a stuck sensor keeps producing new triggers.
  const openDurationMs = currentTime.getTime() - Date.parse(alarm.raisedAt);
  return isAudibleAlarm(alarm) && openDurationMs >= STUCK_SENSOR_THRESHOLD_MS ? 'stuck' : null;
}

/** An alarm whose device never reports a clear can be ended only by removing that device. */
export function RemovalOffer({ alarm, device }: Props) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const { removeDevice, isRemoving } = useRemoveDevice();
  const reason = findRemovalReason({ alarm, device }, useCurrentTime());
  if (!reason) return null;
  return (
    <AlarmPanel>
      <AppText variant="secondary" color="onGradient">
        {t(`alarms.removal.${reason}`)}
      </AppText>
      {isAdmin ? (
        <Button
          label={t('alarms.removal.action')}
          icon="trash-outline"
          variant="alarmOutline"
          isPending={isRemoving}
          isDisabled={!isOnline}
          onPress={() => removeDevice(device)}
        />
      ) : (
        <AppText variant="secondary" weight="semibold" color="onGradient">
          {t('alarms.removal.adminOnly')}
        </AppText>
      )}
    </AlarmPanel>
  );
}
