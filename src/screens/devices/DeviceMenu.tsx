import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useUpdateDevice } from '@/api/resources/devices';
import type { Device } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { MenuRow, OptionSheet, showErrorToast } from '@/components';
import { NameSheet } from '@/devices/NameSheet';
import { useRemoveDevice } from '@/devices/useRemoveDevice';
import { useAppNavigation } from '@/navigation/stack';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { NewRoomButton } from '../rooms/NewRoomButton';
import { useRoomOptions } from '../rooms/useRoomOptions';

interface Props {
  device: Device;
}

function RenameRow({ device }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateDevice = useUpdateDevice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="create-outline"
        label={t('devices.detail.rename')}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NameSheet
          title={t('devices.detail.rename')}
          label={t('devices.detail.name')}
          submitLabel={t('common.save')}
          initialName={device.name}
          saveName={(name) => updateDevice.mutateAsync({ deviceId: device.id, name })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function MoveRoomRow({ device }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const roomOptions = useRoomOptions();
  const updateDevice = useUpdateDevice();
  const [isOpen, setIsOpen] = useState(false);

  function moveDevice(roomId: string | null) {
    setIsOpen(false);
    updateDevice.mutate({ deviceId: device.id, roomId }, { onError: showErrorToast });
  }

  return (
    <>
      <MenuRow
        icon="swap-horizontal"
        label={t('devices.detail.moveRoom')}
        isPending={updateDevice.isPending}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('devices.detail.moveRoom')}
          options={roomOptions}
          value={device.roomId}
          onSelect={moveDevice}
          onClose={() => setIsOpen(false)}
        >
          <NewRoomButton onCreated={moveDevice} />
        </OptionSheet>
      )}
    </>
  );
}

function RemoveRow({ device }: Props) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const { removeDevice, isRemoving } = useRemoveDevice();

  async function removeAndLeave() {
    if (await removeDevice(device)) closeScreen();
  }

  return (
    <MenuRow
      icon="trash-outline"
      label={t('common.remove')}
      isDestructive
      isPending={isRemoving}
      isDisabled={!isOnline}
      onPress={removeAndLeave}
    />
  );
}

export function DeviceMenu({ device }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  return (
    <View>
      <MenuRow
        icon="time-outline"
        label={t('devices.detail.history')}
        onPress={() => navigation.navigate('History', { deviceId: device.id })}
      />
      {isAdmin && (
        <>
          <RenameRow device={device} />
          <MoveRoomRow device={device} />
          <RemoveRow device={device} />
        </>
      )}
    </View>
  );
}
