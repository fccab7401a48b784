import type { Context } from '../../context.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { ProblemError } from '../../http/problemError.js';
import { emitHomeChanged } from '../../realtime/appEvents.js';
import type { ServerModule } from '../../serverModule.js';
import { getDevice } from '../devices/service.js';
import type { HomeStatus } from '../hubs/schemas.js';
import { changeHubConfig, requestHub, storeHomeStatuses } from '../hubs/service.js';
import { listProtectionChecks } from './checks.js';
import { protectionEventHandlers } from './hubEvents.js';
import { protectionRoutes } from './routes.js';
import type { ProtectionSettings } from './schemas.js';
import { getProtectionSettings } from './service.js';
import { protectionSettings } from './tables.js';

function storeSettings(
  context: Context,
  homeId: string,
  settings: ProtectionSettings,
): Promise<ProtectionSettings> {
  return changeHubConfig(context, homeId, async (transaction) => {
    await transaction.db
      .insert(protectionSettings)
      .values({ homeId, settings })
      .onDuplicateKeyUpdate({ set: { settings } });
    emitHomeChanged(transaction, homeId, ['protection']);
    return settings;
  });
}

async function startDeviceTest(context: Context, homeId: string, deviceId: string): Promise<void> {
  const { type } = await getDevice(context, homeId, deviceId);
  if (type !== 'valve' && type !== 'smoke') {
    throw new ProblemError(
      'deviceTypeUnsupported',
      `device type must be valve or smoke, received ${type}`,
    );
  }
  await requestHub(context, homeId, type === 'valve' ? 'startValveTest' : 'startDetectorTest', {
    deviceId,
  });
}

/** The hub also reports the status, but possibly after the caller's next read. */
async function storeStatus(
  context: Context,
  homeId: string,
  status: HomeStatus,
): Promise<HomeStatus> {
  await storeHomeStatuses(context, [{ homeId, status }]);
  return status;
}

export const protectionModule: ServerModule = {
  routes: bindRoutes(protectionRoutes, {
    listProtectionChecks: async (context, { home, user }) => ({
      items: await listProtectionChecks(context, home.id, user),
    }),
    getProtectionSettings: (context, { home }) => getProtectionSettings(context, home.id),
    setProtectionSettings: (context, { home, body }) => storeSettings(context, home.id, body),
    startDeviceTest: (context, { home, params }) =>
      startDeviceTest(context, home.id, params.deviceId),
    async setMotionArmed(context, { home, user, body }) {
      const status = await requestHub(context, home.id, 'setMotionArmed', {
        ...body,
        userId: user.id,
      });
      return storeStatus(context, home.id, status);
    },
    async setAway(context, { home, user, body }) {
      const status = await requestHub(context, home.id, 'setAway', { ...body, userId: user.id });
      return storeStatus(context, home.id, status);
    },
  }),
  hubEvents: protectionEventHandlers,
};
