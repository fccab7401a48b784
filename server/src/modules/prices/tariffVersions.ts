import { eq } from 'drizzle-orm';
import { getDayInterval, getLocalDay } from '../../calendar.js';
import { DAY_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Home } from '../homes/schemas.js';
import type { Tariff } from './schemas.js';
import { tariffs } from './tables.js';
import { DEFAULT_TARIFF } from './tariff.js';

/** For this long after a version is created, saving corrects it and adds no other. */
const CORRECTION_WINDOW_MS = DAY_MS;

type TariffVersion = typeof tariffs.$inferSelect;

/** Oldest first. */
export function listTariffVersions({ db }: Context, homeId: string): Promise<TariffVersion[]> {
  return db.select().from(tariffs).where(eq(tariffs.homeId, homeId)).orderBy(tariffs.validFrom);
}

export function selectTariffAt(versions: TariffVersion[], timeMs: number): Tariff {
  const version = versions.findLast(({ validFrom }) => validFrom.getTime() <= timeMs);
  return version?.tariff ?? DEFAULT_TARIFF;
}

export async function getCurrentTariff(context: Context, homeId: string): Promise<Tariff> {
  return selectTariffAt(await listTariffVersions(context, homeId), context.clock.now().getTime());
}

/** The first version covers all earlier readings. A later one starts on the day it is saved. */
function getValidFrom(
  latestVersion: TariffVersion | undefined,
  nowMs: number,
  timezone: string,
): Date {
  if (!latestVersion) return new Date(0);
  const isCorrection = nowMs - latestVersion.createdAt.getTime() < CORRECTION_WINDOW_MS;
  if (isCorrection) return latestVersion.validFrom;
  return new Date(getDayInterval(getLocalDay(nowMs, timezone), timezone).startMs);
}

export async function storeTariff(transaction: Context, home: Home, tariff: Tariff): Promise<void> {
  const now = transaction.clock.now();
  const versions = await listTariffVersions(transaction, home.id);
  const validFrom = getValidFrom(versions.at(-1), now.getTime(), home.timezone);
  await transaction.db
    .insert(tariffs)
    .values({ homeId: home.id, validFrom, createdAt: now, tariff })
    .onDuplicateKeyUpdate({ set: { tariff } });
}
