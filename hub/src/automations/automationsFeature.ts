import type { ActionResults, HubAutomation, Trigger } from '../contract/schema.js';
import type { AppliedReport } from '../devices/deviceRegistry.js';
import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';
import { MinuteTimer } from '../minuteTimer.js';
import { MINUTE_MS } from '../time.js';
import { POLLED_TRIGGER_KINDS, PolledTriggers } from './polledTriggers.js';
import { isTriggeredByReport } from './reportTriggers.js';
import { runActions, runAutomation } from './runAutomation.js';

/** After a power cut the hub starts before Zigbee2MQTT, and due triggers wait this long for it. */
const NETWORK_START_TIMEOUT_MS = 3 * MINUTE_MS;

/** Runs the home's automations when their triggers fire, and actions on request. */
export class AutomationsFeature implements Feature {
  private readonly polledTriggers: PolledTriggers;
  private readonly timer: MinuteTimer;
  private readonly startUptime: number;

  constructor(private readonly context: HubContext) {
    this.startUptime = context.clock.getUptime();
    this.polledTriggers = new PolledTriggers(context);
    this.timer = new MinuteTimer(context.clock, () => this.runDueAutomations(POLLED_TRIGGER_KINDS));
  }

  startFeature(): void {
    const { bus, requests } = this.context;
    requests.setHandler('runGoodNight', ({ userId }) => this.runGoodNight(userId));
    requests.setHandler('runActions', async ({ actions, userId }) => ({
      results: await runActions(this.context, actions, { userId }),
    }));
    bus.addListener('deviceReported', (report, isCommandConfirmation) =>
      this.handleReport(report, isCommandConfirmation),
    );
    bus.addListener('configChanged', () => this.applyConfig());
    bus.addListener('networkChanged', () => this.runDueAutomations(POLLED_TRIGGER_KINDS));
    // The network can come online before this feature has loaded.
    this.applyConfig();
  }

  private applyConfig(): void {
    const automations = this.listAutomations(POLLED_TRIGGER_KINDS);
    this.polledTriggers.deleteObsoleteRecords(automations);
    this.timer.setEnabled(automations.length > 0);
    this.runDueAutomations(POLLED_TRIGGER_KINDS);
  }

  private handleReport(report: AppliedReport, isCommandConfirmation: boolean): void {
    if (report.type === 'airSensor') return this.runDueAutomations(['co2Above']);
    if (report.type !== 'motion' && report.type !== 'lock') return;
    const roomId = this.context.home.findDevice(report.deviceId)?.roomId;
    for (const automation of this.listAutomations(['motion', 'doorUnlocked'])) {
      if (isTriggeredByReport(automation.trigger, report, { roomId, isCommandConfirmation })) {
        void runAutomation(this.context, automation);
      }
    }
  }

  private runDueAutomations(kinds: Trigger['kind'][]): void {
    const { clock, driver, home } = this.context;
    const config = home.getConfig();
    const isStarting = clock.getUptime() - this.startUptime < NETWORK_START_TIMEOUT_MS;
    if (!config || (isStarting && !driver.isNetworkOnline())) return;
    for (const automation of this.listAutomations(kinds)) {
      if (this.polledTriggers.pollTrigger(automation, config)) {
        void runAutomation(this.context, automation);
      }
    }
  }

  private async runGoodNight(userId: string): Promise<ActionResults> {
    this.context.outbox.appendEvent({ type: 'goodNightStarted', userId });
    const runs = this.listAutomations(['goodNight']).map((automation) =>
      runAutomation(this.context, automation, userId),
    );
    return { results: (await Promise.all(runs)).flat() };
  }

  private listAutomations(kinds: Trigger['kind'][]): HubAutomation[] {
    const automations = this.context.home.getConfig()?.automations ?? [];
    return automations.filter(({ trigger }) => kinds.includes(trigger.kind));
  }
}
