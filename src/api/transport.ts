import { createStore } from '@/utils/store';
import { NetworkError } from './errors';

const SLOW_REQUEST_MS = 10_000;
/** Longer than the 30 s for which a route can wait for a device. */
const REQUEST_TIMEOUT_MS = 40_000;

interface HttpOptions {
  method: string;
  headers: Headers;
  body: string | undefined;
}

export type HttpTransport = (
  url: string,
  options: HttpOptions & { signal: AbortSignal },
) => Promise<Response>;

/** One function per request that has been pending for `SLOW_REQUEST_MS`; it resends the request. */
export const slowRequestRetries = createStore<(() => void)[]>([]);

async function attemptRequest(
  transport: HttpTransport,
  url: string,
  options: HttpOptions,
): Promise<Response> {
  const controller = new AbortController();
  let isRetryRequested = false;

  function retryRequest() {
    isRetryRequested = true;
    controller.abort();
  }

  const timers = [
    setTimeout(
      () => slowRequestRetries.setState([...slowRequestRetries.getState(), retryRequest]),
      SLOW_REQUEST_MS,
    ),
    setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS),
  ];
  try {
    const response = await transport(url, { ...options, signal: controller.signal });
    // Reading the body here puts a stalled download under the same timeout.
    return new Response((await response.text()) || null, { status: response.status });
  } catch (error) {
    if (!isRetryRequested) {
      throw new NetworkError(controller.signal.aborted ? 'timeout' : 'unreachable', error);
    }
  } finally {
    timers.forEach((timer) => clearTimeout(timer));
    const retries = slowRequestRetries.getState();
    if (retries.includes(retryRequest)) {
      slowRequestRetries.setState(retries.filter((retry) => retry !== retryRequest));
    }
  }
  return attemptRequest(transport, url, options);
}

export async function sendWithTimeout(
  transport: HttpTransport,
  request: Request,
): Promise<Response> {
  const { url, method, headers } = request;
  return attemptRequest(transport, url, {
    method,
    headers,
    body: (await request.text()) || undefined,
  });
}
