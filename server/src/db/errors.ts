import { DrizzleQueryError } from 'drizzle-orm';

const CONNECTION_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_CON_COUNT_ERROR',
  'ER_SERVER_SHUTDOWN',
]);

/** The message of drizzle's wrapper contains the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(thrown: unknown): string | undefined {
  const error = unwrapQueryError(thrown);
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.has(getErrorCode(error) ?? '');
}

/** SQLSTATE classes 22 and 23: the values are at fault, so a retry fails too. */
export function isDataError(thrown: unknown): boolean {
  const error = unwrapQueryError(thrown);
  return error instanceof Error && 'sqlState' in error && /^2[23]/.test(String(error.sqlState));
}
