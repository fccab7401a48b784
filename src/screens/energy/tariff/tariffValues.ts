import type { Tariff, TariffInput } from '@/api/schema';
import type { Formatters } from '@/utils/useFormatters';

const DEFAULT_NIGHT = { nightStartHour: 22, nightEndHour: 6, isNightRateOnWeekends: true };
const MAX_FRACTION_DIGITS = 6;

/** Has the fields of every contract model, so that switching model loses no typed rate. */
export type TariffValues = ReturnType<typeof createTariffValues>;

export function createTariffValues(
  { contract, gridFee, vatPercent }: Tariff,
  { formatNumber }: Formatters,
) {
  const formatRate = (rate: number | undefined, minFractionDigits = 2) =>
    rate === undefined ? '' : formatNumber(rate, MAX_FRACTION_DIGITS, minFractionDigits);
  const support = contract.model === 'spotWithSupport' ? contract : undefined;
  return {
    contract: {
      model: contract.model,
      thresholdPerKwh: formatRate(support?.thresholdPerKwh),
      sharePercent: formatRate(support?.sharePercent, 0),
      pricePerKwh: formatRate(contract.model === 'fixed' ? contract.pricePerKwh : undefined),
    },
    hasGridFee: gridFee !== null,
    gridFee: {
      ...DEFAULT_NIGHT,
      ...gridFee,
      dayPerKwh: formatRate(gridFee?.dayPerKwh),
      nightPerKwh: formatRate(gridFee?.nightPerKwh),
    },
    vatPercent: formatRate(vatPercent, 0),
  };
}

function createContractInput({
  model,
  thresholdPerKwh,
  sharePercent,
  pricePerKwh,
}: TariffValues['contract']): TariffInput['contract'] {
  if (model === 'spot') return { model };
  return model === 'fixed' ? { model, pricePerKwh } : { model, thresholdPerKwh, sharePercent };
}

export function createTariffInput({
  contract,
  hasGridFee,
  gridFee,
  vatPercent,
}: TariffValues): TariffInput {
  return {
    contract: createContractInput(contract),
    gridFee: hasGridFee ? gridFee : null,
    vatPercent,
  };
}
