import { and, eq, notInArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { Delivery } from './schemas.js';
import { deliveries } from './tables.js';

export interface DeliveryReference {
  id: string;
  homeId: string;
}

/** Oldest first. */
export async function listDeliveries({ db }: Context, alarmId: string): Promise<Delivery[]> {
  const { audience, recipientName, channel, status, at } = deliveries;
  const rows = await db
    .select({ audience, recipientName, channel, status, at })
    .from(deliveries)
    .where(eq(deliveries.alarmId, alarmId))
    .orderBy(deliveries.id);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

/** Several messages can share a delivery, which stays `accepted` once any of them is. */
export async function setDeliveryStatus(
  context: Context,
  delivery: DeliveryReference | undefined,
  status: Delivery['status'],
): Promise<void> {
  if (!delivery) return;
  const [update] = await context.db
    .update(deliveries)
    .set({ status, at: context.clock.now() })
    .where(
      and(eq(deliveries.id, delivery.id), notInArray(deliveries.status, ['accepted', status])),
    );
  if (update.affectedRows > 0) emitHomeChanged(context, delivery.homeId, ['deliveries']);
}
