import type { CancelTimeout, Clock } from './clock.js';
import { MINUTE_MS } from './time.js';

/** Calls back at the start of each wall-clock minute, so a clock step is noticed within a minute. */
export class MinuteTimer {
  private cancelTimeout: CancelTimeout | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      this.cancelTimeout ??= this.scheduleCallback();
    } else {
      this.cancelTimeout?.();
      this.cancelTimeout = undefined;
    }
  }

  private scheduleCallback(): CancelTimeout {
    const delayMs = MINUTE_MS - (this.clock.getTime() % MINUTE_MS);
    return this.clock.setTimeout(() => {
      this.cancelTimeout = this.scheduleCallback();
      this.callback();
    }, delayMs);
  }
}
