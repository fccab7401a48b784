import { MINUTE_MS } from '../time.js';

const RETRIGGER_AFTER_MS = 10 * MINUTE_MS;

interface SensorObservation {
  /** Wet, smoke or motion. Null and undefined are unknown. */
  value: boolean | null | undefined;
  isCached: boolean;
  /** Null until the sensor has triggered or sent a live clear report. */
  isCausePresent: boolean | null;
  /** Negative when the clock was set back. */
  msSinceTrigger: number;
}

export type SensorTransition = 'trigger' | 'clear' | 'none';

export function classifySensorReport(observation: SensorObservation): SensorTransition {
  const { value, isCached, isCausePresent, msSinceTrigger } = observation;
  if (value === null || value === undefined) return 'none';
  // A cached value never contradicts what the hub knows. If the hub knows nothing, it is the
  // sensor's last word: these sensors report only changes and cannot be polled.
  if (isCached && isCausePresent !== null) return 'none';
  if (!value) return isCausePresent === false ? 'none' : 'clear';
  const isRepeat = isCausePresent && msSinceTrigger >= 0 && msSinceTrigger <= RETRIGGER_AFTER_MS;
  return isRepeat ? 'none' : 'trigger';
}
