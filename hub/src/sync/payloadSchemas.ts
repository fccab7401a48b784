/** Run-time checks of the contract's types. Value ranges are checked where the value is used. */
import * as z from 'zod/mini';
import { DEVICE_TYPES } from '../contract/constants.js';

export const IdSchema = z.guid();
export const DeviceTypeSchema = z.enum(DEVICE_TYPES);
const InstantSchema = z.iso.datetime();

function defineAction<const Name extends string, Value extends z.ZodMiniType>(
  command: Name,
  value: Value,
) {
  return z.object({ deviceId: IdSchema, command: z.literal(command), value });
}

export const DeviceActionSchema = z.discriminatedUnion('command', [
  defineAction('openValve', z.nullish(z.object({ overrideLeak: z.optional(z.boolean()) }))),
  defineAction('closeValve', z.nullish(z.object({}))),
  defineAction('lockDoor', z.nullish(z.object({}))),
  defineAction(
    'unlockDoor',
    z.nullish(
      z.object({ relockMinutes: z.optional(z.number()), suspendMotion: z.optional(z.boolean()) }),
    ),
  ),
  defineAction('setPowerState', z.boolean()),
  defineAction('setLevel', z.number()),
  defineAction('setSetpoint', z.number()),
  defineAction('setChargeCurrent', z.number()),
  defineAction('setAutoMode', z.boolean()),
]);

function defineTrigger<const Kind extends string, Shape extends z.core.$ZodShape>(
  kind: Kind,
  params: Shape,
) {
  return z.object({ kind: z.literal(kind), params: z.object(params) });
}

const TriggerSchema = z.discriminatedUnion('kind', [
  defineTrigger('time', { time: z.iso.time(), weekdays: z.array(z.int()) }),
  defineTrigger('sunset', { offsetMinutes: z.int() }),
  defineTrigger('motion', { roomId: IdSchema }),
  defineTrigger('doorUnlocked', { deviceId: z.optional(IdSchema) }),
  defineTrigger('priceBelow', { pricePerKwh: z.number() }),
  defineTrigger('co2Above', { ppm: z.number(), roomId: z.optional(IdSchema) }),
  defineTrigger('goodNight', {}),
]);

export const HomeConfigSchema = z.object({
  id: IdSchema,
  timezone: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  rooms: z.array(z.object({ id: IdSchema, isFrostWarningEnabled: z.boolean() })),
  devices: z.array(
    z.object({
      id: IdSchema,
      externalId: z.string(),
      type: DeviceTypeSchema,
      roomId: z.nullable(IdSchema),
      polarity: z.nullable(z.enum(['normal', 'inverted'])),
    }),
  ),
  alarmTriggers: z.array(
    z.object({
      deviceId: z.nullable(IdSchema),
      alarmType: z.enum(['leak', 'smoke', 'motion', 'offline', 'lowBattery', 'frost']),
      triggerId: IdSchema,
      isResolved: z.boolean(),
    }),
  ),
  buildingPermissions: z.object({
    valveCmd: z.boolean(),
    silenceCmd: z.boolean(),
    statusRead: z.boolean(),
  }),
  protection: z.object({
    valveTest: z.object({ enabled: z.boolean(), weekday: z.int(), hour: z.int() }),
    away: z.object({ closeValve: z.boolean(), lowerHeating: z.boolean() }),
  }),
  automations: z.array(
    z.object({ id: IdSchema, trigger: TriggerSchema, actions: z.array(DeviceActionSchema) }),
  ),
});

export const EnergyScheduleSchema = z.object({
  homeId: IdSchema,
  version: z.int(),
  maxKw: z.nullable(z.number()),
  prices: z.array(z.object({ hourStart: InstantSchema, pricePerKwh: z.number() })),
  loads: z.array(
    z.object({
      deviceId: IdSchema,
      loadKw: z.number(),
      runIntervals: z.array(z.object({ start: InstantSchema, end: InstantSchema })),
      runNowUntil: z.nullable(InstantSchema),
      validUntil: InstantSchema,
    }),
  ),
});
