import { createListSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import { HistoryItemSchema, HistoryQuerySchema } from './schemas.js';

export const historyRoutes = {
  listHistory: defineRoute({
    method: 'get',
    path: '/homes/{id}/history',
    summary: 'List alarms and events, newest first',
    access: 'member',
    query: HistoryQuerySchema,
    response: createListSchema(HistoryItemSchema),
  }),
};
