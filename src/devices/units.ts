import type { Formatters } from '@/utils/useFormatters';

/** `640 W` or `3.7 kW` */
export function formatPower(watts: number, { formatKw, formatNumber }: Formatters): string {
  return Math.abs(watts) < 1000 ? `${formatNumber(watts, 0)} W` : formatKw(watts / 1000);
}

export function formatAmperes(amperes: number): string {
  return `${Math.round(amperes)} A`;
}
