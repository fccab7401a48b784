import { MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { defineJob, type JobDefinition } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { enqueueAssociationAlert } from '../associations/service.js';
import type { Home } from '../homes/schemas.js';
import { findHome } from '../homes/service.js';
import { notifyMembers } from '../notifications/service.js';
import { findEscalation } from './escalation.js';
import { findAlarmRow } from './queries.js';
import type { AlarmRow } from './tables.js';
import { composeAlarmText } from './texts.js';

const LEAK_REMINDER_MINUTES = [5, 15, 30];

interface AlarmReference {
  homeId: string;
  alarmId: string;
  /** The alarm's `notifyAt` for the trigger that scheduled the job. */
  notifyAtMs: number;
}

export function notifyMembersOfAlarm(
  transaction: Context,
  home: Home,
  alarm: AlarmRow,
  titleKey?: 'alarm.reminderTitle' | 'alarm.valveFailureTitle' | 'alarm.valveRecoveryTitle',
): Promise<void> {
  const preference = alarm.type === 'leak' || alarm.type === 'smoke' ? undefined : alarm.type;
  const hazardPriority = alarm.isStale ? 'high' : 'critical';
  return notifyMembers(transaction, home.id, {
    alarm,
    preference,
    priority: preference ? 'normal' : hazardPriority,
    target: { kind: 'alarm', homeId: home.id, alarmId: alarm.id },
    composeText(t) {
      const text = composeAlarmText(t, home, alarm);
      return titleKey ? { ...text, title: t(titleKey, { home: home.name }) } : text;
    },
  });
}

/** A later trigger changes `notifyAt` and has reminders of its own. */
export const leakReminderJob: JobDefinition<AlarmReference> = defineJob({
  type: 'remindOfLeak',
  isTransactional: true,
  async runJob(transaction, reference) {
    const alarm = await findAlarmRow(transaction, reference.homeId, reference.alarmId);
    const home = await findHome(transaction, reference.homeId);
    if (!alarm || !home || alarm.resolvedAt || alarm.acknowledgedAt) return;
    if (alarm.notifyAt.getTime() !== reference.notifyAtMs) return;
    await notifyMembersOfAlarm(transaction, home, alarm, 'alarm.reminderTitle');
    await scheduleNextLeakReminder(transaction, reference);
  },
});

/** Skips the reminders that became due during a server outage. */
async function scheduleNextLeakReminder(
  transaction: Context,
  reference: AlarmReference,
): Promise<void> {
  const now = transaction.clock.now();
  const dueTimes = LEAK_REMINDER_MINUTES.map(
    (minutes) => new Date(reference.notifyAtMs + minutes * MINUTE_MS),
  );
  const runAt = dueTimes.find((dueAt) => dueAt > now);
  if (runAt) await enqueueJob(transaction, leakReminderJob, reference, runAt);
}

async function isNotificationObsolete(transaction: Context, alarm: AlarmRow): Promise<boolean> {
  // The hub's backlog can resolve a stale alarm before any member has seen it.
  if (alarm.isStale) return alarm.resolvedBy !== null;
  if (alarm.resolvedAt) return true;
  // The all-clear deletes the escalation.
  return alarm.type === 'smoke' && !(await findEscalation(transaction, alarm.homeId));
}

/** Describes the alarm as it is when the job runs, so one run covers every trigger until then. */
export const triggerNotificationJob = defineJob<AlarmReference>({
  type: 'notifyOfTrigger',
  isTransactional: true,
  async runJob(transaction, reference) {
    const alarm = await findAlarmRow(transaction, reference.homeId, reference.alarmId);
    const home = await findHome(transaction, reference.homeId);
    if (!alarm || !home || (await isNotificationObsolete(transaction, alarm))) return;
    await notifyMembersOfAlarm(transaction, home, alarm);
    if (alarm.isStale) return;
    if (alarm.forwarded) await enqueueAssociationAlert(transaction, home, alarm.id);
    if (alarm.type === 'leak') await scheduleNextLeakReminder(transaction, reference);
  },
});
