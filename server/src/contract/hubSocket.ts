/** Messages of the `/hub` namespace, keyed by event name. `response` is the acknowledgement. */
import { z } from 'zod';
import {
  ActionResultsSchema,
  CommandOutcomeSchema,
  ConnectionAgeSchema,
  DeviceActionSchema,
} from '../modules/commands/schemas.js';
import {
  DeviceReportSchema,
  DeviceTypeSchema,
  DiscoveredDeviceSchema,
  PairingSessionSchema,
} from '../modules/devices/schemas.js';
import { EnergyScheduleSchema, LivePowerSchema } from '../modules/energy/schemas.js';
import { HomeStatusSchema, SerialInputSchema } from '../modules/hubs/schemas.js';
import { LIMITS } from './constants.js';
import { HubConfigSchema } from './hubConfig.js';
import { HubEventSchema } from './hubEvents.js';
import { IdSchema } from './primitives.js';

export const HubHandshakeSchema = z
  .object({ serial: SerialInputSchema, secret: z.string().max(200), firmware: z.string().max(40) })
  .meta({ id: 'HubHandshake', description: 'The `auth` object of the connection.' });

function defineMessage<Request extends z.ZodType, Response extends z.ZodType>(
  request: Request,
  response: Response,
) {
  return z.object({ request, response });
}

const empty = z.null();
const userId = IdSchema;

export const HubToServerMessagesSchema = z
  .object({
    'hub:events': defineMessage(
      z.object({ events: z.array(HubEventSchema).max(LIMITS.hubEventsPerBatch) }),
      z.object({
        eventIds: z
          .array(z.string())
          .describe('Committed, duplicate and malformed events. The hub resends the rest.'),
      }),
    ),
    'hub:state': defineMessage(
      z.object({
        devices: z.array(DeviceReportSchema).max(LIMITS.devicesPerHome),
        status: HomeStatusSchema.optional(),
        power: LivePowerSchema.optional(),
      }),
      z.object({ isStored: z.boolean() }),
    ),
    'hub:discoveryChanged': defineMessage(empty, empty),
  })
  .meta({ id: 'HubToServerMessages' });
export type HubToServerMessages = z.infer<typeof HubToServerMessagesSchema>;

export const HubRequestsSchema = z
  .object({
    applyConfig: defineMessage(HubConfigSchema, empty),
    applyEnergySchedule: defineMessage(EnergyScheduleSchema, empty),
    applyRelayedSirens: defineMessage(
      z.object({
        remainingMs: z.int().describe('How long to sound for smoke in other units; 0 stops.'),
      }),
      empty,
    ),
    getUptime: defineMessage(empty, z.object({ uptimeMs: z.number().describe('Since power-on.') })),
    executeCommand: defineMessage(
      z.object({ commandId: IdSchema, userId, action: DeviceActionSchema }),
      CommandOutcomeSchema,
    ),
    startPairing: defineMessage(z.object({ type: DeviceTypeSchema }), PairingSessionSchema),
    stopPairing: defineMessage(empty, empty),
    listDiscoveredDevices: defineMessage(
      empty,
      z.object({ devices: z.array(DiscoveredDeviceSchema) }),
    ),
    removeFromNetwork: defineMessage(z.object({ externalId: z.string() }), empty),
    silenceAlarm: defineMessage(z.object({ triggerId: IdSchema }), empty),
    startDetectorTest: defineMessage(z.object({ deviceId: IdSchema }), empty),
    startValveTest: defineMessage(z.object({ deviceId: IdSchema }), empty),
    setMotionArmed: defineMessage(z.object({ isArmed: z.boolean(), userId }), HomeStatusSchema),
    setAway: defineMessage(z.object({ isAway: z.boolean(), userId }), HomeStatusSchema),
    runGoodNight: defineMessage(z.object({ userId }), ActionResultsSchema),
    runActions: defineMessage(
      z.object({ userId, actions: z.array(DeviceActionSchema) }),
      ActionResultsSchema,
    ),
  })
  .meta({
    id: 'HubRequests',
    description: 'What the server can ask of the hub, keyed by `HubRequestEnvelope.name`.',
  });
export type HubRequests = z.infer<typeof HubRequestsSchema>;

export const HubRequestEnvelopeSchema = z
  .object({
    name: HubRequestsSchema.keyof(),
    request: z.unknown(),
    connectionAgeMs: ConnectionAgeSchema,
  })
  .meta({ id: 'HubRequestEnvelope', description: 'The payload of the `hub:request` event.' });

export const HubResponseEnvelopeSchema = z
  .union([
    z.object({ ok: z.literal(true), response: z.unknown() }),
    z.object({
      ok: z.literal(false),
      code: z.enum([
        'expired',
        'notFound',
        'deviceNetworkOffline',
        'triggerOutdated',
        'leakAlarmOpen',
        'valveNotOpen',
        'valveTestRunning',
        'internalError',
      ]),
    }),
  ])
  .meta({
    id: 'HubResponseEnvelope',
    description: 'The acknowledgement of the `hub:request` event.',
  });
