import { writeFileSync } from 'node:fs';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { AppToServerEventsSchema, ServerToAppEventsSchema } from '../src/contract/appSocket.js';
import * as constants from '../src/contract/constants.js';
import {
  HubHandshakeSchema,
  HubRequestEnvelopeSchema,
  HubRequestsSchema,
  HubResponseEnvelopeSchema,
  HubToServerMessagesSchema,
} from '../src/contract/hubSocket.js';
import { IdSchema } from '../src/contract/primitives.js';
import { ProblemSchema } from '../src/contract/problems.js';
import { ROUTES } from '../src/contract/routes.js';
import { getSuccessStatus, type RouteDefinition } from '../src/http/defineRoute.js';

const SOCKET_SCHEMAS = [
  AppToServerEventsSchema,
  ServerToAppEventsSchema,
  HubHandshakeSchema,
  HubToServerMessagesSchema,
  HubRequestsSchema,
  HubRequestEnvelopeSchema,
  HubResponseEnvelopeSchema,
];

function registerRoute(
  registry: OpenAPIRegistry,
  operationId: string,
  route: RouteDefinition,
): void {
  const parameterNames = route.path.match(/(?<={)\w+/g) ?? [];
  registry.registerPath({
    operationId,
    method: route.method,
    path: route.path,
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ bearerAuth: [] }],
    request: {
      params: z.object(Object.fromEntries(parameterNames.map((name) => [name, IdSchema]))),
      query: route.query,
      body: route.body && {
        required: true,
        content: { 'application/json': { schema: route.body } },
      },
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: route.response && { 'application/json': { schema: route.response } },
      },
      default: {
        description: 'Error',
        content: { 'application/problem+json': { schema: ProblemSchema } },
      },
    },
  });
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerAuth', {
  type: 'http',
  scheme: 'bearer',
  bearerFormat: 'JWT',
});
for (const [operationId, route] of Object.entries(ROUTES)) {
  registerRoute(registry, operationId, route);
}

const document = new OpenApiGeneratorV31([
  ...registry.definitions,
  ...SOCKET_SCHEMAS,
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Varde API', version: '1.0.0' },
  'x-constants': { ...constants },
});
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
