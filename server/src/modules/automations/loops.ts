import type { DeviceAction } from '../commands/schemas.js';
import type { Device } from '../devices/schemas.js';
import type { Automation } from './schemas.js';

const NORMAL_VENTILATION_LEVEL = 2;

/** A fan with no levels is on at any level above 0. */
function lowersVentilation(action: DeviceAction, fan: Device): boolean {
  if (action.deviceId !== fan.id || action.command !== 'setLevel') return false;
  return action.value < (fan.capabilities.hasLevels ? NORMAL_VENTILATION_LEVEL : 1);
}

/**
 * Lowering ventilation raises CO₂. No other action can fire a trigger, since unlocking is forbidden.
 * A home's only fan, and a fan with no room, are taken to ventilate every room.
 */
function canFireTrigger({ actions }: Automation, { trigger }: Automation, fans: Device[]): boolean {
  if (trigger.kind !== 'co2Above') return false;
  const { roomId } = trigger.params;
  return fans
    .filter((fan) => !roomId || !fan.roomId || fan.roomId === roomId || fans.length === 1)
    .some((fan) => actions.some((action) => lowersVentilation(action, fan)));
}

/** Returns the shortest cycle that starts at `automation`, found by breadth-first search. */
export function findLoop(
  automation: Automation,
  otherAutomations: Automation[],
  devices: Device[],
): Automation[] | undefined {
  const fans = devices.filter((device) => device.type === 'ventilation');
  const pathByAutomation = new Map([[automation, [automation]]]);
  for (const [source, path] of pathByAutomation) {
    if (canFireTrigger(source, automation, fans)) return path;
    for (const target of otherAutomations) {
      if (!pathByAutomation.has(target) && canFireTrigger(source, target, fans)) {
        pathByAutomation.set(target, [...path, target]);
      }
    }
  }
  return undefined;
}
