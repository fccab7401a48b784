import { z } from 'zod';
import { normalizeBase32 } from '../../contract/inputs.js';
import { IdSchema, InstantSchema } from '../../contract/primitives.js';

export const HubSchema = z
  .object({
    serial: z.string(),
    homeId: IdSchema,
    online: z.boolean(),
    lastSeen: InstantSchema.nullable(),
    firmware: z.string(),
  })
  .meta({ id: 'Hub' });
export type Hub = z.infer<typeof HubSchema>;

export const HomeStatusSchema = z
  .object({
    isDeviceNetworkOnline: z.boolean(),
    isMotionArmed: z.boolean(),
    motionSuspendedUntil: InstantSchema.nullable(),
    awaySince: InstantSchema.nullable(),
    leakOverrideUntil: InstantSchema.nullable(),
    isValveTestRunning: z.boolean(),
  })
  .meta({ id: 'HomeStatus', description: 'Home-wide state that the hub owns.' });
export type HomeStatus = z.infer<typeof HomeStatusSchema>;

const SERIAL_PATTERN =
  /^(?:VRD)?([0-9A-HJKMNP-TV-Z]{4})([0-9A-HJKMNP-TV-Z]{4})([0-9A-HJKMNP-TV-Z]{4})$/;

/** Outputs `VRD-7K3M-9QXT-2HFA`. Prefix, separators and letter case are optional in the input. */
export const SerialInputSchema = z
  .string()
  .overwrite(normalizeBase32)
  .refine((serial) => SERIAL_PATTERN.test(serial), {
    error: 'must be a serial such as VRD-7K3M-9QXT-2HFA',
    params: { code: 'invalidSerial' },
  })
  .overwrite((serial) => serial.replace(SERIAL_PATTERN, 'VRD-$1-$2-$3'));
