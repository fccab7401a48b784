import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';

export const healthRoutes = {
  getHealth: defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
