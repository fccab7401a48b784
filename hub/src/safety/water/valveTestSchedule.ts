import { TZDateMini } from '@date-fns/tz/date/mini';
import type { ProtectionSettings } from '../../contract/schema.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { HOUR_MS, MINUTE_MS } from '../../time.js';
import type { ValveTest } from './valveTest.js';

const LAST_RUN_KEY = 'valveTest/lastScheduledAt';

/** Starts the weekly valve test. It polls the wall clock, so a corrected clock takes effect. */
export class ValveTestSchedule implements Feature {
  constructor(
    private readonly context: HubContext,
    private readonly valveTest: ValveTest,
  ) {}

  startFeature(): void {
    this.context.clock.setInterval(() => this.startDueTests(), MINUTE_MS);
  }

  private startDueTests(): void {
    const { clock, driver, home, store } = this.context;
    const config = home.getConfig();
    if (!config?.protection.valveTest.enabled || !driver.isNetworkOnline()) return;
    const scheduledAt = findDueTime(clock.getTime(), config.timezone, config.protection.valveTest);
    if (scheduledAt === undefined || scheduledAt === store.readValue(LAST_RUN_KEY)) return;
    store.stageValue(LAST_RUN_KEY, scheduledAt);
    for (const { id, type } of config.devices) {
      if (type === 'valve') this.valveTest.startScheduledTest(id);
    }
  }
}

/** The start of the scheduled hour, while it lasts. A missed test never moves into the day. */
function findDueTime(
  now: number,
  timezone: string,
  { weekday, hour }: ProtectionSettings['valveTest'],
): number | undefined {
  const today = new TZDateMini(now, timezone);
  if (today.getDay() !== weekday % 7) return undefined;
  const scheduledAt = new TZDateMini(
    today.getFullYear(),
    today.getMonth(),
    today.getDate(),
    hour,
    timezone,
  ).getTime();
  return now >= scheduledAt && now < scheduledAt + HOUR_MS ? scheduledAt : undefined;
}
