import type { z } from 'zod';

/**
 * `member` and `admin` are roles in the home that `{id}` names; `manager` is a role in the
 * association that `{id}` names.
 */
export type RouteAccess = 'public' | 'user' | 'member' | 'admin' | 'manager';

export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path. Every parameter is a UUID. */
  path: string;
  summary: string;
  access: RouteAccess;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without a response schema the route answers 204. */
  response?: z.ZodType;
  status?: 201;
}

/** Preserves the literal types from which handler types are inferred. */
export function defineRoute<const Definition extends RouteDefinition>(
  definition: Definition,
): Definition {
  return definition;
}

export function getSuccessStatus(route: RouteDefinition): number {
  return route.status ?? (route.response ? 200 : 204);
}
