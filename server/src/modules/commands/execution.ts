import { z } from 'zod';
import type { Context } from '../../context.js';
import { COMMAND_NAMES, DURATIONS_MS } from '../../contract/constants.js';
import { IdSchema } from '../../contract/primitives.js';
import type { FieldError } from '../../contract/problems.js';
import { createId } from '../../db/ids.js';
import { findSessionUser } from '../auth/service.js';
import { findDevice } from '../devices/service.js';
import { findHomeOfMember } from '../homes/service.js';
import { sendHubCommand } from '../hubs/service.js';
import { DeviceActionSchema, type CommandOutcome } from './schemas.js';
import { validateCommand } from './validation.js';

interface CommandSender {
  sessionId: string;
  /** The server's count when the command arrived. */
  connectionAgeMs: number;
}

/** Accepts any object, because even an invalid request gets a result that identifies it. */
const LenientRequestSchema = z.object({
  commandId: IdSchema.catch(createId),
  deviceId: IdSchema.catch(''),
  command: z.enum(COMMAND_NAMES).optional().catch(undefined),
  value: z.unknown().optional(),
  connectionAgeMs: z.number().optional().catch(undefined),
});
type LenientRequest = z.infer<typeof LenientRequestSchema>;

function createFailure(reason: CommandOutcome['reason']): CommandOutcome {
  return { status: 'failed', reason };
}

function convertFieldError({ min, max }: FieldError): CommandOutcome {
  return min === undefined || max === undefined
    ? createFailure('commandUnsupported')
    : { ...createFailure('outOfRange'), range: { min, max } };
}

async function executeCommand(
  context: Context,
  sender: CommandSender,
  request: LenientRequest,
): Promise<CommandOutcome> {
  const receivedAtMs = Date.now();
  const { commandId, deviceId, command, value, connectionAgeMs = sender.connectionAgeMs } = request;
  const transitMs = sender.connectionAgeMs - connectionAgeMs;
  if (transitMs > DURATIONS_MS.maxCommandTransit) return createFailure('expired');

  const [user, device] = await Promise.all([
    findSessionUser(context, sender.sessionId),
    findDevice(context, deviceId),
  ]);
  if (!user || !device || !(await findHomeOfMember(context, device.homeId, user.id))) {
    return createFailure('deviceNotFound');
  }

  if (!command) return createFailure('commandUnsupported');
  const fieldError = validateCommand(device, { command, value });
  if (fieldError) return convertFieldError(fieldError);
  const action = DeviceActionSchema.safeParse({ deviceId, command, value }).data;
  if (!action) return createFailure('invalidValue');
  return sendHubCommand(
    context,
    device.homeId,
    { commandId, userId: user.id, action },
    receivedAtMs,
  );
}

/** Never throws: every request gets a `command:result`. */
export async function executeCommandRequest(
  context: Context,
  sender: CommandSender,
  payload: unknown,
) {
  const request = LenientRequestSchema.safeParse(payload).data ?? LenientRequestSchema.parse({});
  const { commandId, deviceId } = request;
  const outcome = await executeCommand(context, sender, request).catch((error: unknown) => {
    context.logger.error({ err: error, commandId }, 'Command failed');
    return createFailure('internalError');
  });
  return { commandId, deviceId, ...outcome };
}
