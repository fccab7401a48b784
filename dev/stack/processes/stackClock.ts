import { HOUR_MS } from '../time';
import type { NodeProcess } from './nodeProcess';

/** A hub that skipped more than a day at once would report its devices as unresponsive. */
const MAX_STEP_MS = 12 * HOUR_MS;

/** Receivers of a report advance before its sender, so that none sees a time in its future. */
const ADVANCE_ORDER = ['server', 'hub', 'simulator'] as const;

export type ProcessRole = (typeof ADVANCE_ORDER)[number];

async function sendClockOffset(nodeProcess: NodeProcess, offsetMs: number): Promise<void> {
  if (!nodeProcess.child.connected) return;
  const acknowledgement = nodeProcess.waitForMessage('clockOffsetSet');
  nodeProcess.child.send({ type: 'setClockOffset', offsetMs });
  await acknowledgement;
}

/** The system clock plus an offset that every process of the stack shares. */
export class StackClock {
  private readonly rolesByProcess = new Map<NodeProcess, ProcessRole>();

  constructor(
    private readonly state: { clockOffsetMs: number },
    private readonly saveState: () => void,
  ) {}

  get offsetMs(): number {
    return this.state.clockOffsetMs;
  }

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  addProcess(nodeProcess: NodeProcess, role: ProcessRole): void {
    this.rolesByProcess.set(nodeProcess, role);
    nodeProcess.child.once('exit', () => this.rolesByProcess.delete(nodeProcess));
  }

  /** Resolves when every process has started the timers and jobs that became due. */
  async advanceTime(durationMs: number): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_STEP_MS) {
      this.state.clockOffsetMs += Math.min(remainingMs, MAX_STEP_MS);
      this.saveState();
      for (const role of ADVANCE_ORDER) await this.synchronizeProcesses(role);
    }
  }

  /** Does nothing if `time` has passed. */
  advanceToTime(time: Date | number | string): Promise<void> {
    return this.advanceTime(new Date(time).getTime() - this.getTime());
  }

  async synchronizeProcesses(expectedRole: ProcessRole): Promise<void> {
    await Promise.all(
      [...this.rolesByProcess]
        .filter(([, role]) => role === expectedRole)
        .map(([nodeProcess]) => sendClockOffset(nodeProcess, this.offsetMs)),
    );
  }
}
