import { eq } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { defineBulkInsert } from '../../db/bulk.js';
import { createId } from '../../db/ids.js';
import { enqueueJob } from '../../jobs/queue.js';
import { emitToHome } from '../../realtime/appEvents.js';
import type { HubEventOf } from '../../serverModule.js';
import { forwardTrigger } from '../associations/service.js';
import { findDeviceLabel } from '../devices/service.js';
import type { Home } from '../homes/schemas.js';
import { joinEscalation } from './escalation.js';
import { triggerNotificationJob } from './notifications.js';
import {
  findLatestNotifyTime,
  findOpenAlarmRow,
  isSelfResolving,
  serializeAlarm,
} from './queries.js';
import { alarms, type AlarmRow } from './tables.js';

const MIN_NOTIFICATION_INTERVAL_MS = MINUTE_MS;
const STALE_AFTER_CLEARED_MS = 10 * MINUTE_MS;

type Trigger = HubEventOf<'alarmTriggered'>;
type SourceLabel = Pick<AlarmRow, 'deviceName' | 'roomName'>;

const HUB_LABEL: SourceLabel = { deviceName: null, roomName: null };

const insertAlarms = defineBulkInsert(alarms);

function createAlarmRow(
  { clock }: Context,
  home: Home,
  trigger: Trigger,
  label: SourceLabel,
): AlarmRow {
  const { occurredAt, clearedForMs, shutoffStatus } = trigger;
  return {
    id: createId(),
    homeId: home.id,
    deviceId: trigger.deviceId,
    deviceName: label.deviceName,
    roomName: label.roomName,
    type: trigger.alarmType,
    state: 'active',
    raisedAt: new Date(occurredAt),
    triggerId: trigger.id,
    triggeredAt: new Date(occurredAt),
    clearedAt: clearedForMs === undefined ? null : getTimeFromNow(clock, -clearedForMs),
    isStale: (clearedForMs ?? 0) > STALE_AFTER_CLEARED_MS,
    silencedAt: null,
    ackBy: null,
    acknowledgedAt: null,
    resolvedBy: null,
    resolvedAt: null,
    note: null,
    forwarded: false,
    offlineCause: trigger.offlineCause ?? null,
    shutoff: shutoffStatus ? { status: shutoffStatus, at: occurredAt } : null,
    escalatesAt: null,
    notifyAt: clock.now(),
  };
}

/** Returns the time of the notification after which this trigger's must wait, if there is one. */
async function findPreviousNotifyTime(
  transaction: Context,
  row: AlarmRow,
  openRow?: AlarmRow,
): Promise<Date | undefined> {
  // A self-resolving alarm is a new row each time that its sensor flaps.
  if (isSelfResolving(row.type)) return findLatestNotifyTime(transaction, row);
  // A stale trigger in the hub's backlog must not delay the current one behind it.
  return openRow?.isStale && !row.isStale ? undefined : openRow?.notifyAt;
}

/** A trigger inside the minimum interval waits for its end. */
function getNextNotifyTime(previousTime: Date | undefined, now: Date): Date {
  if (!previousTime) return now;
  if (previousTime > now) return previousTime;
  return new Date(Math.max(previousTime.getTime() + MIN_NOTIFICATION_INTERVAL_MS, now.getTime()));
}

/** Returns when members are notified. */
async function scheduleNotification(
  transaction: Context,
  row: AlarmRow,
  openRow?: AlarmRow,
): Promise<Date> {
  const now = transaction.clock.now();
  const previousTime = await findPreviousNotifyTime(transaction, row, openRow);
  const notifyAt = getNextNotifyTime(previousTime, now);
  // A pending job covers every trigger of its alarm.
  if (openRow && previousTime && previousTime > now) return previousTime;
  // The first stale alarm of a backlog is notified on behalf of the rest.
  if (!openRow && row.isStale && previousTime && notifyAt > now) return previousTime;
  const reference = { homeId: row.homeId, alarmId: row.id, notifyAtMs: notifyAt.getTime() };
  await enqueueJob(transaction, triggerNotificationJob, reference, notifyAt);
  return notifyAt;
}

/** Opens an alarm, or makes the source's open alarm active again. */
export async function applyTrigger(
  transaction: Context,
  home: Home,
  trigger: Trigger,
): Promise<void> {
  const { deviceId } = trigger;
  const label = deviceId ? await findDeviceLabel(transaction, home.id, deviceId) : HUB_LABEL;
  if (!label) return;
  const row = createAlarmRow(transaction, home, trigger, label);
  const openRow = await findOpenAlarmRow(transaction, home.id, row);
  if (openRow) {
    const { id, raisedAt, note, forwarded, escalatesAt } = openRow;
    Object.assign(row, { id, raisedAt, note, forwarded, escalatesAt });
  }

  row.notifyAt = await scheduleNotification(transaction, row, openRow);
  if (!row.isStale) {
    if (await forwardTrigger(transaction, home, row)) row.forwarded = true;
    if (row.type === 'smoke') row.escalatesAt = await joinEscalation(transaction, row);
  }

  if (openRow) await transaction.db.update(alarms).set(row).where(eq(alarms.id, row.id));
  else await insertAlarms(transaction, [row]);
  emitToHome(transaction, home.id, 'alarm:raised', await serializeAlarm(transaction, row));
}

export function raiseHubOfflineAlarm(transaction: Context, home: Home): Promise<void> {
  return applyTrigger(transaction, home, {
    id: createId(),
    type: 'alarmTriggered',
    occurredAt: transaction.clock.now().toISOString(),
    alarmType: 'offline',
    deviceId: null,
    offlineCause: 'hub',
  });
}
