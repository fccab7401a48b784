import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { clearAlarm, listEmails, startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import {
  createAssociation,
  joinAssociation,
  listForwardedAlarms,
  listUnits,
  startBuilding,
} from '../support/associations.js';
import { connectApp } from '../support/sockets.js';

describe('forwarding to managers', () => {
  it.each([
    ['leakSensor', 'leak'],
    ['smoke', 'smoke'],
  ])('gives a manager exactly the permitted fields of a %s alarm', async (sensorType, type) => {
    const { server, home, sensor, association, manager } = await startBuilding(sensorType);
    const app = await connectApp(server, manager);

    const { raisedAt } = await triggerAlarm(home, sensor);

    const id = expect.any(String);
    const alarm = { id, unitName: 'H0101', type, roomName: 'Kitchen', raisedAt, isOver: false };
    expect(await listForwardedAlarms(association)).toEqual([alarm]);
    expect(await app.waitForEvent('association:alarm')).toEqual({
      associationId: association.id,
      alarm,
    });
    expect(await listUnits(association)).toEqual([
      { id, name: 'H0101', status: 'alarm', alarmType: type },
      { id, name: 'H0102', status: 'ok', alarmType: null },
    ]);
    expect(listEmails(server, manager)[0].text.trim()).toBe(
      'Fjellhus, H0101, Kitchen. Detected on 11 January at 11:00.',
    );
  });

  it('gives a manager no id or name of the home, its devices or its members', async () => {
    const { server, home, hub, admin, sensor, association, manager } = await startBuilding('smoke');
    const app = await connectApp(server, manager);

    const alarm = await triggerAlarm(home, sensor);
    await hub.reportDevice(sensor, { smoke: true });
    await app.flushEvents();

    const receivedText = JSON.stringify([
      app.events,
      listEmails(server, manager),
      await listUnits(association),
    ]);
    const privateValues = [
      home.id,
      home.name,
      home.address,
      sensor.id,
      sensor.name,
      alarm.id,
      admin.id,
      admin.displayName,
    ];
    expect(privateValues.filter((value) => receivedText.includes(value))).toEqual([]);
  });

  it('lists each trigger with whether it is over, in pages', async () => {
    const { home, sensor, association, manager } = await startBuilding('leakSensor');
    await triggerAlarm(home, sensor);
    await clearAlarm(home, sensor);
    await triggerAlarm(home, sensor);

    const firstPage = await readBody(manager.api.get(`${association.path}/alarms?limit=1`));
    const secondPage = await readBody(
      manager.api.get(`${association.path}/alarms?cursor=${firstPage.nextCursor}`),
    );

    expect([firstPage.items, secondPage.items]).toMatchObject([
      [{ isOver: false }],
      [{ isOver: true }],
    ]);
  });

  it.each([
    ['motion', { type: 'alarmTriggered', alarmType: 'motion' }],
    ['a detector test', { type: 'detectorTested' }],
    ['stale smoke', { type: 'alarmTriggered', alarmType: 'smoke', clearedForMs: 11 * MINUTE_MS }],
    [
      'a late trigger that ended and dates from before the home joined',
      {
        type: 'alarmTriggered',
        alarmType: 'smoke',
        clearedForMs: 0,
        occurredAt: '2027-01-11T09:59:00Z',
      },
    ],
  ])('does not forward %s', async (_description, event) => {
    const { server, hub, sensor, association, manager } = await startBuilding('smoke');

    await hub.sendEvent({ ...event, deviceId: sensor.id });

    expect(await listForwardedAlarms(association)).toEqual([]);
    expect(listEmails(server, manager)).toEqual([]);
  });

  it('does not show an alarm that was open when the home joined', async () => {
    const { server, home, sensor } = await startHomeWithSensor('leakSensor');
    await triggerAlarm(home, sensor);
    const association = await createAssociation(server);

    await joinAssociation(home, association, 'H0101');

    expect(await listForwardedAlarms(association)).toEqual([]);
    expect(await listUnits(association)).toMatchObject([{ status: 'ok' }]);
  });

  it('forwards ongoing smoke from a hub whose clock is years behind', async () => {
    const { home, sensor } = await startBuilding('smoke');

    const alarm = await triggerAlarm(home, sensor, { occurredAt: '1970-01-01T00:05:00Z' });

    expect(alarm.forwarded).toBe(true);
  });
});
