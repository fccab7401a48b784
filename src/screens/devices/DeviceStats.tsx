import { useTranslation } from 'react-i18next';
import type { Device } from '@/api/schema';
import { useCanControl, useRooms } from '@/api/snapshot';
import { Card, StatRow } from '@/components';
import { listReadings } from '@/devices/readings';
import { useCurrentTime } from '@/utils/serverClock';
import { useFormatters } from '@/utils/useFormatters';
import { hasLowBattery } from './deviceProblems';

const RECENT_REPORT_AGE_MS = 60_000;
const STATS_PER_CARD = 4;

function useConnectionStat({ online, lastSeen }: Device) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const currentTime = useCurrentTime();
  const reportedStatus = online ? 'online' : 'offline';
  const value = t(`common.${useCanControl() ? reportedStatus : 'unknown'}`);

  if (!lastSeen) return { value, label: t('devices.detail.neverSeen') };
  const isRecent = currentTime.getTime() - Date.parse(lastSeen) < RECENT_REPORT_AGE_MS;
  const time = formatTimestamp(lastSeen);
  return { value, label: t(`devices.detail.${isRecent ? 'seenJustNow' : 'seen'}`, { time }) };
}

function useBatteryStats(device: Device) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (device.battery === null && device.isBatteryLow === null) return [];
  const isLow = hasLowBattery(device);
  const levelText = t(isLow ? 'devices.detail.batteryLow' : 'devices.detail.batteryGood');
  return [
    {
      value: device.battery === null ? levelText : formatPercent(device.battery),
      label: t('devices.detail.battery'),
      color: isLow ? 'warning' : 'text',
    } as const,
  ];
}

export function DeviceStats({ device }: { device: Device }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const room = useRooms().find(({ id }) => id === device.roomId);
  const connection = useConnectionStat(device);
  const readings = listReadings(device, formatters);
  const properties = [
    ...useBatteryStats(device),
    { value: room?.name ?? t('devices.tab.noRoom'), label: t('devices.detail.room') },
  ];
  const allStats = [connection, ...readings, ...properties];
  const statGroups =
    allStats.length > STATS_PER_CARD ? [readings, [connection, ...properties]] : [allStats];

  return statGroups.map((stats, index) => (
    <Card key={index}>
      <StatRow stats={stats} />
    </Card>
  ));
}
