import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { STATUS_BY_PROBLEM_CODE, type Problem } from '../contract/problems.js';
import { isConnectionError } from '../db/errors.js';
import { ProblemError } from './problemError.js';

export const MAX_BODY_BYTES = 100_000;

function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isConnectionError(error)) {
    return new ProblemError('databaseUnavailable', 'The database is unavailable');
  }
  // Express and its body parser set `status` on the errors that the client caused.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ProblemError('payloadTooLarge', `body is limited to ${MAX_BODY_BYTES / 1000} kB`, {
      limit: MAX_BODY_BYTES,
    });
  }
  if (status < 500) {
    return new ProblemError('malformedRequest', 'The URL or the JSON body cannot be parsed');
  }
  return new ProblemError('internalError', 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, extensions } = convertToProblemError(error);
    const status = STATUS_BY_PROBLEM_CODE[code];
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (extensions.retryAfterSeconds) {
      response.set('Retry-After', String(extensions.retryAfterSeconds));
    }
    const problem: Problem = {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? code,
      status,
      code,
      detail: message,
      ...extensions,
    };
    response.status(status).type('application/problem+json').json(problem);
  };
}
