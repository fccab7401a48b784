import type { PairingSession } from '@/api/schema';
import type { HttpTransport } from '@/api/transport';
import { createStore } from '@/utils/store';

/** What the pairing screen last asked the user to enter in a charger. */
export const chargerCredentials = createStore<PairingSession['ocpp']>(null);

export function recordChargerCredentials(sendHttpRequest: HttpTransport): HttpTransport {
  return async (url, options) => {
    const response = await sendHttpRequest(url, options);
    if (options.method !== 'POST' || !url.endsWith('/pairing') || !response.ok) return response;
    const session: PairingSession = await response.json();
    chargerCredentials.setState(session.ocpp);
    return new Response(JSON.stringify(session), { status: response.status });
  };
}
