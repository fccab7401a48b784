import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanControl, type DeviceOfType } from '@/api/snapshot';
import { useDeviceCommand } from '@/api/useDeviceCommand';
import { Button } from '@/components';
import { UnlockSheet } from './UnlockSheet';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant'> {
  lock: DeviceOfType<'lock'>;
  /** By default, the command that changes the reported state. */
  command?: 'lockDoor' | 'unlockDoor';
}

export function LockButton({
  lock,
  command = lock.state.locked === false || lock.state.jammed ? 'lockDoor' : 'unlockDoor',
  variant,
}: Props) {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const { sendCommand, isPending } = useDeviceCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceId = lock.id;

  return (
    <>
      <Button
        label={t(`devices.lock.${command}`)}
        variant={variant}
        isPending={isPending}
        isDisabled={!canControl}
        onPress={() =>
          command === 'lockDoor' ? sendCommand({ deviceId, command }) : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <UnlockSheet
          lockName={lock.name}
          onAuthenticated={(value) => sendCommand({ deviceId, command: 'unlockDoor', value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
