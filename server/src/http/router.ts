import { Router, type Request } from 'express';
import { z } from 'zod';
import type { Context } from '../context.js';
import { IdSchema } from '../contract/primitives.js';
import { listManagedAssociationIds } from '../modules/associations/service.js';
import { authenticateToken } from '../modules/auth/service.js';
import { findHomeOfMember } from '../modules/homes/service.js';
import type { BoundRoute, Caller, HomeCaller } from './bindRoutes.js';
import { getSuccessStatus, type RouteAccess } from './defineRoute.js';
import { ProblemError, requireFound } from './problemError.js';
import { parseInput } from './validation.js';

const PathParametersSchema = z.record(z.string(), IdSchema);

async function authorizeRequest(
  context: Context,
  access: RouteAccess,
  request: Request,
): Promise<Caller | HomeCaller | undefined> {
  if (access === 'public') return undefined;
  const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const caller = await authenticateToken(context, token);
  const parameters = PathParametersSchema.safeParse({ ...request.params }).data;
  const { id = '' } = requireFound(parameters, 'path', request.path);
  if (access === 'user') return caller;
  if (access === 'manager') {
    const associationIds = await listManagedAssociationIds(context, caller.user.id);
    if (associationIds.includes(id)) return caller;
    throw new ProblemError('notFound', `association ${id} not found`);
  }
  const membership = requireFound(await findHomeOfMember(context, id, caller.user.id), 'home', id);
  if (access === 'admin' && membership.role !== 'admin') {
    throw new ProblemError('adminRequired', `role must be admin, received ${membership.role}`);
  }
  return { ...caller, ...membership };
}

function mountRoute(context: Context, router: Router, route: BoundRoute): void {
  const { definition, handleRequest } = route;
  const expressPath = definition.path.replace(/{(\w+)}/g, ':$1');
  router[definition.method](expressPath, async (request, response) => {
    const caller = await authorizeRequest(context, definition.access, request);
    const result = await handleRequest(context, {
      ...caller,
      params: request.params,
      query: definition.query && parseInput(definition.query, request.query),
      body: definition.body && parseInput(definition.body, request.body ?? {}),
      ipAddress: request.ip ?? '',
    });
    response.status(getSuccessStatus(definition)).set('Cache-Control', 'no-store');
    if (definition.response) response.json(result);
    else response.end();
  });
}

export function createRouter(context: Context): Router {
  const router = Router();
  for (const route of context.modules.flatMap((module) => module.routes ?? [])) {
    mountRoute(context, router, route);
  }
  router.use((request) => {
    throw new ProblemError('notFound', `route ${request.method} ${request.path} not found`);
  });
  return router;
}
