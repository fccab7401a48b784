import { ApiError, NetworkError } from '@/api/errors';
import type { CommandOutcome, FieldError, Problem } from '@/api/schema';
import { i18n } from '.';

export function describeFieldError({
  code,
  min,
  max,
}: Pick<FieldError, 'code' | 'min' | 'max'>): string {
  return i18n.t([`errors.field.${code}`, 'errors.field.invalid'], { min, max });
}

function describeProblem({ code, errors, limit, names, retryAfterSeconds = 60 }: Problem): string {
  if (errors?.[0]) return describeFieldError(errors[0]);
  // A newer server can send a code that this version has no text for.
  return i18n.t([`errors.problem.${code}`, 'errors.unexpected'], {
    limit,
    names: names?.join(', '),
    minutes: Math.ceil(retryAfterSeconds / 60),
  });
}

/** The user's text for anything that a query or mutation throws. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeProblem(error.problem);
  if (error instanceof NetworkError) return i18n.t(`errors.network.${error.reason}`);
  return i18n.t('errors.unexpected');
}

export function describeCommandFailure({
  reason = 'internalError',
  range,
}: Pick<CommandOutcome, 'reason' | 'range'>): string {
  const key = reason === 'outOfRange' && !range ? 'invalidValue' : reason;
  return i18n.t([`errors.command.${key}`, 'errors.unexpected'], { ...range });
}
