import type { HubRequests, HubResponseEnvelope } from '../contract/schema.js';

export type RequestName = keyof HubRequests;
export type HubRequest<Name extends RequestName> = HubRequests[Name]['request'];

/** The handler of a request whose response is null returns nothing. */
type HandlerResult<Response> = Response extends null ? void : Response;
type RequestHandler<Name extends RequestName> = (
  request: HubRequest<Name>,
) =>
  | HandlerResult<HubRequests[Name]['response']>
  | Promise<HandlerResult<HubRequests[Name]['response']>>;

/** Thrown by a handler to answer `{ ok: false, code }`. */
export class RequestError extends Error {
  constructor(readonly code: Extract<HubResponseEnvelope, { ok: false }>['code']) {
    super(`Request failed with code ${code}`);
  }
}

/** Routes each server request to the feature that registered for it. */
export class RequestRouter {
  private readonly handlers: { [Name in RequestName]?: RequestHandler<Name> } = {};

  setHandler<Name extends RequestName>(name: Name, handler: RequestHandler<Name>): void {
    const handlers: { [Key in Name]?: RequestHandler<Key> } = this.handlers;
    handlers[name] = handler;
  }

  async dispatchRequest<Name extends RequestName>(
    name: Name,
    request: HubRequest<Name>,
  ): Promise<unknown> {
    const handler = this.handlers[name];
    if (!handler) throw new Error(`No handler is registered for request ${name}`);
    return (await handler(request)) ?? null;
  }
}
