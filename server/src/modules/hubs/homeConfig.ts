import type { Context } from '../../context.js';
import type { HomeConfig } from '../../contract/hubConfig.js';
import { listLatestTriggers } from '../alarms/service.js';
import { listEnabledAutomations } from '../automations/service.js';
import { getBuildingLink } from '../buildingLink/service.js';
import { listDeviceConfigs } from '../devices/service.js';
import type { Home } from '../homes/schemas.js';
import { getCoordinates } from '../homes/service.js';
import { getProtectionSettings } from '../protection/service.js';
import { listRooms } from '../rooms/service.js';

export async function buildHomeConfig(context: Context, home: Home): Promise<HomeConfig> {
  const rooms = await listRooms(context, home.id);
  const { valveCmd, silenceCmd, statusRead } = await getBuildingLink(context, home.id);
  const automations = await listEnabledAutomations(context, home.id);
  return {
    id: home.id,
    timezone: home.timezone,
    ...getCoordinates(home),
    rooms: rooms.map(({ id, isFrostWarningEnabled }) => ({ id, isFrostWarningEnabled })),
    devices: await listDeviceConfigs(context, home.id),
    alarmTriggers: await listLatestTriggers(context, home.id),
    buildingPermissions: { valveCmd, silenceCmd, statusRead },
    protection: await getProtectionSettings(context, home.id),
    automations: automations.map(({ id, trigger, actions }) => ({ id, trigger, actions })),
  };
}
