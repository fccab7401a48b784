import { and, desc, eq, inArray, isNotNull, isNull, max, type SQL } from 'drizzle-orm';
import { formatInstant } from '../../clock.js';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import type { HomeConfig } from '../../contract/hubConfig.js';
import { createCursorCondition } from '../../db/pagination.js';
import { createUserNameLookup } from '../users/service.js';
import type { Alarm, AlarmType } from './schemas.js';
import { alarms, type AlarmRow } from './tables.js';

/** The hub holds state for these alarms until a person resolves them. */
const MANUALLY_RESOLVED_TYPES: AlarmType[] = ['leak', 'smoke', 'motion'];

export type AlarmSource = Pick<AlarmRow, 'deviceId' | 'offlineCause' | 'type'>;

interface AlarmFilter {
  types?: AlarmType[];
  state?: Alarm['state'];
  deviceId?: string;
  cursor?: string;
  limit: number;
}

export function isSelfResolving(type: AlarmType): boolean {
  return !MANUALLY_RESOLVED_TYPES.includes(type);
}

async function createAlarmSerializer(context: Context, rows: AlarmRow[]) {
  const userIds = rows.flatMap((row) => [row.ackBy, row.resolvedBy]);
  const findUserName = await createUserNameLookup(context, userIds);
  return (row: AlarmRow): Alarm => ({
    id: row.id,
    homeId: row.homeId,
    deviceId: row.deviceId,
    deviceName: row.deviceName,
    roomName: row.roomName,
    type: row.type,
    state: row.state,
    raisedAt: row.raisedAt.toISOString(),
    triggerId: row.triggerId,
    triggeredAt: row.triggeredAt.toISOString(),
    clearedAt: formatInstant(row.clearedAt),
    silencedAt: formatInstant(row.silencedAt),
    ackBy: row.ackBy,
    ackByName: findUserName(row.ackBy),
    acknowledgedAt: formatInstant(row.acknowledgedAt),
    resolvedAt: formatInstant(row.resolvedAt),
    resolvedByName: findUserName(row.resolvedBy),
    note: row.note,
    forwarded: row.forwarded,
    offlineCause: row.offlineCause,
    shutoff: row.shutoff,
    escalatesAt: formatInstant(row.escalatesAt),
  });
}

export async function serializeAlarm(context: Context, row: AlarmRow): Promise<Alarm> {
  const serializeRow = await createAlarmSerializer(context, [row]);
  return serializeRow(row);
}

function selectAlarms({ db }: Context, homeId: string, condition: SQL | undefined) {
  return db
    .select()
    .from(alarms)
    .where(and(eq(alarms.homeId, homeId), condition));
}

export async function findAlarmRow(
  context: Context,
  homeId: string,
  alarmId: string,
): Promise<AlarmRow | undefined> {
  const [row] = await selectAlarms(context, homeId, eq(alarms.id, alarmId));
  return row;
}

const selectOpenAlarms = defineBatchedQuery((db, homeIds) =>
  db
    .select({ key: alarms.homeId, row: alarms })
    .from(alarms)
    .where(and(inArray(alarms.homeId, homeIds), isNotNull(alarms.openSource))),
);

/** Newest first. Sorted here, because ORDER BY would make MySQL scan the home's resolved alarms. */
export async function listOpenAlarmRows(
  context: Context,
  homeId: string,
  type?: AlarmType,
): Promise<AlarmRow[]> {
  const rows = await selectOpenAlarms(context, homeId);
  return rows
    .filter((row) => !type || row.type === type)
    .sort((first, second) => second.triggeredAt.getTime() - first.triggeredAt.getTime());
}

export async function findOpenAlarmRow(
  context: Context,
  homeId: string,
  { deviceId, offlineCause, type }: AlarmSource,
): Promise<AlarmRow | undefined> {
  const source = deviceId ?? offlineCause ?? type;
  const rows = await selectOpenAlarms(context, homeId);
  return rows.find((row) => row.openSource === source && row.type === type);
}

export async function findLatestNotifyTime(
  context: Context,
  { homeId, deviceId, type }: AlarmRow,
): Promise<Date | undefined> {
  const deviceCondition = deviceId ? eq(alarms.deviceId, deviceId) : isNull(alarms.deviceId);
  const [row] = await selectAlarms(context, homeId, and(deviceCondition, eq(alarms.type, type)))
    .orderBy(desc(alarms.id))
    .limit(1);
  return row?.notifyAt;
}

export async function listOpenAlarms(context: Context, homeId: string): Promise<Alarm[]> {
  const rows = await listOpenAlarmRows(context, homeId);
  return rows.map(await createAlarmSerializer(context, rows));
}

/** Ordered by the latest trigger, newest first. */
export async function listAlarms(
  context: Context,
  homeId: string,
  filter: AlarmFilter,
): Promise<Alarm[]> {
  const { types, state, deviceId, cursor, limit } = filter;
  const condition = and(
    types ? inArray(alarms.type, types) : undefined,
    state ? eq(alarms.state, state) : undefined,
    state && state !== 'resolved' ? isNotNull(alarms.openSource) : undefined,
    deviceId ? eq(alarms.deviceId, deviceId) : undefined,
    createCursorCondition(cursor, alarms.triggeredAt, alarms.id),
  );
  const rows = await selectAlarms(context, homeId, condition)
    .orderBy(desc(alarms.triggeredAt), desc(alarms.id))
    .limit(limit);
  return rows.map(await createAlarmSerializer(context, rows));
}

const selectLatestAlarms = defineBatchedQuery((db, homeIds) => {
  const { homeId, deviceId, type, triggerId, state } = alarms;
  const latest = db
    .select({ id: max(alarms.id).as('latest_id') })
    .from(alarms)
    .where(inArray(homeId, homeIds))
    .groupBy(homeId, deviceId, type)
    .as('latest');
  return db
    .select({ key: homeId, row: { triggerId, deviceId, type, state } })
    .from(latest)
    .innerJoin(alarms, eq(alarms.id, latest.id));
});

export async function listLatestTriggers(
  context: Context,
  homeId: string,
): Promise<HomeConfig['alarmTriggers']> {
  const latestAlarms = await selectLatestAlarms(context, homeId);
  const openAlarms = await selectOpenAlarms(context, homeId);
  return [
    ...latestAlarms.filter((row) => !isSelfResolving(row.type)),
    // A hub that has lost its store must learn of these, because only it can clear them.
    ...openAlarms.filter((row) => isSelfResolving(row.type) && row.offlineCause !== 'hub'),
  ].map(({ deviceId, type, triggerId, state }) => ({
    deviceId,
    alarmType: type,
    triggerId,
    isResolved: state === 'resolved',
  }));
}
