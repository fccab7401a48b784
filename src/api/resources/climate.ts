import { useHomeQuery } from '../hooks';

export function useClimateSamples(roomId: string) {
  return useHomeQuery(['climate', roomId], (api, id) =>
    api.GET('/homes/{id}/rooms/{roomId}/climate', { params: { path: { id, roomId } } }),
  );
}
