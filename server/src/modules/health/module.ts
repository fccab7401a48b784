import { sql } from 'drizzle-orm';
import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { healthRoutes } from './routes.js';

export const healthModule: ServerModule = {
  routes: bindRoutes(healthRoutes, {
    async getHealth({ db }) {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
};
