/**
 * A home has one escalation, from its first smoke trigger until the all-clear. It messages
 * contacts while an open smoke alarm has `escalatesAt`.
 */
import { eq } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { DURATIONS_MS } from '../../contract/constants.js';
import { createId } from '../../db/ids.js';
import { defineJob, type JobDefinition } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { listContacts } from '../contacts/service.js';
import type { Home } from '../homes/schemas.js';
import { lockHome } from '../homes/service.js';
import { sendAllClear, sendEscalationMessages } from './escalationMessages.js';
import { findAlarmRow, listOpenAlarmRows } from './queries.js';
import { escalations, type AlarmRow, type EscalationRow } from './tables.js';
import { updateAlarm } from './updates.js';

/** For this long after `completedAt`, another detector's trigger starts no new escalation. */
const SAME_FIRE_WINDOW_MS = 10 * MINUTE_MS;

interface EscalationStep {
  homeId: string;
  dueAtMs: number;
  /** Empty in the first step, which also messages the alarm centre. */
  messagedContactIds: string[];
}

export async function findEscalation(
  { db }: Context,
  homeId: string,
): Promise<EscalationRow | undefined> {
  const [escalation] = await db.select().from(escalations).where(eq(escalations.homeId, homeId));
  return escalation;
}

async function listEscalatingAlarms(transaction: Context, homeId: string): Promise<AlarmRow[]> {
  const openAlarms = await listOpenAlarmRows(transaction, homeId, 'smoke');
  return openAlarms.filter((alarm) => alarm.escalatesAt);
}

function enqueueStep(transaction: Context, step: EscalationStep): Promise<void> {
  return enqueueJob(transaction, escalationJob, step, new Date(step.dueAtMs));
}

async function isFireAlreadyEscalated(
  transaction: Context,
  alarm: AlarmRow,
  openAlarms: AlarmRow[],
): Promise<boolean> {
  const isRetrigger = openAlarms.some(({ id }) => id === alarm.id);
  const hasUnacknowledgedSmoke = openAlarms.some(
    (other) => !other.clearedAt && !other.acknowledgedAt,
  );
  if (isRetrigger || !hasUnacknowledgedSmoke) return false;
  const { completedAt } = (await findEscalation(transaction, alarm.homeId)) ?? {};
  return !!completedAt && completedAt > getTimeFromNow(transaction.clock, -SAME_FIRE_WINDOW_MS);
}

/** Returns `escalatesAt` for a smoke trigger that is not stored yet. It never postpones a step. */
export async function joinEscalation(transaction: Context, alarm: AlarmRow): Promise<Date | null> {
  const { homeId } = alarm;
  const openAlarms = await listOpenAlarmRows(transaction, homeId, 'smoke');
  const escalatingAlarm = openAlarms.find((other) => other.escalatesAt);
  if (escalatingAlarm) return escalatingAlarm.escalatesAt;
  if (await isFireAlreadyEscalated(transaction, alarm, openAlarms)) return null;

  await transaction.db
    .insert(escalations)
    .values({ homeId, id: createId(), alertedContacts: [], isAlarmCentreAlerted: false })
    .onDuplicateKeyUpdate({ set: { completedAt: null } });
  const dueAt = getTimeFromNow(transaction.clock, DURATIONS_MS.escalationDelay);
  await enqueueStep(transaction, { homeId, dueAtMs: dueAt.getTime(), messagedContactIds: [] });
  return dueAt;
}

/** Sends the all-clear once no step is pending and no open alarm reports smoke. */
export async function endEscalationIfClear(
  transaction: Context,
  home: Home,
  lastAlarm: AlarmRow,
): Promise<void> {
  const escalation = await findEscalation(transaction, home.id);
  if (!escalation) return;
  const openAlarms = await listOpenAlarmRows(transaction, home.id, 'smoke');
  if (openAlarms.some((alarm) => alarm.escalatesAt ?? !alarm.clearedAt)) return;
  await transaction.db.delete(escalations).where(eq(escalations.homeId, home.id));
  await sendAllClear(transaction, home, lastAlarm, escalation);
}

export async function stopEscalation(
  transaction: Context,
  home: Home,
  acknowledgedAlarm: AlarmRow,
): Promise<void> {
  for (const alarm of await listEscalatingAlarms(transaction, home.id)) {
    await updateAlarm(transaction, alarm, { escalatesAt: null });
  }
  await endEscalationIfClear(transaction, home, acknowledgedAlarm);
}

async function runEscalationStep(
  transaction: Context,
  home: Home,
  step: EscalationStep,
): Promise<void> {
  const escalation = await findEscalation(transaction, home.id);
  const alarms = await listEscalatingAlarms(transaction, home.id);
  const alarm = alarms.findLast(({ clearedAt }) => !clearedAt) ?? alarms.at(-1);
  if (!escalation || alarm?.escalatesAt?.getTime() !== step.dueAtMs) return;

  const allContacts = await listContacts(transaction, home.id);
  const remainingContacts = allContacts.filter(({ id }) => !step.messagedContactIds.includes(id));
  const contacts = remainingContacts.slice(0, 1);
  const includesAlarmCentre = step.messagedContactIds.length === 0;
  await sendEscalationMessages(transaction, home, alarm, {
    escalationId: escalation.id,
    contacts,
    includesAlarmCentre,
  });

  const isComplete = remainingContacts.length <= 1;
  await transaction.db
    .update(escalations)
    .set({
      alertedContacts: [...escalation.alertedContacts, ...contacts],
      isAlarmCentreAlerted: true,
      completedAt: isComplete ? transaction.clock.now() : null,
    })
    .where(eq(escalations.homeId, home.id));

  const nextStepAt = new Date(step.dueAtMs + DURATIONS_MS.contactInterval);
  for (const row of alarms) {
    await updateAlarm(transaction, row, { escalatesAt: isComplete ? null : nextStepAt });
  }
  if (isComplete) {
    const runAt = getTimeFromNow(transaction.clock, DURATIONS_MS.contactInterval);
    return enqueueJob(transaction, allClearJob, { homeId: home.id, alarmId: alarm.id }, runAt);
  }
  const messagedContactIds = [...step.messagedContactIds, ...contacts.map(({ id }) => id)];
  await enqueueStep(transaction, {
    homeId: home.id,
    dueAtMs: nextStepAt.getTime(),
    messagedContactIds,
  });
}

/** Runs after the last step, for smoke that cleared without an acknowledgement. */
export const allClearJob = defineJob<{ homeId: string; alarmId: string }>({
  type: 'endEscalationIfClear',
  isTransactional: true,
  async runJob(transaction, { homeId, alarmId }) {
    const home = await lockHome(transaction, homeId);
    const alarm = await findAlarmRow(transaction, homeId, alarmId);
    if (home && alarm) await endEscalationIfClear(transaction, home, alarm);
  },
});

export const escalationJob: JobDefinition<EscalationStep> = defineJob({
  type: 'escalateSmoke',
  isTransactional: true,
  async runJob(transaction, step) {
    const home = await lockHome(transaction, step.homeId);
    if (home) await runEscalationStep(transaction, home, step);
  },
});
