import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AIR_QUALITY_THRESHOLDS } from '@/api/constants';
import { AppText, Card } from '@/components';
import { ChartLegend, ChartReadout, TimeLineChart, type AxisTick } from '@/components/charts';
import { i18n } from '@/i18n';
import { useFormatters } from '@/utils/useFormatters';

import { formatMetric, type Metric } from './metrics';

const MIN_AXIS_SPANS: Record<Metric, number> = { tempC: 3, co2: 300, humidity: 15 };

interface Props {
  metric: Metric;
  times: number[];
  /** One for each of `times`, with at least one number. */
  values: (number | null)[];
  ticks: AxisTick[];
}

function formatRange(lowest: string, highest: string): string {
  return lowest === highest ? highest : i18n.t('climate.chart.range', { lowest, highest });
}

export function MetricCard({ metric, times, values, ticks }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const formatValue = (value: number | null = null) => formatMetric(metric, value, formatters);
  const measuredValues = values.flatMap((value) => value ?? []);
  const highest = Math.max(...measuredValues);
  const range = formatRange(formatValue(Math.min(...measuredValues)), formatValue(highest));
  const selectedTime = selectedIndex !== null && times[selectedIndex];
  const readout = selectedTime
    ? {
        value: formatValue(values[selectedIndex]),
        label: formatters.formatDayAndTime(selectedTime),
      }
    : { value: range, label: '' };
  const title = t(`climate.metrics.${metric}`);
  const exceededThreshold =
    metric !== 'tempC' && highest >= AIR_QUALITY_THRESHOLDS[metric].moderate
      ? { metric, value: AIR_QUALITY_THRESHOLDS[metric].moderate }
      : undefined;

  return (
    <Card>
      <View className="-mb-1">
        <AppText variant="secondary" role="heading">
          {title}
        </AppText>
        <ChartReadout {...readout} />
      </View>
      <TimeLineChart
        values={values}
        minSpan={MIN_AXIS_SPANS[metric]}
        threshold={exceededThreshold?.value}
        ticks={ticks}
        summary={t('climate.chart.summary', { title, range })}
        selectedIndex={selectedIndex}
        selectionText={`${readout.value} ${readout.label}`}
        onSelect={setSelectedIndex}
      />
      {exceededThreshold && (
        <ChartLegend
          color="warning"
          label={t(`climate.chart.thresholds.${exceededThreshold.metric}`, {
            value: formatValue(exceededThreshold.value),
          })}
        />
      )}
    </Card>
  );
}
