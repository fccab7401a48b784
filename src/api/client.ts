import createClient, { type Client } from 'openapi-fetch';
import { ApiError, NetworkError } from './errors';
import type { operations, paths, Problem } from './schema';
import { sendWithTimeout, type HttpTransport } from './transport';

export type ApiClient = Client<paths>;

export type ApiResponse<Data> = Promise<{ data?: Data; error?: Problem; response: Response }>;

export type RequestBody<Operation extends keyof operations> =
  NonNullable<operations[Operation]['requestBody']> extends {
    content: { 'application/json': infer Body };
  }
    ? Body
    : never;

export type RequestQuery<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

interface ClientOptions {
  baseUrl: string;
  transport: HttpTransport;
  getToken: () => string | null;
  onUnauthenticated: () => void;
}

export function createApiClient({
  baseUrl,
  transport,
  getToken,
  onUnauthenticated,
}: ClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    async fetch(request) {
      const token = getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
      const response = await sendWithTimeout(transport, request);
      // A late 401 for a previous token must not end the current session.
      if (response.status === 401 && token && token === getToken()) onUnauthenticated();
      return response;
    },
  });
}

/** Returns the response body, or throws `ApiError` or `NetworkError`. */
export async function readResponse<Data>(request: ApiResponse<Data>): Promise<Data> {
  const { data, error, response } = await request;
  // `data` is undefined only for 204, where `Data` is undefined too.
  if (response.ok) return data as Data;
  // An error without a problem code comes from a proxy in front of the server.
  throw error?.code ? new ApiError(error) : new NetworkError('unreachable', response.status);
}
