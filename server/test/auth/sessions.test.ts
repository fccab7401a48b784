import { decodeJwt, SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { createApiClient, readBody } from '../support/apiClient.js';
import { createUser } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';

async function startSession() {
  const server = await startTestServer();
  return { server, user: await createUser(server) };
}

describe('sessions', () => {
  it('expires a token after 90 days unless it was renewed', async () => {
    const { server, user } = await startSession();
    await server.advanceClock(89 * DAY_MS);
    const { token } = await readBody(user.api.post('/auth/renew'));

    await server.advanceClock(2 * DAY_MS);

    expect((await user.api.get('/me')).status).toBe(401);
    expect((await createApiClient(server, token).get('/me')).status).toBe(200);
  });

  it('closes the socket of an expired session and keeps that of a renewed one', async () => {
    const { server, user } = await startSession();
    const renewedSession = await createUser(server, { email: user.email });
    const renewedApp = await connectApp(server, renewedSession);
    const expiredApp = await connectApp(server, user);
    await server.advanceClock(89 * DAY_MS);
    await readBody(renewedSession.api.post('/auth/renew'));

    await server.advanceClock(2 * DAY_MS);

    await expect.poll(() => expiredApp.socket.connected).toBe(false);
    expect(renewedApp.socket.connected).toBe(true);
  });

  it('rejects a token signed with another secret', async () => {
    const { server, user } = await startSession();
    const token = await new SignJWT(decodeJwt(user.token))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Buffer.from('another secret with enough characters'));

    expect((await createApiClient(server, token).get('/me')).status).toBe(401);
    await expect(connectApp(server, { token })).rejects.toThrow('unauthenticated');
  });

  it('revokes the token and closes its sockets at sign-out', async () => {
    const { server, user } = await startSession();
    const app = await connectApp(server, user);

    await readBody(user.api.post('/auth/sign-out'));

    expect((await user.api.get('/me')).status).toBe(401);
    await expect.poll(() => app.socket.connected).toBe(false);
  });

  it("keeps the user's other sessions at sign-out", async () => {
    const { server, user } = await startSession();
    const otherSession = await createUser(server, { email: user.email });

    await readBody(user.api.post('/auth/sign-out'));

    expect((await otherSession.api.get('/me')).status).toBe(200);
  });
});
