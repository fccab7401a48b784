import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { DayInputSchema, DayPricesSchema, TariffInputSchema, TariffSchema } from './schemas.js';

export const priceRoutes = {
  listPrices: defineRoute({
    method: 'get',
    path: '/homes/{id}/prices',
    summary: 'List the hourly prices of a day, today by default',
    access: 'member',
    query: z.object({ day: DayInputSchema.optional() }),
    response: DayPricesSchema,
  }),
  getTariff: defineRoute({
    method: 'get',
    path: '/homes/{id}/tariff',
    summary: 'Get the tariff',
    access: 'member',
    response: TariffSchema,
  }),
  setTariff: defineRoute({
    method: 'put',
    path: '/homes/{id}/tariff',
    summary: 'Set the tariff',
    access: 'admin',
    body: TariffInputSchema,
    response: TariffSchema,
  }),
};
