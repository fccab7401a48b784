import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { requireFound } from '../../http/problemError.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import { recordEvents } from '../history/service.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { changeAssociation } from './management.js';
import { notifyResidents } from './notifications.js';
import { listUnits, updateUnits } from './queries.js';
import { units } from './tables.js';

export function requestWaterCheck(
  context: Context,
  associationId: string,
  unitIds: string[],
): Promise<void> {
  return changeAssociation(context, associationId, async (transaction, association) => {
    const targetUnits = await listUnits(transaction, associationId, inArray(units.id, unitIds));
    for (const unitId of unitIds) {
      requireFound(
        targetUnits.find(({ id }) => id === unitId),
        'unit',
        unitId,
      );
    }
    await consumeRateLimit(transaction, 'waterChecksPerAssociation', associationId);
    await updateUnits(transaction, targetUnits, { waterCheckRequestedAt: transaction.clock.now() });
    await notifyResidents(transaction, targetUnits, (homeId) => ({
      priority: 'high',
      target: { kind: 'home', homeId },
      composeText: (t) => ({
        title: t('waterCheck.title'),
        body: t('waterCheck.body', { association: association.name }),
      }),
    }));
    await recordEvents(
      transaction,
      targetUnits.map(({ homeId }) => ({ homeId, details: { code: 'waterCheckRequested' } })),
    );
    for (const { homeId } of targetUnits) emitHomeChanged(transaction, homeId, ['snapshot']);
  });
}

export async function dismissWaterCheck(context: Context, homeId: string): Promise<void> {
  await context.db
    .update(units)
    .set({ waterCheckRequestedAt: null })
    .where(eq(units.homeId, homeId));
  emitHomeChanged(context, homeId, ['snapshot']);
}
