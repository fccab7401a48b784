import { z } from 'zod';
import { LIMITS } from '../../contract/constants.js';
import { createListSchema, IdempotencyKeySchema, IdSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import { ContactInputSchema, EmergencyContactSchema } from './schemas.js';

export const contactRoutes = {
  listContacts: defineRoute({
    method: 'get',
    path: '/homes/{id}/contacts',
    summary: 'List emergency contacts in escalation order',
    access: 'member',
    response: createListSchema(EmergencyContactSchema),
  }),
  createContact: defineRoute({
    method: 'post',
    path: '/homes/{id}/contacts',
    summary: 'Add an emergency contact',
    access: 'admin',
    body: ContactInputSchema.extend({ idempotencyKey: IdempotencyKeySchema }),
    response: EmergencyContactSchema,
    status: 201,
  }),
  updateContact: defineRoute({
    method: 'patch',
    path: '/homes/{id}/contacts/{contactId}',
    summary: 'Update an emergency contact',
    access: 'admin',
    body: ContactInputSchema.partial(),
    response: EmergencyContactSchema,
  }),
  deleteContact: defineRoute({
    method: 'delete',
    path: '/homes/{id}/contacts/{contactId}',
    summary: 'Delete an emergency contact',
    access: 'admin',
  }),
  reorderContacts: defineRoute({
    method: 'put',
    path: '/homes/{id}/contact-order',
    summary: 'Set the escalation order',
    access: 'admin',
    body: z.object({ contactIds: z.array(IdSchema).max(LIMITS.contactsPerHome) }),
    response: createListSchema(EmergencyContactSchema),
  }),
  sendContactTestMessage: defineRoute({
    method: 'post',
    path: '/homes/{id}/contacts/{contactId}/test-message',
    summary: 'Send a test SMS; answers after the channel has accepted it',
    access: 'admin',
  }),
};
