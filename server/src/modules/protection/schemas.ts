import { z } from 'zod';
import { RANGES } from '../../contract/constants.js';
import { createIntegerSchema } from '../../contract/inputs.js';
import { IdSchema } from '../../contract/primitives.js';

export const ProtectionCheckSchema = z
  .object({
    code: z.enum([
      'hubOnline',
      'valvePresent',
      'valveVerified',
      'valveTestPassed',
      'leakSensorPresent',
      'smokeDetectorPresent',
      'detectorsTested',
      'devicesReporting',
      'batteriesCharged',
      'devicesFaultFree',
      'emergencyContactPresent',
      'reachableWhenAppClosed',
    ]),
    isPassed: z.boolean(),
    deviceIds: z.array(IdSchema).describe('The devices that fail the check.'),
  })
  .meta({
    id: 'ProtectionCheck',
    description: 'A check that applies to no device of the home is omitted.',
  });
export type ProtectionCheck = z.infer<typeof ProtectionCheckSchema>;

export const ProtectionSettingsSchema = z
  .object({
    valveTest: z.object({
      enabled: z.boolean(),
      weekday: createIntegerSchema(RANGES.isoWeekday).describe('1 is Monday.'),
      hour: createIntegerSchema(RANGES.hourOfDay),
    }),
    away: z.object({ closeValve: z.boolean(), lowerHeating: z.boolean() }),
  })
  .meta({ id: 'ProtectionSettings' });
export type ProtectionSettings = z.infer<typeof ProtectionSettingsSchema>;
