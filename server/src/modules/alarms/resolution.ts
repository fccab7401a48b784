import type { Context } from '../../context.js';
import type { RemovalTarget } from '../../serverModule.js';
import { updateForwardedAlarm } from '../associations/service.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import { endEscalationIfClear } from './escalation.js';
import {
  findOpenAlarmRow,
  isSelfResolving,
  listOpenAlarmRows,
  type AlarmSource,
} from './queries.js';
import type { Alarm } from './schemas.js';
import type { AlarmRow } from './tables.js';
import { updateAlarm } from './updates.js';

/** Applies a clear or a resolution, after either of which the alarm is over for everyone else. */
async function endAlarm(
  transaction: Context,
  home: Home,
  row: AlarmRow,
  changes: Partial<AlarmRow>,
): Promise<Alarm> {
  const alarm = await updateAlarm(transaction, row, changes);
  await updateForwardedAlarm(transaction, row, { isOver: true });
  if (row.type === 'smoke') await endEscalationIfClear(transaction, home, { ...row, ...changes });
  return alarm;
}

export function closeAlarm(
  transaction: Context,
  home: Home,
  row: AlarmRow,
  changes: Partial<Pick<AlarmRow, 'resolvedBy' | 'note'>> = {},
): Promise<Alarm> {
  return endAlarm(transaction, home, row, {
    ...changes,
    resolvedAt: transaction.clock.now(),
    escalatesAt: null,
  });
}

export async function clearAlarm(
  transaction: Context,
  home: Home,
  source: AlarmSource,
  clearedAt: Date,
): Promise<void> {
  const row = await findOpenAlarmRow(transaction, home.id, source);
  if (!row) return;
  const resolvedAt = isSelfResolving(row.type) ? clearedAt : null;
  await endAlarm(transaction, home, row, { clearedAt, resolvedAt });
}

export async function clearHubOfflineAlarm(context: Context, { id: homeId }: Home): Promise<void> {
  const source: AlarmSource = { type: 'offline', deviceId: null, offlineCause: 'hub' };
  // Most connections have no alarm, and need no transaction.
  if (!(await findOpenAlarmRow(context, homeId, source))) return;
  await changeHome(context, homeId, (transaction, home) =>
    clearAlarm(transaction, home, source, transaction.clock.now()),
  );
}

/** A detached hub can no longer report that a cause has cleared. */
export async function closeAllAlarms(transaction: Context, home: Home): Promise<void> {
  for (const row of await listOpenAlarmRows(transaction, home.id)) {
    await closeAlarm(transaction, home, row);
  }
}

export function closeAlarmsOfDevice(context: Context, target: RemovalTarget): Promise<void> {
  return changeHome(context, target.homeId, async (transaction, home) => {
    for (const row of await listOpenAlarmRows(transaction, home.id)) {
      if (row.deviceId === target.id) await closeAlarm(transaction, home, row);
    }
  });
}
