import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';

/** Logs jams and operation at the door. Commands are logged by the command path. */
export class DoorLog implements Feature {
  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { bus, outbox } = this.context;
    bus.addListener('deviceReported', (report, isCommandConfirmation) => {
      if (report.type !== 'lock' || report.isCached) return;
      const { deviceId, state, previousState } = report;
      if (state.jammed && !previousState.jammed) {
        outbox.appendEvent({ type: 'lockJammed', deviceId });
      }

      // An unlock from an unknown state is logged too, so that none is missing.
      const wasUnlocked = state.locked === false && previousState.locked !== false;
      const wasLocked = state.locked === true && previousState.locked === false;
      if ((wasUnlocked || wasLocked) && !isCommandConfirmation) {
        outbox.appendEvent({ type: 'doorOperated', deviceId, isLocked: wasLocked });
      }
    });
  }
}
