import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { signInCodes } from '../../src/modules/auth/tables.js';
import { createApiClient, readBody } from '../support/apiClient.js';
import { startInstance, startTestServer } from '../support/testServer.js';

const email = 'kari@example.com';

async function startSignIn() {
  const server = await startTestServer();
  const api = createApiClient(server);
  async function requestCode(fields = {}) {
    await readBody(api.post('/auth/code', { email, ...fields }));
    return /\d{6}/.exec(server.smtp.messages.at(-1).text)[0];
  }
  const verifyCode = (code, fields = {}) => api.post('/auth/verify', { email, code, ...fields });
  return { server, api, requestCode, verifyCode };
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in', () => {
  it('exchanges the emailed code for a token of a new account', async () => {
    const { server, requestCode, verifyCode } = await startSignIn();

    const { token, user } = await readBody(verifyCode(await requestCode()));

    expect(user).toMatchObject({ email, displayName: '', phone: null });
    expect(await readBody(createApiClient(server, token).get('/me'))).toEqual(user);
  });

  it('treats letter case and outer spaces as the same account', async () => {
    const { requestCode, verifyCode } = await startSignIn();
    const first = await readBody(verifyCode(await requestCode()));

    const code = await requestCode({ email: ' Kari@Example.COM ' });
    const second = await readBody(verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`));

    expect(second.user.id).toBe(first.user.id);
  });

  it('distinguishes addresses that differ only in an accent', async () => {
    const { requestCode, verifyCode } = await startSignIn();
    const code = await requestCode({ email: 'pål@example.com' });

    expect((await verifyCode(code, { email: 'pal@example.com' })).status).toBe(400);
  });

  it('uses the requested language for the email and the new account', async () => {
    const { server, requestCode, verifyCode } = await startSignIn();

    const { user } = await readBody(verifyCode(await requestCode({ language: 'nb' })));

    expect(server.smtp.messages[0].subject).toContain('innloggingskoden');
    expect(user.language).toBe('nb');
  });

  it('stores a hash in place of the code', async () => {
    const { server, requestCode } = await startSignIn();

    const code = await requestCode();

    const [row] = await server.context.db.select().from(signInCodes);
    expect(Object.values(row)).not.toContain(code);
  });

  it('accepts a code once, also from parallel requests', async () => {
    const { requestCode, verifyCode } = await startSignIn();
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('rejects a code after 10 minutes', async () => {
    const { server, requestCode, verifyCode } = await startSignIn();
    const code = await requestCode();

    await server.advanceClock(10 * MINUTE_MS);

    expect((await verifyCode(code)).body.code).toBe('signInCodeExpired');
  });

  it('rejects the right code after five wrong ones', async () => {
    const { requestCode, verifyCode } = await startSignIn();
    const code = await requestCode();

    for (let attempt = 0; attempt < 5; attempt++) {
      expect((await verifyCode(getWrongCode(code))).body.code).toBe('signInCodeInvalid');
    }

    expect((await verifyCode(code)).body.code).toBe('signInCodeExpired');
  });

  it('sends five codes per email in 15 minutes', async () => {
    const { server, api, requestCode } = await startSignIn();
    await Promise.all(Array.from({ length: 5 }, () => requestCode()));

    const limitedResponse = await api.post('/auth/code', { email });
    await server.advanceClock(15 * MINUTE_MS);
    const laterResponse = await api.post('/auth/code', { email });

    expect(limitedResponse).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
    expect(laterResponse.status).toBe(204);
  });

  it('shares the limit per email between instances', async () => {
    const server = await startTestServer();
    const sendCodeRequest = (instance) =>
      createApiClient(instance).post('/auth/code', { email: 'kari@example.com' });
    await Promise.all(Array.from({ length: 5 }, () => sendCodeRequest(server)));

    expect((await sendCodeRequest(await startInstance(server))).status).toBe(429);
  });

  it('takes 100 code requests per IP address in 15 minutes', async () => {
    const { api } = await startSignIn();
    await Promise.all(Array.from({ length: 100 }, () => api.post('/auth/code', { email })));

    const { body } = await api.post('/auth/code', { email: 'ola@example.com' });

    expect(body.detail).toBe('signInCodesPerIpAddress is limited to 100 in 15 minutes');
  });

  it('reports an email that the SMTP server refuses', async () => {
    const { server, api } = await startSignIn();
    server.smtp.isFailing = true;

    expect((await api.post('/auth/code', { email })).body.code).toBe('deliveryFailed');
  });
});
