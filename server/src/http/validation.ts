import type { z } from 'zod';
import type { FieldError } from '../contract/problems.js';
import { createValidationError } from './problemError.js';

type Issue = z.core.$ZodIssue;
type Violation = Omit<FieldError, 'field'>;

const MAX_FIELD_ERROR_COUNT = 50;
const REQUIRED: Violation = { code: 'required', message: 'is required' };

function describeInvalidType({ expected, input }: z.core.$ZodIssueInvalidType): Violation {
  if (expected === 'int') {
    return { code: 'notInteger', message: `must be an integer, received ${String(input)}` };
  }
  if (expected === 'number') return { code: 'notNumber', message: 'must be a number' };
  return { code: 'invalid', message: `must be of type ${expected}` };
}

function describeBound(input: unknown, bound: { min: number } | { max: number }): Violation {
  const isMinimum = 'min' in bound;
  const expected = isMinimum ? `at least ${bound.min}` : `at most ${bound.max}`;
  if (input === '') return REQUIRED;
  if (typeof input === 'string') {
    const message = `must have ${expected} characters, received ${input.length}`;
    return { code: isMinimum ? 'invalid' : 'tooLong', message, ...bound };
  }
  if (Array.isArray(input)) {
    const message = `must have a length of ${expected}, received ${input.length}`;
    return { code: isMinimum ? 'tooFew' : 'tooMany', message, ...bound };
  }
  return {
    code: 'outOfRange',
    message: `must be ${expected}, received ${String(input)}`,
    ...bound,
  };
}

function describeIssue(issue: Issue): Violation {
  if (issue.code === 'custom') return { code: 'invalid', message: issue.message, ...issue.params };
  if (issue.input === undefined) return REQUIRED;
  switch (issue.code) {
    case 'invalid_type':
      return describeInvalidType(issue);
    case 'too_small':
      return describeBound(issue.input, { min: Number(issue.minimum) });
    case 'too_big':
      return describeBound(issue.input, { max: Number(issue.maximum) });
    case 'invalid_value':
      return { code: 'invalid', message: `must be one of ${issue.values.join(', ')}` };
    default:
      return { code: 'invalid', message: `is invalid (${issue.message})` };
  }
}

function createFieldErrors(issue: Issue, parentPath: PropertyKey[]): FieldError[] {
  const path = [...parentPath, ...issue.path];
  if (issue.code === 'invalid_union') {
    // The variant that accepts the type of the input has the specific cause.
    const variantIssues = issue.errors.find((issues) =>
      issues.every((nested) => nested.code !== 'invalid_type' || nested.path.length > 0),
    );
    if (variantIssues) return variantIssues.flatMap((nested) => createFieldErrors(nested, path));
  }
  const field = path.join('.');
  const violation = describeIssue(issue);
  return [{ ...violation, field, message: `${field || 'body'} ${violation.message}` }];
}

/** Throws `validationFailed` with the fields at fault. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT);
  throw createValidationError(issues.flatMap((issue) => createFieldErrors(issue, [])));
}
