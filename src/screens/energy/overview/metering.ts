import { millisecondsInHour } from 'date-fns/constants';

import { useConsumption, useLivePower } from '@/api/resources/energy';
import { usePrices } from '@/api/resources/prices';
import type { Consumption, LivePower } from '@/api/schema';
import { useHomeSnapshot } from '@/api/snapshot';
import { useCurrentTime } from '@/utils/serverClock';
import { useFormatters } from '@/utils/useFormatters';

import { containsTime } from './hours';
import { addOpenHour } from './openHour';
import { getFirstDay, type Period } from './periods';

function getHourStartMs(time: Date): number {
  return Math.floor(time.getTime() / millisecondsInHour) * millisecondsInHour;
}

export function useHasMeter(): boolean {
  return useHomeSnapshot(({ devices }) => devices.some(({ type }) => type === 'meterReader'));
}

export function hasReadings({ buckets }: Consumption): boolean {
  return buckets.some(({ kWh }) => kWh !== null);
}

/** Null when no metered hour has a price, where 0 would mean that the energy was free. */
export function getTotalCost({ buckets, totalCost }: Consumption): number | null {
  return buckets.some(({ cost }) => cost !== null) ? totalCost : null;
}

export function useTodayPrices() {
  return usePrices(useFormatters().formatIsoDay(useCurrentTime()));
}

export function useCurrentPrice(): number | undefined {
  const now = useCurrentTime();
  const { data } = useTodayPrices();
  return data?.items.find((hour) => containsTime(hour, now))?.pricePerKwh;
}

/** The hub's latest report, unless it belongs to an earlier hour. */
export function useCurrentHourPower(): LivePower | undefined {
  const now = useCurrentTime();
  const power = useLivePower().data?.power;
  return power && Date.parse(power.at) >= getHourStartMs(now) ? power : undefined;
}

/** The consumption query of `period`, with the hour in progress included. */
export function usePeriodConsumption(period: Period) {
  const formatters = useFormatters();
  const day = formatters.formatIsoDay(getFirstDay(period, useCurrentTime(), formatters));
  const { data, error, isFetching, refetch } = useConsumption({ period: period.unit, day });
  const power = useCurrentHourPower();
  const pricePerKwh = useCurrentPrice();
  const openHour = power &&
    power.hourKwh !== null && {
      start: new Date(getHourStartMs(new Date(power.at))),
      kWh: power.hourKwh,
      pricePerKwh,
    };
  return {
    data: data && openHour ? addOpenHour(data, openHour) : data,
    error,
    isFetching,
    refetch,
  };
}
