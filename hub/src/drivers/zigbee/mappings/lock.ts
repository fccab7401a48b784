import { encodeFlag, findControlFlags, findGroup, readFlag } from '../features.js';
import type { MapDevice } from './mapping.js';

export const mapLock: MapDevice<'lock'> = ({ features }) => {
  const group = findGroup(features, 'lock');
  // Matching the property excludes the `child_lock` that some thermostats expose as a lock group.
  const [control] = findControlFlags(group, /^state(_|$)/);
  if (!control) return undefined;
  const boltState = group.find((feature) => feature.name === 'lock_state');
  return {
    likelihood: 'high',
    stateFeatures: [control, boltState],
    readState(payload) {
      const bolt = boltState && payload[boltState.property];
      // A jammed lock also publishes `state: UNLOCK`, although its position is unknown.
      if (bolt === 'not_fully_locked' || payload.action === 'jammed') {
        return { locked: null, jammed: true };
      }
      if (bolt === 'locked' || bolt === 'unlocked') {
        return { locked: bolt === 'locked', jammed: false };
      }
      const locked = readFlag(control, payload);
      return { locked, jammed: typeof locked === 'boolean' ? false : undefined };
    },
    encodeCommand({ command }) {
      if (command === 'lockDoor') return encodeFlag(control, true);
      return command === 'unlockDoor' ? encodeFlag(control, false) : undefined;
    },
  };
};
