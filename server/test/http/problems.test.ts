import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { readBody } from '../support/apiClient.js';
import { getSnapshot, startHome } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

describe('request errors', () => {
  it.each([
    [{ name: '  ' }, 'required', 'name is required'],
    [{ name: 'x'.repeat(81) }, 'tooLong', 'name must have at most 80 characters, received 81'],
    [{ name: 7 }, 'invalid', 'name must be of type string'],
    [{ priceArea: 'SE1' }, 'invalid', 'priceArea must be one of NO1, NO2, NO3, NO4, NO5'],
    [
      { timezone: 'Oslo' },
      'invalidTimezone',
      'timezone must be an IANA timezone such as Europe/Oslo',
    ],
    [{ coordinates: { longitude: 10 } }, 'required', 'coordinates.latitude is required'],
    [
      { coordinates: { latitude: 'north', longitude: 10 } },
      'notNumber',
      'coordinates.latitude must be a number',
    ],
    [
      { coordinates: { latitude: '91,5', longitude: 10 } },
      'outOfRange',
      'coordinates.latitude must be between -90 and 90, received 91.5',
    ],
  ])('names the field at fault in %j', async (input, code, message) => {
    const { home, api } = await startHome();

    const { status, body } = await api.patch(home.path, input);

    expect(status).toBe(400);
    expect(body.errors).toMatchObject([{ field: message.split(' ')[0], code, message }]);
  });

  it('names the cause inside a nullable field', async () => {
    const { api } = await startHome();

    const { body } = await api.patch('/me', { phone: '12' });

    expect(body.errors).toMatchObject([{ field: 'phone', code: 'invalidPhone' }]);
  });

  it('treats an absent body as an empty object', async () => {
    const { url } = await startTestServer();

    const response = await request(url).post('/auth/code');

    expect(response.type).toBe('application/problem+json');
    expect(response.body.detail).toBe('email is required');
  });

  it.each([
    ['malformedRequest', '{"email":'],
    ['payloadTooLarge', JSON.stringify({ email: 'x'.repeat(100_000) })],
  ])('answers an unreadable body with %s', async (code, text) => {
    const { url } = await startTestServer();

    const { body } = await request(url).post('/auth/code').type('json').send(text);

    expect(body.code).toBe(code);
  });

  it.each(['/unknown', '/homes/bl%C3%A5'])('answers %s with notFound', async (path) => {
    const { api } = await startHome();

    expect((await api.get(path)).body.code).toBe('notFound');
  });

  it('stores quotes, backslashes and emoji as text', async () => {
    const { home, api } = await startHome();
    const name = `Pål's \\ "hytte" ?; -- 🏔️`;

    await readBody(api.patch(home.path, { name }));

    expect((await getSnapshot(home)).home.name).toBe(name);
  });

  it('allows cross-origin requests with a bearer token', async () => {
    const { url } = await startTestServer();

    const { headers } = await request(url)
      .options('/me')
      .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Headers': 'authorization' });

    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'authorization',
    });
  });
});
