import type { Services } from '@/services/types';

const STORAGE_KEY = 'varde.tokensToRevoke';
const REVOCATION_TIMEOUT_MS = 10_000;

/** Stores the tokens of signed-out sessions until the server has revoked them. */
export async function loadRevocationQueue({ storage, apiUrl, sendHttpRequest }: Services) {
  const tokens = new Set((await storage.getItem(STORAGE_KEY))?.split(' '));

  function storeTokens(): Promise<void> {
    return tokens.size > 0
      ? storage.setItem(STORAGE_KEY, [...tokens].join(' '))
      : storage.removeItem(STORAGE_KEY);
  }

  async function revokeToken(token: string): Promise<void> {
    const headers = new Headers({ Authorization: `Bearer ${token}` });
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REVOCATION_TIMEOUT_MS);
    // Bypasses the API client, whose slow-request notice and 401 handling concern the current user.
    const response = await sendHttpRequest(`${apiUrl}/auth/sign-out`, {
      method: 'POST',
      headers,
      body: undefined,
      signal: controller.signal,
    }).catch(() => null);
    clearTimeout(timer);
    if (response?.status !== 204 && response?.status !== 401) return;
    tokens.delete(token);
    await storeTokens();
  }

  return {
    enqueueToken(token: string): Promise<void> {
      tokens.add(token);
      return storeTokens();
    },
    /** Resolves to whether every token has been revoked. */
    async revokeTokens(): Promise<boolean> {
      await Promise.all([...tokens].map(revokeToken));
      return tokens.size === 0;
    },
  };
}
