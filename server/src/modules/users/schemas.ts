import { z } from 'zod';
import { NameInputSchema, PhoneInputSchema } from '../../contract/inputs.js';
import { IdSchema, InstantSchema, LanguageSchema } from '../../contract/primitives.js';

const NotificationPreferencesSchema = z
  .object({
    email: z.boolean(),
    sms: z.boolean(),
    motion: z.boolean(),
    offline: z.boolean(),
    lowBattery: z.boolean(),
    frost: z.boolean(),
  })
  .meta({
    id: 'NotificationPreferences',
    description: 'The push for leak and smoke cannot be turned off.',
  });

export const UserSchema = z
  .object({
    id: IdSchema,
    email: z.string(),
    displayName: z.string().describe('Empty until the user has completed the first sign-in.'),
    phone: z.string().nullable(),
    language: LanguageSchema,
    preferences: NotificationPreferencesSchema,
    createdAt: InstantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof UserSchema>;

export const UserUpdateSchema = z
  .object({
    displayName: NameInputSchema,
    phone: z.union([PhoneInputSchema, z.null()]),
    language: LanguageSchema,
    preferences: z.object(NotificationPreferencesSchema.shape).partial(),
  })
  .partial();
