import type { RequestBody } from '../client';
import { useHomeMutation } from '../hooks';

export function useCreateRoom() {
  return useHomeMutation(['snapshot'], (api, id, body: RequestBody<'createRoom'>) =>
    api.POST('/homes/{id}/rooms', { params: { path: { id } }, body }),
  );
}

export function useUpdateRoom() {
  return useHomeMutation(
    ['snapshot'],
    (api, id, { roomId, ...body }: { roomId: string } & RequestBody<'updateRoom'>) =>
      api.PATCH('/homes/{id}/rooms/{roomId}', { params: { path: { id, roomId } }, body }),
  );
}

/** A mutation, because the answer is needed once and must never come from the cache. */
export function useFetchRoomRemovalImpact() {
  return useHomeMutation([], (api, id, roomId: string) =>
    api.GET('/homes/{id}/rooms/{roomId}/removal-impact', { params: { path: { id, roomId } } }),
  );
}

export function useDeleteRoom() {
  return useHomeMutation(['snapshot', 'automations'], (api, id, roomId: string) =>
    api.DELETE('/homes/{id}/rooms/{roomId}', { params: { path: { id, roomId } } }),
  );
}
