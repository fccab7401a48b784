import { and, eq, type SQL } from 'drizzle-orm';
import { formatInstant } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Automation } from './schemas.js';
import { automations } from './tables.js';

export async function listAutomations(
  { db }: Context,
  homeId: string,
  condition?: SQL,
): Promise<Automation[]> {
  const rows = await db
    .select()
    .from(automations)
    .where(and(eq(automations.homeId, homeId), condition))
    .orderBy(automations.id);
  return rows.map((row) => ({ ...row, lastRun: formatInstant(row.lastRun) }));
}

export function listEnabledAutomations(context: Context, homeId: string): Promise<Automation[]> {
  return listAutomations(context, homeId, eq(automations.enabled, true));
}

export async function findAutomation(
  context: Context,
  homeId: string,
  automationId: string,
): Promise<Automation | undefined> {
  const [automation] = await listAutomations(context, homeId, eq(automations.id, automationId));
  return automation;
}
