import { jwtDecode } from 'jwt-decode';
import type { Services } from '@/services/types';
import { createRequiredContext } from '@/utils/createRequiredContext';
import { getCurrentTime } from '@/utils/serverClock';
import { createStore } from '@/utils/store';
import { createApiClient, readResponse } from './client';
import { loadRevocationQueue } from './revocationQueue';

/** Everything that is stored about the signed-in user. */
export const STORAGE_KEYS = {
  token: 'varde.token',
  lastHomeId: 'varde.lastHomeId',
  queryCache: 'varde.queryCache',
};

/** The share of its lifetime after which a token is replaced. */
const RENEWAL_THRESHOLD = 0.05;

type SessionStatus = 'signedIn' | 'signedOut' | 'expired';

function isRenewalDue(token: string): boolean {
  const { iat = 0, exp = 0 } = jwtDecode(token);
  return getCurrentTime().getTime() / 1000 >= iat + (exp - iat) * RENEWAL_THRESHOLD;
}

export async function loadSession(services: Services) {
  const { storage, notifications, apiUrl, sendHttpRequest } = services;
  const [revocationQueue, storedToken, storedHomeId] = await Promise.all([
    loadRevocationQueue(services),
    storage.getItem(STORAGE_KEYS.token),
    storage.getItem(STORAGE_KEYS.lastHomeId),
  ]);
  let token = storedToken;
  let lastHomeId = storedHomeId;
  const status = createStore<SessionStatus>(token ? 'signedIn' : 'signedOut');
  const getToken = () => token;
  const api = createApiClient({
    baseUrl: apiUrl,
    transport: sendHttpRequest,
    getToken,
    onUnauthenticated: () => void endSession('expired'),
  });

  async function storeToken(newToken: string): Promise<void> {
    token = newToken;
    status.setState('signedIn');
    await storage.setItem(STORAGE_KEYS.token, newToken);
  }

  async function endSession(reason: Exclude<SessionStatus, 'signedIn'>): Promise<void> {
    token = null;
    lastHomeId = null;
    status.setState(reason);
    await Promise.all(Object.values(STORAGE_KEYS).map((key) => storage.removeItem(key)));
    await notifications.dismissMessages();
  }

  /** Ends the session at once. Resolves to whether the server has revoked it too. */
  async function signOutUser(): Promise<boolean> {
    if (token) await revocationQueue.enqueueToken(token);
    await endSession('signedOut');
    return revocationQueue.revokeTokens();
  }

  async function renewTokenIfDue(): Promise<void> {
    const previousToken = token;
    if (!previousToken || !isRenewalDue(previousToken)) return;
    const renewal = await readResponse(api.POST('/auth/renew'));
    if (token === previousToken) await storeToken(renewal.token);
  }

  async function storeLastHomeId(homeId: string): Promise<void> {
    lastHomeId = homeId;
    await storage.setItem(STORAGE_KEYS.lastHomeId, homeId);
  }

  return {
    api,
    status,
    getToken,
    storeToken,
    renewTokenIfDue,
    endSession,
    signOutUser,
    revokeQueuedTokens: revocationQueue.revokeTokens,
    storeLastHomeId,
    getLastHomeId: () => lastHomeId,
  };
}

export type Session = Awaited<ReturnType<typeof loadSession>>;

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
