import { and, eq, inArray, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import type { PriceArea } from '../../contract/primitives.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { runInTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/problemError.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import { memberships } from '../members/tables.js';
import type { Home } from './schemas.js';
import { homes } from './tables.js';

type Coordinates = NonNullable<Home['coordinates']>;

/** Oslo, Kristiansand, Trondheim, Tromsø and Bergen. */
const MAIN_CITY_COORDINATES: Record<PriceArea, Coordinates> = {
  NO1: { latitude: 59.9139, longitude: 10.7522 },
  NO2: { latitude: 58.1467, longitude: 7.9956 },
  NO3: { latitude: 63.4305, longitude: 10.3951 },
  NO4: { latitude: 69.6492, longitude: 18.9553 },
  NO5: { latitude: 60.3913, longitude: 5.3221 },
};

export function getCoordinates(home: Home): Coordinates {
  return home.coordinates ?? MAIN_CITY_COORDINATES[home.priceArea];
}

const selectHomes = defineBatchedQuery((db, homeIds) =>
  db.select({ key: homes.id, row: homes }).from(homes).where(inArray(homes.id, homeIds)),
);

export async function findHome(context: Context, homeId: string): Promise<Home | undefined> {
  const [home] = await selectHomes(context, homeId);
  return home;
}

/** Every change to a home's data holds this lock, which serializes checks and writes. */
export function buildHomeLockQuery(db: Database, homeId: SQLWrapper) {
  return db.select().from(homes).where(eq(homes.id, homeId)).for('update');
}

const selectLockedHome = definePreparedQuery(['homeId'], (db, { homeId }) =>
  buildHomeLockQuery(db, homeId),
);

export async function lockHome(context: Context, homeId: string): Promise<Home | undefined> {
  const [home] = await selectLockedHome(context, { homeId });
  return home;
}

/** Runs `operation` in a transaction that holds the home's lock. */
export function changeHome<Result>(
  context: Context,
  homeId: string,
  operation: (transaction: Context, home: Home) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) =>
    operation(transaction, requireFound(await lockHome(transaction, homeId), 'home', homeId)),
  );
}

export async function storeHomeChanges(
  transaction: Context,
  home: Home,
  changes: Partial<Home>,
): Promise<Home> {
  const updatedHome = { ...home, ...changes };
  await transaction.db.update(homes).set(updatedHome).where(eq(homes.id, home.id));
  emitHomeChanged(transaction, home.id, ['snapshot']);
  return updatedHome;
}

export function listHomesOfMember({ db }: Context, userId: string, condition?: SQL) {
  return db
    .select({ home: homes, role: memberships.role })
    .from(memberships)
    .innerJoin(homes, eq(homes.id, memberships.homeId))
    .where(and(eq(memberships.userId, userId), condition))
    .orderBy(memberships.id);
}

export async function findHomeOfMember(context: Context, homeId: string, userId: string) {
  const [membership] = await listHomesOfMember(context, userId, eq(homes.id, homeId));
  return membership;
}
