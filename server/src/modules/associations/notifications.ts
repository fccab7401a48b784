import { desc, eq, isNotNull } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { formatDateTime } from '../../i18n/translator.js';
import { defineJob } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { composeAllClearText } from '../alarms/service.js';
import { recordEvents } from '../history/service.js';
import type { Home } from '../homes/schemas.js';
import { listActiveMembers } from '../members/service.js';
import { notifyUsers, type Notification } from '../notifications/service.js';
import { listUsers } from '../users/service.js';
import {
  listManagerIds,
  listOngoingAlarms,
  listUnits,
  lockUnitOfHome,
  updateUnits,
  type UnitMembership,
} from './queries.js';
import { forwardedAlarms, units, type ForwardedAlarmRow, type UnitRow } from './tables.js';

/** Smoke that spreads to more detectors does not notify a neighbour more often than this. */
const MIN_NEIGHBOUR_INTERVAL_MS = MINUTE_MS;

interface AlarmOrigin extends UnitMembership {
  forwardedAlarm: ForwardedAlarmRow;
  timezone: string;
}

async function notifyManagers(
  transaction: Context,
  associationId: string,
  notification: Omit<Notification, 'target'>,
): Promise<void> {
  const managers = await listUsers(transaction, await listManagerIds(transaction, associationId));
  const target = { kind: 'association', associationId } as const;
  await notifyUsers(
    transaction,
    managers.map((user) => ({ ...notification, target, user })),
  );
}

export async function notifyResidents(
  transaction: Context,
  targetUnits: UnitRow[],
  createNotification: (homeId: string) => Notification,
): Promise<void> {
  const members = await listActiveMembers(
    transaction,
    targetUnits.map((unit) => unit.homeId),
  );
  await notifyUsers(
    transaction,
    members.map(({ homeId, user }) => ({ ...createNotification(homeId), user })),
  );
}

async function alertManagers(transaction: Context, origin: AlarmOrigin): Promise<void> {
  const { unit, association, timezone } = origin;
  const { type, alarmId, unitName, roomName, raisedAt } = origin.forwardedAlarm;
  if (type === 'smoke') await updateUnits(transaction, [unit], { areManagersAlerted: true });
  await notifyManagers(transaction, association.id, {
    priority: 'critical',
    tracking: { alarm: { id: alarmId, homeId: unit.homeId }, audience: 'manager' },
    composeText: (t) => ({
      title: t(`forwarded.${type}`, { unit: unitName }),
      body: t('forwarded.body', {
        location: [association.name, unitName, roomName].filter(Boolean).join(', '),
        time: formatDateTime(t, raisedAt, timezone),
      }),
    }),
  });
}

async function alertNeighbours(transaction: Context, origin: AlarmOrigin): Promise<void> {
  const { unit, association, forwardedAlarm, timezone } = origin;
  const threshold = getTimeFromNow(transaction.clock, -MIN_NEIGHBOUR_INTERVAL_MS);
  const neighbours = (await listUnits(transaction, association.id)).filter(
    ({ id, smokeNotifiedAt }) =>
      id !== unit.id && (!smokeNotifiedAt || smokeNotifiedAt <= threshold),
  );
  await updateUnits(transaction, neighbours, { smokeNotifiedAt: transaction.clock.now() });
  const notification: Omit<Notification, 'target'> = {
    priority: 'critical',
    tracking: { alarm: { id: forwardedAlarm.alarmId, homeId: unit.homeId }, audience: 'neighbour' },
    composeText(t) {
      const time = formatDateTime(t, forwardedAlarm.raisedAt, timezone);
      const summary = t('buildingSmoke.body', { association: association.name, time });
      return { title: t('buildingSmoke.title'), body: `${summary} ${t('alarm.smoke.advice')}` };
    },
  };
  await notifyResidents(transaction, neighbours, (homeId) => ({
    ...notification,
    target: { kind: 'buildingAlarm', homeId },
  }));
  await recordEvents(
    transaction,
    neighbours.map(({ homeId }) => ({ homeId, details: { code: 'buildingSmoke' } })),
  );
}

/** Neighbours get the all-clear only when no unit has smoke. */
async function sendAllClearToNeighbours(
  transaction: Context,
  { association }: UnitMembership,
  isCleared: boolean,
): Promise<void> {
  const ongoingAlarms = await listOngoingAlarms(transaction, association.id);
  if (ongoingAlarms.some((alarm) => alarm.type === 'smoke')) return;
  const neighbours = await listUnits(transaction, association.id, isNotNull(units.smokeNotifiedAt));
  await updateUnits(transaction, neighbours, { smokeNotifiedAt: null });
  await notifyResidents(transaction, neighbours, (homeId) => ({
    priority: 'high',
    target: { kind: 'home', homeId },
    composeText: (t) => composeAllClearText(t, association.name, isCleared),
  }));
}

export const associationAlertJob = defineJob<{ homeId: string; alarmId: string; timezone: string }>(
  {
    type: 'alertAssociation',
    isTransactional: true,
    async runJob(transaction, { homeId, alarmId, timezone }) {
      const membership = await lockUnitOfHome(transaction, homeId);
      const [forwardedAlarm] = await transaction.db
        .select()
        .from(forwardedAlarms)
        .where(eq(forwardedAlarms.alarmId, alarmId))
        .orderBy(desc(forwardedAlarms.id))
        .limit(1);
      if (!membership || !forwardedAlarm) return;
      const origin = { ...membership, forwardedAlarm, timezone };
      await alertManagers(transaction, origin);
      if (forwardedAlarm.type === 'smoke' && !forwardedAlarm.isOver)
        await alertNeighbours(transaction, origin);
    },
  },
);

export const associationAllClearJob = defineJob<{ homeId: string; isCleared: boolean }>({
  type: 'sendAllClearToAssociation',
  isTransactional: true,
  async runJob(transaction, { homeId, isCleared }) {
    const membership = await lockUnitOfHome(transaction, homeId);
    if (!membership?.unit.areManagersAlerted) return;
    const { unit, association } = membership;
    await updateUnits(transaction, [unit], { areManagersAlerted: false });
    await notifyManagers(transaction, association.id, {
      priority: 'high',
      composeText: (t) => composeAllClearText(t, `${association.name}, ${unit.name}`, isCleared),
    });
    await sendAllClearToNeighbours(transaction, membership, isCleared);
  },
});

export function announceForwardedAlarm(
  transaction: Context,
  home: Home,
  alarmId: string,
): Promise<void> {
  return enqueueJob(transaction, associationAlertJob, {
    homeId: home.id,
    alarmId,
    timezone: home.timezone,
  });
}

export async function announceAllClear(
  transaction: Context,
  home: Home,
  isCleared: boolean,
): Promise<void> {
  if (!home.associationId) return;
  await enqueueJob(transaction, associationAllClearJob, { homeId: home.id, isCleared });
}
