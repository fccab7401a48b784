import type { Context } from '../../context.js';
import { listOpenAlarms } from '../alarms/service.js';
import { getBuildingNotices } from '../associations/service.js';
import { listDevices } from '../devices/service.js';
import { getHubWithStatus, listHubs } from '../hubs/service.js';
import type { Role } from '../members/schemas.js';
import { listRooms } from '../rooms/service.js';
import type { Home, HomeSnapshot } from './schemas.js';
import { listHomesOfMember } from './service.js';

export async function listHomeSummaries(context: Context, userId: string) {
  const memberships = await listHomesOfMember(context, userId);
  const hubs = await listHubs(
    context,
    memberships.map(({ home }) => home.id),
  );
  return Promise.all(
    memberships.map(async ({ home, role }) => {
      const openAlarms = await listOpenAlarms(context, home.id);
      return {
        ...home,
        role,
        hub: hubs.find((hub) => hub.homeId === home.id) ?? null,
        openAlarmTypes: [...new Set(openAlarms.map((alarm) => alarm.type))],
      };
    }),
  );
}

export async function getHomeSnapshot(
  context: Context,
  home: Home,
  role: Role,
): Promise<HomeSnapshot> {
  const [hubWithStatus, rooms, devices, openAlarms, buildingNotices] = await Promise.all([
    getHubWithStatus(context, home.id),
    listRooms(context, home.id),
    listDevices(context, home.id),
    listOpenAlarms(context, home.id),
    getBuildingNotices(context, home),
  ]);
  const serverTime = context.clock.now().toISOString();
  return {
    home,
    role,
    ...hubWithStatus,
    rooms,
    devices,
    openAlarms,
    ...buildingNotices,
    serverTime,
  };
}
