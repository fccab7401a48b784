import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery, type QueryOptions } from '../hooks';

/** `requestedAtMs` is not sent. It stays in the mutation's `variables` as the window's start. */
export function useStartPairing() {
  return useHomeMutation(
    ['candidates'],
    (api, id, { type }: RequestBody<'startPairing'> & { requestedAtMs: number }) =>
      api.POST('/homes/{id}/pairing', { params: { path: { id } }, body: { type } }),
  );
}

export function useStopPairing() {
  return useHomeMutation([], (api, id) =>
    api.DELETE('/homes/{id}/pairing', { params: { path: { id } } }),
  );
}

export function useDeviceCandidates(options?: QueryOptions) {
  return useHomeQuery(
    ['candidates'],
    (api, id) => api.GET('/homes/{id}/device-candidates', { params: { path: { id } } }),
    options,
  );
}

export function useCreateDevice() {
  return useHomeMutation(
    ['snapshot', 'candidates', 'protection'],
    (api, id, body: RequestBody<'createDevice'>) =>
      api.POST('/homes/{id}/devices', { params: { path: { id } }, body }),
  );
}

export function useUpdateDevice() {
  return useHomeMutation(
    ['snapshot'],
    (api, id, { deviceId, ...body }: { deviceId: string } & RequestBody<'updateDevice'>) =>
      api.PATCH('/homes/{id}/devices/{deviceId}', { params: { path: { id, deviceId } }, body }),
  );
}

export function useSetValvePolarity() {
  return useHomeMutation(
    ['snapshot', 'protection'],
    (api, id, { deviceId, ...body }: { deviceId: string } & RequestBody<'setValvePolarity'>) =>
      api.PUT('/homes/{id}/devices/{deviceId}/polarity', {
        params: { path: { id, deviceId } },
        body,
      }),
  );
}

/** A mutation, because the answer is needed once and must never come from the cache. */
export function useFetchDeviceRemovalImpact() {
  return useHomeMutation([], (api, id, deviceId: string) =>
    api.GET('/homes/{id}/devices/{deviceId}/removal-impact', {
      params: { path: { id, deviceId } },
    }),
  );
}

export function useDeleteDevice() {
  return useHomeMutation(
    ['snapshot', 'automations', 'energy', 'protection'],
    (api, id, deviceId: string) =>
      api.DELETE('/homes/{id}/devices/{deviceId}', { params: { path: { id, deviceId } } }),
  );
}
