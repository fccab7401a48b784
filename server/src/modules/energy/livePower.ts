import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBulkInsert } from '../../db/bulk.js';
import type { Home } from '../homes/schemas.js';
import type { LivePower } from './schemas.js';
import { livePowerReports } from './tables.js';

export const storeLivePower = defineBulkInsert(livePowerReports, [livePowerReports.power]);

export async function findLivePower({ db }: Context, homeId: string): Promise<LivePower | null> {
  const [row] = await db.select().from(livePowerReports).where(eq(livePowerReports.homeId, homeId));
  return row?.power ?? null;
}

export async function discardLivePower({ db }: Context, home: Home): Promise<void> {
  await db.delete(livePowerReports).where(eq(livePowerReports.homeId, home.id));
}
