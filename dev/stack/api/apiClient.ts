import createClient, { type Client } from 'openapi-fetch';
import type { paths, Problem } from '../../../src/api/schema';

export type ApiClient = Client<paths>;

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: serverUrl, headers });
}

/** Returns the body of a successful response, and throws the problem of any other. */
export async function readBody<Data>(
  request: Promise<{ data?: Data; error?: Problem; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  // `data` is undefined only for status 204, where `Data` is undefined too.
  if (response.ok) return data as Data;
  throw new Error(`${response.url} returned status ${response.status}: ${JSON.stringify(error)}`);
}
