import type { Context } from '../../context.js';
import type { HubEventHandlers, HubEventOf } from '../../serverModule.js';
import type { Home } from '../homes/schemas.js';
import { storeSilence } from './actions.js';
import { notifyMembersOfAlarm } from './notifications.js';
import { listOpenAlarmRows } from './queries.js';
import { clearAlarm } from './resolution.js';
import { applyTrigger } from './triggers.js';
import { updateAlarm } from './updates.js';

async function applySilence(
  transaction: Context,
  home: Home,
  triggerId: string,
  silencedAt: Date | null,
): Promise<void> {
  const openAlarms = await listOpenAlarmRows(transaction, home.id);
  const row = openAlarms.find((alarm) => alarm.triggerId === triggerId);
  if (row) await storeSilence(transaction, row, silencedAt);
}

async function applyShutoffChange(
  transaction: Context,
  home: Home,
  event: HubEventOf<'shutoffChanged'>,
): Promise<void> {
  const shutoff = { status: event.status, at: event.occurredAt };
  const leakAlarms = await listOpenAlarmRows(transaction, home.id, 'leak');
  const changedAlarms = leakAlarms.filter((row) => row.shutoff?.status !== shutoff.status);
  for (const row of changedAlarms) await updateAlarm(transaction, row, { shutoff });
  const [latestAlarm] = changedAlarms;
  if (!latestAlarm) return;
  const alarm = { ...latestAlarm, shutoff };
  const hadFailed = changedAlarms.some((row) => row.shutoff?.status === 'failed');
  if (shutoff.status === 'failed') {
    await notifyMembersOfAlarm(transaction, home, alarm, 'alarm.valveFailureTitle');
  } else if (shutoff.status === 'closed' && hadFailed) {
    await notifyMembersOfAlarm(transaction, home, alarm, 'alarm.valveRecoveryTitle');
  }
}

export const alarmEventHandlers: HubEventHandlers = {
  alarmTriggered: applyTrigger,
  alarmCleared(transaction, home, { alarmType, deviceId, occurredAt }) {
    // The only alarm without a device that the hub itself raises is for its device network.
    const source = { type: alarmType, deviceId, offlineCause: 'deviceNetwork' } as const;
    return clearAlarm(transaction, home, source, new Date(occurredAt));
  },
  alarmSilenced: (transaction, home, event) =>
    applySilence(transaction, home, event.triggerId, new Date(event.occurredAt)),
  silenceExpired: (transaction, home, event) =>
    applySilence(transaction, home, event.triggerId, null),
  shutoffChanged: applyShutoffChange,
};
