import { AIR_QUALITY_THRESHOLDS } from '../contract/constants.js';
import type { AirReadings } from './airReadings.js';

/** A home always needs some air exchange, so automatic control does not go below this. */
export const BASE_LEVEL = 1;
/** Normal ventilation, for when the sensors have stopped reporting. */
const FALLBACK_LEVEL = 2;

interface LevelScale {
  /** The values at which levels 2, 3 and 4 begin. */
  thresholds: number[];
  /** How far a value must fall below a level's threshold before that level ends. */
  hysteresis: number;
}

const { co2, humidity } = AIR_QUALITY_THRESHOLDS;
const CO2_SCALE: LevelScale = { thresholds: [800, co2.moderate, co2.poor], hysteresis: 100 };
const HUMIDITY_SCALE: LevelScale = {
  thresholds: [humidity.moderate, 72, humidity.poor],
  hysteresis: 5,
};

/** Returns null, for no control, in a home whose sensors have never given a value. */
export function selectVentilationLevel(
  air: AirReadings,
  previousLevel: number | null,
): number | null {
  if (air.co2 === undefined && air.humidity === undefined) {
    return previousLevel === null ? null : FALLBACK_LEVEL;
  }
  return Math.max(
    selectScaleLevel(CO2_SCALE, air.co2 ?? 0, previousLevel ?? BASE_LEVEL),
    selectScaleLevel(HUMIDITY_SCALE, air.humidity ?? 0, previousLevel ?? BASE_LEVEL),
  );
}

function selectScaleLevel(scale: LevelScale, value: number, previousLevel: number): number {
  const reachedThresholds = scale.thresholds.filter((threshold, index) => {
    const wasReached = previousLevel > BASE_LEVEL + index;
    return value >= (wasReached ? threshold - scale.hysteresis : threshold);
  });
  return BASE_LEVEL + reachedThresholds.length;
}
