import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { emitToHome } from '../../realtime/appEvents.js';
import { serializeAlarm } from './queries.js';
import type { Alarm } from './schemas.js';
import { alarms, type AlarmRow } from './tables.js';

function deriveState({ resolvedAt, acknowledgedAt, silencedAt }: AlarmRow): Alarm['state'] {
  if (resolvedAt) return 'resolved';
  if (acknowledgedAt) return 'acknowledged';
  return silencedAt ? 'silenced' : 'active';
}

/** `row` must have been read under the home's lock. */
export async function updateAlarm(
  transaction: Context,
  row: AlarmRow,
  changes: Partial<AlarmRow>,
): Promise<Alarm> {
  const state = deriveState({ ...row, ...changes });
  await transaction.db
    .update(alarms)
    .set({ ...changes, state })
    .where(eq(alarms.id, row.id));
  const alarm = await serializeAlarm(transaction, { ...row, ...changes, state });
  emitToHome(transaction, row.homeId, 'alarm:updated', alarm);
  return alarm;
}
