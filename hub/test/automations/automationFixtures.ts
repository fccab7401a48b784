import { randomUUID } from 'node:crypto';
import type { DeviceAction, HubAutomation, Trigger } from '../../src/contract/schema.js';
import type { HubHarness } from '../support/hubHarness.js';

export function buildAutomation(trigger: Trigger, actions: DeviceAction[]): HubAutomation {
  return { id: randomUUID(), trigger, actions };
}

export function buildTimeTrigger(time: string, weekdays = [1, 2, 3, 4, 5, 6, 7]) {
  return { kind: 'time' as const, params: { time, weekdays } };
}

export function buildSwitchOnAction(device: { id: string }): DeviceAction {
  return { deviceId: device.id, command: 'setPowerState', value: true };
}

/**
 * Adds an automation that switches a light on, and then stops the server.
 * Returns a function that counts the commands that the light has received over MQTT.
 */
export async function automateLightOffline(harness: HubHarness, trigger: Trigger) {
  const light = await harness.addDevice('lightSwitch', 'light');
  const automation = buildAutomation(trigger, [buildSwitchOnAction(light)]);
  await harness.updateConfig({ automations: [automation] });
  await harness.stopServer();
  return () => light.receivedCommands.length;
}
