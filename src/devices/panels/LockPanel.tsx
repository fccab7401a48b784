import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeviceOfType } from '@/api/snapshot';
import { Notice } from '@/components';
import { LockButton } from '../lock/LockButton';
import { useRelockCountdown } from '../lock/useRelockCountdown';

/** Offers both commands in every state, because a lock's reported state can be stale. */
export function LockPanel({ device }: { device: DeviceOfType<'lock'> }) {
  const { t } = useTranslation();
  const countdown = useRelockCountdown(device);
  const { locked, jammed } = device.state;
  return (
    <>
      {jammed && <Notice tone="danger" message={t('devices.lock.jammedHint')} />}
      {countdown !== null && (
        <Notice icon="timer" title={t('devices.lock.relockNotice', { countdown })} />
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <LockButton lock={device} command="unlockDoor" variant={locked ? 'primary' : 'outline'} />
        </View>
        <View className="flex-1">
          <LockButton lock={device} command="lockDoor" variant={locked ? 'outline' : 'primary'} />
        </View>
      </View>
    </>
  );
}
