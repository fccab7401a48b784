import type { Automation, Language } from '@/api/schema';
import type { ApiHandlers } from '@test/fakeApi';
import {
  buildHomeSummary,
  buildMember,
  buildSnapshot,
  buildUser,
  HOME_ID,
  NOW,
} from '@test/fixtures';
import { buildProtectionCheck } from '@test/safetyFixtures';
import { EMPTY_LIST, type Scene } from '../scene';
import { ENERGY_HANDLERS } from './energy';
import { HISTORY_ITEMS } from './history';
import { DEVICES, getRelativeTime, ROOMS } from './home';

export const AUTOMATION: Automation = {
  id: 'automation-1',
  homeId: HOME_ID,
  name: 'Welcome home',
  trigger: { kind: 'doorUnlocked', params: { deviceId: DEVICES.lock.id } },
  actions: [
    { deviceId: DEVICES.light.id, command: 'setLevel', value: 60 },
    { deviceId: DEVICES.thermostat.id, command: 'setSetpoint', value: 21.5 },
  ],
  enabled: true,
  disabledReason: null,
  lastRun: getRelativeTime(-160),
  lastOutcome: 'done',
};

const STATIC_HANDLERS: ApiHandlers = {
  ...ENERGY_HANDLERS,
  requestSignInCode: null,
  registerPushToken: null,
  getNotificationChannels: { push: true, sms: true, alarmCentre: true },
  listInvitations: EMPTY_LIST,
  listAssociations: EMPTY_LIST,
  listDeviceCandidates: EMPTY_LIST,
  startPairing: { durationMs: 60_000, ocpp: null },
  stopPairing: null,
  listHistory: { items: HISTORY_ITEMS },
  listAutomations: { items: [AUTOMATION] },
  getResidency: { residency: null },
  listContacts: {
    items: ['Kari Nordmann', 'Per Berg'].map((name, index) => ({
      id: name,
      homeId: HOME_ID,
      name,
      phone: '+4791234567',
      order: index + 1,
    })),
  },
  listProtectionChecks: {
    items: (['hubOnline', 'valvePresent', 'valveVerified', 'detectorsTested'] as const).map(
      (code) => buildProtectionCheck(code, { isPassed: true }),
    ),
  },
  getProtectionSettings: {
    valveTest: { enabled: true, weekday: 1, hour: 3 },
    away: { closeValve: true, lowerHeating: false },
  },
  getBuildingLink: {
    valveCmd: false,
    silenceCmd: true,
    statusRead: true,
    lastCommand: {
      command: 'openValve',
      value: null,
      source: 'bms',
      status: 'refused',
      reason: 'notPermitted',
      createdAt: NOW,
    },
  },
};

export function createApiHandlers(scene: Scene, language: Language): ApiHandlers {
  const user = buildUser({ ...scene.user, language });
  const snapshot = buildSnapshot({
    rooms: ROOMS,
    devices: Object.values(DEVICES),
    ...scene.snapshot,
  });
  const { home, role, hub } = snapshot;
  return {
    ...STATIC_HANDLERS,
    getCurrentUser: user,
    getHomeSnapshot: snapshot,
    listHomes: { items: [buildHomeSummary({ ...home, role, hub })] },
    listMembers: {
      items: [
        buildMember({ userId: user.id, email: user.email, displayName: user.displayName, role }),
        buildMember({ role: role === 'admin' ? 'member' : 'admin' }),
        buildMember({ email: 'mormor@example.com', displayName: null, status: 'invited' }),
      ],
    },
    ...scene.api,
  };
}
