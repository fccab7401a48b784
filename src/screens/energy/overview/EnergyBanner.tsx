import { useTranslation } from 'react-i18next';

import { useLivePower } from '@/api/resources/energy';
import type { Consumption } from '@/api/schema';
import { useCanControl } from '@/api/snapshot';
import { Skeleton, StatusBanner } from '@/components';
import { i18n } from '@/i18n';
import { joinDetails } from '@/utils/text';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { hasReadings, useCurrentPrice, useHasMeter, usePeriodConsumption } from './metering';
import { TODAY } from './periods';

function describeToday(consumption: Consumption | undefined, formatters: Formatters) {
  if (!consumption || !hasReadings(consumption)) return null;
  return joinDetails(
    i18n.t('energy.banner.today', { energy: formatters.formatKwh(consumption.totalKwh) }),
    consumption.unpricedHourCount === 0 && formatters.formatKroner(consumption.totalCost),
  );
}

function MeterBanner({ price }: { price: string | undefined }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCurrent = useCanControl();
  const { data, isPending } = useLivePower();
  const lines = [
    describeToday(usePeriodConsumption(TODAY).data, formatters),
    price && t('energy.banner.thisHour', { price }),
  ];

  if (isPending) return <Skeleton heights={[116]} />;
  const power = data?.power;
  if (!power || power.currentKw === null) {
    const cause = isCurrent && data && t('energy.banner.meterUnresponsive');
    return (
      <StatusBanner
        tone="neutral"
        icon="flash"
        title={t('energy.banner.noReading')}
        lines={[cause, ...lines]}
      />
    );
  }

  const value = formatters.formatKw(power.currentKw);
  const title = isCurrent
    ? t('energy.banner.now', { value })
    : t('energy.banner.asOf', { value, time: formatters.formatTimestamp(power.at) });
  return (
    <StatusBanner
      tone={isCurrent ? 'primary' : 'neutral'}
      icon="flash"
      title={title}
      lines={lines}
    />
  );
}

export function EnergyBanner() {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const hasMeter = useHasMeter();
  const currentPrice = useCurrentPrice();
  const price = currentPrice === undefined ? undefined : formatPrice(currentPrice);

  if (hasMeter) return <MeterBanner price={price} />;
  return (
    <StatusBanner
      icon="flash"
      title={price ? t('energy.banner.now', { value: price }) : t('energy.banner.title')}
      lines={[t('energy.banner.noMeter')]}
    />
  );
}
