import { defineRoute } from '../../http/defineRoute.js';
import { ConsumptionQuerySchema, ConsumptionSchema } from './schemas.js';

export const meteringRoutes = {
  getConsumption: defineRoute({
    method: 'get',
    path: '/homes/{id}/consumption',
    summary: 'Get consumption and cost of a day, week or month',
    access: 'member',
    query: ConsumptionQuerySchema,
    response: ConsumptionSchema,
  }),
};
