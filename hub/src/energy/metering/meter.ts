import { RANGES } from '../../contract/constants.js';
import type { MeterReaderState } from '../../contract/schema.js';
import type { HubContext } from '../../hubContext.js';
import { getHourStart, WATTS_PER_KW } from '../units.js';
import { applyMeterTotal, type ReadingState } from './hourlyReadings.js';
import { applyPowerSample, extrapolateUsage, type HourUsage } from './hourUsage.js';

const USAGE_KEY = 'energy/hourUsage';
const READING_STATE_KEY = 'energy/readingState';
const MAX_READINGS_PER_EVENT = 48;

/** Turns the reports of the home's meter into hourly readings and the current hour's usage. */
export class Meter {
  constructor(private readonly context: Pick<HubContext, 'clock' | 'home' | 'outbox' | 'store'>) {}

  /** The first meter reader measures the home. Any further one is taken to be a submeter. */
  findDeviceId(): string | undefined {
    return this.context.home.listDevices('meterReader')[0]?.id;
  }

  /** Undefined with no meter or an unresponsive one. */
  findUsage(): HourUsage | undefined {
    const sample = this.context.store.readValue<HourUsage>(USAGE_KEY);
    if (!sample || !this.findDeviceId()) return undefined;
    return extrapolateUsage(sample, this.context.clock.getTime());
  }

  applyReport({ powerW, totalKwh }: Partial<MeterReaderState>): void {
    if (typeof powerW === 'number') this.applyPower(powerW / WATTS_PER_KW);
    if (typeof totalKwh === 'number') this.applyTotal(totalKwh);
  }

  private applyPower(powerKw: number): void {
    const { clock, store } = this.context;
    if (Math.abs(powerKw) > RANGES.maxKw.max) return;
    const usage = applyPowerSample(store.readValue(USAGE_KEY), clock.getTime(), powerKw);
    store.deferValue(USAGE_KEY, usage);
  }

  private applyTotal(totalKwh: number): void {
    const { clock, outbox, store } = this.context;
    const total = { totalKwh, time: clock.getTime() };
    const { state, readings } = applyMeterTotal(store.readValue(READING_STATE_KEY), total);
    if (readings.length > 0) store.stageValue(READING_STATE_KEY, state);
    else store.deferValue(READING_STATE_KEY, state);
    while (readings.length > 0) {
      const batch = readings.splice(0, MAX_READINGS_PER_EVENT);
      outbox.appendEvent({ type: 'readingsRecorded', readings: batch });
    }
    this.correctUsage(state);
  }

  /** A total includes the consumption that the power samples missed. */
  private correctUsage({ baseline, openHour }: ReadingState): void {
    const { store } = this.context;
    const usage = store.readValue<HourUsage>(USAGE_KEY);
    if (!usage || getHourStart(usage.time) !== getHourStart(baseline.time)) return;
    store.deferValue(USAGE_KEY, { ...usage, hourKwh: Math.max(usage.hourKwh, openHour.kWh) });
  }
}
