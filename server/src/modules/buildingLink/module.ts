import type { Context } from '../../context.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { ServerModule } from '../../serverModule.js';
import { changeHubConfig } from '../hubs/service.js';
import { buildingLinkRoutes } from './routes.js';
import type { BuildingLink } from './schemas.js';
import { getBuildingLink } from './service.js';
import { buildingLinks } from './tables.js';

async function updateBuildingLink(
  transaction: Context,
  homeId: string,
  changes: Partial<BuildingLink>,
): Promise<void> {
  await transaction.db
    .insert(buildingLinks)
    .values({ homeId, ...changes })
    .onDuplicateKeyUpdate({ set: changes });
  emitHomeChanged(transaction, homeId, ['buildingLink']);
}

export const buildingLinkModule: ServerModule = {
  routes: bindRoutes(buildingLinkRoutes, {
    getBuildingLink: (context, { home }) => getBuildingLink(context, home.id),
    setBuildingLink: (context, { home, body }) =>
      changeHubConfig(context, home.id, async (transaction) => {
        await updateBuildingLink(transaction, home.id, body);
        return getBuildingLink(transaction, home.id);
      }),
  }),
  hubEvents: {
    async commandFinished(
      transaction,
      home,
      { command, value, source, status, reason, occurredAt },
    ) {
      if (source !== 'bms') return;
      const lastCommand = { command, value, source, status, reason, createdAt: occurredAt };
      await updateBuildingLink(transaction, home.id, { lastCommand });
    },
  },
};
