import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery } from '../hooks';

export function usePrices(day: string) {
  return useHomeQuery(['energy', 'prices', day], (api, id) =>
    api.GET('/homes/{id}/prices', { params: { path: { id }, query: { day } } }),
  );
}

export function useTariff() {
  return useHomeQuery(['energy', 'tariff'], (api, id) =>
    api.GET('/homes/{id}/tariff', { params: { path: { id } } }),
  );
}

export function useSetTariff() {
  return useHomeMutation(['energy'], (api, id, body: RequestBody<'setTariff'>) =>
    api.PUT('/homes/{id}/tariff', { params: { path: { id } }, body }),
  );
}
