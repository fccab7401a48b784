import { describe, expect, it } from 'vitest';
import { readBody } from '../support/apiClient.js';
import {
  addDevice,
  addMember,
  addRoom,
  createHome,
  listHistory,
  startHome,
} from '../support/builders.js';
import {
  addAutomation,
  buildOffAction,
  GOOD_NIGHT,
  listAutomations,
  listHubAutomations,
} from './automationHome.js';

async function startAutomatedHome() {
  const fixture = await startHome();
  const light = await addDevice(fixture.home, 'light');
  const actions = [buildOffAction(light)];
  return { ...fixture, actions, automation: await addAutomation(fixture.home, { actions }) };
}

describe('automations', () => {
  it('sends an automation with each of the seven triggers to the hub', async () => {
    const { home, api, automation, actions } = await startAutomatedHome();
    const { id: roomId } = await addRoom(home);
    const { id: deviceId } = await addDevice(home, 'lock');
    const triggers = [
      { kind: 'time', params: { time: '06:30', weekdays: [1, 7] } },
      { kind: 'sunset', params: { offsetMinutes: -30 } },
      { kind: 'motion', params: { roomId } },
      { kind: 'doorUnlocked', params: { deviceId } },
      { kind: 'priceBelow', params: { pricePerKwh: -0.1 } },
      { kind: 'co2Above', params: { ppm: 1000, roomId } },
      GOOD_NIGHT,
    ];

    for (const trigger of triggers) {
      await readBody(api.patch(automation.path, { trigger }));

      expect(listHubAutomations(home)).toEqual([{ id: automation.id, trigger, actions }]);
    }
  });

  it('keeps a disabled automation, but not on the hub', async () => {
    const { home, api, automation } = await startAutomatedHome();

    await api.patch(automation.path, { enabled: false });

    expect(await listAutomations(home)).toMatchObject([{ enabled: false, disabledReason: null }]);
    expect(listHubAutomations(home)).toEqual([]);
  });

  it('deletes an automation from the server and the hub', async () => {
    const { home, api, automation } = await startAutomatedHome();

    await api.delete(automation.path);

    expect(await listAutomations(home)).toEqual([]);
    expect(listHubAutomations(home)).toEqual([]);
  });

  it("records a run with the hub's time and its outcome", async () => {
    const { home, hub, automation } = await startAutomatedHome();
    const occurredAt = '2027-01-11T08:00:00.000Z';

    await hub.sendEvent({
      type: 'automationRan',
      automationId: automation.id,
      outcome: 'partial',
      occurredAt,
    });

    expect(await listAutomations(home)).toMatchObject([
      { lastRun: occurredAt, lastOutcome: 'partial' },
    ]);
    expect(await listHistory(home, 'category=home')).toMatchObject([
      {
        at: occurredAt,
        details: { code: 'automationRan', automationName: 'Bedtime', outcome: 'partial' },
      },
    ]);
  });

  it('ignores a run that the hub of another home reports', async () => {
    const { server, home, automation } = await startAutomatedHome();
    const { hub } = await createHome(server);

    await hub.sendEvent({ type: 'automationRan', automationId: automation.id, outcome: 'done' });

    expect(await listAutomations(home)).toMatchObject([{ lastRun: null }]);
  });
});

describe('Try now', () => {
  it('runs the actions on the hub and returns their results', async () => {
    const { home, hub, api, admin, actions } = await startAutomatedHome();

    const { body } = await api.post(`${home.path}/automation-trials`, { actions });

    expect(hub.listRequests('runActions')).toEqual([{ userId: admin.id, actions }]);
    expect(body.results).toEqual([{ deviceId: actions[0].deviceId, status: 'done' }]);
  });

  it('cannot unlock a door', async () => {
    const { home, hub, api } = await startHome();
    const actions = [{ deviceId: (await addDevice(home, 'lock')).id, command: 'unlockDoor' }];

    const { body } = await api.post(`${home.path}/automation-trials`, { actions });

    expect(body.errors).toMatchObject([{ code: 'commandForbidden' }]);
    expect(hub.listRequests('runActions')).toEqual([]);
  });
});

describe('good night', () => {
  it('can be run by a member', async () => {
    const { home, hub } = await startHome();
    const member = await addMember(home);

    await readBody(member.api.post(`${home.path}/scenes/good-night`));

    expect(hub.listRequests('runGoodNight')).toEqual([{ userId: member.id }]);
  });

  it('fails while the hub is offline and does not run later', async () => {
    const { home, hub, api } = await startHome();
    await hub.disconnect();

    const { body } = await api.post(`${home.path}/scenes/good-night`);
    await hub.connect();

    expect(body.code).toBe('hubNotReachable');
    expect(hub.listRequests('runGoodNight')).toEqual([]);
  });
});
