/** Notifies managers and neighbours of a forwarded alarm. */
import { desc, eq } from 'drizzle-orm';
import { getTimeFromNow, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { formatDateTime } from '../../i18n/translator.js';
import { defineJob } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { recordEvents } from '../history/service.js';
import type { Home } from '../homes/schemas.js';
import type { Notification } from '../notifications/service.js';
import { notifyManagers, notifyResidents } from './notifications.js';
import { listUnits, lockUnitOfHome, updateUnits, type UnitMembership } from './queries.js';
import { forwardedAlarms, type ForwardedAlarmRow } from './tables.js';

/** Smoke that spreads to more detectors does not notify a neighbour more often than this. */
const MIN_NEIGHBOUR_INTERVAL_MS = MINUTE_MS;

interface AlertPayload {
  homeId: string;
  alarmId: string;
  timezone: string;
}

interface AlarmOrigin extends UnitMembership {
  forwardedAlarm: ForwardedAlarmRow;
  timezone: string;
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

export const associationAlertJob = defineJob<AlertPayload>({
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
    if (forwardedAlarm.type === 'smoke' && !forwardedAlarm.isOver) {
      await alertNeighbours(transaction, origin);
    }
  },
});

export function enqueueAssociationAlert(
  transaction: Context,
  { id: homeId, timezone }: Home,
  alarmId: string,
): Promise<void> {
  return enqueueJob(transaction, associationAlertJob, { homeId, alarmId, timezone });
}
