import type { AfterCommitCallback, Context } from '../context.js';
import { getErrorCode } from './errors.js';

const MAX_ATTEMPT_COUNT = 4;

/**
 * Calls `operation` with a context whose `db` is a transaction, or joins the open one.
 * A deadlock reruns `operation`, so its side effects belong in `runAfterCommit`.
 */
export async function runInTransaction<Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.afterCommitCallbacks) return operation(context);
  for (let attemptCount = 1; ; attemptCount++) {
    const afterCommitCallbacks: AfterCommitCallback[] = [];
    try {
      const result = await context.runTransaction((db) =>
        operation({ ...context, db, afterCommitCallbacks }),
      );
      for (const callback of afterCommitCallbacks) runAfterCommit(context, callback);
      return result;
    } catch (error) {
      const isDeadlock = getErrorCode(error) === 'ER_LOCK_DEADLOCK';
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Starts `callback` in the background after the commit, or at once outside a transaction. */
export function runAfterCommit(context: Context, callback: AfterCommitCallback): void {
  if (context.afterCommitCallbacks) context.afterCommitCallbacks.push(callback);
  else context.backgroundTasks.startTask(() => callback(context));
}
