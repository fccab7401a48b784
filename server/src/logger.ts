import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { getErrorCode, unwrapQueryError } from './db/errors.js';

/** Database errors carry the query and its parameters, so only these fields are logged. */
function serializeError(thrown: unknown) {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
