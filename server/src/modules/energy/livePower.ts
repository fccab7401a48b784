import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { ReceivedLivePower } from '../../serverModule.js';
import type { Home } from '../homes/schemas.js';
import type { LivePower } from './schemas.js';
import { livePowerReports } from './tables.js';

export async function storeLivePower({ db }: Context, reports: ReceivedLivePower[]): Promise<void> {
  await db
    .insert(livePowerReports)
    .values(reports)
    .onDuplicateKeyUpdate({ set: { power: sql`values(${livePowerReports.power})` } });
}

export async function findLivePower({ db }: Context, homeId: string): Promise<LivePower | null> {
  const [row] = await db.select().from(livePowerReports).where(eq(livePowerReports.homeId, homeId));
  return row?.power ?? null;
}

export async function discardLivePower({ db }: Context, home: Home): Promise<void> {
  await db.delete(livePowerReports).where(eq(livePowerReports.homeId, home.id));
}
