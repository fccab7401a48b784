import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { URL } from 'node:url';
import type { RequestBody } from '@/api/client';
import type { operations, Problem } from '@/api/schema';
import type { HttpTransport } from '@/api/transport';

type OperationId = keyof operations;

type JsonContent<Body> = { content: { 'application/json': Body } };

type ResponseBody<Id extends OperationId> = operations[Id]['responses'] extends
  { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> }
  ? Body
  : null;

interface FakeRequest<Body = unknown> {
  path: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string | undefined;
}

type Reply<Id extends OperationId> = ResponseBody<Id> | Problem;

/** By operation id: a response body (null for 204), a problem, or a function that returns either. */
export type ApiHandlers = {
  [Id in OperationId]?:
    Reply<Id> | ((request: FakeRequest<RequestBody<Id>>) => Reply<Id> | Promise<Reply<Id>>);
};

const openApiDocument: { paths: Record<string, Record<string, { operationId: OperationId }>> } =
  JSON.parse(readFileSync(join(__dirname, '../server/openapi.json'), 'utf8'));

const ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    method: method.toUpperCase(),
    pattern: new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
  })),
);

function isProblem(reply: unknown): reply is Problem {
  return typeof reply === 'object' && reply !== null && 'code' in reply && 'detail' in reply;
}

function createResponse(reply: unknown): Response {
  if (reply === null) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(reply), { status: isProblem(reply) ? reply.status : 200 });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Request aborted'))),
  );
}

/** An operation with no handler fails as a network error. */
export function createFakeApi(initialHandlers: ApiHandlers, isReachable: () => boolean) {
  const handlers = { ...initialHandlers };
  const requestLog: { operationId: OperationId; request: FakeRequest }[] = [];

  const sendHttpRequest: HttpTransport = async (url, { method, headers, body, signal }) => {
    const { pathname, searchParams } = new URL(url);
    const route = ROUTES.find(
      (candidate) => candidate.method === method && candidate.pattern.test(pathname),
    );
    if (!route || !isReachable()) throw new Error(`${method} ${pathname} is unreachable`);

    const request = {
      path: { ...route.pattern.exec(pathname)?.groups },
      query: Object.fromEntries(searchParams),
      body: body && JSON.parse(body),
      token: headers.get('Authorization')?.replace('Bearer ', ''),
    };
    requestLog.push({ operationId: route.operationId, request });
    const handler: unknown = handlers[route.operationId];
    if (handler === undefined) throw new Error(`${route.operationId} has no handler`);
    const reply = typeof handler === 'function' ? handler(request) : handler;
    return createResponse(await Promise.race([reply, rejectOnAbort(signal)]));
  };

  return {
    sendHttpRequest,
    setHandlers: (newHandlers: ApiHandlers) => void Object.assign(handlers, newHandlers),
    getRequests: <Id extends OperationId>(id: Id) =>
      requestLog
        .filter(({ operationId }) => operationId === id)
        .map(({ request }) => request as FakeRequest<RequestBody<Id>>),
  };
}
