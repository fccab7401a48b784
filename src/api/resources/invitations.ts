import { useApiMutation, useApiQuery } from '../hooks';
import { queryKeys } from '../queryKeys';

export function useInvitations() {
  return useApiQuery(queryKeys.invitations, (api) => api.GET('/invitations'));
}

export function useAcceptInvitation() {
  return useApiMutation([queryKeys.invitations, queryKeys.homeList], (api, invitationId: string) =>
    api.POST('/invitations/{invitationId}/accept', { params: { path: { invitationId } } }),
  );
}

export function useDeclineInvitation() {
  return useApiMutation([queryKeys.invitations], (api, invitationId: string) =>
    api.DELETE('/invitations/{invitationId}', { params: { path: { invitationId } } }),
  );
}
