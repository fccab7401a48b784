import { z } from 'zod';
import { RANGES } from '../../contract/constants.js';
import {
  acceptNumericText,
  createIntegerSchema,
  createNumberSchema,
} from '../../contract/inputs.js';
import { InstantSchema, LocalDateSchema, PriceAreaSchema } from '../../contract/primitives.js';

function createTariffSchema<Rate extends z.ZodType>(rate: Rate, percent: Rate) {
  return z.object({
    contract: z.discriminatedUnion('model', [
      z.object({ model: z.literal('spot') }),
      z.object({
        model: z.literal('spotWithSupport'),
        thresholdPerKwh: rate,
        sharePercent: percent,
      }),
      z.object({ model: z.literal('fixed'), pricePerKwh: rate }),
    ]),
    gridFee: z
      .object({
        dayPerKwh: rate,
        nightPerKwh: rate,
        nightStartHour: createIntegerSchema(RANGES.hourOfDay),
        nightEndHour: createIntegerSchema(RANGES.hourOfDay),
        isNightRateOnWeekends: z.boolean(),
      })
      .nullable(),
    vatPercent: percent,
  });
}

export const TariffSchema = createTariffSchema(z.number(), z.number()).meta({
  id: 'Tariff',
  description: 'Rates are NOK without VAT. `vatPercent` applies to their sum.',
});
export type Tariff = z.infer<typeof TariffSchema>;

export const TariffInputSchema = createTariffSchema(
  acceptNumericText(createNumberSchema(RANGES.tariffRate)),
  acceptNumericText(createNumberSchema(RANGES.percent)),
).meta({ id: 'TariffInput' });

export const PriceBasisSchema = z
  .object({
    model: z.enum(['spot', 'spotWithSupport', 'fixed']),
    includesGridFee: z.boolean(),
    includesVat: z.boolean(),
  })
  .meta({ id: 'PriceBasis', description: 'What an effective price consists of.' });
export type PriceBasis = z.infer<typeof PriceBasisSchema>;

const HourlyPriceSchema = z
  .object({
    area: PriceAreaSchema,
    start: InstantSchema,
    end: InstantSchema,
    pricePerKwh: z
      .number()
      .describe("The effective price under the home's tariff; by default the spot price."),
    isCheap: z.boolean(),
  })
  .meta({ id: 'HourlyPrice' });

export const DayPricesSchema = z
  .object({
    items: z.array(HourlyPriceSchema),
    day: LocalDateSchema,
    status: z.enum(['available', 'notPublished', 'missing']),
    basis: PriceBasisSchema,
  })
  .meta({ id: 'DayPrices' });
export type DayPrices = z.infer<typeof DayPricesSchema>;

export const DayInputSchema = LocalDateSchema.refine((day) => day.startsWith('20'), {
  error: (issue) => `must be in the years 2000 to 2099, received ${String(issue.input)}`,
});
