import { eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { HomeCaller } from '../../http/bindRoutes.js';
import { assertBelowLimit, ProblemError, requireFound } from '../../http/problemError.js';
import { createJob, enqueueJob, enqueueJobs } from '../../jobs/queue.js';
import { emitAssociationChanged, emitHomeChanged } from '../../realtime/appEvents.js';
import { isSameName } from '../../text.js';
import { recordEvents } from '../history/service.js';
import type { Home } from '../homes/schemas.js';
import { changeHome } from '../homes/service.js';
import { homes } from '../homes/tables.js';
import { limitFailedAttempts } from '../rateLimits/service.js';
import { endAlertsOfDeletedUnit } from './allClear.js';
import {
  findUnitOfHome,
  listOngoingAlarms,
  listUnits,
  lockAssociation,
  lockUnitOfHome,
} from './queries.js';
import { associationRelayJob, homeRelayJob } from './relay.js';
import { associations, units, type AssociationRow } from './tables.js';

export async function findResidency(context: Context, homeId: string) {
  const membership = await findUnitOfHome(context, homeId);
  if (!membership) return undefined;
  const { unit, association } = membership;
  return {
    associationId: association.id,
    associationName: association.name,
    unitName: unit.name,
    joinedAt: unit.joinedAt.toISOString(),
  };
}

async function applyResidencyChange(
  transaction: Context,
  homeIds: string[],
  association: AssociationRow,
  { code, actorId }: { code: 'associationJoined' | 'associationLeft'; actorId?: string },
): Promise<void> {
  const associationId = code === 'associationJoined' ? association.id : null;
  const details = { code, associationName: association.name };
  const events = homeIds.map((homeId) => ({ homeId, actorId, details }));
  const relayJobs = homeIds.map((homeId) => createJob(homeRelayJob, { homeId }));
  await transaction.db.update(homes).set({ associationId }).where(inArray(homes.id, homeIds));
  await recordEvents(transaction, events);
  await enqueueJobs(transaction, relayJobs);
  for (const homeId of homeIds) emitHomeChanged(transaction, homeId, ['snapshot', 'association']);
  emitAssociationChanged(transaction, association.id);
}

/** Deletes the home's unit, if it has one, with its forwarded alarms. */
export async function leaveAssociation(
  transaction: Context,
  home: Home,
  actorId?: string,
): Promise<void> {
  const membership = await lockUnitOfHome(transaction, home.id);
  if (!membership) return;
  const { unit, association } = membership;
  const ongoingAlarms = await listOngoingAlarms(transaction, association.id);
  if (ongoingAlarms.some((alarm) => alarm.unitId === unit.id)) {
    await enqueueJob(transaction, associationRelayJob, { associationId: association.id });
  }
  await transaction.db.delete(units).where(eq(units.id, unit.id));
  await endAlertsOfDeletedUnit(transaction, membership);
  await applyResidencyChange(transaction, [home.id], association, {
    code: 'associationLeft',
    actorId,
  });
}

export async function removeUnit(
  context: Context,
  associationId: string,
  unitId: string,
): Promise<void> {
  const [unit] = await listUnits(context, associationId, eq(units.id, unitId));
  await changeHome(
    context,
    requireFound(unit, 'unit', unitId).homeId,
    async (transaction, home) => {
      if (home.associationId === associationId) await leaveAssociation(transaction, home);
    },
  );
}

/** The association must be locked, so that no home joins or leaves meanwhile. */
export async function removeAllUnits(
  transaction: Context,
  association: AssociationRow,
): Promise<void> {
  const removedUnits = await listUnits(transaction, association.id);
  const homeIds = removedUnits.map((unit) => unit.homeId);
  // This locks the homes, so no trigger is being forwarded when its unit is deleted.
  await applyResidencyChange(transaction, homeIds, association, { code: 'associationLeft' });
  await transaction.db.delete(units).where(eq(units.associationId, association.id));
  const alertedUnits = removedUnits.filter(
    (unit) => unit.areManagersAlerted || unit.smokeNotifiedAt,
  );
  for (const unit of alertedUnits) await endAlertsOfDeletedUnit(transaction, { unit, association });
}

async function getAssociationByJoinCode(
  { db }: Context,
  joinCode: string,
): Promise<AssociationRow> {
  const [association] = await db
    .select()
    .from(associations)
    .where(eq(associations.joinCode, joinCode));
  if (!association) throw new ProblemError('joinCodeUnknown', `joinCode ${joinCode} is unknown`);
  return association;
}

async function assertUnitAvailable(
  transaction: Context,
  associationId: string,
  homeId: string,
  unitName: string,
): Promise<void> {
  requireFound(await lockAssociation(transaction, associationId), 'association', associationId);
  const otherUnits = await listUnits(transaction, associationId, ne(units.homeId, homeId));
  assertBelowLimit('unitsPerAssociation', otherUnits.length);
  if (otherUnits.some((unit) => isSameName(unit.name, unitName))) {
    throw new ProblemError(
      'unitNameTaken',
      `unitName must be unique in the association, received ${unitName}`,
    );
  }
}

/** Joining the current association again renames the unit; joining another leaves the current one. */
export async function joinAssociation(
  context: Context,
  caller: HomeCaller,
  { joinCode, unitName: name }: { joinCode: string; unitName: string },
) {
  const actorId = caller.user.id;
  const association = await limitFailedAttempts(context, 'failedJoinCodesPerUser', actorId, () =>
    getAssociationByJoinCode(context, joinCode),
  );
  const unit = { associationId: association.id, homeId: caller.home.id, name };
  return changeHome(context, unit.homeId, async (transaction, home) => {
    const { db, clock } = transaction;
    await assertUnitAvailable(transaction, association.id, home.id, name);
    if (home.associationId === association.id) {
      await db.update(units).set({ name }).where(eq(units.homeId, home.id));
      emitAssociationChanged(transaction, association.id);
    } else {
      await leaveAssociation(transaction, home, actorId);
      await db.insert(units).values({ ...unit, id: createId(), joinedAt: clock.now() });
      await applyResidencyChange(transaction, [home.id], association, {
        code: 'associationJoined',
        actorId,
      });
    }
    return requireFound(await findResidency(transaction, home.id), 'unit of home', home.id);
  });
}
