import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { RemovalTarget } from '../../serverModule.js';
import type { RemovalImpact } from '../devices/schemas.js';
import { listAutomations } from './queries.js';
import type { Automation, Trigger } from './schemas.js';
import { automations } from './tables.js';

function findTriggerSourceId(trigger: Trigger): string | undefined {
  if (trigger.kind === 'motion' || trigger.kind === 'co2Above') return trigger.params.roomId;
  return trigger.kind === 'doorUnlocked' ? trigger.params.deviceId : undefined;
}

/** Returns the automation as it is after the removal, or undefined if it is not affected. */
function applyRemoval(automation: Automation, removedId: string): Automation | undefined {
  const actions = automation.actions.filter((action) => action.deviceId !== removedId);
  if (findTriggerSourceId(automation.trigger) === removedId) {
    return { ...automation, actions, enabled: false, disabledReason: 'triggerRemoved' };
  }
  if (actions.length === automation.actions.length) return undefined;
  if (actions.length > 0) return { ...automation, actions };
  return { ...automation, actions, enabled: false, disabledReason: 'actionsRemoved' };
}

async function previewRemoval(context: Context, target: RemovalTarget): Promise<Automation[]> {
  const homeAutomations = await listAutomations(context, target.homeId);
  return homeAutomations.flatMap((automation) => applyRemoval(automation, target.id) ?? []);
}

export async function getRemovalImpact(
  context: Context,
  target: RemovalTarget,
): Promise<Pick<RemovalImpact, 'automations'>> {
  const affectedAutomations = await previewRemoval(context, target);
  return {
    automations: affectedAutomations.map(({ id, name, disabledReason }) => ({
      id,
      name,
      willBeDisabled: disabledReason !== null,
    })),
  };
}

export async function removeReferences(transaction: Context, target: RemovalTarget): Promise<void> {
  for (const { id, actions, enabled, disabledReason } of await previewRemoval(
    transaction,
    target,
  )) {
    await transaction.db
      .update(automations)
      .set({ actions, enabled, disabledReason })
      .where(eq(automations.id, id));
  }
}
