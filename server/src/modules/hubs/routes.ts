import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { HubSchema, SerialInputSchema } from './schemas.js';

export const hubRoutes = {
  replaceHub: defineRoute({
    method: 'put',
    path: '/homes/{id}/hub',
    summary: 'Attach a hub and revoke the secret of the previous one',
    access: 'admin',
    body: z.object({ serial: SerialInputSchema }),
    response: HubSchema,
  }),
  removeHub: defineRoute({
    method: 'delete',
    path: '/homes/{id}/hub',
    summary: 'Release the hub for a new owner',
    access: 'admin',
  }),
};
