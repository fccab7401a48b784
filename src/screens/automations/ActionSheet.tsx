import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceAction } from '@/api/schema';
import { BottomSheet, Button, TextButton } from '@/components';
import { listAutomationCommands } from '@/devices/deviceTypes';
import { CommandEditor } from './CommandEditor';
import { DevicePicker } from './DevicePicker';
import { findDevice, useHomeInventory, type InventoryDevice } from './homeInventory';

interface Props {
  /** Undefined for a new action. */
  initialAction: DeviceAction | undefined;
  onConfirm: (action: DeviceAction) => void;
  onClose: () => void;
}

/** Asks for a device and then for what it should do. */
export function ActionSheet({ initialAction, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const [action, setAction] = useState(initialAction);
  const device = findDevice(useHomeInventory(), action?.deviceId);

  function selectDevice(selectedDevice: InventoryDevice) {
    const [command] = listAutomationCommands(selectedDevice);
    setAction(command && { deviceId: selectedDevice.id, ...command });
  }

  return (
    <BottomSheet title={device?.name ?? t('automations.deviceQuestion')} onClose={onClose}>
      {action && device ? (
        <>
          <CommandEditor
            device={device}
            value={action}
            onChange={(command) => setAction({ deviceId: device.id, ...command })}
          />
          <Button label={t('common.done')} onPress={() => onConfirm(action)} />
          <TextButton
            label={t('automations.changeDevice')}
            onPress={() => setAction(undefined)}
            className="-my-1"
          />
        </>
      ) : (
        <DevicePicker onSelect={selectDevice} />
      )}
    </BottomSheet>
  );
}
