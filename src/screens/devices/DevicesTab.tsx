import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanControl, useHomeSnapshot, useIsAdmin } from '@/api/snapshot';
import { EmptyState, ListScreen, Notice, SectionHeader } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { useSetupCandidates } from '@/devices/useSetupCandidates';
import { useAppNavigation } from '@/navigation/stack';
import { COLUMN_COUNT, listDeviceRows, type DeviceListRow } from './deviceRows';
import { DeviceTile } from './DeviceTile';

function ListRow({ row }: { row: DeviceListRow }) {
  const { t } = useTranslation();
  if ('roomName' in row) {
    return <SectionHeader title={row.roomName ?? t('devices.tab.noRoom')} className="pb-3" />;
  }
  return (
    <View className="flex-row gap-3 pb-3">
      {row.deviceIds.map((deviceId) => (
        <View key={deviceId} className="flex-1">
          <DeviceTile deviceId={deviceId} />
        </View>
      ))}
      {row.deviceIds.length < COLUMN_COUNT && <View className="flex-1" />}
    </View>
  );
}

function CandidateNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useSetupCandidates().length;
  if (count === 0) return null;
  return (
    <Notice
      icon="sparkles"
      message={t('devices.tab.candidates', { count })}
      action={{ label: t('devices.tab.setUp'), onPress: () => navigation.navigate('DeviceSetup') }}
    />
  );
}

export function DevicesTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const rows = useHomeSnapshot(listDeviceRows);
  const pairAction = {
    label: t('devices.tab.pair'),
    isDisabled: !useCanControl(),
    onPress: () => navigation.navigate('PairDevice'),
  };

  return (
    <ListScreen
      isRefreshable
      items={rows}
      getKey={({ key }) => key}
      renderItem={(row) => <ListRow row={row} />}
      listHeader={
        <>
          <HubNotice />
          <CandidateNotice />
        </>
      }
      emptyState={
        <EmptyState
          icon="hardware-chip"
          title={t('devices.tab.empty')}
          message={t(isAdmin ? 'devices.tab.emptyAdmin' : 'devices.tab.emptyMember')}
          action={isAdmin ? { ...pairAction, label: t('devices.tab.pairFirst') } : undefined}
        />
      }
      floatingAction={isAdmin ? { ...pairAction, icon: 'add' } : undefined}
    />
  );
}
