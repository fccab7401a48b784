export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Null for an empty list. */
export function getMean(values: readonly number[]): number | null {
  return values.length > 0 ? roundNumber(sumBy(values, (value) => value) / values.length) : null;
}

/** The default `decimalCount` removes only floating-point error. */
export function roundNumber(value: number, decimalCount = 8): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
