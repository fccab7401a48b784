import { DAY_MS } from '../../clock.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { defineRetentionJob } from '../../jobs/retention.js';
import type { ServerModule } from '../../serverModule.js';
import { getRoom } from '../rooms/service.js';
import { listClimateSamples } from './roomSeries.js';
import { climateRoutes } from './routes.js';
import { storeClimateSamples } from './sampling.js';
import { climateSamples } from './tables.js';

export const climateModule: ServerModule = {
  routes: bindRoutes(climateRoutes, {
    async listClimateSamples(context, { home, params }) {
      const room = await getRoom(context, home.id, params.roomId);
      return { items: await listClimateSamples(context, room.id) };
    },
  }),
  recurringJobs: [defineRetentionJob(climateSamples.at, DAY_MS)],
  onDeviceReports: storeClimateSamples,
};
