import { z } from 'zod';
import { COMMAND_NAMES, RANGES } from '../../contract/constants.js';
import { createIntegerSchema, createNumberSchema } from '../../contract/inputs.js';
import { allowNull, IdSchema } from '../../contract/primitives.js';

const DeviceCommandSchema = z
  .discriminatedUnion('command', [
    z.object({
      command: z.literal('openValve'),
      value: z.object({ overrideLeak: z.boolean().optional() }).nullish(),
    }),
    z.object({ command: z.literal('closeValve'), value: z.object({}).nullish() }),
    z.object({ command: z.literal('lockDoor'), value: z.object({}).nullish() }),
    z.object({
      command: z.literal('unlockDoor'),
      value: z
        .object({
          relockMinutes: createIntegerSchema(RANGES.relockMinutes).optional(),
          suspendMotion: z.boolean().optional(),
        })
        .nullish(),
    }),
    z.object({ command: z.literal('setPowerState'), value: z.boolean() }),
    z.object({
      command: z.literal('setLevel'),
      value: z.int().describe('0–100 for a light, 0–4 for ventilation.'),
    }),
    z.object({ command: z.literal('setSetpoint'), value: createNumberSchema(RANGES.setpoint) }),
    z.object({
      command: z.literal('setChargeCurrent'),
      value: createIntegerSchema(RANGES.chargeCurrent),
    }),
    z.object({ command: z.literal('setAutoMode'), value: z.boolean() }),
  ])
  .meta({ id: 'DeviceCommand' });
export type DeviceCommand = z.infer<typeof DeviceCommandSchema>;

export const DeviceActionSchema = z
  .object({ deviceId: IdSchema })
  .and(DeviceCommandSchema)
  .meta({ id: 'DeviceAction' });
export type DeviceAction = z.infer<typeof DeviceActionSchema>;

export const ConnectionAgeSchema = z
  .number()
  .describe(
    'Milliseconds since the sender saw this connection open. The receiver compares it with its own count to reject a message delayed in transit, without synchronised clocks.',
  );

export const CommandRequestSchema = z
  .object({
    commandId: IdSchema.optional().describe('Echoed in `command:result`; generated when absent.'),
    connectionAgeMs: ConnectionAgeSchema.optional(),
  })
  .and(DeviceActionSchema)
  .meta({ id: 'CommandRequest' });

const CommandSourceSchema = z
  .enum(['app', 'automation', 'energy', 'bms', 'safety', 'away', 'valveTest', 'climate'])
  .meta({ id: 'CommandSource', description: '`safety` is the leak closure and the relock.' });

const CommandFailureReasonSchema = z
  .enum([
    'deviceNotFound',
    'commandUnsupported',
    'invalidValue',
    'outOfRange',
    'hubNotReachable',
    'deviceNetworkOffline',
    'deviceOffline',
    'leakAlarmOpen',
    'notPermitted',
    'powerLimit',
    'jammed',
    'rejectedByDevice',
    'superseded',
    'expired',
    'timeout',
    'internalError',
  ])
  .meta({ id: 'CommandFailureReason' });

export const CommandOutcomeSchema = z
  .object({
    status: z.enum(['done', 'failed']),
    reason: CommandFailureReasonSchema.optional(),
    range: z.object({ min: z.number(), max: z.number() }).optional().describe('For `outOfRange`.'),
  })
  .meta({ id: 'CommandOutcome' });
export type CommandOutcome = z.infer<typeof CommandOutcomeSchema>;

export const CommandResultSchema = z
  .object({ commandId: IdSchema, deviceId: z.string(), ...CommandOutcomeSchema.shape })
  .meta({ id: 'CommandResult' });

export const ActionResultsSchema = z
  .object({ results: z.array(z.object({ deviceId: IdSchema, ...CommandOutcomeSchema.shape })) })
  .meta({ id: 'ActionResults' });

export const CommandRecordSchema = z
  .object({
    command: z.enum([...COMMAND_NAMES, 'silenceAlarm']),
    value: z.union([
      z.number(),
      z.boolean(),
      z.record(z.string(), z.union([z.number(), z.boolean()])),
      z.null(),
    ]),
    source: CommandSourceSchema,
    status: z.enum(['done', 'failed', 'refused']),
    reason: allowNull(CommandFailureReasonSchema),
  })
  .meta({ id: 'CommandRecord' });
