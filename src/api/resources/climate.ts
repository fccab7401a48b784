import { useHomeQuery } from '../hooks';

/** No socket event announces a new sample. */
const REFETCH_INTERVAL_MS = 5 * 60_000;

export function useClimateSamples(roomId: string) {
  return useHomeQuery(
    ['climate', roomId],
    (api, id) =>
      api.GET('/homes/{id}/rooms/{roomId}/climate', { params: { path: { id, roomId } } }),
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
}
