import { useTranslation } from 'react-i18next';

import type { Consumption, ConsumptionBucket } from '@/api/schema';
import { AppText, StatRow } from '@/components';
import { ChartLegend, TimeBarChart } from '@/components/charts';
import { i18n } from '@/i18n';
import type { Translations } from '@/i18n/en';
import type { ColorName } from '@/theme/colors';
import { useCurrentTime } from '@/utils/serverClock';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { CardNote } from '../CardNote';
import { describePriceBasis } from '../priceBasis';
import { containsTime } from './hours';
import { getTotalCost } from './metering';
import { createPeriodTicks, formatBucket, type PeriodUnit } from './periods';

interface Props {
  consumption: Consumption;
  unit: PeriodUnit;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

function createStat(
  name: keyof Translations['energy']['stats'],
  value: number | null,
  formatValue: (value: number) => string,
) {
  return {
    label: i18n.t(`energy.stats.${name}`),
    value: value === null ? '–' : formatValue(value),
  };
}

/** Large amounts omit their decimals, so that three values fit on one line. */
function listAmountStats(kWh: number | null, cost: number | null, formatters: Formatters) {
  const { formatKroner, formatKwh, formatNumber } = formatters;
  return [
    createStat('used', kWh, (value) =>
      value < 100 ? formatKwh(value) : `${formatNumber(value, 0)} kWh`,
    ),
    createStat('cost', cost, (value) => formatKroner(value, value < 100 ? 2 : 0)),
  ];
}

function listTotalStats(consumption: Consumption, formatters: Formatters) {
  return [
    ...listAmountStats(consumption.totalKwh, getTotalCost(consumption), formatters),
    createStat('peak', consumption.peakHour?.kWh ?? null, formatters.formatKwh),
  ];
}

function listBucketStats({ kWh, cost, pricePerKwh }: ConsumptionBucket, formatters: Formatters) {
  return [
    ...listAmountStats(kWh, cost, formatters),
    createStat('price', pricePerKwh, formatters.formatKroner),
  ];
}

function describeStats(title: string, stats: { label: string; value: string }[]): string {
  return [title, ...stats.map(({ label, value }) => `${label} ${value}`)].join(', ');
}

function getBarColor(bucket: ConsumptionBucket, now: Date): ColorName {
  if (containsTime(bucket, now)) return 'primary';
  return bucket.isEstimated ? 'textMuted' : 'chartBar';
}

export function ConsumptionChart({ consumption, unit, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useCurrentTime();
  const { buckets, unpricedHourCount, basis } = consumption;
  const bucket = selectedIndex === null ? undefined : buckets[selectedIndex];
  const totalStats = listTotalStats(consumption, formatters);
  const stats = bucket ? listBucketStats(bucket, formatters) : totalStats;

  return (
    <>
      <StatRow stats={stats} />
      <TimeBarChart
        bars={buckets.map((item) => ({ value: item.kWh, color: getBarColor(item, now) }))}
        ticks={createPeriodTicks(buckets, unit, formatters)}
        summary={describeStats(t('energy.consumption.summary'), totalStats)}
        selectedIndex={selectedIndex}
        selectionText={bucket && describeStats(formatBucket(bucket, unit, formatters), stats)}
        onSelect={onSelect}
      />
      {buckets.some(({ isEstimated }) => isEstimated) && (
        <ChartLegend color="textMuted" label={t('energy.consumption.estimated')} />
      )}
      {unpricedHourCount > 0 && (
        <CardNote text={t('energy.consumption.unpriced', { count: unpricedHourCount })} isWarning />
      )}
      <AppText variant="caption" className="-mt-1">
        {describePriceBasis(basis)}
      </AppText>
    </>
  );
}
