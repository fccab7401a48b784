import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { FROST_THRESHOLD_C } from '@/api/constants';
import { useDeleteRoom, useFetchRoomRemovalImpact, useUpdateRoom } from '@/api/resources/rooms';
import type { Room } from '@/api/schema';
import { useHomeSnapshot, useIsAdmin } from '@/api/snapshot';
import { AppText, CardList, CardRow, Icon, IconButton, showErrorToast, Switch } from '@/components';
import { NameSheet } from '@/devices/NameSheet';
import { confirmRemoval } from '@/devices/removalImpact';

function RoomButtons({ room: { id: roomId, name } }: { room: Room }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateRoom = useUpdateRoom();
  const fetchImpact = useFetchRoomRemovalImpact();
  const deleteRoom = useDeleteRoom();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmAndDelete() {
    const isConfirmed = await confirmRemoval(await fetchImpact.mutateAsync(roomId), {
      title: t('rooms.deleteTitle', { name }),
      message: t('rooms.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deleteRoom.mutateAsync(roomId);
  }

  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon="create-outline"
        label={t('rooms.rename', { name })}
        isDisabled={!isOnline}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('rooms.delete', { name })}
        isPending={fetchImpact.isPending || deleteRoom.isPending}
        isDisabled={!isOnline}
        onPress={() => confirmAndDelete().catch(showErrorToast)}
      />
      {isRenaming && (
        <NameSheet
          title={t('devices.detail.rename')}
          label={t('rooms.name')}
          submitLabel={t('common.save')}
          initialName={name}
          saveName={(newName) => updateRoom.mutateAsync({ roomId, name: newName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

function FrostWarningRow({ room }: { room: Room }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const updateRoom = useUpdateRoom();
  const isMeasured = useHomeSnapshot(({ devices }) =>
    devices.some(({ roomId, roomTempC }) => roomId === room.id && roomTempC !== null),
  );

  return (
    <View className="flex-row items-center gap-3 py-2">
      <Icon name="snow" color={isMeasured ? 'primary' : 'textMuted'} />
      <View className="flex-1">
        <AppText>{t('rooms.frostWarning')}</AppText>
        <AppText variant="caption">
          {isMeasured
            ? t('rooms.frostThreshold', { threshold: FROST_THRESHOLD_C })
            : t('rooms.noThermometer')}
        </AppText>
      </View>
      <Switch
        label={t('rooms.frostWarningLabel', { name: room.name })}
        value={room.isFrostWarningEnabled}
        isPending={updateRoom.isPending}
        isDisabled={!isOnline || !isAdmin}
        onChange={(isFrostWarningEnabled) =>
          updateRoom.mutate({ roomId: room.id, isFrostWarningEnabled }, { onError: showErrorToast })
        }
      />
    </View>
  );
}

export function RoomCard({ room }: { room: Room }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const count = useHomeSnapshot(
    ({ devices }) => devices.filter(({ roomId }) => roomId === room.id).length,
  );
  return (
    <View className="pb-3">
      <CardList>
        <CardRow
          title={room.name}
          subtitle={t('rooms.deviceCount', { count })}
          trailing={isAdmin && <RoomButtons room={room} />}
        />
        <FrostWarningRow room={room} />
      </CardList>
    </View>
  );
}
