import { RPCClient } from 'ocpp-rpc';

export interface ChargerCredentials {
  url: string;
  identity: string;
  password: string;
}

/** Strict mode validates every call and response, in both directions, against OCPP's schemas. */
export function createChargerClient(
  { url, identity, password }: ChargerCredentials,
  { isStrict = true } = {},
): RPCClient {
  // ocpp-rpc's types require every option, also those that have a default.
  return new RPCClient({
    endpoint: url,
    identity,
    password,
    protocols: ['ocpp1.6'],
    strictMode: isStrict,
    strictModeValidators: [],
    reconnect: false,
    maxReconnects: 0,
    backoff: { initialDelay: 1000, maxDelay: 10_000, factor: 2, randomisationFactor: 0 },
    callTimeoutMs: 30_000,
    callConcurrency: 1,
    pingIntervalMs: 30_000,
    deferPingsOnActivity: false,
    respondWithDetailedErrors: true,
    maxBadMessages: Infinity,
    wsOpts: {},
    headers: {},
  });
}
