import { z } from 'zod';
import { InstantSchema, LocalDateSchema } from '../../contract/primitives.js';
import { DayInputSchema, PriceBasisSchema } from '../prices/schemas.js';

export const MeterReadingSchema = z
  .object({ hourStart: InstantSchema, kWh: z.number().min(0).max(1000), isEstimated: z.boolean() })
  .meta({ id: 'MeterReading' });
export type MeterReading = z.infer<typeof MeterReadingSchema>;

export const ConsumptionQuerySchema = z.object({
  period: z.enum(['day', 'week', 'month']).default('day'),
  day: DayInputSchema.optional().describe('Any day of the period; today by default.'),
});
export type ConsumptionQuery = z.infer<typeof ConsumptionQuerySchema>;

const ConsumptionBucketSchema = z
  .object({
    start: InstantSchema,
    end: InstantSchema,
    kWh: z.number().nullable(),
    pricePerKwh: z.number().nullable().describe('For a day, the mean weighted by consumption.'),
    cost: z.number().nullable(),
    isEstimated: z.boolean(),
  })
  .meta({ id: 'ConsumptionBucket' });

export const ConsumptionSchema = z
  .object({
    firstDay: LocalDateSchema,
    lastDay: LocalDateSchema,
    buckets: z
      .array(ConsumptionBucketSchema)
      .describe('Every hour of a day; every day of a week or month.'),
    totalKwh: z.number(),
    totalCost: z.number(),
    unpricedHourCount: z
      .int()
      .describe('Metered hours that `totalCost` omits because they have no price.'),
    peakHour: z.object({ hourStart: InstantSchema, kWh: z.number() }).nullable(),
    hasEarlierReadings: z.boolean(),
    basis: PriceBasisSchema,
  })
  .meta({ id: 'Consumption' });
export type Consumption = z.infer<typeof ConsumptionSchema>;
