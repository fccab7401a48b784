import type { HomeSnapshot, User } from '@/api/schema';
import { STORAGE_KEYS } from '@/api/session';
import { slowRequestRetries } from '@/api/transport';
import { pendingConfirmation } from '@/components/modals/confirmation';
import { currentToast } from '@/components/modals/toast';
import { i18n } from '@/i18n';
import type {
  AuthenticationResult,
  KeyValueStorage,
  NotificationPermission,
  Services,
} from '@/services/types';
import { getCurrentTime, synchronizeClock } from '@/utils/serverClock';
import { FakeBarcodeScanner } from '../dev/fakes/FakeBarcodeScanner';
import { createFakeNotifications } from '../dev/fakes/fakeNotifications';
import { FakeTimePicker } from '../dev/fakes/FakeTimePicker';
import { createScriptedPushGateway } from '../dev/fakes/scriptedPushGateway';
import { createFakeApi, type ApiHandlers } from './fakeApi';
import { createFakeSocket } from './fakeSocket';
import { buildHomeSummary, buildSnapshot, buildUser, createId, NOW } from './fixtures';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 3600;

export interface EnvironmentOptions {
  snapshot?: HomeSnapshot;
  user?: User;
  api?: ApiHandlers;
  isOnline?: boolean;
  notificationPermission?: NotificationPermission;
  authenticationResult?: AuthenticationResult;
  /** The phone's storage. By default it holds a session token; an empty map is signed out. */
  storedItems?: Map<string, string>;
}

export function buildToken(issuedAt = NOW): string {
  const iat = Date.parse(issuedAt) / 1000;
  const payload = JSON.stringify({ iat, exp: iat + TOKEN_LIFETIME_SECONDS });
  return `header.${Buffer.from(payload).toString('base64url')}.signature`;
}

function createMemoryStorage(items: Map<string, string>): KeyValueStorage {
  return {
    // The timer makes a read complete inside `flushUpdates`, where React expects state changes.
    getItem: (key) =>
      new Promise((resolve) => setTimeout(() => resolve(items.get(key) ?? null), 0)),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createDefaultHandlers(snapshot: HomeSnapshot, user: User): ApiHandlers {
  const { home, role, hub, openAlarms } = snapshot;
  const openAlarmTypes = openAlarms.map(({ type }) => type);
  return {
    getCurrentUser: user,
    getHomeSnapshot: () => ({ ...snapshot, serverTime: getCurrentTime().toISOString() }),
    listHomes: { items: [buildHomeSummary({ ...home, role, hub, openAlarmTypes })] },
    listInvitations: { items: [] },
    listAssociations: { items: [] },
    getNotificationChannels: { push: true, sms: true, alarmCentre: true },
  };
}

/** Creates fake services and resets the app's module-level state. */
export function createTestEnvironment({
  snapshot = buildSnapshot(),
  user = buildUser(),
  api: handlers,
  isOnline = true,
  notificationPermission = 'granted',
  authenticationResult = 'passed',
  storedItems = new Map([[STORAGE_KEYS.token, buildToken()]]),
}: EnvironmentOptions) {
  currentToast.setState(null);
  pendingConfirmation.setState(null);
  slowRequestRetries.setState([]);
  synchronizeClock(snapshot.serverTime);
  void i18n.changeLanguage(user.language);

  const socket = createFakeSocket(isOnline);
  const api = createFakeApi(
    { ...createDefaultHandlers(snapshot, user), ...handlers },
    socket.isOnline,
  );
  const pushGateway = createScriptedPushGateway();
  const services = {
    apiUrl: 'http://127.0.0.1',
    sendHttpRequest: api.sendHttpRequest,
    createSocket: () => socket.client,
    createPushGateway: () => pushGateway,
    createUuid: () => createId('uuid'),
    storage: createMemoryStorage(storedItems),
    notifications: createFakeNotifications(notificationPermission),
    deviceAuthenticator: { authenticateUser: jest.fn(async () => authenticationResult) },
    BarcodeScanner: FakeBarcodeScanner,
    TimePicker: FakeTimePicker,
    playHaptic: jest.fn(),
    callPhoneNumber: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  } satisfies Services;

  return { api, socket, pushGateway, services, storedItems };
}
