/** The building blocks of the query and mutation hooks in resources/. */
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/services/useServices';
import { readResponse, type ApiClient, type ApiResponse } from './client';
import { getHomeKey, type HomeQueryScope } from './queryKeys';
import { useSession } from './session';
import { useHomeId } from './snapshot';

export interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
}

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export function useApiQuery<Data>(
  queryKey: QueryKey,
  sendRequest: (api: ApiClient) => ApiResponse<Data>,
  options?: QueryOptions,
) {
  const { api } = useSession();
  return useQuery<Data>({
    queryKey,
    queryFn: () => readResponse(sendRequest(api)),
    ...options,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  sendRequest: (api: ApiClient, cursor: string | undefined) => ApiResponse<Page<Item>>,
) {
  const { api } = useSession();
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey,
    queryFn: ({ pageParam }) => readResponse(sendRequest(api, pageParam)),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

/** Stays pending until the queries under `staleKeys` have been refetched. */
export function useApiMutation<Data, Variables = void>(
  staleKeys: QueryKey[],
  sendRequest: (api: ApiClient, variables: Variables) => ApiResponse<Data>,
) {
  const { api } = useSession();
  const queryClient = useQueryClient();

  async function refetchStaleKey(queryKey: QueryKey) {
    await queryClient.invalidateQueries({ queryKey });
    // The server's own change event can have replaced that request with a newer one.
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
  }

  return useMutation({
    mutationFn: (variables: Variables) => readResponse(sendRequest(api, variables)),
    onSuccess: () => Promise.all(staleKeys.map(refetchStaleKey)),
  });
}

/** One key per mounted form: Retry, or a second Save after a timeout, then creates no duplicate. */
export function useIdempotencyKey(): string {
  const { createUuid } = useServices();
  return useState(createUuid)[0];
}

/** A query of the open home, whose id `sendRequest` receives. */
export function useHomeQuery<Data>(
  [scope, ...keySegments]: [HomeQueryScope, ...unknown[]],
  sendRequest: (api: ApiClient, id: string) => ApiResponse<Data>,
  options?: QueryOptions,
) {
  const homeId = useHomeId();
  return useApiQuery(
    [...getHomeKey(homeId, scope), ...keySegments],
    (api) => sendRequest(api, homeId),
    options,
  );
}

/** A mutation of the open home, whose id `sendRequest` receives. */
export function useHomeMutation<Data, Variables = void>(
  staleScopes: HomeQueryScope[],
  sendRequest: (api: ApiClient, id: string, variables: Variables) => ApiResponse<Data>,
) {
  const homeId = useHomeId();
  return useApiMutation(
    staleScopes.map((scope) => getHomeKey(homeId, scope)),
    (api, variables: Variables) => sendRequest(api, homeId, variables),
  );
}
