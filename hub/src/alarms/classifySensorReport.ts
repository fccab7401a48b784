import { MINUTE_MS } from '../time.js';

const RETRIGGER_AFTER_MS = 10 * MINUTE_MS;

interface SensorObservation {
  /** Wet, smoke or motion. Null and undefined are unknown. */
  value: boolean | null | undefined;
  isCached: boolean;
  /** Null until the hub has classified a value from the sensor. */
  isCausePresent: boolean | null;
  /** Negative when the clock was set back. */
  msSinceTrigger: number;
}

export type SensorTransition = 'trigger' | 'clear' | 'none';

export function classifySensorReport(observation: SensorObservation): SensorTransition {
  const { value, isCached, isCausePresent, msSinceTrigger } = observation;
  if (value === null || value === undefined) return 'none';
  // A cached value never overrides a known `isCausePresent`. It does replace an unknown one,
  // because these sensors report only changes and cannot be polled.
  if (isCached && isCausePresent !== null) return 'none';
  if (!value) return isCausePresent === false ? 'none' : 'clear';
  const isRepeat = isCausePresent && msSinceTrigger >= 0 && msSinceTrigger <= RETRIGGER_AFTER_MS;
  return isRepeat ? 'none' : 'trigger';
}
