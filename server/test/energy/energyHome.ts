import { getInstant } from '../prices/priceSource.js';
import { readBody } from '../support/apiClient.js';
import { addDevice } from '../support/builders.js';

export const RULE_FIELDS = { hoursNeeded: 4, deadline: '07:00', enabled: true };

/** Adds a device of `deviceType` with a rule, and returns the rule with its URL `path`. */
export async function addRule(home, deviceType, fields = {}) {
  const { id: deviceId } = await addDevice(home, deviceType);
  const rule = await readBody(
    home.admin.api.post(`${home.path}/energy-rules`, { deviceId, ...RULE_FIELDS, ...fields }),
  );
  await home.server.waitUntilIdle();
  return { ...rule, path: `${home.path}/energy-rules/${rule.id}` };
}

export async function listRules(home) {
  return (await readBody(home.admin.api.get(`${home.path}/energy-rules`))).items;
}

export function setMaxKw(home, maxKw) {
  return readBody(home.admin.api.put(`${home.path}/power-limit`, { maxKw }));
}

export function getPlan(home) {
  return readBody(home.admin.api.get(`${home.path}/energy-plan`));
}

/** Returns the newest schedule that the hub has received. */
export async function getSchedule({ server, hub }) {
  await server.waitUntilIdle();
  return hub
    .listRequests('applyEnergySchedule')
    .sort((first, second) => first.version - second.version)
    .at(-1);
}

export function listHours(day, ...hours) {
  return hours.map((hour) => getInstant(day, `${String(hour).padStart(2, '0')}:00`));
}

export function buildInterval(day, startTime, endTime) {
  return { start: getInstant(day, startTime), end: getInstant(day, endTime) };
}

export function advanceTo({ server }, day, time) {
  return server.advanceClock(Date.parse(getInstant(day, time)) - server.clock.now().getTime());
}

/** Reports run time and advances the clock past the debounce of replanning. */
export async function reportRun({ server, hub }, rule, interval) {
  await hub.sendEvent({ type: 'loadRan', deviceId: rule.deviceId, ...interval });
  await server.advanceClock(5000);
}
