import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnergyPlan } from '@/api/resources/energy';
import type { Device } from '@/api/schema';
import { useDevice, useHomeSnapshot } from '@/api/snapshot';
import { AppText, Badge, Card, IconTile } from '@/components';
import { summarizeDevice } from '@/devices/deviceTypes';
import { isLoadType } from '@/devices/typeGuards';
import { useAppNavigation } from '@/navigation/stack';
import { useCurrentTime } from '@/utils/serverClock';
import { useFormatters } from '@/utils/useFormatters';
import { isDeviceNetworkReachable } from '../safety/safetyStatus';
import { listDeviceProblems } from './deviceProblems';

function ProblemBadge({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const [problem] = listDeviceProblems(device);
  if (!problem) return null;
  if (problem.code === 'lowBattery' && device.battery !== null) {
    return <Badge tone={problem.tone} icon={problem.icon} label={formatPercent(device.battery)} />;
  }
  return <Badge tone={problem.tone} label={t(`devices.problems.${problem.code}.badge`)} />;
}

function PlannedStart({ deviceId, fallbackText }: { deviceId: string; fallbackText: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const currentTime = useCurrentTime();
  const load = useEnergyPlan().data?.loads.find((plannedLoad) => plannedLoad.deviceId === deviceId);
  const nextStart = load?.runIntervals.find(({ start }) => new Date(start) > currentTime)?.start;
  return nextStart ? t('devices.tab.startsAt', { time: formatTime(nextStart) }) : fallbackText;
}

function StatusText({ device, summaryText }: { device: Device; summaryText: string }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { id, type, state, online, lastSeen } = device;
  if (!online) {
    return lastSeen
      ? t('devices.tab.lastSeen', { time: formatTimestamp(lastSeen) })
      : t('devices.detail.neverSeen');
  }
  const isPausedLoad = isLoadType(type) && 'on' in state && state.on === false;
  const isUnplugged = 'pluggedIn' in state && state.pluggedIn === false;
  if (!isPausedLoad || isUnplugged) return summaryText;
  return <PlannedStart deviceId={id} fallbackText={summaryText} />;
}

/** Subscribes to its own device, so a state report re-renders no other tile. */
export const DeviceTile = memo(function DeviceTile({ deviceId }: { deviceId: string }) {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const device = useDevice(deviceId);
  const isReachable = useHomeSnapshot(isDeviceNetworkReachable);
  if (!device) return null;
  // A device keeps its `online` flag while the hub or its device network is down.
  const observedDevice = { ...device, online: device.online && isReachable };
  const { icon, text, tone, isActive } = summarizeDevice(observedDevice, formatters);

  return (
    <Card className="grow" onPress={() => navigation.navigate('DeviceDetail', { deviceId })}>
      <View className="-mr-1.5 flex-row flex-wrap items-start justify-between gap-y-1.5">
        <IconTile icon={icon} size="small" tone={tone} isFilled={isActive} />
        <ProblemBadge device={device} />
      </View>
      <View className="-mt-0.5">
        <AppText variant="label" numberOfLines={2}>
          {device.name}
        </AppText>
        <AppText variant="secondary" color={tone === 'danger' ? 'danger' : 'textMuted'}>
          <StatusText device={observedDevice} summaryText={text} />
        </AppText>
      </View>
    </Card>
  );
});
