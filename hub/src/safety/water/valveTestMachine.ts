import type { DeviceTestOutcome } from '../../contract/schema.js';

/** `restoring` reopens after a failed close, since the valve may have moved without a report. */
export type ValveTestPhase = 'closing' | 'opening' | 'restoring';

/** How the phase's command ended. `cancelled`: another source has taken over the valve. */
export type ValveTestInput = 'confirmed' | 'failed' | 'cancelled';

/** The test ends when there is no `nextPhase`. Each path reports exactly one `outcome`. */
interface ValveTestTransition {
  nextPhase?: ValveTestPhase;
  outcome?: DeviceTestOutcome;
}

export const VALVE_TEST_TRANSITIONS: Record<
  ValveTestPhase,
  Record<ValveTestInput, ValveTestTransition>
> = {
  closing: {
    confirmed: { nextPhase: 'opening' },
    failed: { nextPhase: 'restoring', outcome: 'closeFailed' },
    cancelled: { outcome: 'interrupted' },
  },
  opening: {
    confirmed: { outcome: 'passed' },
    failed: { outcome: 'openFailed' },
    cancelled: { outcome: 'interrupted' },
  },
  restoring: { confirmed: {}, failed: {}, cancelled: {} },
};
