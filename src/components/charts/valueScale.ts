const MAX_STEP_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5];

export interface ValueScale {
  min: number;
  max: number;
  step: number;
  /** From `min` to `max`. */
  ticks: number[];
  fractionDigits: number;
}

/** Covers `values` with round steps. `minSpan` keeps a nearly flat series from looking volatile. */
export function createValueScale(values: number[], minSpan: number): ValueScale {
  const lowest = Math.min(...values);
  const highest = Math.max(...values, lowest + minSpan);
  const minStep = (highest - lowest) / MAX_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(step)));
  const firstIndex = Math.floor(lowest / step);
  const ticks = Array.from({ length: Math.ceil(highest / step) - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toFixed(fractionDigits)),
  );
  return { min: Math.min(...ticks), max: Math.max(...ticks), step, ticks, fractionDigits };
}
