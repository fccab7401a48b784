import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { replanHome } from '../energy/service.js';
import { changeHome } from '../homes/service.js';
import { getDayPrices } from './homePrices.js';
import { priceRoutes } from './routes.js';
import { getCurrentTariff, storeTariff } from './tariffVersions.js';

export const pricesModule: ServerModule = {
  routes: bindRoutes(priceRoutes, {
    listPrices: (context, { home, query }) => getDayPrices(context, home, query.day),
    getTariff: (context, { home }) => getCurrentTariff(context, home.id),
    setTariff: (context, { home, body: tariff }) =>
      changeHome(context, home.id, async (transaction, lockedHome) => {
        await storeTariff(transaction, lockedHome, tariff);
        await replanHome(transaction, lockedHome);
        return tariff;
      }),
  }),
};
