import { useTranslation } from 'react-i18next';
import { useIsAdmin, useRooms } from '@/api/snapshot';
import { AdminOnlyNotice, EmptyState, ListScreen } from '@/components';
import { NewRoomButton } from './NewRoomButton';
import { RoomCard } from './RoomCard';

export function RoomsScreen() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const rooms = useRooms();
  return (
    <ListScreen
      title={t('rooms.title')}
      isRefreshable
      items={rooms}
      getKey={({ id }) => id}
      renderItem={(room) => <RoomCard room={room} />}
      listHeader={!isAdmin && <AdminOnlyNotice />}
      emptyState={
        <EmptyState icon="bed" title={t('rooms.empty')} message={t('rooms.emptyMessage')} />
      }
      footer={isAdmin && <NewRoomButton />}
    />
  );
}
