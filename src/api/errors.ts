import type { Problem, ProblemCode } from './schema';

/** The server refused the request. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    this.problem = problem;
  }
}

/** No response arrived from the server. */
export class NetworkError extends Error {
  readonly reason: 'unreachable' | 'timeout';

  constructor(reason: NetworkError['reason'], cause: unknown) {
    super(`Request failed: ${reason}`, { cause });
    this.reason = reason;
  }
}

export function hasProblemCode(error: unknown, code: ProblemCode): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}
