import * as z from 'zod/mini';
import {
  DeviceActionSchema,
  DeviceTypeSchema,
  EnergyScheduleSchema,
  HomeConfigSchema,
  IdSchema,
} from './payloadSchemas.js';
import type { HubRequest, RequestName } from './requestRouter.js';

export const REQUEST_SCHEMAS: { [Name in RequestName]: z.ZodMiniType<HubRequest<Name>> } = {
  applyConfig: z.object({ version: z.int(), home: z.nullable(HomeConfigSchema) }),
  applyEnergySchedule: EnergyScheduleSchema,
  applyRelayedSirens: z.object({ remainingMs: z.number() }),
  getUptime: z.null(),
  executeCommand: z.object({ commandId: IdSchema, userId: IdSchema, action: DeviceActionSchema }),
  startPairing: z.object({ type: DeviceTypeSchema }),
  stopPairing: z.null(),
  listDiscoveredDevices: z.null(),
  removeFromNetwork: z.object({ externalId: z.string() }),
  silenceAlarm: z.object({ triggerId: IdSchema }),
  startDetectorTest: z.object({ deviceId: IdSchema }),
  startValveTest: z.object({ deviceId: IdSchema }),
  setMotionArmed: z.object({ isArmed: z.boolean(), userId: IdSchema }),
  setAway: z.object({ isAway: z.boolean(), userId: IdSchema }),
  runGoodNight: z.object({ userId: IdSchema }),
  runActions: z.object({ userId: IdSchema, actions: z.array(DeviceActionSchema) }),
};

export const RequestEnvelopeSchema = z.object({
  name: z.keyof(z.object(REQUEST_SCHEMAS)),
  request: z.unknown(),
  connectionAgeMs: z.number(),
});

export const EventsAcknowledgementSchema = z.object({ eventIds: z.array(z.string()) });

export const StateAcknowledgementSchema = z.object({ isStored: z.boolean() });
