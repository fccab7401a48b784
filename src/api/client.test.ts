import { createFakeApi, type ApiHandlers } from '@test/fakeApi';
import { buildProblem, buildUser } from '@test/fixtures';
import { createApiClient, readResponse } from './client';
import { slowRequestRetries, type HttpTransport } from './transport';

function createTestClient(transport: HttpTransport, getToken = () => 'token-1') {
  const onUnauthenticated = jest.fn();
  const api = createApiClient({
    baseUrl: 'http://127.0.0.1',
    transport,
    getToken,
    onUnauthenticated,
  });
  const renameUser = () =>
    readResponse(api.PATCH('/me', { body: { displayName: 'Pål' } })).catch((error) => error);
  return { renameUser, onUnauthenticated };
}

function createServer(updateCurrentUser: ApiHandlers['updateCurrentUser']) {
  return createFakeApi({ updateCurrentUser }, () => true);
}

describe('API client', () => {
  it('throws the problem of a refused request', async () => {
    const problem = buildProblem('rateLimited', { retryAfterSeconds: 90 });
    const { renameUser } = createTestClient(createServer(problem).sendHttpRequest);

    expect(await renameUser()).toMatchObject({ problem });
  });

  it('treats an error page from a proxy as an unreachable server', async () => {
    const { renameUser } = createTestClient(async () => new Response('<html>', { status: 502 }));

    expect(await renameUser()).toMatchObject({ reason: 'unreachable' });
  });

  it('ignores a 401 for a token that has been replaced since', async () => {
    const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
    const { renameUser, onUnauthenticated } = createTestClient(
      createServer(buildProblem('unauthenticated')).sendHttpRequest,
      getToken,
    );

    await renameUser();

    expect(onUnauthenticated).not.toHaveBeenCalled();
  });

  it('resends the same body when a slow request is retried', async () => {
    const server = createServer(
      jest
        .fn()
        .mockReturnValueOnce(new Promise(() => {}))
        .mockReturnValue(buildUser()),
    );
    const result = createTestClient(server.sendHttpRequest).renameUser();

    await jest.advanceTimersByTimeAsync(10_000);
    slowRequestRetries.getState().forEach((retryRequest) => retryRequest());

    expect(await result).toEqual(buildUser());
    expect(server.getRequests('updateCurrentUser').map(({ body }) => body.displayName)).toEqual([
      'Pål',
      'Pål',
    ]);
  });

  it('times out after 40 s and withdraws the retry', async () => {
    const result = createTestClient(
      createServer(() => new Promise(() => {})).sendHttpRequest,
    ).renameUser();

    await jest.advanceTimersByTimeAsync(40_000);

    expect(await result).toMatchObject({ reason: 'timeout' });
    expect(slowRequestRetries.getState()).toEqual([]);
  });
});
