import { z } from 'zod';
import { DEVICE_TYPES } from '../../contract/constants.js';
import { NameInputSchema } from '../../contract/inputs.js';
import { allowNull, IdSchema, InstantSchema } from '../../contract/primitives.js';
import { STATE_SCHEMAS } from './stateSchemas.js';

export const DeviceTypeSchema = z.enum(DEVICE_TYPES).meta({ id: 'DeviceType' });
export type DeviceType = z.infer<typeof DeviceTypeSchema>;

type TypedStateVariant = {
  [Type in DeviceType]: z.ZodObject<{
    type: z.ZodLiteral<Type>;
    state: (typeof STATE_SCHEMAS)[Type];
  }>;
}[DeviceType];

// The assertion restores the correlation of `type` and `state`, which `map` erases.
const typedStateVariants = DEVICE_TYPES.map((type) =>
  z.object({ type: z.literal(type), state: STATE_SCHEMAS[type] }),
) as [TypedStateVariant, ...TypedStateVariant[]];

export const TypedDeviceStateSchema = z
  .discriminatedUnion('type', typedStateVariants)
  .meta({ id: 'TypedDeviceState' });

const deviceHealthShape = {
  online: z.boolean(),
  lastSeen: InstantSchema.nullable(),
  battery: z.int().min(0).max(100).nullable(),
  isBatteryLow: z.boolean().nullable(),
  isTampered: z.boolean().nullable(),
  hasFault: z.boolean().nullable(),
  roomTempC: z.number().nullable().describe('From any device that measures the air temperature.'),
};

/** The part of a device that the hub reports. */
export type DeviceCondition = z.infer<z.ZodObject<typeof deviceHealthShape>> &
  z.infer<typeof TypedDeviceStateSchema>;

const RangeSchema = z.object({ min: z.number(), max: z.number() });

const DeviceCapabilitiesSchema = z
  .object({
    hasSiren: z.boolean().describe('The hub can start its sounder.'),
    hasLevels: z.boolean().describe('A dimmer or a multi-speed fan, as opposed to a switch.'),
    setpointRange: RangeSchema.nullable(),
    chargeCurrentRange: RangeSchema.nullable(),
  })
  .meta({ id: 'DeviceCapabilities' });

export const ValvePolaritySchema = z.enum(['normal', 'inverted']).meta({
  id: 'ValvePolarity',
  description: '`inverted`: the valve is closed when it reports ON.',
});

export const DeviceTestOutcomeSchema = z
  .enum(['passed', 'closeFailed', 'openFailed', 'skipped', 'interrupted'])
  .meta({ id: 'DeviceTestOutcome' });

export const DeviceSchema = z
  .object({
    id: IdSchema,
    homeId: IdSchema,
    roomId: IdSchema.nullable(),
    externalId: z.string(),
    name: z.string(),
    vendor: z.string().nullable(),
    model: z.string().nullable(),
    capabilities: DeviceCapabilitiesSchema,
    polarity: allowNull(ValvePolaritySchema).describe(
      'Null for an unverified valve and for other types.',
    ),
    lastTest: z
      .object({
        at: InstantSchema,
        outcome: DeviceTestOutcomeSchema,
        travelTimeMs: z.int().nullable(),
      })
      .nullable()
      .describe('The last passed or failed test of a valve or a smoke detector.'),
    ...deviceHealthShape,
  })
  .and(TypedDeviceStateSchema)
  .meta({ id: 'Device' });
export type Device = z.infer<typeof DeviceSchema>;

export const DeviceReportSchema = z
  .object({ deviceId: IdSchema, ...deviceHealthShape })
  .and(TypedDeviceStateSchema)
  .meta({ id: 'DeviceReport', description: 'The complete current state of one device.' });
export type DeviceReport = z.infer<typeof DeviceReportSchema>;

const ExternalIdSchema = z.string().trim().min(1).max(64);

export const DiscoveredDeviceSchema = z
  .object({
    externalId: ExternalIdSchema,
    vendor: z.string().nullable(),
    model: z.string().nullable(),
    label: z
      .string()
      .nullable()
      .describe('Its name on the device network, else the model description.'),
    supportedTypes: z
      .array(DeviceTypeSchema)
      .describe('Most likely first. Empty when unsupported.'),
    capabilities: DeviceCapabilitiesSchema,
    isNewlyJoined: z.boolean().describe('It joined during the latest inclusion window.'),
  })
  .meta({ id: 'DiscoveredDevice' });

export const DeviceCandidateSchema = z
  .object({
    ...DiscoveredDeviceSchema.shape,
    addedTypes: z
      .array(DeviceTypeSchema)
      .describe(
        'Types that this physical device already backs; these are not in `supportedTypes`.',
      ),
  })
  .meta({ id: 'DeviceCandidate' });

export const PairingSessionSchema = z
  .object({
    durationMs: z.int(),
    ocpp: z
      .object({ url: z.string(), identity: z.string(), password: z.string() })
      .nullable()
      .describe('Connection settings to enter in a car charger.'),
  })
  .meta({ id: 'PairingSession' });

export const DeviceCreationSchema = z.object({
  externalId: ExternalIdSchema,
  type: DeviceTypeSchema,
  name: NameInputSchema,
  roomId: IdSchema.nullish(),
});

export const DeviceUpdateSchema = z
  .object({ name: NameInputSchema, roomId: IdSchema.nullable() })
  .partial();

export const RemovalImpactSchema = z
  .object({
    automations: z.array(z.object({ id: IdSchema, name: z.string(), willBeDisabled: z.boolean() })),
    energyRules: z.array(z.object({ id: IdSchema, deviceName: z.string() })),
  })
  .meta({ id: 'RemovalImpact' });
export type RemovalImpact = z.infer<typeof RemovalImpactSchema>;
