/** Selector hooks for the open home. Each re-renders only when its own selection changes. */
import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { createRequiredContext } from '@/utils/createRequiredContext';
import { synchronizeClock } from '@/utils/serverClock';
import { readResponse } from './client';
import { useConnection, useSocket } from './connection';
import { getHomeKey } from './queryKeys';
import type { Device, DeviceType } from './schema';
import { useSession } from './session';
import type { CachedSnapshot } from './snapshotCache';

const RETRY_INTERVAL_MS = 5000;

export type DeviceOfType<Type extends DeviceType> = Extract<Device, { type: Type }>;

export const [HomeIdContext, useHomeId] = createRequiredContext<string>('HomeIdContext');

export function useSnapshotOptionsFactory() {
  const { api } = useSession();
  const { connection } = useSocket();
  return (homeId: string) =>
    queryOptions({
      queryKey: getHomeKey(homeId, 'snapshot'),
      async queryFn(): Promise<CachedSnapshot> {
        const connectionId = connection.getState().id;
        const snapshot = await readResponse(
          api.GET('/homes/{id}', { params: { path: { id: homeId } } }),
        );
        synchronizeClock(snapshot.serverTime);
        return { ...snapshot, connectionId };
      },
    });
}

/** A `refetchInterval` that retries a failed snapshot request while the socket is online. */
export function createSnapshotRetry(isOnline: boolean) {
  return ({ state }: { state: { fetchFailureCount: number } }) =>
    isOnline && state.fetchFailureCount > 0 && RETRY_INTERVAL_MS;
}

export function useSnapshotOptions(homeId: string) {
  return useSnapshotOptionsFactory()(homeId);
}

/** Never suspends: `HomeProvider` renders its children only when the snapshot is cached. */
export function useHomeSnapshot<Selection>(
  select: (snapshot: CachedSnapshot) => Selection,
): Selection {
  return useSuspenseQuery({
    ...useSnapshotOptions(useHomeId()),
    select,
    staleTime: Infinity,
    refetchOnMount: false,
  }).data;
}

export function useHome() {
  return useHomeSnapshot(({ home }) => home);
}

export function useHub() {
  return useHomeSnapshot(({ hub }) => hub);
}

export function useRooms() {
  return useHomeSnapshot(({ rooms }) => rooms);
}

export function useIsAdmin(): boolean {
  return useHomeSnapshot(({ role }) => role === 'admin');
}

/** Undefined once the device has been removed. */
export function useDevice(deviceId: string | null | undefined): Device | undefined {
  return useHomeSnapshot(({ devices }) => devices.find(({ id }) => id === deviceId));
}

export function useDevicesOfType<Type extends DeviceType>(...types: Type[]): DeviceOfType<Type>[] {
  return useHomeSnapshot(({ devices }) =>
    devices.filter((device): device is DeviceOfType<Type> =>
      types.some((type) => type === device.type),
    ),
  );
}

/** False while the snapshot is only the last known state, as of its `serverTime`. */
export function useIsHomeLive(): boolean {
  const currentId = useConnection(({ id }) => id);
  return useHomeSnapshot(({ connectionId }) => connectionId !== null && connectionId === currentId);
}

/** Whether a command can reach the hub. */
export function useCanControl(): boolean {
  const isHubOnline = useHomeSnapshot(({ hub }) => hub?.online ?? false);
  return useIsHomeLive() && isHubOnline;
}
