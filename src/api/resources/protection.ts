import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery } from '../hooks';

export function useProtectionChecks() {
  return useHomeQuery(['protection', 'checks'], (api, id) =>
    api.GET('/homes/{id}/protection-checks', { params: { path: { id } } }),
  );
}

export function useProtectionSettings() {
  return useHomeQuery(['protection', 'settings'], (api, id) =>
    api.GET('/homes/{id}/protection-settings', { params: { path: { id } } }),
  );
}

export function useSetProtectionSettings() {
  return useHomeMutation(['protection'], (api, id, body: RequestBody<'setProtectionSettings'>) =>
    api.PUT('/homes/{id}/protection-settings', { params: { path: { id } }, body }),
  );
}

export function useStartDeviceTest() {
  return useHomeMutation([], (api, id, deviceId: string) =>
    api.POST('/homes/{id}/devices/{deviceId}/test', { params: { path: { id, deviceId } } }),
  );
}

export function useSetMotionArmed() {
  return useHomeMutation(['snapshot'], (api, id, body: RequestBody<'setMotionArmed'>) =>
    api.PUT('/homes/{id}/motion', { params: { path: { id } }, body }),
  );
}

export function useSetAway() {
  return useHomeMutation(['snapshot'], (api, id, body: RequestBody<'setAway'>) =>
    api.PUT('/homes/{id}/away', { params: { path: { id } }, body }),
  );
}
