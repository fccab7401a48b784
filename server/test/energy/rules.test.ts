import { describe, expect, it } from 'vitest';
import { readBody } from '../support/apiClient.js';
import { addDevice, createHome, startHome } from '../support/builders.js';
import { addRule, getSchedule, listRules, RULE_FIELDS, setMaxKw } from './energyHome.js';

async function postRule(home, deviceId) {
  return (await home.admin.api.post(`${home.path}/energy-rules`, { deviceId, ...RULE_FIELDS }))
    .body;
}

describe('energy rules', () => {
  it('accepts numbers and the deadline as people type them', async () => {
    const { home } = await startHome();

    const rule = await addRule(home, 'evCharger', {
      loadKw: '3,7',
      hoursNeeded: ' 5',
      deadline: '6.30',
    });

    expect(rule).toMatchObject({ loadKw: 3.7, hoursNeeded: 5, deadline: '06:30' });
  });

  it('takes loadKw from the device type and gives the car the lowest priority', async () => {
    const { home } = await startHome();

    for (const type of ['waterHeater', 'evCharger', 'floorHeat']) await addRule(home, type);

    expect(await listRules(home)).toMatchObject([
      { priority: 1, loadKw: 2 },
      { priority: 2, loadKw: 1.5 },
      { priority: 3, loadKw: 7.4 },
    ]);
  });

  it("keeps the user's order when a rule is added", async () => {
    const { home, api } = await startHome();
    const heater = await addRule(home, 'waterHeater');
    const car = await addRule(home, 'evCharger');
    await api.put(`${home.path}/energy-rule-order`, { ruleIds: [car.id] });

    const floor = await addRule(home, 'floorHeat');

    expect((await listRules(home)).map(({ id }) => id)).toEqual([car.id, heater.id, floor.id]);
  });

  it('refuses a second rule for a device', async () => {
    const { home } = await startHome();
    const { deviceId } = await addRule(home, 'evCharger');

    expect((await postRule(home, deviceId)).code).toBe('energyRuleExists');
  });

  it('refuses a device that is not a load', async () => {
    const { home } = await startHome();
    const valve = await addDevice(home, 'valve');

    expect((await postRule(home, valve.id)).errors).toMatchObject([
      { field: 'deviceId', code: 'commandUnsupported' },
    ]);
  });

  it('refuses a device of another home', async () => {
    const { server, home } = await startHome();
    const charger = await addDevice(await createHome(server), 'evCharger');

    expect((await postRule(home, charger.id)).errors).toMatchObject([
      { field: 'deviceId', code: 'unknownDevice' },
    ]);
  });

  it('refuses a loadKw above maxKw', async () => {
    const { home } = await startHome();
    await setMaxKw(home, 5);
    const charger = await addDevice(home, 'evCharger');

    expect(await postRule(home, charger.id)).toMatchObject({
      code: 'loadExceedsPowerLimit',
      limit: 5,
    });
    expect(await listRules(home)).toEqual([]);
  });

  it('refuses to enable a rule whose loadKw is above maxKw', async () => {
    const { home, api } = await startHome();
    const rule = await addRule(home, 'evCharger', { enabled: false });
    await setMaxKw(home, 5);

    expect((await api.patch(rule.path, { enabled: true })).body.code).toBe('loadExceedsPowerLimit');
  });

  it.each([
    ['disabled', (api, rule) => api.patch(rule.path, { enabled: false })],
    ['deleted', (api, rule) => api.delete(rule.path)],
  ])('removes the load from the schedule when its rule is %s', async (_, sendRequest) => {
    const { home, api } = await startHome();
    const rule = await addRule(home, 'evCharger');

    await readBody(sendRequest(api, rule));

    expect((await getSchedule(home)).loads).toEqual([]);
  });

  it('lists the rule in the removal impact of its device', async () => {
    const { home, api } = await startHome();
    const { id, deviceId } = await addRule(home, 'evCharger');

    const { body } = await api.get(`${home.path}/devices/${deviceId}/removal-impact`);

    expect(body.energyRules).toEqual([{ id, deviceName: 'evCharger' }]);
  });

  it('deletes the rule with its device', async () => {
    const { home, api } = await startHome();
    const heater = await addRule(home, 'waterHeater');
    const { deviceId } = await addRule(home, 'evCharger');

    await readBody(api.delete(`${home.path}/devices/${heater.deviceId}`));

    expect(await listRules(home)).toMatchObject([{ deviceId, priority: 1 }]);
    expect((await getSchedule(home)).loads).toMatchObject([{ deviceId }]);
  });
});
