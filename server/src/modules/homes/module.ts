import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { getHomeSnapshot, listHomeSummaries } from './dashboard.js';
import { createHome, deleteHome, deleteHomesOfAdmin, updateHome } from './lifecycle.js';
import { homeRoutes } from './routes.js';

export const homesModule: ServerModule = {
  routes: bindRoutes(homeRoutes, {
    listHomes: async (context, { user }) => ({ items: await listHomeSummaries(context, user.id) }),
    createHome: (context, { user, body }) => createHome(context, user, body),
    getHomeSnapshot: (context, { home, role }) => getHomeSnapshot(context, home, role),
    updateHome: (context, { home, body }) => updateHome(context, home.id, body),
    deleteHome: (context, { home }) => deleteHome(context, home.id),
  }),
  onUserDeletion: deleteHomesOfAdmin,
};
