import { buildHomeStatus, NOW } from '@test/fixtures';
import { buildProtectionCheck } from '@test/safetyFixtures';
import {
  DEVICES,
  EMPTY_HOME,
  getRelativeTime,
  HUB_OFFLINE_HOME,
  LARGE_HOME,
  LONG_NAMES_HOME,
  overrideDevice,
} from '../data/home';
import {
  createAccessScenes,
  createRequestScenes,
  EMPTY_LIST,
  type Scenes,
  type Step,
} from '../scene';

const HISTORY: Step[] = ['dashboard.history'];
const CHECK: Step[] = ['settings.title', 'settings.menu.ProtectionCheck'];
const SETTINGS: Step[] = ['settings.title', 'settings.menu.ProtectionSettings'];

export const SAFETY_SCENES: Scenes = {
  ...createAccessScenes('safety', {}),
  ...createRequestScenes('safety', ['getHomeSnapshot'], {}),
  'safety-empty': { snapshot: EMPTY_HOME },
  'safety-hub-offline': { snapshot: HUB_OFFLINE_HOME },
  'safety-no-hub': { snapshot: { hub: null } },
  'safety-long-names': { snapshot: LONG_NAMES_HOME },
  'safety-sensor-sheet': { snapshot: LARGE_HOME, steps: ['safety.leakSensor.clear'] },
  'safety-notices': { snapshot: { waterCheckRequestedAt: NOW }, areNotificationsDenied: true },
  'safety-command-pending': { steps: ['devices.valve.closeValve'] },
  'safety-unlock-sheet': {
    snapshot: { status: buildHomeStatus({ isMotionArmed: true }) },
    steps: ['devices.lock.unlockDoor'],
  },
  'safety-unlocked': {
    snapshot: {
      devices: overrideDevice('lock', { state: { locked: false, relockAt: getRelativeTime(2) } }),
      status: buildHomeStatus({
        isMotionArmed: true,
        motionSuspendedUntil: getRelativeTime(2),
        awaySince: getRelativeTime(-600),
      }),
    },
  },

  history: { steps: HISTORY },
  ...createRequestScenes('history', ['listHistory'], { steps: HISTORY }),
  'history-offline': { steps: HISTORY, isOffline: true },
  'history-empty': { steps: HISTORY, api: { listHistory: EMPTY_LIST } },
  'history-filter-sheet': { steps: [...HISTORY, 'history.filter.title'] },

  protection: { steps: CHECK },
  ...createRequestScenes('protection', ['listProtectionChecks'], { steps: CHECK }),
  ...createAccessScenes('protection-gaps', {
    steps: CHECK,
    api: {
      listProtectionChecks: {
        items: [
          buildProtectionCheck('emergencyContactPresent'),
          buildProtectionCheck('detectorsTested', { deviceIds: [DEVICES.smoke.id] }),
          buildProtectionCheck('reachableWhenAppClosed'),
        ],
      },
    },
  }),
  ...createAccessScenes('protection-settings', { steps: SETTINGS }),
  ...createRequestScenes('protection-settings', ['getProtectionSettings'], { steps: SETTINGS }),
};
