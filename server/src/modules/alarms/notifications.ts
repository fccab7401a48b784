import { MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { defineJob } from '../../jobs/defineJob.js';
import { createJob, enqueueJobs } from '../../jobs/queue.js';
import { announceForwardedAlarm } from '../associations/service.js';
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

async function findOpenAlarm(transaction: Context, { homeId, alarmId }: AlarmReference) {
  const alarm = await findAlarmRow(transaction, homeId, alarmId);
  if (!alarm || alarm.resolvedAt) return {};
  return { alarm, home: await findHome(transaction, homeId) };
}

/** A later trigger changes `notifyAt` and has reminders of its own. */
export const leakReminderJob = defineJob<AlarmReference>({
  type: 'remindOfLeak',
  isTransactional: true,
  async runJob(transaction, reference) {
    const { alarm, home } = await findOpenAlarm(transaction, reference);
    if (!home || alarm.acknowledgedAt || alarm.notifyAt.getTime() !== reference.notifyAtMs) return;
    await notifyMembersOfAlarm(transaction, home, alarm, 'alarm.reminderTitle');
  },
});

function scheduleLeakReminders(transaction: Context, reference: AlarmReference): Promise<void> {
  const reminderJobs = LEAK_REMINDER_MINUTES.map((minutes) =>
    createJob(leakReminderJob, reference, new Date(reference.notifyAtMs + minutes * MINUTE_MS)),
  );
  return enqueueJobs(transaction, reminderJobs);
}

async function hasSentAllClear(transaction: Context, alarm: AlarmRow): Promise<boolean> {
  return (
    alarm.type === 'smoke' && !alarm.isStale && !(await findEscalation(transaction, alarm.homeId))
  );
}

/** Describes the alarm as it is when the job runs, so one run covers every trigger until then. */
export const triggerNotificationJob = defineJob<AlarmReference>({
  type: 'notifyOfTrigger',
  isTransactional: true,
  async runJob(transaction, reference) {
    const { alarm, home } = await findOpenAlarm(transaction, reference);
    if (!home || (await hasSentAllClear(transaction, alarm))) return;
    await notifyMembersOfAlarm(transaction, home, alarm);
    if (alarm.isStale) return;
    if (alarm.forwarded) await announceForwardedAlarm(transaction, home, alarm.id);
    if (alarm.type === 'leak') await scheduleLeakReminders(transaction, reference);
  },
});
