import type { Device, DeviceCandidate } from '@/api/schema';
import { AUTOMATION } from '../data/apiHandlers';
import {
  DEVICES,
  EMPTY_HOME,
  getRelativeTime,
  HUB_OFFLINE_HOME,
  LARGE_HOME,
  LONG_NAMES_HOME,
  overrideDevice,
} from '../data/home';
import { createAccessScenes, type Scenes, type Step } from '../scene';

const TAB: Step[] = [{ openTab: 'devices' }];
const PAIRING: Step[] = [...TAB, 'devices.tab.pair'];
const SETUP: Step[] = [...TAB, 'devices.tab.setUp'];
const ROOMS: Step[] = ['settings.title', 'settings.menu.Rooms'];

function listDetailSteps({ name }: Device, ...steps: Step[]): Step[] {
  return [...TAB, { pressText: name }, ...steps];
}

function buildCandidate({ type, capabilities }: Device, model: string): DeviceCandidate {
  return {
    externalId: model,
    vendor: 'Acme',
    model,
    label: null,
    supportedTypes: [type],
    addedTypes: [],
    capabilities,
    isNewlyJoined: false,
  };
}

const CANDIDATES = {
  listDeviceCandidates: {
    items: [buildCandidate(DEVICES.valve, 'WV-20'), buildCandidate(DEVICES.smoke, 'SD-120')],
  },
};
const FAULTY_HOME = {
  devices: overrideDevice('smoke', {
    online: false,
    lastSeen: getRelativeTime(-1500),
    battery: 9,
    isTampered: true,
  }),
};

export const DEVICE_SCENES: Scenes = {
  ...createAccessScenes('devices', { steps: TAB }),
  'devices-empty': { steps: TAB, snapshot: EMPTY_HOME },
  'devices-hub-offline': { steps: TAB, snapshot: HUB_OFFLINE_HOME },
  'devices-long-names': { steps: TAB, snapshot: LONG_NAMES_HOME },
  'devices-200-devices': { steps: TAB, snapshot: LARGE_HOME },
  'devices-notices': { steps: TAB, snapshot: FAULTY_HOME, api: CANDIDATES },

  ...Object.fromEntries(
    Object.values(DEVICES).map((device) => [
      `device-${device.type}`,
      { steps: listDetailSteps(device) },
    ]),
  ),
  ...createAccessScenes('device-light', { steps: listDetailSteps(DEVICES.light) }),
  'device-hub-offline': { steps: listDetailSteps(DEVICES.valve), snapshot: HUB_OFFLINE_HOME },
  'device-faults': { steps: listDetailSteps(DEVICES.smoke), snapshot: FAULTY_HOME },
  'device-long-names': { steps: listDetailSteps(DEVICES.lock), snapshot: LONG_NAMES_HOME },
  'device-rename-sheet': { steps: listDetailSteps(DEVICES.light, 'devices.detail.rename') },
  'device-room-sheet': { steps: listDetailSteps(DEVICES.light, 'devices.detail.moveRoom') },
  'device-remove-dialog': {
    steps: listDetailSteps(DEVICES.light, 'common.remove', { waitForText: 'common.cancel' }),
    api: {
      getDeviceRemovalImpact: {
        automations: [{ ...AUTOMATION, willBeDisabled: false }],
        energyRules: [],
      },
    },
  },

  pairing: { steps: PAIRING },
  'pairing-offline': { steps: PAIRING, isOffline: true },
  'pairing-searching': { steps: [...PAIRING, 'devices.types.leakSensor'] },
  'pairing-timeout': {
    steps: [...PAIRING, 'devices.types.leakSensor', { waitForText: 'pairing.notFound' }],
    api: { startPairing: { durationMs: 1, ocpp: null } },
  },
  'pairing-charger': {
    steps: [...PAIRING, 'devices.types.evCharger'],
    api: {
      startPairing: {
        durationMs: 60_000,
        ocpp: {
          url: 'ws://192.0.2.10:9000/ocpp',
          identity: 'varde-7k3m',
          password: 'sample-password',
        },
      },
    },
  },
  'pairing-setup': { steps: SETUP, api: CANDIDATES },
  'pairing-add-device': { steps: [...SETUP, { pressText: 'Acme SD-120' }], api: CANDIDATES },
  'pairing-valve-check': {
    steps: listDetailSteps(DEVICES.valve, 'devices.valve.unverified.title'),
    snapshot: { devices: overrideDevice('valve', { polarity: null }) },
  },

  ...createAccessScenes('rooms', { steps: ROOMS }),
  'rooms-empty': { steps: ROOMS, snapshot: EMPTY_HOME },
  'rooms-long-names': { steps: ROOMS, snapshot: LONG_NAMES_HOME },
  'rooms-new-sheet': { steps: [...ROOMS, 'rooms.new'] },
};
