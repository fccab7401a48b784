import type { HubContext } from '../../hubContext.js';
import { formatInstant, MINUTE_MS, SECOND_MS } from '../../time.js';
import type { Load } from './loadRegistry.js';
import { isSameValue } from './loadSettings.js';

const OPEN_RUNS_KEY = 'energy/openRuns';
const REPORT_INTERVAL_MS = 15 * MINUTE_MS;

/** Run time that has not been reported yet. */
interface OpenRun {
  start: number;
  runMs: number;
}

interface RunSample {
  time: number;
  uptime: number;
  runShare: number;
}

/** Reports how long each planned load has run, so that the server can replan the rest. */
export class RunTimeReporter {
  /** Not stored: what a load did while the hub was down is unknown, and is not counted. */
  private readonly samples = new Map<string, RunSample>();

  constructor(private readonly context: Pick<HubContext, 'clock' | 'outbox' | 'store'>) {}

  sampleLoad(load: Load): void {
    const { deviceId, time } = load;
    const previous = this.samples.get(deviceId);
    const sample = { time, uptime: this.context.clock.getUptime(), runShare: getRunShare(load) };
    this.samples.set(deviceId, sample);
    if (previous && previous.runShare > 0) this.extendRun(deviceId, previous, sample);
    const isSameInterval = previous && getIntervalIndex(previous.time) === getIntervalIndex(time);
    if (sample.runShare === 0 || !isSameInterval) this.reportRun(deviceId);
  }

  removeLoad(deviceId: string): void {
    this.samples.delete(deviceId);
    this.deleteRun(deviceId);
  }

  private extendRun(deviceId: string, previous: RunSample, sample: RunSample): void {
    // A step of the wall clock is not run time.
    const elapsedMs = Math.min(sample.time - previous.time, sample.uptime - previous.uptime);
    const runs = this.readRuns();
    const run = (runs[deviceId] ??= { start: previous.time, runMs: 0 });
    run.runMs += Math.max(0, elapsedMs) * previous.runShare;
    this.context.store.deferValue(OPEN_RUNS_KEY, runs);
  }

  private reportRun(deviceId: string): void {
    const run = this.readRuns()[deviceId];
    if (!run) return;
    this.deleteRun(deviceId);
    if (run.runMs < SECOND_MS) return;
    this.context.outbox.appendEvent({
      type: 'loadRan',
      deviceId,
      start: formatInstant(run.start),
      end: formatInstant(run.start + Math.round(run.runMs)),
    });
  }

  private deleteRun(deviceId: string): void {
    const runs = this.readRuns();
    delete runs[deviceId];
    this.context.store.stageValue(OPEN_RUNS_KEY, runs);
  }

  private readRuns(): Record<string, OpenRun> {
    return this.context.store.readValue(OPEN_RUNS_KEY) ?? {};
  }
}

function getIntervalIndex(time: number): number {
  return Math.floor(time / REPORT_INTERVAL_MS);
}

/** From 0 to 1. An hour at half the normal current counts as half an hour of charging. */
function getRunShare({ type, plan, isOnline, normal, reported, state }: Load): number {
  if (!plan || !isOnline) return 0;
  switch (type) {
    case 'thermostat':
    case 'floorHeat':
      return Number(
        normal.setpoint !== undefined && isSameValue(reported.setpoint, normal.setpoint),
      );
    case 'waterHeater':
      return Number(reported.on === true);
    case 'evCharger':
      if (!reported.on || (state.pluggedIn ?? state.charging) === false) return 0;
      return reported.currentA && normal.currentA
        ? Math.min(1, reported.currentA / normal.currentA)
        : 1;
  }
}
