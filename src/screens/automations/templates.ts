import { LIMITS } from '@/api/constants';
import type { DeviceAction, DeviceType, Trigger } from '@/api/schema';
import { i18n } from '@/i18n';
import type { AutomationDefinition } from './automationForm';
import type { HomeInventory, InventoryDevice } from './homeInventory';
import { listTriggerSources } from './triggerKinds';

export const TEMPLATE_NAMES = ['arrival', 'bedtime', 'sunset'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

type Rule = Omit<AutomationDefinition, 'name'>;

function listDevicesOfType({ devices }: HomeInventory, type: DeviceType) {
  return devices.filter((device) => device.type === type);
}

function createSwitchActions(lights: InventoryDevice[], value: boolean): DeviceAction[] {
  return lights.map(({ id }) => ({ deviceId: id, command: 'setPowerState', value }));
}

/** The hallway is taken to be the room of the lock, else that of a motion sensor. */
function buildArrivalRule(inventory: HomeInventory): Rule {
  const [lock] = listDevicesOfType(inventory, 'lock');
  const roomId = (lock ?? listTriggerSources('motion', inventory)[0])?.roomId;
  const trigger: Trigger =
    !lock && roomId
      ? { kind: 'motion', params: { roomId } }
      : { kind: 'doorUnlocked', params: lock ? { deviceId: lock.id } : {} };
  const lights = listDevicesOfType(inventory, 'light');
  const hallwayLights = lights.filter((light) => roomId && light.roomId === roomId);
  const targets = hallwayLights.length > 0 ? hallwayLights : lights.slice(0, 1);
  return { trigger, actions: lock || roomId ? createSwitchActions(targets, true) : [] };
}

function buildBedtimeRule(inventory: HomeInventory): Rule {
  const lockActions = listDevicesOfType(inventory, 'lock').map(({ id }): DeviceAction => ({
    deviceId: id,
    command: 'lockDoor',
  }));
  return {
    trigger: { kind: 'goodNight', params: {} },
    actions: [...lockActions, ...createSwitchActions(listDevicesOfType(inventory, 'light'), false)],
  };
}

function buildSunsetRule(inventory: HomeInventory): Rule {
  return {
    trigger: { kind: 'sunset', params: { offsetMinutes: 0 } },
    actions: createSwitchActions(listDevicesOfType(inventory, 'light'), true),
  };
}

const RULE_BUILDERS = {
  arrival: buildArrivalRule,
  bedtime: buildBedtimeRule,
  sunset: buildSunsetRule,
};

/** `actions` is empty when the home lacks the devices for the template. */
export function buildTemplate(name: TemplateName, inventory: HomeInventory): AutomationDefinition {
  const { trigger, actions } = RULE_BUILDERS[name](inventory);
  return {
    name: i18n.t(`automations.templates.${name}`),
    trigger,
    actions: actions.slice(0, LIMITS.actionsPerAutomation),
  };
}
