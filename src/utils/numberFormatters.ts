import type { Language } from '@/api/schema';

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function createNumberFormatters(language: Language) {
  /** `1,180` or `7.4` */
  function formatNumber(
    value: number,
    maximumFractionDigits = 1,
    minimumFractionDigits = 0,
  ): string {
    const key = `${language}:${minimumFractionDigits}:${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(key, numberFormat);
    const roundsToZero = Number(value.toFixed(maximumFractionDigits)) === 0;
    return numberFormat.format(roundsToZero ? 0 : value);
  }

  return {
    formatNumber,
    formatKroner: (amount: number, fractionDigits = 2) =>
      `${formatNumber(amount, fractionDigits, fractionDigits)}\u00a0kr`,
    formatPrice: (pricePerKwh: number) => `${formatNumber(pricePerKwh, 2, 2)}\u00a0kr/kWh`,
    formatKwh: (kWh: number) => `${formatNumber(kWh, 1, 1)}\u00a0kWh`,
    formatKw: (kW: number) => `${formatNumber(kW)}\u00a0kW`,
    formatTemperature: (celsius: number) => `${formatNumber(celsius, 1, 1)}°`,
    formatPercent: (percent: number) =>
      `${formatNumber(percent, 0)}${language === 'nb' ? '\u00a0' : ''}%`,
  };
}
