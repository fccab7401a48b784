import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from '../context.js';
import { createErrorHandler, MAX_BODY_BYTES } from './errorHandler.js';
import { createRouter } from './router.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function configureExpressApp(context: Context, app: Express): void {
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet());
  // Any origin is safe: requests carry a bearer token, never a cookie.
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  // Every body is parsed, so that a wrong Content-Type cannot turn it into `{}`.
  app.use(express.json({ limit: MAX_BODY_BYTES, type: () => true }));
  app.use(createRouter(context));
  app.use(createErrorHandler(context.logger));
}
