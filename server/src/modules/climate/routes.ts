import { createListSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import { ClimateSampleSchema } from './schemas.js';

export const climateRoutes = {
  listClimateSamples: defineRoute({
    method: 'get',
    path: '/homes/{id}/rooms/{roomId}/climate',
    summary: "List the room's last 24 hours, oldest first",
    access: 'member',
    response: createListSchema(ClimateSampleSchema),
  }),
};
