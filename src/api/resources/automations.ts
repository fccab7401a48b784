import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery, useIdempotencyKey } from '../hooks';

export function useAutomations() {
  return useHomeQuery(['automations'], (api, id) =>
    api.GET('/homes/{id}/automations', { params: { path: { id } } }),
  );
}

export function useCreateAutomation() {
  const idempotencyKey = useIdempotencyKey();
  return useHomeMutation(['automations'], (api, id, body: RequestBody<'createAutomation'>) =>
    api.POST('/homes/{id}/automations', {
      params: { path: { id } },
      body: { ...body, idempotencyKey },
    }),
  );
}

export function useUpdateAutomation() {
  return useHomeMutation(
    ['automations'],
    (
      api,
      id,
      { automationId, ...body }: { automationId: string } & RequestBody<'updateAutomation'>,
    ) =>
      api.PATCH('/homes/{id}/automations/{automationId}', {
        params: { path: { id, automationId } },
        body,
      }),
  );
}

export function useDeleteAutomation() {
  return useHomeMutation(['automations'], (api, id, automationId: string) =>
    api.DELETE('/homes/{id}/automations/{automationId}', {
      params: { path: { id, automationId } },
    }),
  );
}

export function useRunActions() {
  return useHomeMutation([], (api, id, body: RequestBody<'runActions'>) =>
    api.POST('/homes/{id}/automation-trials', { params: { path: { id } }, body }),
  );
}

export function useRunGoodNight() {
  return useHomeMutation([], (api, id) =>
    api.POST('/homes/{id}/scenes/good-night', { params: { path: { id } } }),
  );
}
