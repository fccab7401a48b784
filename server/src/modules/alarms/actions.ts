/** Silence, Acknowledge and Resolve. Each applies to one trigger, never to a later one. */
import type { Context } from '../../context.js';
import { isProblem, ProblemError, requireFound } from '../../http/problemError.js';
import { updateForwardedAlarm } from '../associations/service.js';
import { changeHome } from '../homes/service.js';
import { changeHubConfig, requestHub } from '../hubs/service.js';
import { stopEscalation } from './escalation.js';
import { findAlarmRow, serializeAlarm } from './queries.js';
import { closeAlarm } from './resolution.js';
import type { Alarm } from './schemas.js';
import type { AlarmRow } from './tables.js';
import { updateAlarm } from './updates.js';

export interface AlarmAction {
  homeId: string;
  alarmId: string;
  userId: string;
  triggerId?: string;
  note?: string;
}

async function getTargetAlarm(
  context: Context,
  { homeId, alarmId, triggerId }: AlarmAction,
): Promise<AlarmRow> {
  const row = requireFound(await findAlarmRow(context, homeId, alarmId), 'alarm', alarmId);
  if (row.resolvedAt) {
    throw new ProblemError('alarmAlreadyResolved', `alarm ${alarmId} is resolved`);
  }
  if (triggerId && triggerId !== row.triggerId) {
    throw new ProblemError(
      'triggerOutdated',
      `triggerId must be ${row.triggerId}, received ${triggerId}`,
    );
  }
  return row;
}

export async function storeSilence(
  transaction: Context,
  row: AlarmRow,
  silencedAt: Date | null,
): Promise<Alarm> {
  await updateForwardedAlarm(transaction, row, { isSilenced: silencedAt !== null });
  return updateAlarm(transaction, row, { silencedAt });
}

/** Returns false when only the sirens in other units can be stopped. */
async function silenceOwnSirens(context: Context, row: AlarmRow): Promise<boolean> {
  if (row.type !== 'leak' && row.type !== 'smoke') return true;
  try {
    await requestHub(context, row.homeId, 'silenceAlarm', { triggerId: row.triggerId });
    return true;
  } catch (error) {
    if (isProblem(error, 'hubNotReachable') && row.type === 'smoke' && row.forwarded) return false;
    throw error;
  }
}

export async function silenceAlarm(context: Context, action: AlarmAction): Promise<Alarm> {
  const target = await getTargetAlarm(context, action);
  const areOwnSirensStopped = await silenceOwnSirens(context, target);
  return changeHome(context, action.homeId, async (transaction) => {
    const row = await getTargetAlarm(transaction, { ...action, triggerId: target.triggerId });
    if (areOwnSirensStopped) return storeSilence(transaction, row, transaction.clock.now());
    await updateForwardedAlarm(transaction, row, { isSilenced: true });
    return serializeAlarm(transaction, row);
  });
}

export function acknowledgeAlarm(context: Context, action: AlarmAction): Promise<Alarm> {
  return changeHome(context, action.homeId, async (transaction, home) => {
    const row = await getTargetAlarm(transaction, action);
    if (row.acknowledgedAt) return serializeAlarm(transaction, row);
    const alarm = await updateAlarm(transaction, row, {
      ackBy: action.userId,
      acknowledgedAt: transaction.clock.now(),
      note: action.note || row.note,
      escalatesAt: null,
    });
    if (row.escalatesAt) await stopEscalation(transaction, home, row);
    return alarm;
  });
}

export function resolveAlarm(context: Context, action: AlarmAction): Promise<Alarm> {
  return changeHubConfig(context, action.homeId, async (transaction, home) => {
    const row = await getTargetAlarm(transaction, action);
    // Motion is exempt, because the user who inspects the room triggers the sensor.
    if (!row.clearedAt && row.type !== 'motion') {
      throw new ProblemError(
        'causeNotCleared',
        `The cause of ${row.type} alarm ${row.id} has not cleared`,
      );
    }
    return closeAlarm(transaction, home, row, {
      resolvedBy: action.userId,
      note: action.note || row.note,
    });
  });
}
