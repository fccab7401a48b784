import { eq, inArray } from 'drizzle-orm';
import { formatInstant } from '../../clock.js';
import type { Context, DatabaseContext } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import type { HubAddress } from '../../realtime/hubTransport.js';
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

const selectHubsBySerial = defineBatchedQuery((db, serials) =>
  db.select({ key: hubs.serial, row: hubs }).from(hubs).where(inArray(hubs.serial, serials)),
);

export async function findHubBySerial(
  context: DatabaseContext,
  serial: string,
): Promise<HubRow | undefined> {
  const [row] = await selectHubsBySerial(context, serial);
  return row;
}

const selectAddresses = defineBatchedQuery((db, homeIds) => {
  const { homeId, serial, instanceId } = hubs;
  return db
    .select({ key: homeId, row: { serial, instanceId } })
    .from(hubs)
    .where(inArray(homeId, homeIds));
});

export async function findHubAddress(
  context: Context,
  homeId: string,
): Promise<HubAddress | undefined> {
  const [address] = await selectAddresses(context, homeId);
  return address;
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
