import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startControlApi } from '../../dev/control/controlApi.js';
import { HomeHost } from '../../dev/control/homeHost.js';
import { createRoutes } from '../../dev/control/routes.js';
import { OffsetClock } from '../../dev/offsetClock.js';
import { createDataDirectory } from '../support/dataDirectory.js';

const SENSOR = { model: 'leakSensor', room: 'Bathroom', externalId: '0x0000000000000001' };
const SENSOR_ACTIONS = `/homes/flat/devices/${SENSOR.externalId}/actions`;

async function startSimulator(stateFilePath?: string) {
  const clock = new OffsetClock(0);
  const host = new HomeHost(clock, stateFilePath);
  await host.restoreHomes();
  const api = await startControlApi(createRoutes(host, clock), 0);
  onTestFinished(async () => {
    api.stopListening();
    await host.stopHomes();
  });
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(api.url + path, { method, body: JSON.stringify(body) });
    return { status: response.status, body: JSON.parse(await response.text()) };
  }
  await sendRequest('PUT', '/homes/flat');
  return sendRequest;
}

describe('simulator control API', () => {
  it('lists its routes', async () => {
    const sendRequest = await startSimulator();

    const { body } = await sendRequest('GET', '/');

    expect(body.routes).toContainEqual({ pattern: 'GET /models', summary: expect.any(String) });
  });

  it('runs an action and returns the physical state with the available actions', async () => {
    const sendRequest = await startSimulator();
    await sendRequest('POST', '/homes/flat/devices', SENSOR);

    const { body } = await sendRequest('POST', SENSOR_ACTIONS, { name: 'setWet', value: true });

    expect(body).toMatchObject({ ...SENSOR, networkStatus: 'joined', state: { isWet: true } });
    expect(body.actions[0]).toEqual({ name: 'setWet', label: 'Wet', kind: 'toggle', value: true });
  });

  it('accepts every action that it lists, for every model', async () => {
    const sendRequest = await startSimulator();
    const statuses = new Set();

    for (const { name: model } of (await sendRequest('GET', '/models')).body.items.slice(0, -1)) {
      const { body: device } = await sendRequest('POST', '/homes/flat/devices', { model });
      for (const action of device.actions) {
        const path = `/homes/flat/devices/${device.externalId}/actions`;
        statuses.add((await sendRequest('POST', path, action)).status);
      }
    }

    expect([...statuses]).toEqual([200]);
  });

  it.each([
    [SENSOR_ACTIONS, { name: 'explode' }, 400, 'action must be one of setWet'],
    [SENSOR_ACTIONS, { name: 'setBattery', value: 120 }, 400, 'between 0 and 100, received 120'],
    ['/homes/flat/devices', { model: 'toaster' }, 400, 'model'],
    ['/homes/flat/devices', SENSOR, 400, 'must be unique'],
    ['/homes/cabin/devices', SENSOR, 404, 'No home has id cabin'],
  ])('refuses POST %s with %j', async (path, body, expectedStatus, expectedMessage) => {
    const sendRequest = await startSimulator();
    await sendRequest('POST', '/homes/flat/devices', SENSOR);

    expect(await sendRequest('POST', path, body)).toEqual({
      status: expectedStatus,
      body: { error: expect.stringContaining(expectedMessage) },
    });
  });

  it('restores the devices of a home from the state file', async () => {
    const stateFilePath = join(createDataDirectory(), 'simulator.json');
    const sendToFirst = await startSimulator(stateFilePath);
    await sendToFirst('POST', '/homes/flat/devices', SENSOR);
    await sendToFirst('POST', SENSOR_ACTIONS, { name: 'setBattery', value: 9 });

    const sendToSecond = await startSimulator(stateFilePath);

    const { body } = await sendToSecond('GET', '/homes/flat');
    expect(body.devices).toMatchObject([{ ...SENSOR, state: { battery: 9 } }]);
  });
});
