import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { coalesceCalls } from '@/utils/coalesceCalls';
import type { Unsubscribe } from '@/utils/store';
import { getAssociationKey, getHomeKey, queryKeys } from './queryKeys';
import type { Alarm, AlarmDetail, ServerToAppEvents } from './schema';
import { advanceSnapshotTimes, patchSnapshot } from './snapshotCache';
import type { ServerSocket } from './socket';

/** Cancels first, because invalidation alone reuses an initial request that predates the change. */
async function refetchQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

function mergeOpenAlarm(openAlarms: Alarm[], alarm: Alarm): Alarm[] {
  if (alarm.state === 'resolved') return openAlarms.filter(({ id }) => id !== alarm.id);
  if (!openAlarms.some(({ id }) => id === alarm.id)) return [alarm, ...openAlarms];
  return openAlarms.map((openAlarm) => (openAlarm.id === alarm.id ? alarm : openAlarm));
}

function applyAlarm(queryClient: QueryClient, alarm: Alarm): void {
  const detailKey = [...getHomeKey(alarm.homeId, 'deliveries'), alarm.id];
  patchSnapshot(queryClient, alarm.homeId, ({ openAlarms }) => ({
    openAlarms: mergeOpenAlarm(openAlarms, alarm),
  }));
  queryClient.setQueryData<AlarmDetail>(detailKey, (detail) => detail && { ...detail, ...alarm });
  for (const queryKey of [detailKey, getHomeKey(alarm.homeId, 'history'), queryKeys.homeList]) {
    void refetchQueries(queryClient, queryKey);
  }
}

function applyDeviceReport(
  queryClient: QueryClient,
  { homeId, deviceId, ...report }: ServerToAppEvents['device:state'],
): void {
  patchSnapshot(queryClient, homeId, ({ devices }) => ({
    devices: devices.map((device) => (device.id === deviceId ? { ...device, ...report } : device)),
  }));
}

/** Keeps the query cache current from the socket, and refetches everything after a reconnect. */
export function synchronizeCache(queryClient: QueryClient, socket: ServerSocket): Unsubscribe {
  const refetchKey = (queryKey?: QueryKey) => void refetchQueries(queryClient, queryKey);
  // A power outage in a building emits one event per unit, and each refetch cancels the previous.
  const refetchAssociation = coalesceCalls((id) =>
    refetchQueries(queryClient, getAssociationKey(id)),
  );

  const subscriptions = [
    socket.connection.subscribe(({ status }) => {
      if (status === 'online') refetchKey();
    }),
    socket.onHeartbeat(() => advanceSnapshotTimes(queryClient, socket.connection.getState().id)),
    socket.subscribe('device:state', (report) => applyDeviceReport(queryClient, report)),
    socket.subscribe('alarm:raised', (alarm) => applyAlarm(queryClient, alarm)),
    socket.subscribe('alarm:updated', (alarm) => applyAlarm(queryClient, alarm)),
    socket.subscribe('hub:presence', (hub) => {
      patchSnapshot(queryClient, hub.homeId, () => ({ hub }));
      refetchKey(queryKeys.homeList);
    }),
    socket.subscribe('home:status', ({ homeId, status }) =>
      patchSnapshot(queryClient, homeId, () => ({ status })),
    ),
    socket.subscribe('building:alarm', ({ homeId, buildingAlarm }) =>
      patchSnapshot(queryClient, homeId, () => ({ buildingAlarm })),
    ),
    socket.subscribe('home:power', ({ homeId, power }) =>
      queryClient.setQueryData(getHomeKey(homeId, 'livePower'), { power }),
    ),
    socket.subscribe('home:changed', ({ homeId, resources }) =>
      resources.forEach((resource) => refetchKey(getHomeKey(homeId, resource))),
    ),
    // A membership or role change can affect every query.
    socket.subscribe('user:changed', () => refetchKey()),
    socket.subscribe('association:alarm', ({ associationId }) =>
      refetchKey(getAssociationKey(associationId)),
    ),
    socket.subscribe('association:changed', ({ associationId }) =>
      refetchAssociation(associationId),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
