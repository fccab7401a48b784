export type CancelTimeout = () => void;

export interface Clock {
  /** Wall-clock time in epoch milliseconds. It can jump, for example when NTP first synchronises. */
  getTime(): number;
  /** Monotonic milliseconds since the machine was powered on. */
  getUptime(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimeout;
}
