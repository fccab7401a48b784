import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LivePower } from '@/api/schema';
import { useCanControl } from '@/api/snapshot';
import { AppText, Badge, Card, CardRow } from '@/components';
import { ChartLegend, ChartReadout } from '@/components/charts';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { useFormatters } from '@/utils/useFormatters';

import { useItemsWithDevice } from '../loads';
import { describeLimitAction } from './LimitActionList';
import { useCurrentHourPower } from './metering';

const NEAR_LIMIT_SHARE = 0.85;
const STATUS_TONES = {
  under: 'success',
  near: 'warning',
  headingOver: 'danger',
  over: 'danger',
} as const;

interface HourUsage {
  usedKwh: number;
  projectedKwh: number;
  maxKw: number;
}

function getLimitStatus({ usedKwh, projectedKwh, maxKw }: HourUsage) {
  if (usedKwh > maxKw) return 'over';
  if (projectedKwh > maxKw) return 'headingOver';
  return projectedKwh >= maxKw * NEAR_LIMIT_SHARE ? 'near' : 'under';
}

function UsageGauge({ usedKwh, projectedKwh, maxKw }: HourUsage) {
  const getWidthStyle = (kWh: number) =>
    ({ width: `${Math.min(100, (kWh / maxKw) * 100)}%` }) as const;
  return (
    <View aria-hidden className="h-3 overflow-hidden rounded-full bg-tint">
      <View
        className="absolute h-3 rounded-full bg-chart-bar"
        style={getWidthStyle(projectedKwh)}
      />
      <View className="absolute h-3 rounded-full bg-primary" style={getWidthStyle(usedKwh)} />
    </View>
  );
}

function LimitedLoads({ loads }: { loads: LivePower['limitedLoads'] }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  return useItemsWithDevice(loads).map(({ device, since, ...load }) => (
    <CardRow
      key={device.id}
      icon={getDeviceIcon(device.type)}
      tone="warning"
      title={describeLimitAction({ ...load, deviceName: device.name })}
      subtitle={t('energy.hour.limitedSince', { time: formatTimestamp(since) })}
      isFlush
    />
  ));
}

export function CurrentHourCard({ maxKw }: { maxKw: number | null }) {
  const { t } = useTranslation();
  const { formatKwh } = useFormatters();
  const isCurrent = useCanControl();
  const power = useCurrentHourPower();

  if (!isCurrent || !power || power.hourKwh === null) {
    return (
      <Card>
        <CardRow
          icon="speedometer"
          tone="neutral"
          title={t('energy.hour.title')}
          subtitle={t('energy.hour.unknown')}
          isFlush
        />
      </Card>
    );
  }

  const { hourKwh, projectedHourKwh, limitedLoads } = power;
  const usage = maxKw !== null &&
    projectedHourKwh !== null && { usedKwh: hourKwh, projectedKwh: projectedHourKwh, maxKw };
  const status = usage && getLimitStatus(usage);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" role="heading">
          {t('energy.hour.title')}
        </AppText>
        {status && <Badge label={t(`energy.hour.status.${status}`)} tone={STATUS_TONES[status]} />}
      </View>
      <View className="gap-2">
        <ChartReadout
          value={formatKwh(hourKwh)}
          label={
            maxKw === null
              ? t('energy.hour.noLimit')
              : t('energy.hour.ofLimit', { limit: formatKwh(maxKw) })
          }
        />
        {usage && (
          <>
            <UsageGauge {...usage} />
            <ChartLegend
              color="chartBar"
              label={t('energy.hour.projection', { energy: formatKwh(usage.projectedKwh) })}
            />
          </>
        )}
      </View>
      <LimitedLoads loads={limitedLoads} />
    </Card>
  );
}
