import type { z } from 'zod';
import type { Context } from '../context.js';
import type { Home } from '../modules/homes/schemas.js';
import type { Role } from '../modules/members/schemas.js';
import type { User } from '../modules/users/schemas.js';
import type { RouteDefinition } from './defineRoute.js';

export interface Caller {
  user: User;
  sessionId: string;
}

export interface HomeCaller extends Caller {
  home: Home;
  role: Role;
}

interface CallerByAccess {
  public: unknown;
  user: Caller;
  manager: Caller;
  member: HomeCaller;
  admin: HomeCaller;
}

type PathParameter<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PathParameter<Rest>
  : never;

type RouteRequest<Route extends RouteDefinition> = CallerByAccess[Route['access']] & {
  params: Record<PathParameter<Route['path']>, string>;
  query: z.output<Route['query']>;
  body: z.output<Route['body']>;
  ipAddress: string;
};

type RouteResult<Route> = Route extends { response: infer Schema } ? z.output<Schema> : unknown;

type RouteHandlers<Routes extends Record<string, RouteDefinition>> = {
  [Name in keyof Routes]: (
    context: Context,
    request: RouteRequest<Routes[Name]>,
  ) => RouteResult<Routes[Name]> | Promise<RouteResult<Routes[Name]>>;
};

export interface BoundRoute {
  definition: RouteDefinition;
  handleRequest: (context: Context, request: object) => unknown;
}

/** Pairs each route with a handler whose request and result types follow from the definition. */
export function bindRoutes<Routes extends Record<string, RouteDefinition>>(
  routes: Routes,
  handlers: NoInfer<RouteHandlers<Routes>>,
): BoundRoute[] {
  return Object.entries(routes).map(([name, definition]) => ({
    definition,
    // The router builds the request from the same definition that typed the handler.
    handleRequest: handlers[name] as BoundRoute['handleRequest'],
  }));
}
