import cors from 'cors';
import express, { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { startHttpServer, type ListenAddress } from '../network';
import { TEST_LOGINS } from '../seed/testLogins';
import type { Stack } from '../startStack';
import { DAY_MS, formatInstant } from '../time';
import { createAccountRoutes } from './accountRoutes';
import { createHubRoutes, summarizeHub } from './hubRoutes';
import { requestJson } from './requestJson';
import type { StackStatus } from './types';

const MAX_ADVANCE_MS = 31 * DAY_MS;
const LISTED_CODE_COUNT = 3;
const LISTED_MESSAGE_COUNT = 50;

function getStackStatus({ clock, server, priceSource, messages, hubs }: Stack): StackStatus {
  return {
    time: formatInstant(clock.getTime()),
    isServerRunning: server.isRunning,
    isPriceSourceReachable: priceSource.isReachable,
    logins: TEST_LOGINS,
    signInCodes: messages.listSignInCodes().slice(-LISTED_CODE_COUNT).reverse(),
    hubs: hubs.listHubs().map(summarizeHub),
  };
}

function createStackRoutes(stack: Stack): Router {
  return Router()
    .get('/status', (_request, response) => {
      response.json(getStackStatus(stack));
    })
    .get('/messages', (_request, response) => {
      response.json({
        items: stack.messages.listMessages().slice(-LISTED_MESSAGE_COUNT).reverse(),
      });
    })
    .get('/models', async (_request, response) => {
      response.json(await requestJson('GET', `${stack.simulatorUrl}/models`));
    })
    .put('/server', async ({ body }, response) => {
      await (body.isRunning ? stack.server.startServer() : stack.server.stopServer());
      response.json(getStackStatus(stack));
    })
    .put('/price-source', ({ body }, response) => {
      stack.priceSource.isReachable = Boolean(body.isReachable);
      response.json(getStackStatus(stack));
    })
    .post('/clock/advance', async ({ body: { durationMs } }, response) => {
      if (!Number.isInteger(durationMs) || durationMs < 1 || durationMs > MAX_ADVANCE_MS) {
        throw new Error(
          `durationMs must be between 1 and ${MAX_ADVANCE_MS}, received ${durationMs}`,
        );
      }
      await stack.clock.advanceTime(durationMs);
      response.json(getStackStatus(stack));
    });
}

/** The app is served from this host on another port; no other site may read sign-in codes. */
const rejectForeignOrigin: RequestHandler = (request, response, next) => {
  const origin = request.get('origin');
  if (!origin || (URL.canParse(origin) && new URL(origin).hostname === request.hostname)) next();
  else response.status(403).json({ error: `Origin must have host ${request.hostname}` });
};

const sendError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) next(error);
  else response.status(400).json({ error: error.message });
};

/** The HTTP API through which the dev panel operates `stack`. */
export function startControlApi(stack: Stack, address?: ListenAddress) {
  const app = express()
    .use(rejectForeignOrigin, cors(), express.json())
    .use(createStackRoutes(stack), createAccountRoutes(stack))
    .use('/hubs', createHubRoutes(stack.hubs))
    .use(sendError);
  return startHttpServer(app, address);
}
