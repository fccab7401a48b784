import type { RequestQuery } from '../client';
import { usePagedQuery } from '../hooks';
import { getHomeKey } from '../queryKeys';
import { useHomeId } from '../snapshot';

export type HistoryFilter = Omit<RequestQuery<'listHistory'>, 'cursor'>;

export function useHistory(filter: HistoryFilter) {
  const id = useHomeId();
  return usePagedQuery([...getHomeKey(id, 'history'), filter], (api, cursor) =>
    api.GET('/homes/{id}/history', { params: { path: { id }, query: { ...filter, cursor } } }),
  );
}
