import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { createId } from '../../db/ids.js';
import { assertBelowLimit, requireFound } from '../../http/problemError.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import { findAutomation } from './queries.js';
import type { Automation, AutomationFields } from './schemas.js';
import { automations } from './tables.js';
import { validateAutomation } from './validation.js';

async function getAutomation(context: Context, homeId: string, id: string): Promise<Automation> {
  return requireFound(await findAutomation(context, homeId, id), 'automation', id);
}

export async function createAutomation(
  transaction: Context,
  homeId: string,
  input: AutomationFields,
): Promise<Automation> {
  const { db } = transaction;
  assertBelowLimit(
    'automationsPerHome',
    await db.$count(automations, eq(automations.homeId, homeId)),
  );
  const automation = {
    ...input,
    id: createId(),
    homeId,
    disabledReason: null,
    lastRun: null,
    lastOutcome: null,
  };
  await validateAutomation(transaction, automation);
  await db.insert(automations).values(automation);
  emitHomeChanged(transaction, homeId, ['automations']);
  return automation;
}

export async function updateAutomation(
  transaction: Context,
  homeId: string,
  id: string,
  changes: Partial<AutomationFields>,
): Promise<Automation> {
  const automation = { ...(await getAutomation(transaction, homeId, id)), ...changes };
  // Renaming and turning off must also work for an automation that is no longer valid.
  if (changes.enabled || changes.trigger || changes.actions) {
    await validateAutomation(transaction, automation);
    automation.disabledReason = null;
  }
  await transaction.db
    .update(automations)
    .set({ ...changes, disabledReason: automation.disabledReason })
    .where(eq(automations.id, id));
  emitHomeChanged(transaction, homeId, ['automations']);
  return automation;
}

export async function deleteAutomation(
  transaction: Context,
  homeId: string,
  id: string,
): Promise<void> {
  await getAutomation(transaction, homeId, id);
  await transaction.db.delete(automations).where(eq(automations.id, id));
  emitHomeChanged(transaction, homeId, ['automations']);
}
