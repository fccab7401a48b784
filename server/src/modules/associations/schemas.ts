import { z } from 'zod';
import { normalizeBase32 } from '../../contract/inputs.js';
import { IdSchema, InstantSchema } from '../../contract/primitives.js';

export const AssociationSchema = z
  .object({ id: IdSchema, name: z.string(), joinCode: z.string(), managerIds: z.array(IdSchema) })
  .meta({ id: 'Association' });
export type Association = z.infer<typeof AssociationSchema>;

const ForwardedAlarmTypeSchema = z.enum(['leak', 'smoke']);

export const ForwardedAlarmSchema = z
  .object({
    id: IdSchema,
    unitName: z.string(),
    type: ForwardedAlarmTypeSchema,
    roomName: z.string().nullable(),
    raisedAt: InstantSchema,
    isOver: z.boolean(),
  })
  .meta({
    id: 'ForwardedAlarm',
    description: 'Everything that a manager receives about one trigger.',
  });

const UnitSchema = z
  .object({
    id: IdSchema.describe('Identifies the membership in the association, not the home.'),
    name: z.string(),
    status: z.enum(['ok', 'alarm', 'offline']),
    alarmType: ForwardedAlarmTypeSchema.nullable(),
  })
  .meta({ id: 'Unit' });
export type Unit = z.infer<typeof UnitSchema>;

export const ManagerSchema = z
  .object({ userId: IdSchema, email: z.string(), displayName: z.string() })
  .meta({ id: 'Manager' });

export const AssociationDetailSchema = z
  .object({
    ...AssociationSchema.shape,
    units: z.array(UnitSchema),
    managers: z.array(ManagerSchema),
  })
  .meta({ id: 'AssociationDetail' });

export const ResidencySchema = z
  .object({
    associationId: IdSchema,
    associationName: z.string(),
    unitName: z.string(),
    joinedAt: InstantSchema,
  })
  .meta({ id: 'Residency', description: "A home's membership in an association." });

export const BuildingAlarmSchema = z
  .object({
    id: IdSchema.describe('Changes with each new trigger in the building.'),
    associationName: z.string(),
    raisedAt: InstantSchema,
    isSounding: z.boolean(),
  })
  .meta({ id: 'BuildingAlarm', description: 'Smoke in another unit, which is not named.' });
export type BuildingAlarm = z.infer<typeof BuildingAlarmSchema>;

export const JoinCodeInputSchema = z
  .string()
  .overwrite(normalizeBase32)
  .refine((joinCode) => /^[0-9A-Z]{8}$/.test(joinCode), {
    error: 'must be 8 letters or digits',
    params: { code: 'invalidJoinCode' },
  });
