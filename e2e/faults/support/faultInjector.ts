import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { WriteLog } from '../../../dev/stack/processes/nodeProcess';
import type { ProductionHome } from '../../../dev/stack/production/productionHome';
import { SECOND_MS } from '../../../dev/stack/time';
import type { Fault } from './faults';
import type { SeededRandom } from './seededRandom';

const MIN_UPTIME_MS = 2 * SECOND_MS;
const MAX_UPTIME_MS = 100 * SECOND_MS;
const MAX_CYCLE_DELAY_MS = 30 * SECOND_MS;

/** Fails every component on its own random schedule, so that faults overlap. */
export class FaultInjector {
  /** By `Fault.kind`: how often it was injected, and how many triggers began during it. */
  readonly statistics: Record<string, { faultCount: number; triggerCount: number }> = {};
  private readonly activeFaults = new Set<Fault>();
  private readonly overdueCycles = new Set<Promise<void>>();

  constructor(
    private readonly faultLists: Fault[][],
    private readonly random: SeededRandom,
    private readonly writeLog: WriteLog,
  ) {}

  /** Every component is running again when this resolves. */
  async injectFaultsDuring<Result>(workload: Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    setMaxListeners(this.faultLists.length, controller.signal);
    const loops = this.faultLists.map((faults) =>
      this.repeatFaults(faults, this.random.createChild(), controller.signal),
    );
    try {
      await Promise.race([workload, ...loops]);
    } finally {
      controller.abort();
      await Promise.allSettled(loops);
    }
    await Promise.all(loops);
    return workload;
  }

  /**
   * No new fault begins while `cycle` is overdue. A chain of outages therefore cannot cause a
   * timeout: what is still missing then is missing from a healthy system.
   */
  async superviseCycle(cycle: Promise<void>, nominalDurationMs: number): Promise<void> {
    const timer = globalThis.setTimeout(
      () => this.overdueCycles.add(cycle),
      nominalDurationMs + MAX_CYCLE_DELAY_MS,
    );
    await cycle.finally(() => clearTimeout(timer));
    this.overdueCycles.delete(cycle);
  }

  recordTrigger(home: ProductionHome): void {
    this.writeLog(`[trigger] ${home.hub.serial} at ${Date.now()}`);
    const faults = [...this.activeFaults].filter((fault) => (fault.home ?? home) === home);
    for (const kind of new Set(faults.map((fault) => fault.kind))) {
      this.getCounters(kind).triggerCount += 1;
    }
  }

  private async repeatFaults(faults: Fault[], random: SeededRandom, signal: AbortSignal) {
    const waitRandomly = (minMs: number, maxMs: number) =>
      Promise.allSettled([setTimeout(random.drawInteger(minMs, maxMs), undefined, { signal })]);
    while (!signal.aborted) {
      for (const fault of random.drawSample(faults, faults.length)) {
        await waitRandomly(MIN_UPTIME_MS, MAX_UPTIME_MS);
        if (signal.aborted || this.overdueCycles.size > 0) continue;
        await this.injectFault(fault, () => waitRandomly(0, fault.maxDurationMs));
      }
    }
  }

  private async injectFault(fault: Fault, waitForEnd: () => Promise<unknown>): Promise<void> {
    const label = `[fault] ${fault.kind} ${fault.home?.hub.serial ?? ''}`;
    this.getCounters(fault.kind).faultCount += 1;
    this.activeFaults.add(fault);
    this.writeLog(`${label} began at ${Date.now()}`);
    await fault.beginFault();
    await waitForEnd();
    await fault.endFault();
    this.writeLog(`${label} ended at ${Date.now()}`);
    this.activeFaults.delete(fault);
  }

  private getCounters(kind: string) {
    return (this.statistics[kind] ??= { faultCount: 0, triggerCount: 0 });
  }
}
