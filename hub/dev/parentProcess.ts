import * as z from 'zod/mini';
import { OffsetClock } from './offsetClock.js';

const ClockMessageSchema = z.object({ type: z.literal('setClockOffset'), offsetMs: z.number() });

export function createProcessClock(): OffsetClock {
  return new OffsetClock(Number(process.env.CLOCK_OFFSET_MS ?? 0));
}

interface ChildOptions {
  clock: OffsetClock;
  readyDetails?: object;
  stopServices: () => Promise<void>;
}

/** Reports readiness over IPC, follows the parent's clock offset, and exits with the parent. */
export function attachToParent({ clock, readyDetails, stopServices }: ChildOptions): void {
  process.on('message', (message) => {
    const offsetMs = ClockMessageSchema.safeParse(message).data?.offsetMs;
    if (offsetMs === undefined) return;
    clock.setOffset(offsetMs);
    process.send?.({ type: 'clockOffsetSet' });
  });
  let stopping: Promise<void> | undefined;
  for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) {
    process.on(event, () => {
      stopping ??= stopServices().finally(() => process.exit());
    });
  }
  // A parent that ended during start-up emitted `disconnect` before there was a listener.
  if (process.connected === false) process.emit('disconnect');
  else process.send?.({ type: 'ready', ...readyDetails });
}
