import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { requestHub } from '../hubs/service.js';
import { getDevice } from './queries.js';
import { deleteDevice, getRemovalImpact } from './removal.js';
import { discardDeviceReports } from './reports.js';
import { deviceRoutes } from './routes.js';
import { createDevice, listDeviceCandidates, setValvePolarity, updateDevice } from './setup.js';

export const devicesModule: ServerModule = {
  routes: bindRoutes(deviceRoutes, {
    startPairing: (context, { home, body }) => requestHub(context, home.id, 'startPairing', body),
    stopPairing: (context, { home }) => requestHub(context, home.id, 'stopPairing', null),
    listDeviceCandidates: async (context, { home }) => ({
      items: await listDeviceCandidates(context, home.id),
    }),
    createDevice: (context, { home, user, body }) => createDevice(context, home.id, body, user.id),
    updateDevice: (context, { home, params, body }) =>
      updateDevice(context, home.id, params.deviceId, body),
    setValvePolarity: (context, { home, params, body }) =>
      setValvePolarity(context, home.id, params.deviceId, body.polarity),
    async getDeviceRemovalImpact(context, { home, params }) {
      const { id, homeId } = await getDevice(context, home.id, params.deviceId);
      return getRemovalImpact(context, { kind: 'device', homeId, id });
    },
    deleteDevice: (context, { home, user, params }) =>
      deleteDevice(context, home.id, params.deviceId, user.id),
  }),
  onHubDetached: discardDeviceReports,
};
