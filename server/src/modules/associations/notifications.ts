import type { Context } from '../../context.js';
import { listActiveMembers } from '../members/service.js';
import { notifyUsers, type Notification } from '../notifications/service.js';
import { listUsers } from '../users/service.js';
import { listManagerIds } from './queries.js';
import type { UnitRow } from './tables.js';

export async function notifyManagers(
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
