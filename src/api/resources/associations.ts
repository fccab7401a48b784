import { useQuery } from '@tanstack/react-query';
import { readResponse, type RequestBody } from '../client';
import { useConnection, useSocket } from '../connection';
import {
  useApiMutation,
  useApiQuery,
  useHomeMutation,
  useHomeQuery,
  useIdempotencyKey,
  usePagedQuery,
} from '../hooks';
import { getAssociationKey, queryKeys } from '../queryKeys';
import { useSession } from '../session';

export function useAssociations() {
  return useApiQuery(queryKeys.associationList, (api) => api.GET('/associations'));
}

export function useCreateAssociation() {
  const idempotencyKey = useIdempotencyKey();
  return useApiMutation(
    [queryKeys.associationList],
    (api, body: RequestBody<'createAssociation'>) =>
      api.POST('/associations', { body: { ...body, idempotencyKey } }),
  );
}

/** `isLive` is false while `data` is only the last known state, as of `dataUpdatedAt`. */
export function useAssociation(id: string) {
  const { api } = useSession();
  const { connection } = useSocket();
  const currentConnectionId = useConnection((state) => state.id);
  const query = useQuery({
    queryKey: [...getAssociationKey(id), 'detail'],
    async queryFn() {
      const connectionId = connection.getState().id;
      const association = await readResponse(
        api.GET('/associations/{id}', { params: { path: { id } } }),
      );
      return { ...association, connectionId };
    },
    // `isStale` then means that a change event has arrived since the last fetch.
    staleTime: Infinity,
    refetchOnMount: 'always',
  });
  const isFromCurrentConnection =
    currentConnectionId !== null && query.data?.connectionId === currentConnectionId;
  const hasMissedChange = query.isStale && !query.isFetchedAfterMount;
  return { query, isLive: isFromCurrentConnection && !hasMissedChange && !query.isError };
}

export function useDeleteAssociation(id: string) {
  return useApiMutation([queryKeys.associationList], (api) =>
    api.DELETE('/associations/{id}', { params: { path: { id } } }),
  );
}

export function useForwardedAlarms(id: string) {
  return usePagedQuery([...getAssociationKey(id), 'alarms'], (api, cursor) =>
    api.GET('/associations/{id}/alarms', { params: { path: { id }, query: { cursor } } }),
  );
}

export function useReplaceJoinCode(id: string) {
  return useApiMutation([getAssociationKey(id)], (api) =>
    api.POST('/associations/{id}/join-code', { params: { path: { id } } }),
  );
}

export function useAddManager(id: string) {
  return useApiMutation([getAssociationKey(id)], (api, body: RequestBody<'addManager'>) =>
    api.POST('/associations/{id}/managers', { params: { path: { id } }, body }),
  );
}

export function useRemoveManager(id: string) {
  return useApiMutation([getAssociationKey(id), queryKeys.associationList], (api, userId: string) =>
    api.DELETE('/associations/{id}/managers/{userId}', { params: { path: { id, userId } } }),
  );
}

export function useRemoveUnit(id: string) {
  return useApiMutation([getAssociationKey(id)], (api, unitId: string) =>
    api.DELETE('/associations/{id}/units/{unitId}', { params: { path: { id, unitId } } }),
  );
}

export function useRequestWaterCheck(id: string) {
  return useApiMutation([], (api, body: RequestBody<'requestWaterCheck'>) =>
    api.POST('/associations/{id}/water-checks', { params: { path: { id } }, body }),
  );
}

export function useResidency() {
  return useHomeQuery(['association'], (api, id) =>
    api.GET('/homes/{id}/association', { params: { path: { id } } }),
  );
}

export function useJoinAssociation() {
  return useHomeMutation(
    ['association', 'snapshot'],
    (api, id, body: RequestBody<'joinAssociation'>) =>
      api.PUT('/homes/{id}/association', { params: { path: { id } }, body }),
  );
}

export function useLeaveAssociation() {
  return useHomeMutation(['association', 'snapshot'], (api, id) =>
    api.DELETE('/homes/{id}/association', { params: { path: { id } } }),
  );
}
