import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { clearAlarm, listEmails, sendAlarmAction, triggerAlarm } from '../support/alarms.js';
import { getSirenDuration, startBuilding, startBuildingSmoke } from '../support/associations.js';
import { addDevice, getSnapshot, listHistory } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

async function silenceBuildingAlarm(home, body?) {
  const response = await home.admin.api.post(`${home.path}/building-alarm/silence`, body);
  await home.server.waitUntilIdle();
  return response;
}

describe('relayed sirens', () => {
  it('sound in the other units for at most 15 minutes', async () => {
    const { server, home, neighbour } = await startBuildingSmoke();
    expect([getSirenDuration(home), getSirenDuration(neighbour)]).toEqual([0, 15 * MINUTE_MS]);

    await server.advanceClock(15 * MINUTE_MS);

    expect(getSirenDuration(neighbour)).toBe(0);
    expect((await getSnapshot(neighbour)).buildingAlarm).toBeNull();
  });

  it('do not sound for a leak', async () => {
    const { server, home, sensor, neighbour } = await startBuilding('leakSensor');

    await triggerAlarm(home, sensor);

    expect(getSirenDuration(neighbour)).toBe(0);
    expect(listEmails(server, neighbour.admin)).toEqual([]);
  });

  it('reach a hub that connects during the alarm, also when the origin is offline', async () => {
    const { server, home, hub, sensor, neighbour } = await startBuilding('smoke');
    await neighbour.hub.disconnect();
    await triggerAlarm(home, sensor);
    await hub.disconnect();
    await server.advanceClock(5 * MINUTE_MS);

    await neighbour.hub.connect();

    expect(getSirenDuration(neighbour)).toBe(10 * MINUTE_MS);
  });

  it('are sent again to a hub that did not confirm', async () => {
    const { server, home, sensor, neighbour } = await startBuilding('smoke');
    neighbour.hub.refusals.applyRelayedSirens = 'expired';
    await triggerAlarm(home, sensor);

    await server.advanceClock(1000);

    expect(getSirenDuration(neighbour)).toBe(15 * MINUTE_MS - 1000);
  });

  it.each([
    ['clears', ({ home, sensor }) => clearAlarm(home, sensor)],
    ['is silenced', ({ home, alarm }) => sendAlarmAction(home, alarm, 'silence')],
    ['leaves the association', ({ home, api }) => api.delete(`${home.path}/association`)],
  ])('stop when the origin %s', async (_description, endSmoke) => {
    const setup = await startBuildingSmoke();

    await endSmoke(setup);
    await setup.server.waitUntilIdle();

    expect(getSirenDuration(setup.neighbour)).toBe(0);
  });

  it("stop without the origin's hub, whose own alarm is not shown as silenced", async () => {
    const { home, hub, alarm, neighbour } = await startBuildingSmoke();
    await hub.disconnect();

    const response = await sendAlarmAction(home, alarm, 'silence');

    expect(response).toMatchObject({ status: 200, body: { silencedAt: null } });
    expect(getSirenDuration(neighbour)).toBe(0);
  });

  it("resume when the origin's silence expires", async () => {
    const { server, home, hub, alarm, neighbour } = await startBuildingSmoke();
    await sendAlarmAction(home, alarm, 'silence');
    await server.advanceClock(10 * MINUTE_MS);

    await hub.sendEvent({ type: 'silenceExpired', triggerId: alarm.triggerId });

    expect(getSirenDuration(neighbour)).toBe(5 * MINUTE_MS);
  });

  it("stay silenced in a neighbour's own home after its hub reconnects", async () => {
    const { home, neighbour } = await startBuildingSmoke();

    await silenceBuildingAlarm(neighbour);
    await neighbour.hub.connect();

    expect(getSirenDuration(neighbour)).toBe(0);
    expect((await getSnapshot(neighbour)).buildingAlarm.isSounding).toBe(false);
    expect((await getSnapshot(home)).openAlarms).toMatchObject([{ state: 'active' }]);
  });

  it("sound for a new trigger, to which a neighbour's earlier silence does not apply", async () => {
    const { home, sensor, neighbour } = await startBuildingSmoke();
    const request = { buildingAlarmId: (await getSnapshot(neighbour)).buildingAlarm.id };
    await silenceBuildingAlarm(neighbour, request);

    await triggerAlarm(home, sensor);

    expect((await silenceBuildingAlarm(neighbour, request)).body.code).toBe('triggerOutdated');
    expect(getSirenDuration(neighbour)).toBe(15 * MINUTE_MS);
  });
});

describe('neighbour notifications', () => {
  it('say that there is smoke in the building, but not where', async () => {
    const { server, home, sensor, neighbour } = await startBuilding('smoke');
    const app = await connectApp(server, neighbour.admin);

    await triggerAlarm(home, sensor);
    await app.flushEvents();

    expect(app.listEvents('building:alarm')).toMatchObject([
      { buildingAlarm: { isSounding: true } },
    ]);
    expect(app.listEvents('push:message')).toMatchObject([
      { title: 'Smoke in the building', isCritical: true },
    ]);
    const receivedText = JSON.stringify([
      app.events,
      listEmails(server, neighbour.admin),
      await listHistory(neighbour),
    ]);
    expect(receivedText).not.toMatch(new RegExp(`H0101|Kitchen|${home.name}|${home.id}`));
  });

  it('are sent once when the smoke reaches a second detector', async () => {
    const { server, home, neighbour } = await startBuildingSmoke();

    await triggerAlarm(home, await addDevice(home, 'smoke'));

    expect(listEmails(server, neighbour.admin)).toHaveLength(1);
  });
});
