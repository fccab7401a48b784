import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery } from '../hooks';

export function useBuildingLink() {
  return useHomeQuery(['buildingLink'], (api, id) =>
    api.GET('/homes/{id}/building-link', { params: { path: { id } } }),
  );
}

export function useSetBuildingLink() {
  return useHomeMutation(['buildingLink'], (api, id, body: RequestBody<'setBuildingLink'>) =>
    api.PUT('/homes/{id}/building-link', { params: { path: { id } }, body }),
  );
}
