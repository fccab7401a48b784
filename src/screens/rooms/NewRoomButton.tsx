import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useCreateRoom } from '@/api/resources/rooms';
import { useRooms } from '@/api/snapshot';
import { Button } from '@/components';
import { NameSheet } from '@/devices/NameSheet';

export function NewRoomButton({ onCreated }: { onCreated?: (roomId: string) => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createRoom = useCreateRoom();
  const [isOpen, setIsOpen] = useState(false);
  const usedNames = useRooms().map(({ name }) => name.toLowerCase());
  const suggestions = Object.values(t('rooms.suggestions', { returnObjects: true }));

  async function addRoom(name: string) {
    const room = await createRoom.mutateAsync({ name });
    onCreated?.(room.id);
  }

  return (
    <>
      <Button
        label={t('rooms.new')}
        icon="add"
        variant="outline"
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NameSheet
          title={t('rooms.new')}
          label={t('rooms.name')}
          submitLabel={t('rooms.add')}
          suggestions={suggestions.filter((name) => !usedNames.includes(name.toLowerCase()))}
          saveName={addRoom}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
