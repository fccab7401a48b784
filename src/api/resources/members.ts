import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery } from '../hooks';

export function useMembers() {
  return useHomeQuery(['members'], (api, id) =>
    api.GET('/homes/{id}/members', { params: { path: { id } } }),
  );
}

export function useInviteMember() {
  return useHomeMutation(['members'], (api, id, body: RequestBody<'inviteMember'>) =>
    api.POST('/homes/{id}/members', { params: { path: { id } }, body }),
  );
}

export function useRemoveMember() {
  return useHomeMutation(['members'], (api, id, memberId: string) =>
    api.DELETE('/homes/{id}/members/{memberId}', { params: { path: { id, memberId } } }),
  );
}

export function useLeaveHome() {
  return useHomeMutation([], (api, id) =>
    api.POST('/homes/{id}/leave', { params: { path: { id } } }),
  );
}

export function useTransferAdminRole() {
  return useHomeMutation(
    ['snapshot', 'members'],
    (api, id, body: RequestBody<'transferAdminRole'>) =>
      api.PUT('/homes/{id}/admin', { params: { path: { id } }, body }),
  );
}
