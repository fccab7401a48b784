/** Parses `bridge/devices` into descriptors with a flat list of features. */
import * as z from 'zod/mini';

const ScalarSchema = z.union([z.string(), z.number(), z.boolean()]);

const FeatureSchema = z.object({
  type: z.string(),
  name: z.string(),
  property: z.string(),
  access: z.number(),
  endpoint: z.optional(z.string()),
  category: z.optional(z.string()),
  unit: z.optional(z.string()),
  value_on: z.optional(ScalarSchema),
  value_off: z.optional(ScalarSchema),
  value_min: z.optional(z.number()),
  value_max: z.optional(z.number()),
  value_step: z.optional(z.number()),
  values: z.optional(z.array(ScalarSchema)),
});

/** Only its description says what a switch of a multi-channel device drives. */
const SwitchFeatureSchema = z.extend(FeatureSchema, { description: z.nullish(z.string()) });

const GroupSchema = z.object({
  type: z.enum(['switch', 'light', 'lock', 'climate', 'fan', 'cover']),
  features: z.array(z.unknown()),
});

const DefinitionSchema = z.object({
  vendor: z.nullish(z.string()),
  model: z.nullish(z.string()),
  description: z.nullish(z.string()),
  exposes: z.array(z.unknown()),
});

const DeviceSchema = z.object({
  ieee_address: z.string().check(z.regex(/^0x[0-9a-f]{1,16}$/i)),
  friendly_name: z.string().check(z.minLength(1)),
  type: z.optional(z.string()),
  manufacturer: z.nullish(z.string()),
  model_id: z.nullish(z.string()),
  interview_state: z.optional(z.string()),
  definition: z.catch(z.nullish(DefinitionSchema), null),
});

/** One entry of `exposes`. `group` is the type of the group that contained it. */
export type Feature = z.infer<typeof SwitchFeatureSchema> & {
  group?: z.infer<typeof GroupSchema>['type'];
};

export interface DeviceDescriptor {
  externalId: string;
  friendlyName: string;
  vendor: string | null;
  model: string | null;
  description: string;
  isInterviewing: boolean;
  features: Feature[];
}

function parseEach<Item>(schema: z.ZodMiniType<Item>, items: unknown[]): Item[] {
  return items.flatMap((item) => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

/** A composite has `features` too, but unlike a group it has a property of its own. */
function isGroup(expose: unknown): boolean {
  return (
    typeof expose === 'object' && expose !== null && 'features' in expose && !('property' in expose)
  );
}

/** Settings are dropped here, so that no mapping can mistake one for a control. */
function flattenExposes(exposes: unknown[]): Feature[] {
  const groupedFeatures = parseEach(GroupSchema, exposes.filter(isGroup)).flatMap(
    ({ type, features }) => {
      const schema = type === 'switch' ? SwitchFeatureSchema : FeatureSchema;
      return parseEach<Feature>(schema, features).map((feature) => ({ ...feature, group: type }));
    },
  );
  const otherFeatures = parseEach(
    FeatureSchema,
    exposes.filter((expose) => !isGroup(expose)),
  );
  return [...groupedFeatures, ...otherFeatures].filter(({ category }) => category !== 'config');
}

/** A malformed entry is skipped, so that it does not hide the other devices. */
export function parseDeviceList(entries: unknown[]): DeviceDescriptor[] {
  return parseEach(DeviceSchema, entries)
    .filter((device) => device.type !== 'Coordinator')
    .map(({ definition, ...device }) => ({
      externalId: device.ieee_address,
      friendlyName: device.friendly_name,
      vendor: definition?.vendor ?? device.manufacturer ?? null,
      model: definition?.model ?? device.model_id ?? null,
      description: definition?.description ?? '',
      isInterviewing: ['PENDING', 'IN_PROGRESS'].includes(device.interview_state ?? ''),
      features: flattenExposes(definition?.exposes ?? []),
    }));
}
