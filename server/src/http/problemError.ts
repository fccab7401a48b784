import { LIMITS } from '../contract/constants.js';
import type { FieldError, Problem, ProblemCode } from '../contract/problems.js';

type ProblemExtensions = Pick<Problem, 'errors' | 'limit' | 'retryAfterSeconds' | 'names'>;

/** An expected failure, which the client receives as problem details. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }
}

export function isProblem(error: unknown, code: ProblemCode): boolean {
  return error instanceof ProblemError && error.code === code;
}

export function createFieldError(
  field: string,
  code: FieldError['code'],
  violation: string,
): FieldError {
  return { field, code, message: `${field} ${violation}` };
}

export function createValidationError(errors: FieldError[]): ProblemError {
  const detail = errors.map((error) => error.message).join('; ');
  return new ProblemError('validationFailed', detail, { errors });
}

export function requireFound<Value>(
  value: Value | undefined,
  resourceName: string,
  id: string,
): Value {
  if (value === undefined) throw new ProblemError('notFound', `${resourceName} ${id} not found`);
  return value;
}

/** Throws when one more item would exceed the limit. */
export function assertBelowLimit(limitName: keyof typeof LIMITS, currentCount: number): void {
  const limit = LIMITS[limitName];
  if (currentCount >= limit) {
    throw new ProblemError('limitExceeded', `${limitName} is limited to ${limit}`, { limit });
  }
}
