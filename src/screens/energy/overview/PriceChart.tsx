import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HourlyPrice, PriceBasis } from '@/api/schema';
import { useHome } from '@/api/snapshot';
import { AppText } from '@/components';
import { ChartLegend, ChartReadout, TimeBarChart } from '@/components/charts';
import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { describePriceBasis } from '../priceBasis';
import { containsTime, createDayTicks, formatHourRange, formatHourRanges } from './hours';

interface Props {
  hours: HourlyPrice[];
  basis: PriceBasis;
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

export function PriceChart({ hours, basis, now }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { priceArea } = useHome();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const currentIndex = hours.findIndex((hour) => containsTime(hour, now));
  const selectedHour = selectedIndex === null ? undefined : hours[selectedIndex];
  const readout = selectedHour && describeHour(selectedHour, formatters);
  const cheapHours = hours.filter(({ isCheap }) => isCheap);

  return (
    <>
      <View className="-my-1.5 min-h-7 justify-center">
        {readout ? (
          <ChartReadout {...readout} />
        ) : (
          <AppText variant="caption">
            {joinDetails(describePriceBasis(basis), basis.model !== 'fixed' && priceArea)}
          </AppText>
        )}
      </View>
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
        selectionText={readout && `${readout.value} ${readout.label}`}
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
