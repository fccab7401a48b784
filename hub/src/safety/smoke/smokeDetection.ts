import { DURATIONS_MS } from '../../contract/constants.js';
import type { DriverReport } from '../../drivers/deviceDriver.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { RequestError } from '../../sync/requestRouter.js';
import { SECOND_MS } from '../../time.js';
import { StoredDeadlines } from '../storedDeadlines.js';
import type { SmokeSirens } from './smokeSirens.js';

const MAX_TEST_DURATION_MS = 30 * SECOND_MS;

/** Turns smoke detector reports into triggers, clears and logged tests. */
export class SmokeDetection implements Feature {
  /** Detectors whose reports count as carrying `test`, at a user's request. */
  private readonly testWindows: StoredDeadlines;
  /** Smoke that came with `test`, and triggers unless it clears in time. */
  private readonly deferredTriggers: StoredDeadlines;
  private readonly lastTestUptimes = new Map<string, number>();

  constructor(
    private readonly context: HubContext,
    private readonly sirens: SmokeSirens,
  ) {
    this.testWindows = new StoredDeadlines(context, 'smoke/testWindows', () => {});
    this.deferredTriggers = new StoredDeadlines(context, 'protection/deferredSmoke', (deviceId) => {
      if (context.home.findDevice(deviceId)) this.triggerAlarm(deviceId);
    });
  }

  startFeature(): void {
    const { bus, home, requests } = this.context;
    requests.setHandler('startDetectorTest', ({ deviceId }) => {
      if (home.findDevice(deviceId)?.type !== 'smoke') throw new RequestError('notFound');
      this.testWindows.setDeadline(deviceId, DURATIONS_MS.detectorTestWindow);
    });
    bus.addListener('deviceReported', (report) => this.handleReport(report));
  }

  private handleReport(report: DriverReport): void {
    if (report.type !== 'smoke') return;
    const { alarms } = this.context;
    const { deviceId, state } = report;
    const isTest = state.test || (state.smoke && this.testWindows.hasDeadline(deviceId));
    if (isTest && !report.isCached) this.logTest(deviceId);
    if (state.smoke === false && !report.isCached) this.deferredTriggers.cancelDeadline(deviceId);

    const transition = alarms.classifyReport('smoke', report, state.smoke);
    if (transition === 'clear') alarms.clearAlarm('smoke', deviceId);
    else if (transition === 'trigger' && isTest) this.deferTrigger(deviceId);
    else if (transition === 'trigger') this.triggerAlarm(deviceId);
  }

  private deferTrigger(deviceId: string): void {
    if (this.deferredTriggers.hasDeadline(deviceId)) return;
    this.deferredTriggers.setDeadline(deviceId, MAX_TEST_DURATION_MS);
  }

  private triggerAlarm(deviceId: string): void {
    this.deferredTriggers.cancelDeadline(deviceId);
    this.sirens.invalidateSirens();
    this.context.alarms.triggerAlarm('smoke', deviceId);
  }

  /** One press of the test button can send several reports. */
  private logTest(deviceId: string): void {
    const uptime = this.context.clock.getUptime();
    if (uptime - (this.lastTestUptimes.get(deviceId) ?? -Infinity) < MAX_TEST_DURATION_MS) return;
    this.lastTestUptimes.set(deviceId, uptime);
    this.context.outbox.appendEvent({ type: 'detectorTested', deviceId });
  }
}
