import { and, desc, eq } from 'drizzle-orm';
import { getTimeFromNow } from '../../clock.js';
import type { Context } from '../../context.js';
import { DURATIONS_MS } from '../../contract/constants.js';
import { createId } from '../../db/ids.js';
import { createCursorCondition, createPage } from '../../db/pagination.js';
import { createJob, enqueueJob, enqueueJobs } from '../../jobs/queue.js';
import { emitAssociationChanged, emitToRoom } from '../../realtime/appEvents.js';
import type { AlarmRow } from '../alarms/tables.js';
import type { Home } from '../homes/schemas.js';
import { findUnitOfHome } from './queries.js';
import { associationRelayJob } from './relay.js';
import { forwardedAlarms, type ForwardedAlarmRow } from './tables.js';

/** These fields are all that a manager may learn about a trigger. */
function serializeForwardedAlarm({
  id,
  unitName,
  type,
  roomName,
  raisedAt,
  isOver,
}: ForwardedAlarmRow) {
  return { id, unitName, type, roomName, raisedAt: raisedAt.toISOString(), isOver };
}

function emitForwardedAlarm(context: Context, row: ForwardedAlarmRow): void {
  const { associationId } = row;
  const payload = { associationId, alarm: serializeForwardedAlarm(row) };
  emitToRoom(context, `association:${associationId}`, 'association:alarm', payload);
  emitAssociationChanged(context, associationId);
}

/** Forwards the alarm's latest trigger to the home's association, and returns whether it did. */
export async function forwardTrigger(
  transaction: Context,
  home: Home,
  alarm: AlarmRow,
): Promise<boolean> {
  const { type, triggeredAt } = alarm;
  if (!home.associationId || (type !== 'leak' && type !== 'smoke')) return false;
  const { unit } = (await findUnitOfHome(transaction, home.id)) ?? {};
  const isOver = alarm.clearedAt !== null;
  // An ongoing trigger is forwarded whatever its time, because the hub's clock can be wrong.
  if (!unit || (isOver && triggeredAt < unit.joinedAt)) return false;

  const { associationId } = unit;
  const row: ForwardedAlarmRow = {
    id: createId(),
    associationId,
    unitId: unit.id,
    alarmId: alarm.id,
    unitName: unit.name,
    type,
    roomName: alarm.roomName,
    raisedAt: triggeredAt < unit.joinedAt ? transaction.clock.now() : triggeredAt,
    isOver,
    isSilenced: false,
    relayUntil: getTimeFromNow(transaction.clock, DURATIONS_MS.buildingAlarm),
  };
  await transaction.db.insert(forwardedAlarms).values(row);
  emitForwardedAlarm(transaction, row);
  if (type === 'smoke' && !isOver) {
    await enqueueJobs(transaction, [
      createJob(associationRelayJob, { associationId }),
      createJob(associationRelayJob, { associationId }, row.relayUntil),
    ]);
  }
  return true;
}

/** Applies `changes` to the alarm's forwarded triggers that are not over. */
export async function updateForwardedAlarm(
  transaction: Context,
  alarm: AlarmRow,
  changes: { isOver: true } | { isSilenced: boolean },
): Promise<void> {
  if (!alarm.forwarded) return;
  const condition = and(eq(forwardedAlarms.alarmId, alarm.id), eq(forwardedAlarms.isOver, false));
  const rows = await transaction.db.select().from(forwardedAlarms).where(condition);
  const associationId = rows[0]?.associationId;
  if (!associationId) return;
  await transaction.db.update(forwardedAlarms).set(changes).where(condition);
  if (alarm.type === 'smoke') await enqueueJob(transaction, associationRelayJob, { associationId });
  if ('isOver' in changes) {
    for (const row of rows) emitForwardedAlarm(transaction, { ...row, ...changes });
  }
}

export async function listForwardedAlarms(
  { db }: Context,
  associationId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const { raisedAt, id } = forwardedAlarms;
  const rows = await db
    .select()
    .from(forwardedAlarms)
    .where(
      and(
        eq(forwardedAlarms.associationId, associationId),
        createCursorCondition(cursor, raisedAt, id),
      ),
    )
    .orderBy(desc(raisedAt), desc(id))
    .limit(limit + 1);
  return createPage(rows.map(serializeForwardedAlarm), limit, (alarm) => alarm.raisedAt);
}
