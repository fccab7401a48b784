import type { CancelTimeout } from '../clock.js';
import type { HubContext } from '../hubContext.js';
import { SECOND_MS } from '../time.js';

const RETRY_DELAY_MS = 2 * SECOND_MS;

/** Runs `sendBatch` on request, never concurrently, and again after a delay when it rejects. */
export class SendLoop {
  private isRunning = false;
  private isSendRequested = false;
  private cancelRetry: CancelTimeout | undefined;

  constructor(
    private readonly context: Pick<HubContext, 'clock' | 'logger'>,
    private readonly sendBatch: () => Promise<void>,
  ) {}

  requestSend(): void {
    this.isSendRequested = true;
    if (this.isRunning) return;
    this.isRunning = true;
    this.cancelRetry?.();
    // Collects the changes of this event-loop turn, and runs after their commit.
    setImmediate(() => void this.runIteration());
  }

  private async runIteration(): Promise<void> {
    this.isSendRequested = false;
    try {
      await this.sendBatch();
    } catch (error) {
      this.context.logger.warn({ reason: String(error) }, 'Send to server failed; retrying');
      this.cancelRetry = this.context.clock.setTimeout(() => this.requestSend(), RETRY_DELAY_MS);
    }
    this.isRunning = false;
    if (this.isSendRequested) this.requestSend();
  }
}
