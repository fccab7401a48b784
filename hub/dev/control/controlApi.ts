import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { InvalidActionError } from '../simulator/actions.js';
import { NotFoundError } from './homeHost.js';

export interface Route {
  /** A method and a path, such as `GET /homes/:homeId`. */
  pattern: string;
  summary: string;
  handleRequest(request: { homeId: string; externalId: string; body: unknown }): unknown;
}

async function dispatchRequest(routes: Route[], request: IncomingMessage): Promise<unknown> {
  const target = `${request.method} ${request.url}`;
  if (target === 'GET /') {
    return { routes: routes.map(({ pattern, summary }) => ({ pattern, summary })) };
  }
  for (const route of routes) {
    const match = new RegExp(`^${route.pattern.replaceAll(/:\w+/g, '([^/]+)')}$`).exec(target);
    if (!match) continue;
    const [homeId = '', externalId = ''] = match.slice(1).map(decodeURIComponent);
    const body: unknown = JSON.parse((await text(request)) || '{}');
    return route.handleRequest({ homeId, externalId, body });
  }
  throw new NotFoundError(`No route matches ${target}; GET / lists the routes`);
}

function describeError(error: unknown): { status: number; body: unknown } {
  if (error instanceof z.ZodError) return { status: 400, body: { error: z.prettifyError(error) } };
  const body = { error: error instanceof Error ? error.message : String(error) };
  if (error instanceof NotFoundError) return { status: 404, body };
  return {
    status: error instanceof InvalidActionError || error instanceof SyntaxError ? 400 : 500,
    body,
  };
}

/** Serves `routes` as JSON on loopback. */
export async function startControlApi(routes: Route[], port: number) {
  const server = createServer((request, response) => {
    void dispatchRequest(routes, request)
      .then((body) => ({ status: 200, body }), describeError)
      .then(({ status, body }) => {
        response
          .writeHead(status, { 'content-type': 'application/json' })
          .end(JSON.stringify(body ?? {}));
      });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopListening: () => server.close().closeAllConnections(),
  };
}
