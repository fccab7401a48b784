import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { HubEventOf, ServerModule } from '../../serverModule.js';
import { recordEvent } from '../history/service.js';
import type { Home } from '../homes/schemas.js';
import { changeHubConfig, requestHub } from '../hubs/service.js';
import { createRecordOnce } from '../idempotency/service.js';
import { createAutomation, deleteAutomation, updateAutomation } from './editing.js';
import { findAutomation, listAutomations } from './queries.js';
import { getRemovalImpact, removeReferences } from './removal.js';
import { automationRoutes } from './routes.js';
import { automations } from './tables.js';
import { validateActions } from './validation.js';

async function recordAutomationRun(
  transaction: Context,
  home: Home,
  { automationId, outcome, occurredAt }: HubEventOf<'automationRan'>,
): Promise<void> {
  const automation = await findAutomation(transaction, home.id, automationId);
  if (!automation) return;
  const at = new Date(occurredAt);
  await transaction.db
    .update(automations)
    .set({ lastRun: at, lastOutcome: outcome })
    .where(eq(automations.id, automationId));
  await recordEvent(transaction, {
    homeId: home.id,
    at,
    details: { code: 'automationRan', automationName: automation.name, outcome },
  });
  emitHomeChanged(transaction, home.id, ['automations']);
}

export const automationsModule: ServerModule = {
  routes: bindRoutes(automationRoutes, {
    listAutomations: async (context, { home }) => ({
      items: await listAutomations(context, home.id),
    }),
    createAutomation: (context, { user, home, body }) =>
      changeHubConfig(context, home.id, (transaction) =>
        createRecordOnce(transaction, { user, home, body }, (_transaction, fields) =>
          createAutomation(transaction, home.id, fields),
        ),
      ),
    updateAutomation: (context, { home, params, body }) =>
      changeHubConfig(context, home.id, (transaction) =>
        updateAutomation(transaction, home.id, params.automationId, body),
      ),
    deleteAutomation: (context, { home, params }) =>
      changeHubConfig(context, home.id, (transaction) =>
        deleteAutomation(transaction, home.id, params.automationId),
      ),
    async runActions(context, { home, user, body: { actions } }) {
      await validateActions(context, home.id, actions);
      return requestHub(context, home.id, 'runActions', { userId: user.id, actions });
    },
    runGoodNight: (context, { home, user }) =>
      requestHub(context, home.id, 'runGoodNight', { userId: user.id }),
  }),
  hubEvents: { automationRan: recordAutomationRun },
  getRemovalImpact,
  onRemoval: removeReferences,
};
