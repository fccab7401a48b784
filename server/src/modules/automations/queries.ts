import { and, eq, inArray } from 'drizzle-orm';
import { formatInstant } from '../../clock.js';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import type { Automation } from './schemas.js';
import { automations } from './tables.js';

const selectAutomations = defineBatchedQuery((db, homeIds) =>
  db
    .select({ key: automations.homeId, row: automations })
    .from(automations)
    .where(inArray(automations.homeId, homeIds))
    .orderBy(automations.homeId, automations.id),
);

function serializeAutomation(row: typeof automations.$inferSelect): Automation {
  return { ...row, lastRun: formatInstant(row.lastRun) };
}

export async function listAutomations(context: Context, homeId: string): Promise<Automation[]> {
  return (await selectAutomations(context, homeId)).map(serializeAutomation);
}

export async function listEnabledAutomations(
  context: Context,
  homeId: string,
): Promise<Automation[]> {
  return (await listAutomations(context, homeId)).filter((automation) => automation.enabled);
}

export async function findAutomation(
  { db }: Context,
  homeId: string,
  automationId: string,
): Promise<Automation | undefined> {
  const [row] = await db
    .select()
    .from(automations)
    .where(and(eq(automations.homeId, homeId), eq(automations.id, automationId)));
  return row && serializeAutomation(row);
}
