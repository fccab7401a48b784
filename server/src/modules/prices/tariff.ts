import { getWallClock } from '../../calendar.js';
import { roundNumber } from '../../numbers.js';
import type { PriceBasis, Tariff } from './schemas.js';

const SUNDAY = 0;
const SATURDAY = 6;

export const DEFAULT_TARIFF: Tariff = { contract: { model: 'spot' }, gridFee: null, vatPercent: 0 };

interface TariffHour {
  startMs: number;
  timezone: string;
  spotPrice: number | undefined;
}

function getContractPrice(contract: Tariff['contract'], spotPrice: number | undefined) {
  if (contract.model === 'fixed') return contract.pricePerKwh;
  if (contract.model === 'spot' || spotPrice === undefined) return spotPrice;
  const excess = Math.max(0, spotPrice - contract.thresholdPerKwh);
  return spotPrice - (excess * contract.sharePercent) / 100;
}

function getGridFee(gridFee: Tariff['gridFee'], { startMs, timezone }: TariffHour): number {
  if (!gridFee) return 0;
  const { nightStartHour, nightEndHour, isNightRateOnWeekends } = gridFee;
  const wallClock = getWallClock(startMs, timezone);
  const hour = wallClock.getUTCHours();
  const isNight =
    nightStartHour <= nightEndHour
      ? hour >= nightStartHour && hour < nightEndHour
      : hour >= nightStartHour || hour < nightEndHour;
  const isWeekend = [SATURDAY, SUNDAY].includes(wallClock.getUTCDay());
  return isNight || (isWeekend && isNightRateOnWeekends) ? gridFee.nightPerKwh : gridFee.dayPerKwh;
}

/** Returns NOK per kWh; undefined when the tariff depends on a spot price that is absent. */
export function getEffectivePrice(tariff: Tariff, hour: TariffHour): number | undefined {
  const contractPrice = getContractPrice(tariff.contract, hour.spotPrice);
  if (contractPrice === undefined) return undefined;
  const netPrice = contractPrice + getGridFee(tariff.gridFee, hour);
  return roundNumber(netPrice * (1 + tariff.vatPercent / 100));
}

export function getPriceBasis({ contract, gridFee, vatPercent }: Tariff): PriceBasis {
  return { model: contract.model, includesGridFee: gridFee !== null, includesVat: vatPercent > 0 };
}
