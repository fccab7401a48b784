import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Device } from '@/api/schema';
import { useCanControl, useDevice } from '@/api/snapshot';
import { AnnouncedText, AppText, IconTile, Screen } from '@/components';
import { getDeviceTypeLabel, getPresentation, summarizeDevice } from '@/devices/deviceTypes';
import { RemovedDeviceScreen } from '@/devices/RemovedDeviceScreen';
import { isLoadType } from '@/devices/typeGuards';
import { MovingValveIcon } from '@/devices/valve/MovingValveIcon';
import type { ScreenProps } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { DeviceMenu } from './DeviceMenu';
import { DeviceNotices } from './DeviceNotices';
import { DeviceStats } from './DeviceStats';
import { EnergyRuleCard } from './EnergyRuleCard';

function DeviceHeadline({ device }: { device: Device }) {
  const { t } = useTranslation();
  const isCurrent = useCanControl() && device.online;
  const { icon, text, tone, isActive } = summarizeDevice(device, useFormatters());
  const isMoving = isCurrent && device.type === 'valve' && device.state.position === 'moving';
  return (
    <View className="items-center py-3">
      {isMoving ? (
        <MovingValveIcon size="huge" />
      ) : (
        <IconTile icon={icon} size="huge" tone={tone} isFilled={isActive} />
      )}
      <AnnouncedText
        variant="banner"
        color={tone === 'danger' ? 'danger' : 'text'}
        className="mt-3 text-center"
      >
        {text}
      </AnnouncedText>
      {!isCurrent && <AppText variant="secondary">{t('devices.detail.lastReported')}</AppText>}
    </View>
  );
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>) {
  const device = useDevice(route.params.deviceId);
  if (!device) return <RemovedDeviceScreen />;
  const { Panel, isSummaryInPanel } = getPresentation(device.type);

  return (
    <Screen key={device.id} title={device.name} isRefreshable>
      <DeviceNotices device={device} />
      {!isSummaryInPanel && <DeviceHeadline device={device} />}
      <Panel device={device} />
      <DeviceStats device={device} />
      {isLoadType(device.type) && <EnergyRuleCard deviceId={device.id} />}
      <DeviceMenu device={device} />
      <AppText variant="caption" className="text-center">
        {joinDetails(getDeviceTypeLabel(device.type), device.vendor, device.model)}
      </AppText>
    </Screen>
  );
}
