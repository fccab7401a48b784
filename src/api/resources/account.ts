import type { RequestBody } from '../client';
import { useApiMutation, useApiQuery } from '../hooks';
import { queryKeys } from '../queryKeys';

export function useRequestSignInCode() {
  return useApiMutation([], (api, body: RequestBody<'requestSignInCode'>) =>
    api.POST('/auth/code', { body }),
  );
}

export function useVerifySignInCode() {
  return useApiMutation([], (api, body: RequestBody<'verifySignInCode'>) =>
    api.POST('/auth/verify', { body }),
  );
}

export function useRevokeSession() {
  return useApiMutation([], (api) => api.POST('/auth/sign-out'));
}

export function useCurrentUser() {
  return useApiQuery(queryKeys.user, (api) => api.GET('/me'));
}

export function useUpdateCurrentUser() {
  return useApiMutation([queryKeys.user], (api, body: RequestBody<'updateCurrentUser'>) =>
    api.PATCH('/me', { body }),
  );
}

export function useDeleteCurrentUser() {
  return useApiMutation([], (api) => api.DELETE('/me'));
}

export function useNotificationChannels() {
  return useApiQuery(queryKeys.notificationChannels, (api) => api.GET('/notification-channels'));
}
