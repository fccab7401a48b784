import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HourlyPrice } from '@/api/schema';
import { ChartLegend, ChartReadout, TimeBarChart } from '@/components/charts';
import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { containsTime, createDayTicks, formatHourRange, formatHourRanges } from './hours';

interface Props {
  hours: HourlyPrice[];
  now: Date;
}

/** `0.44 to 0.62 kr/kWh` */
function formatPriceRange(hours: HourlyPrice[], { formatNumber, formatPrice }: Formatters): string {
  const prices = hours.map(({ pricePerKwh }) => pricePerKwh);
  const lowest = Math.min(...prices);
  const highestText = formatPrice(Math.max(...prices));
  if (formatPrice(lowest) === highestText) return highestText;
  return i18n.t('energy.prices.range', {
    lowest: formatNumber(lowest, 2, 2),
    highest: highestText,
  });
}

function describeHour(hour: HourlyPrice, formatters: Formatters) {
  return {
    value: formatters.formatPrice(hour.pricePerKwh),
    label: joinDetails(
      i18n.t('energy.prices.hour', { range: formatHourRange(hour, formatters) }),
      hour.isCheap && i18n.t('energy.prices.cheap'),
    ),
  };
}

function describeMean(hours: HourlyPrice[], { formatPrice }: Formatters) {
  const priceSum = hours.reduce((sum, { pricePerKwh }) => sum + pricePerKwh, 0);
  return { value: formatPrice(priceSum / hours.length), label: i18n.t('energy.prices.mean') };
}

export function PriceChart({ hours, now }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const currentIndex = hours.findIndex((hour) => containsTime(hour, now));
  const selectedHour = selectedIndex === null ? undefined : hours[selectedIndex];
  const readout = selectedHour
    ? describeHour(selectedHour, formatters)
    : describeMean(hours, formatters);
  const cheapHours = hours.filter(({ isCheap }) => isCheap);

  return (
    <>
      <ChartReadout {...readout} />
      <TimeBarChart
        bars={hours.map(({ pricePerKwh, isCheap }) => ({
          value: pricePerKwh,
          color: isCheap ? 'primary' : 'chartBar',
        }))}
        ticks={createDayTicks(hours, formatters)}
        marker={
          currentIndex < 0 ? undefined : { index: currentIndex, label: t('energy.prices.now') }
        }
        summary={t('energy.prices.summary', { range: formatPriceRange(hours, formatters) })}
        selectedIndex={selectedIndex}
        selectionText={`${readout.value} ${readout.label}`}
        onSelect={setSelectedIndex}
      />
      {cheapHours.length > 0 && (
        <ChartLegend
          color="primary"
          label={joinDetails(
            t('energy.prices.cheapest', { hours: formatHourRanges(cheapHours, formatters) }),
            formatPriceRange(cheapHours, formatters),
          )}
        />
      )}
    </>
  );
}
