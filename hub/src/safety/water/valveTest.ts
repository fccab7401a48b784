import type { DeviceTestOutcome } from '../../contract/schema.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { StoredMap } from '../../store/storedMap.js';
import { RequestError } from '../../sync/requestRouter.js';
import type { ValveClosures } from './valveClosures.js';
import {
  VALVE_TEST_TRANSITIONS,
  type ValveTestInput,
  type ValveTestPhase,
} from './valveTestMachine.js';

interface RunningTest {
  phase: ValveTestPhase;
  travelTimeMs: number | null;
}

/** Closes and reopens a valve. A test that loses the device network resumes when it returns. */
export class ValveTest implements Feature {
  private readonly tests: StoredMap<RunningTest>;
  /** Absent for a resumed test, whose travel time is unknown. */
  private readonly startUptimes = new Map<string, number>();

  constructor(
    private readonly context: HubContext,
    private readonly closures: ValveClosures,
  ) {
    this.tests = new StoredMap(context.store, 'protection/valveTests');
  }

  startFeature(): void {
    const { bus, driver, requests } = this.context;
    requests.setHandler('startValveTest', ({ deviceId }) => {
      const refusalCode = this.startTest(deviceId);
      if (refusalCode) throw new RequestError(refusalCode);
    });
    bus.addListener('commandFinished', ({ deviceId, source }, { status, reason }) => {
      if (source !== 'valveTest') return;
      if (reason === 'deviceNotFound' || !this.ownsClosure(deviceId)) {
        this.advanceTest(deviceId, 'cancelled');
      } else if (status === 'done') {
        this.advanceTest(deviceId, 'confirmed');
      } else if (driver.isNetworkOnline()) {
        this.advanceTest(deviceId, 'failed');
      }
    });
    bus.addListener('networkChanged', (isOnline) => {
      if (isOnline) this.resumeTests();
    });
    this.updateStatus();
  }

  startScheduledTest(valveId: string): void {
    const refusalCode = this.startTest(valveId);
    if (refusalCode) this.reportOutcome(valveId, 'skipped', null);
  }

  /** Returns the reason if the test cannot start. */
  private startTest(valveId: string): RequestError['code'] | undefined {
    const refusalCode = this.findRefusalCode(valveId);
    if (refusalCode) return refusalCode;
    this.closures.acquireClosure(valveId, 'valveTest');
    this.tests.setEntry(valveId, { phase: 'closing', travelTimeMs: null });
    // Without the record, a restart would leave the home without water.
    if (!this.context.writeQueue.commitDurably()) {
      this.endTest(valveId);
      return 'internalError';
    }
    this.updateStatus();
    this.startUptimes.set(valveId, this.context.clock.getUptime());
    this.sendPhaseCommand(valveId, 'closing');
    return undefined;
  }

  private findRefusalCode(valveId: string): RequestError['code'] | undefined {
    const { alarms, devices, driver, home } = this.context;
    if (home.findDevice(valveId)?.type !== 'valve') return 'notFound';
    if (this.tests.getEntry(valveId)) return 'valveTestRunning';
    if (alarms.hasOpenAlarm('leak')) return 'leakAlarmOpen';
    if (!driver.isNetworkOnline()) return 'deviceNetworkOffline';
    const isOpen = devices.getEffectiveState(valveId, 'valve').position === 'open';
    return isOpen && !this.closures.getOwner(valveId) ? undefined : 'valveNotOpen';
  }

  private resumeTests(): void {
    this.startUptimes.clear();
    for (const [valveId, { phase }] of this.tests.listEntries()) {
      const pendingCommands = this.context.commands.listPendingCommands(valveId);
      const isPending = pendingCommands.some(({ source }) => source === 'valveTest');
      if (!isPending) this.sendPhaseCommand(valveId, phase);
    }
  }

  private sendPhaseCommand(deviceId: string, phase: ValveTestPhase): void {
    if (!this.ownsClosure(deviceId)) return this.advanceTest(deviceId, 'cancelled');
    void this.context.commands.executeCommand(
      { deviceId, command: phase === 'closing' ? 'closeValve' : 'openValve' },
      { source: 'valveTest', shouldRetry: true },
    );
  }

  private advanceTest(valveId: string, input: ValveTestInput): void {
    const test = this.tests.getEntry(valveId);
    if (!test) return;
    const { nextPhase, outcome } = VALVE_TEST_TRANSITIONS[test.phase][input];
    const travelTimeMs =
      nextPhase === 'opening' ? this.measureTravelTime(valveId) : test.travelTimeMs;
    if (outcome) this.reportOutcome(valveId, outcome, travelTimeMs);
    if (!nextPhase) return this.endTest(valveId);
    this.tests.setEntry(valveId, { phase: nextPhase, travelTimeMs });
    // The report that ended this phase can also carry a leak, which must be handled first.
    queueMicrotask(() => this.sendPhaseCommand(valveId, nextPhase));
  }

  private measureTravelTime(valveId: string): number | null {
    const startUptime = this.startUptimes.get(valveId);
    if (startUptime === undefined) return null;
    return Math.round(this.context.clock.getUptime() - startUptime);
  }

  private endTest(valveId: string): void {
    this.tests.deleteEntry(valveId);
    this.startUptimes.delete(valveId);
    this.closures.releaseClosure(valveId, 'valveTest');
    this.updateStatus();
  }

  private ownsClosure(valveId: string): boolean {
    return this.closures.getOwner(valveId) === 'valveTest';
  }

  private reportOutcome(
    deviceId: string,
    outcome: DeviceTestOutcome,
    travelTimeMs: number | null,
  ): void {
    this.context.outbox.appendEvent({ type: 'valveTestFinished', deviceId, outcome, travelTimeMs });
  }

  private updateStatus(): void {
    this.context.status.updateStatus({ isValveTestRunning: this.tests.listKeys().length > 0 });
  }
}
