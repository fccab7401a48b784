import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery, useIdempotencyKey } from '../hooks';

export function useContacts() {
  return useHomeQuery(['contacts'], (api, id) =>
    api.GET('/homes/{id}/contacts', { params: { path: { id } } }),
  );
}

export function useCreateContact() {
  const idempotencyKey = useIdempotencyKey();
  return useHomeMutation(
    ['contacts', 'protection'],
    (api, id, body: RequestBody<'createContact'>) =>
      api.POST('/homes/{id}/contacts', {
        params: { path: { id } },
        body: { ...body, idempotencyKey },
      }),
  );
}

export function useUpdateContact() {
  return useHomeMutation(
    ['contacts'],
    (api, id, { contactId, ...body }: { contactId: string } & RequestBody<'updateContact'>) =>
      api.PATCH('/homes/{id}/contacts/{contactId}', { params: { path: { id, contactId } }, body }),
  );
}

export function useDeleteContact() {
  return useHomeMutation(['contacts', 'protection'], (api, id, contactId: string) =>
    api.DELETE('/homes/{id}/contacts/{contactId}', { params: { path: { id, contactId } } }),
  );
}

export function useReorderContacts() {
  return useHomeMutation(['contacts'], (api, id, body: RequestBody<'reorderContacts'>) =>
    api.PUT('/homes/{id}/contact-order', { params: { path: { id } }, body }),
  );
}

export function useSendContactTestMessage() {
  return useHomeMutation([], (api, id, contactId: string) =>
    api.POST('/homes/{id}/contacts/{contactId}/test-message', {
      params: { path: { id, contactId } },
    }),
  );
}
