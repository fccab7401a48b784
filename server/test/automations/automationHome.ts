import { readBody } from '../support/apiClient.js';

export const GOOD_NIGHT = { kind: 'goodNight', params: {} };

export function buildOffAction(device) {
  return { deviceId: device.id, command: 'setPowerState', value: false };
}

export function postAutomation(home, fields) {
  return home.admin.api.post(`${home.path}/automations`, {
    name: 'Bedtime',
    enabled: true,
    trigger: GOOD_NIGHT,
    ...fields,
  });
}

/** Returns the automation with its URL `path`. */
export async function addAutomation(home, fields) {
  const automation = await readBody(postAutomation(home, fields));
  return { ...automation, path: `${home.path}/automations/${automation.id}` };
}

export async function listAutomations(home) {
  return (await readBody(home.admin.api.get(`${home.path}/automations`))).items;
}

export function listHubAutomations({ hub }) {
  return hub.getLastRequest('applyConfig').home.automations;
}
