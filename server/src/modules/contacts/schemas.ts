import { z } from 'zod';
import { NameInputSchema, PhoneInputSchema } from '../../contract/inputs.js';
import { IdSchema } from '../../contract/primitives.js';

export const EmergencyContactSchema = z
  .object({
    id: IdSchema,
    homeId: IdSchema,
    name: z.string(),
    phone: z.string(),
    order: z.int().describe('Contact 1 is messaged first.'),
  })
  .meta({ id: 'EmergencyContact' });
export type EmergencyContact = z.infer<typeof EmergencyContactSchema>;

export const ContactInputSchema = z.object({ name: NameInputSchema, phone: PhoneInputSchema });
