import { MutationCache, QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createStore } from '@/utils/store';
import { requestJson } from '../stack/control/requestJson';

const POLL_INTERVAL_MS = 1000;

interface ControlRequest {
  method: 'POST' | 'PUT' | 'PATCH';
  path: string;
  body: object;
}

export const ControlUrlContext = createContext('');

/** The error of the latest control request, or null if it succeeded. */
export const controlError = createStore<Error | null>(null);

/** Separate from the app's client, so that the panel works while the app is offline. */
export const controlQueryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: POLL_INTERVAL_MS },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSettled(_data, error) {
      controlError.setState(error);
      return controlQueryClient.invalidateQueries();
    },
  }),
});

export function useControlQuery<Result>(path: string) {
  const url = useContext(ControlUrlContext) + path;
  return useQuery({ queryKey: [url], queryFn: () => requestJson<Result>('GET', url) });
}

export function useControlMutation<Result>(onSuccess?: (result: Result) => unknown) {
  const controlUrl = useContext(ControlUrlContext);
  const { mutate, isPending } = useMutation({
    mutationFn: ({ method, path, body }: ControlRequest) =>
      requestJson<Result>(method, controlUrl + path, body),
    onSuccess,
  });
  return { sendRequest: mutate, isPending };
}
