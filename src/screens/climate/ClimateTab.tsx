import { useTranslation } from 'react-i18next';

import { useCanControl, useDevicesOfType, useHomeSnapshot, useIsAdmin } from '@/api/snapshot';
import { EmptyState, Screen, SectionHeader } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { VentilationPanel } from '@/devices/panels/VentilationPanel';
import { useAppNavigation } from '@/navigation/stack';

import { ClimateBanner } from './ClimateBanner';
import { listRoomClimates, type RoomClimate } from './roomClimate';
import { RoomClimateCard } from './RoomClimateCard';

function NoReadingsState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const canControl = useCanControl();
  const hasSensor = useDevicesOfType('airSensor').length > 0;
  const pairAction = {
    label: t('climate.empty.pair'),
    isDisabled: !canControl,
    onPress: () => navigation.navigate('PairDevice', { type: 'airSensor' }),
  };
  return (
    <EmptyState
      icon="leaf"
      title={t('climate.empty.title')}
      message={t(hasSensor ? 'climate.empty.awaitingReport' : 'climate.empty.noSensor')}
      action={isAdmin && !hasSensor ? pairAction : undefined}
    />
  );
}

export function ClimateTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rooms = useHomeSnapshot(listRoomClimates);
  const fans = useDevicesOfType('ventilation');

  function openDetails({ id, isRoom }: RoomClimate) {
    if (isRoom) navigation.navigate('RoomClimate', { roomId: id });
    else navigation.navigate('DeviceDetail', { deviceId: id });
  }

  return (
    <Screen isRefreshable>
      <HubNotice />
      {rooms.length > 0 && <ClimateBanner rooms={rooms} fans={fans} />}
      {fans.map((fan) => (
        <VentilationPanel key={fan.id} device={fan} title={fan.name} />
      ))}
      {rooms.length > 0 ? <SectionHeader title={t('climate.rooms')} /> : <NoReadingsState />}
      {rooms.map((room) => (
        <RoomClimateCard
          key={room.id}
          title={room.name}
          climate={room}
          onPress={() => openDetails(room)}
        />
      ))}
    </Screen>
  );
}
