import { queryOptions, useQuery, useSuspenseQuery } from '@tanstack/react-query';
import { readResponse, type RequestBody } from '../client';
import { useApiMutation, useApiQuery } from '../hooks';
import { queryKeys } from '../queryKeys';
import { useSession } from '../session';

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

function useUserOptions() {
  const { api } = useSession();
  return queryOptions({ queryKey: queryKeys.user, queryFn: () => readResponse(api.GET('/me')) });
}

export function useCurrentUser() {
  return useQuery(useUserOptions());
}

/** Never suspends: `SessionRouter` renders screens only when the user is cached. */
export function useSignedInUser() {
  return useSuspenseQuery({ ...useUserOptions(), refetchOnMount: false }).data;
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
