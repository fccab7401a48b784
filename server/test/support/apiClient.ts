import request from 'supertest';
import { expect } from 'vitest';
import { ProblemSchema } from '../../src/contract/problems.js';
import { ROUTES } from '../../src/contract/routes.js';

function findRoute(method, path) {
  const [pathname] = path.split('?');
  return Object.values(ROUTES).find(
    (route) =>
      route.method === method &&
      new RegExp(`^${route.path.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
}

/** Every response must match the contract exactly, with no extra field. */
export function createApiClient(server, token?) {
  async function sendRequest(method, path, body?) {
    const pendingRequest = request(server.url)[method](path);
    if (token) pendingRequest.auth(token, { type: 'bearer' });
    const response = await pendingRequest.send(body);
    const schema = response.ok ? findRoute(method, path).response : ProblemSchema;
    if (schema) expect(schema.parse(response.body)).toEqual(response.body);
    return { status: response.status, body: response.body, headers: response.headers };
  }

  return {
    get: (path) => sendRequest('get', path),
    post: (path, body?) => sendRequest('post', path, body),
    put: (path, body?) => sendRequest('put', path, body),
    patch: (path, body?) => sendRequest('patch', path, body),
    delete: (path) => sendRequest('delete', path),
  };
}

/** Returns the body of a request that must succeed. */
export async function readBody(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`status must be 2xx, received ${status}: ${body.detail}`);
  return body;
}
