import { z } from 'zod';
import { InstantSchema } from '../../contract/primitives.js';

export const ClimateSampleSchema = z
  .object({
    at: InstantSchema,
    tempC: z.number().nullable(),
    co2: z.number().nullable(),
    humidity: z.number().nullable(),
  })
  .meta({
    id: 'ClimateSample',
    description: 'One per 15-minute interval in which a device of the room reported.',
  });
export type ClimateSample = z.infer<typeof ClimateSampleSchema>;
