import type { RequestBody } from '../client';
import { useApiMutation, useApiQuery, useHomeMutation } from '../hooks';
import { queryKeys } from '../queryKeys';
import { useHomeId } from '../snapshot';

export function useHomes() {
  return useApiQuery(queryKeys.homeList, (api) => api.GET('/homes'));
}

export function useCreateHome() {
  return useApiMutation([queryKeys.homeList], (api, body: RequestBody<'createHome'>) =>
    api.POST('/homes', { body }),
  );
}

export function useUpdateHome() {
  return useHomeMutation(['snapshot', 'energy'], (api, id, body: RequestBody<'updateHome'>) =>
    api.PATCH('/homes/{id}', { params: { path: { id } }, body }),
  );
}

export function useDeleteHome() {
  const id = useHomeId();
  return useApiMutation([queryKeys.homeList], (api) =>
    api.DELETE('/homes/{id}', { params: { path: { id } } }),
  );
}

export function useReplaceHub() {
  return useHomeMutation(['snapshot'], (api, id, body: RequestBody<'replaceHub'>) =>
    api.PUT('/homes/{id}/hub', { params: { path: { id } }, body }),
  );
}

export function useRemoveHub() {
  return useHomeMutation(['snapshot'], (api, id) =>
    api.DELETE('/homes/{id}/hub', { params: { path: { id } } }),
  );
}
