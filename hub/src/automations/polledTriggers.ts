import { isDeepStrictEqual } from 'node:util';
import type { HomeConfig, HubAutomation, Trigger } from '../contract/schema.js';
import { getMaxAirReadings } from '../climate/airReadings.js';
import { findPrice, readSchedule } from '../energy/schedule.js';
import { getHourStart } from '../energy/units.js';
import type { HubContext } from '../hubContext.js';
import { StoredMap } from '../store/storedMap.js';
import { MINUTE_MS } from '../time.js';
import { listOccurrences, type ClockTrigger } from './occurrences.js';

const MAX_LATENESS_MS = 5 * MINUTE_MS;
/** Sensor noise around the threshold is not a new crossing. */
const CO2_HYSTERESIS_PPM = 50;

export const POLLED_TRIGGER_KINDS: Trigger['kind'][] = ['time', 'sunset', 'priceBelow', 'co2Above'];

/**
 * For a time or sunset trigger, its latest occurrence. For a threshold trigger, whether the value
 * is past the threshold. A trigger fires when this changes to anything but false.
 */
type Activation = number | boolean;

/** Detects the triggers that depend on the clock or on a threshold. Their state is stored. */
export class PolledTriggers {
  private readonly records: StoredMap<{ trigger: Trigger; activation: Activation }>;
  /** Timezone arithmetic is slow. A new configuration has new trigger objects, and so new keys. */
  private readonly occurrenceCache = new WeakMap<Trigger, { hourStart: number; times: number[] }>();

  constructor(private readonly context: HubContext) {
    this.records = new StoredMap(context.store, 'automations/triggers');
  }

  /** Returns whether the automation is due. A condition that held when it was saved is not due. */
  pollTrigger({ id, trigger }: HubAutomation, config: HomeConfig): boolean {
    const record = this.records.getEntry(id);
    const previous = isDeepStrictEqual(record?.trigger, trigger) ? record?.activation : undefined;
    const activation = this.findActivation(trigger, config) ?? previous ?? false;
    if (activation === previous) return false;
    this.records.setEntry(id, { trigger, activation });
    return previous !== undefined && activation !== false;
  }

  deleteObsoleteRecords(automations: HubAutomation[]): void {
    for (const automationId of this.records.listKeys()) {
      if (!automations.some(({ id }) => id === automationId)) {
        this.records.deleteEntry(automationId);
      }
    }
  }

  /** Undefined leaves the activation as it is. */
  private findActivation(trigger: Trigger, config: HomeConfig): Activation | undefined {
    const time = this.context.clock.getTime();
    switch (trigger.kind) {
      case 'time':
      case 'sunset':
        return this.findDueOccurrence(trigger, config, time);
      case 'priceBelow': {
        const price = findPrice(readSchedule(this.context.store), time);
        return price === undefined ? undefined : price < trigger.params.pricePerKwh;
      }
      case 'co2Above': {
        const { co2 } = getMaxAirReadings(this.context, trigger.params.roomId);
        if (co2 === undefined) return undefined;
        if (co2 > trigger.params.ppm) return true;
        return co2 <= trigger.params.ppm - CO2_HYSTERESIS_PPM ? false : undefined;
      }
      default:
        return undefined;
    }
  }

  private findDueOccurrence(trigger: ClockTrigger, config: HomeConfig, time: number) {
    const hourStart = getHourStart(time);
    let entry = this.occurrenceCache.get(trigger);
    if (entry?.hourStart !== hourStart) {
      entry = { hourStart, times: listOccurrences(trigger, config, time) };
      this.occurrenceCache.set(trigger, entry);
    }
    return entry.times.find((dueTime) => dueTime <= time && time - dueTime <= MAX_LATENESS_MS);
  }
}
