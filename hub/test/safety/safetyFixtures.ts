import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import type { SimulatedDevice } from '../../dev/simulator/simulatedDevice.js';
import type { AlarmType } from '../../src/contract/schema.js';
import { startHubHarness, USER_ID, type HubHarness } from '../support/hubHarness.js';

export const OPEN_WITH_OVERRIDE = { command: 'openValve', value: { overrideLeak: true } } as const;

export async function startWaterHome(options?: Parameters<typeof startHubHarness>[0]) {
  const harness = await startHubHarness(options);
  const valve = await harness.addDevice('valve', 'valve');
  const sensor = await harness.addDevice('leakSensorWithSiren', 'leakSensor');
  return { harness, valve, sensor };
}

/** A home whose sensor is wet and whose valve has closed. */
export async function startLeakingHome() {
  const home = await startWaterHome();
  await home.harness.runAction(home.sensor, 'setWet', true);
  await home.harness.advanceTime(VALVE_TRAVEL_MS);
  return home;
}

export function listTriggers(harness: HubHarness, alarmType: AlarmType) {
  return harness.server
    .listEvents('alarmTriggered')
    .filter((event) => event.alarmType === alarmType);
}

export function listClears(harness: HubHarness, alarmType: AlarmType) {
  return harness.server.listEvents('alarmCleared').filter((event) => event.alarmType === alarmType);
}

export function listShutoffStatuses(harness: HubHarness) {
  return harness.server.listEvents('shutoffChanged').map(({ status }) => status);
}

export function resolveTriggers(harness: HubHarness, triggers: ReturnType<typeof listTriggers>) {
  return harness.updateConfig({
    alarmTriggers: triggers.map(({ id, alarmType, deviceId }) => ({
      triggerId: id,
      alarmType,
      deviceId: deviceId!,
      isResolved: true,
    })),
  });
}

export async function dryAndResolveLeak(harness: HubHarness, sensor: SimulatedDevice) {
  await harness.runAction(sensor, 'setWet', false);
  await resolveTriggers(harness, listTriggers(harness, 'leak').slice(-1));
}

export function silenceLatestTrigger(harness: HubHarness, alarmType: AlarmType) {
  return harness.sendRequest('silenceAlarm', {
    triggerId: listTriggers(harness, alarmType).at(-1)!.id,
  });
}

export function setAway(harness: HubHarness, isAway: boolean) {
  return harness.sendRequest('setAway', { isAway, userId: USER_ID });
}

/** Restarts the hub, so that the broker replays `payload` as a retained message. */
export async function replayRetainedReport(
  harness: HubHarness,
  device: SimulatedDevice,
  payload: object,
) {
  await harness.stopHub();
  harness.simulator.publishRaw(`zigbee2mqtt/${device.friendlyName}`, payload, { retain: true });
  await harness.flushTraffic();
  await harness.startHub();
}
