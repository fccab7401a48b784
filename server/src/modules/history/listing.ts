import { and, desc, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { createCursorCondition, createPage } from '../../db/pagination.js';
import { AlarmTypeSchema } from '../alarms/schemas.js';
import { listAlarms } from '../alarms/service.js';
import { createUserNameLookup } from '../users/service.js';
import { CATEGORY_BY_ALARM_TYPE } from './categories.js';
import type { HistoryItem, HistoryQuerySchema } from './schemas.js';
import { historyEvents } from './tables.js';

type HistoryQuery = z.infer<typeof HistoryQuerySchema>;

/** With ORDER BY and LIMIT the optimizer can prefer the time index and scan the whole home. */
function selectEventIndex({ deviceId, category }: HistoryQuery): string {
  if (deviceId) return 'history_events_device';
  return category ? 'history_events_category' : 'history_events_time';
}

async function listEventItems(
  context: Context,
  homeId: string,
  query: HistoryQuery,
): Promise<HistoryItem[]> {
  const { kind, state, category, deviceId, cursor, limit } = query;
  if (kind === 'alarm' || state) return [];
  const rows = await context.db
    .select()
    .from(historyEvents, { forceIndex: selectEventIndex(query) })
    .where(
      and(
        eq(historyEvents.homeId, homeId),
        category ? eq(historyEvents.category, category) : undefined,
        deviceId ? eq(historyEvents.deviceId, deviceId) : undefined,
        createCursorCondition(cursor, historyEvents.at, historyEvents.id),
      ),
    )
    .orderBy(desc(historyEvents.at), desc(historyEvents.id))
    .limit(limit);
  const findUserName = await createUserNameLookup(
    context,
    rows.map((row) => row.actorId),
  );
  return rows.map((row) => ({
    kind: 'event',
    id: row.id,
    at: row.at.toISOString(),
    category: row.category,
    deviceId: row.deviceId,
    deviceType: row.deviceType,
    deviceName: row.deviceName,
    roomName: row.roomName,
    actorName: findUserName(row.actorId),
    details: row.details,
  }));
}

async function listAlarmItems(
  context: Context,
  homeId: string,
  query: HistoryQuery,
): Promise<HistoryItem[]> {
  const { kind, category } = query;
  if (kind === 'event') return [];
  const types =
    category && AlarmTypeSchema.options.filter((type) => CATEGORY_BY_ALARM_TYPE[type] === category);
  const alarms = await listAlarms(context, homeId, { ...query, types });
  return alarms.map((alarm) => ({
    kind: 'alarm',
    id: alarm.id,
    at: alarm.triggeredAt,
    category: CATEGORY_BY_ALARM_TYPE[alarm.type],
    alarm,
  }));
}

function compareNewestFirst(first: HistoryItem, second: HistoryItem): number {
  return first.at + first.id < second.at + second.id ? 1 : -1;
}

export async function listHistory(context: Context, homeId: string, query: HistoryQuery) {
  const candidateQuery = { ...query, limit: query.limit + 1 };
  const itemLists = await Promise.all([
    listEventItems(context, homeId, candidateQuery),
    listAlarmItems(context, homeId, candidateQuery),
  ]);
  return createPage(itemLists.flat().sort(compareNewestFirst), query.limit, (item) => item.at);
}
