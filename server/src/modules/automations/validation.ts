import type { Context } from '../../context.js';
import { COMMANDS_FORBIDDEN_IN_AUTOMATIONS } from '../../contract/constants.js';
import type { FieldError } from '../../contract/problems.js';
import { createFieldError, createValidationError, ProblemError } from '../../http/problemError.js';
import type { DeviceAction } from '../commands/schemas.js';
import { validateCommand } from '../commands/service.js';
import type { Device } from '../devices/schemas.js';
import { listDevices } from '../devices/service.js';
import type { Room } from '../rooms/schemas.js';
import { listRooms } from '../rooms/service.js';
import { findLoop } from './loops.js';
import { listEnabledAutomations } from './queries.js';
import type { Automation, Trigger } from './schemas.js';

function listTriggerErrors(trigger: Trigger, devices: Device[], rooms: Room[]): FieldError[] {
  if (trigger.kind === 'motion' || trigger.kind === 'co2Above') {
    const { roomId } = trigger.params;
    if (!roomId || rooms.some((room) => room.id === roomId)) return [];
    const violation = `must be a room of this home, received ${roomId}`;
    return [createFieldError('trigger.params.roomId', 'unknownRoom', violation)];
  }
  if (trigger.kind === 'doorUnlocked') {
    const { deviceId } = trigger.params;
    if (!deviceId || devices.some(({ id, type }) => id === deviceId && type === 'lock')) return [];
    const violation = `must be a lock of this home, received ${deviceId}`;
    return [createFieldError('trigger.params.deviceId', 'unknownDevice', violation)];
  }
  return [];
}

function findActionError(action: DeviceAction, devices: Device[], fieldPrefix: string) {
  const device = devices.find(({ id }) => id === action.deviceId);
  if (!device) {
    const violation = `must be a device of this home, received ${action.deviceId}`;
    return createFieldError(`${fieldPrefix}deviceId`, 'unknownDevice', violation);
  }
  if (COMMANDS_FORBIDDEN_IN_AUTOMATIONS.some((command) => command === action.command)) {
    const violation = `must not be ${action.command} in an automation`;
    return createFieldError(`${fieldPrefix}command`, 'commandForbidden', violation);
  }
  return validateCommand(device, action, fieldPrefix);
}

/** The list of a stored automation is empty after its last device was removed. */
function listActionErrors(actions: DeviceAction[], devices: Device[]): FieldError[] {
  if (actions.length === 0) {
    return [{ ...createFieldError('actions', 'tooFew', 'must not be empty'), min: 1 }];
  }
  return actions.flatMap(
    (action, index) => findActionError(action, devices, `actions.${index}.`) ?? [],
  );
}

export async function validateActions(
  context: Context,
  homeId: string,
  actions: DeviceAction[],
): Promise<void> {
  const errors = listActionErrors(actions, await listDevices(context, homeId));
  if (errors.length > 0) throw createValidationError(errors);
}

export async function validateAutomation(context: Context, automation: Automation): Promise<void> {
  const { id, homeId, trigger, actions } = automation;
  const devices = await listDevices(context, homeId);
  const rooms = await listRooms(context, homeId);
  const errors = [
    ...listTriggerErrors(trigger, devices, rooms),
    ...listActionErrors(actions, devices),
  ];
  if (errors.length > 0) throw createValidationError(errors);

  const enabledAutomations = await listEnabledAutomations(context, homeId);
  const otherAutomations = enabledAutomations.filter((other) => other.id !== id);
  const names = findLoop(automation, otherAutomations, devices)?.map(({ name }) => name);
  if (names) {
    const cycle = [...names, automation.name].join(' → ');
    throw new ProblemError('automationLoop', `actions could fire their own trigger: ${cycle}`, {
      names,
    });
  }
}
