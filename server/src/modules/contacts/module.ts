import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { createRecordOnce } from '../idempotency/service.js';
import { contactRoutes } from './routes.js';
import {
  createContact,
  deleteContact,
  listContacts,
  reorderContacts,
  sendTestMessage,
  updateContact,
} from './service.js';

export const contactsModule: ServerModule = {
  routes: bindRoutes(contactRoutes, {
    listContacts: async (context, { home }) => ({ items: await listContacts(context, home.id) }),
    createContact: (context, request) =>
      createRecordOnce(context, request, (transaction, fields) =>
        createContact(transaction, request.home.id, fields),
      ),
    updateContact: (context, { home, params, body }) =>
      updateContact(context, home.id, params.contactId, body),
    deleteContact: (context, { home, params }) => deleteContact(context, home.id, params.contactId),
    reorderContacts: async (context, { home, body }) => ({
      items: await reorderContacts(context, home.id, body.contactIds),
    }),
    sendContactTestMessage: (context, request) =>
      sendTestMessage(context, request, request.params.contactId),
  }),
};
