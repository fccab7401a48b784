import { eq, inArray } from 'drizzle-orm';
import { formatInstant } from '../../clock.js';
import type { Context, DatabaseContext } from '../../context.js';
import type { HomeStatus, Hub } from './schemas.js';
import { hubs } from './tables.js';

export type HubRow = typeof hubs.$inferSelect;

const UNREPORTED_STATUS: HomeStatus = {
  isDeviceNetworkOnline: false,
  isMotionArmed: false,
  motionSuspendedUntil: null,
  awaySince: null,
  leakOverrideUntil: null,
  isValveTestRunning: false,
};

/** Omits unclaimed hubs. */
export function serializeHubs({ clock }: Context, rows: HubRow[]): Hub[] {
  return rows.flatMap(({ serial, homeId, firmware, instanceId, lastSeen }) => {
    if (!homeId) return [];
    const online = instanceId !== null;
    return {
      serial,
      homeId,
      firmware,
      online,
      lastSeen: formatInstant(online ? clock.now() : lastSeen),
    };
  });
}

export async function findHubBySerial(
  { db }: DatabaseContext,
  serial: string,
): Promise<HubRow | undefined> {
  const [row] = await db.select().from(hubs).where(eq(hubs.serial, serial));
  return row;
}

export function listHubAddresses({ db }: Context, homeIds: string[]) {
  const { serial, instanceId, homeId } = hubs;
  return db.select({ serial, instanceId, homeId }).from(hubs).where(inArray(homeId, homeIds));
}

export async function listHubs(context: Context, homeIds: string[]): Promise<Hub[]> {
  const rows = await context.db.select().from(hubs).where(inArray(hubs.homeId, homeIds));
  return serializeHubs(context, rows);
}

export async function findHub(context: Context, homeId: string): Promise<Hub | undefined> {
  const [hub] = await listHubs(context, [homeId]);
  return hub;
}

export async function getHubWithStatus(context: Context, homeId: string) {
  const rows = await context.db.select().from(hubs).where(eq(hubs.homeId, homeId));
  const [hub = null] = serializeHubs(context, rows);
  return { hub, status: rows[0]?.status ?? UNREPORTED_STATUS };
}
