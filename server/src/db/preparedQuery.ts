import { sql, type Placeholder } from 'drizzle-orm';
import type { DatabaseContext } from '../context.js';
import type { Database } from './database.js';

export interface PreparableQuery<Result> {
  prepare(): { execute(values: Record<string, unknown>): Promise<Result> };
}

/** The driver escapes each value, and expands a nested array to a list in parentheses. */
type ParameterValue = string | Date | unknown[][];

/**
 * Defines a query whose SQL is built once per connection. Building it takes about as long as MySQL
 * takes to run it, so this is for the statements that an alarm or every hub waits for.
 */
export function definePreparedQuery<Name extends string, Result>(
  parameterNames: Name[],
  buildQuery: (db: Database, placeholders: Record<Name, Placeholder>) => PreparableQuery<Result>,
) {
  const placeholders = Object.fromEntries(
    parameterNames.map((name) => [name, sql.placeholder<string>(name)]),
  ) as Record<Name, Placeholder>;
  const queryByDatabase = new WeakMap<Database, ReturnType<PreparableQuery<Result>['prepare']>>();
  return ({ db }: Pick<DatabaseContext, 'db'>, values: Record<Name, ParameterValue>) => {
    const query = queryByDatabase.get(db) ?? buildQuery(db, placeholders).prepare();
    queryByDatabase.set(db, query);
    return query.execute(values);
  };
}
