import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { getConsumption } from './consumption.js';
import { storeReadings } from './readings.js';
import { meteringRoutes } from './routes.js';

export const meteringModule: ServerModule = {
  routes: bindRoutes(meteringRoutes, {
    getConsumption: (context, { home, query }) => getConsumption(context, home, query),
  }),
  hubEvents: {
    readingsRecorded: (transaction, home, { readings }) =>
      storeReadings(transaction, home.id, readings),
  },
};
