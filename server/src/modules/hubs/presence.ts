import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { emitAssociationChanged, emitToHome } from '../../realtime/appEvents.js';
import { homes } from '../homes/tables.js';
import { serializeHubs } from './queries.js';
import { hubs } from './tables.js';

const OFFLINE_ALARM_DELAY_MS = 10 * MINUTE_MS;

export async function emitPresence(context: Context, serials: string[]): Promise<void> {
  const rows = await context.db
    .select({ hub: hubs, associationId: homes.associationId })
    .from(hubs)
    .innerJoin(homes, eq(homes.id, hubs.homeId))
    .where(inArray(hubs.serial, serials));
  for (const hub of serializeHubs(
    context,
    rows.map((row) => row.hub),
  )) {
    emitToHome(context, hub.homeId, 'hub:presence', hub);
  }
  for (const associationId of new Set(rows.flatMap((row) => row.associationId ?? []))) {
    emitAssociationChanged(context, associationId);
  }
}

export async function markHubsOnline(
  context: Context,
  serials: string[],
  condition?: SQL,
): Promise<void> {
  if (serials.length === 0) return;
  await context.db
    .update(hubs)
    .set({ instanceId: context.instanceId, lastSeen: context.clock.now(), offlineAlarmDueAt: null })
    .where(and(inArray(hubs.serial, serials), condition));
  await emitPresence(context, serials);
}

/** Leaves a hub online that has since connected to an instance other than `instanceId`. */
export async function markHubsOffline(
  context: Context,
  serials: string[],
  instanceId: string,
): Promise<void> {
  if (serials.length === 0) return;
  await context.db
    .update(hubs)
    .set({
      instanceId: null,
      lastSeen: instanceId === context.instanceId ? context.clock.now() : undefined,
      offlineAlarmDueAt: getTimeFromNow(context.clock, OFFLINE_ALARM_DELAY_MS),
    })
    .where(and(inArray(hubs.serial, serials), eq(hubs.instanceId, instanceId)));
  await emitPresence(context, serials);
}

/** Stores whether each hub is connected to this instance now. */
export async function storePresence(context: Context, serials: string[]): Promise<void> {
  const { hubConnections } = context.realtime;
  const connectedSerials = serials.filter((serial) => hubConnections.has(serial));
  const disconnectedSerials = serials.filter((serial) => !hubConnections.has(serial));
  await markHubsOnline(context, connectedSerials);
  await markHubsOffline(context, disconnectedSerials, context.instanceId);
}
