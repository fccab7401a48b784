import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { getErrorCode, unwrapQueryError } from './db/errors.js';

const EMAIL_ADDRESS_PATTERN = /[^\s<>/@]{1,64}@[^\s<>/@]+/g;

/** An SMTP rejection quotes the recipient. */
function redactEmailAddresses(text: string | undefined): string | undefined {
  return text?.replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

/** Database errors carry the query and its parameters, so only these fields are logged. */
function serializeError(thrown: unknown) {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: redactEmailAddresses(error.message),
    stack: redactEmailAddresses(error.stack),
  };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
