import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, CardRow, ChipGroup, EmptyState } from '@/components';
import { getDeviceIcon, listAutomationCommands } from '@/devices/deviceTypes';
import { listRoomOptions, useHomeInventory, type InventoryDevice } from './homeInventory';

const MAX_UNFILTERED_DEVICES = 8;

export function DevicePicker({ onSelect }: { onSelect: (device: InventoryDevice) => void }) {
  const { t } = useTranslation();
  const inventory = useHomeInventory();
  const [roomFilter, setRoomFilter] = useState<string | null>(null);
  const devices = inventory.devices.filter((device) => listAutomationCommands(device).length > 0);
  const visibleDevices = devices.filter(({ roomId }) => !roomFilter || roomId === roomFilter);
  const roomOptions = listRoomOptions(inventory, devices);

  if (devices.length === 0) {
    return (
      <EmptyState
        icon="bulb"
        title={t('automations.noDevices')}
        message={t('automations.noDevicesHint')}
      />
    );
  }
  return (
    <>
      {devices.length > MAX_UNFILTERED_DEVICES && (
        <ChipGroup
          label={t('automations.fields.room')}
          options={[{ value: null, label: t('automations.allRooms') }, ...roomOptions]}
          value={roomFilter}
          onChange={setRoomFilter}
          isScrollable
        />
      )}
      <CardList>
        {visibleDevices.map((device) => (
          <CardRow
            key={device.id}
            icon={getDeviceIcon(device.type)}
            title={device.name}
            subtitle={device.roomName}
            onPress={() => onSelect(device)}
          />
        ))}
      </CardList>
    </>
  );
}
