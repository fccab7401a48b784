import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { applyHubEvents } from '../../src/modules/hubs/service.js';
import {
  clearAlarm,
  listEmails,
  listSubjects,
  sendAlarmAction,
  triggerAlarm,
} from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { listUnits, startBuilding, startBuildingSmoke } from '../support/associations.js';
import { addDevice } from '../support/builders.js';

async function leaveAssociation({ server, admin, path }) {
  await readBody(admin.api.delete(`${path}/association`));
  await server.waitUntilIdle();
}

describe('the all-clear in an association', () => {
  it('goes once to neighbours and managers', async () => {
    const { server, home, sensor, alarm, neighbour, manager } = await startBuildingSmoke();

    await sendAlarmAction(home, alarm, 'acknowledge');
    await clearAlarm(home, sensor);
    await sendAlarmAction(home, alarm, 'resolve');

    expect(listSubjects(server, neighbour.admin)).toEqual([
      'Smoke in the building',
      'Smoke alarm over at Fjellhus',
    ]);
    expect(listSubjects(server, manager)).toEqual([
      'Smoke in H0101',
      'Smoke alarm over at Fjellhus, H0101',
    ]);
  });

  it('does not go to neighbours while another unit has smoke', async () => {
    const { server, home, sensor, alarm, neighbour } = await startBuildingSmoke();
    await triggerAlarm(neighbour, await addDevice(neighbour, 'smoke'));

    await clearAlarm(home, sensor);
    await sendAlarmAction(home, alarm, 'resolve');

    expect(listSubjects(server, neighbour.admin)).not.toContain('Smoke alarm over at Fjellhus');
  });

  it('does not go to managers when a new trigger precedes its job', async () => {
    const { server, home, hub, sensor, alarm, manager } = await startBuildingSmoke();
    await sendAlarmAction(home, alarm, 'acknowledge');
    const events = ['alarmCleared', 'alarmTriggered'].map((type) =>
      hub.buildEvent({ type, alarmType: 'smoke', deviceId: sensor.id }),
    );

    // One transaction keeps the job worker from running between the two events.
    await runInTransaction(server.context, (transaction) =>
      applyHubEvents(transaction, hub.serial, { events }),
    );
    await server.waitUntilIdle();

    expect(listSubjects(server, manager)).toEqual(['Smoke in H0101']);
  });
});

describe('a unit that leaves during a smoke alarm', () => {
  it('ends the alarm for managers and neighbours if it is the origin', async () => {
    const { server, home, neighbour, manager } = await startBuildingSmoke();

    await leaveAssociation(home);

    expect(listSubjects(server, manager).slice(1)).toEqual([
      'No more updates on the smoke alarm at Fjellhus, H0101',
    ]);
    expect(listSubjects(server, neighbour.admin).slice(1)).toEqual([
      'No more updates on the smoke alarm at Fjellhus',
    ]);
  });

  it('is not reported as clear of smoke', async () => {
    const { server, association, neighbour, manager } = await startBuildingSmoke();
    const [origin] = await listUnits(association);

    await readBody(manager.api.delete(`${association.path}/units/${origin.id}`));
    await server.waitUntilIdle();

    expect(listEmails(server, neighbour.admin).at(-1).text).toContain('There may still be smoke');
  });

  it('ends the alarm only for itself if it is a neighbour', async () => {
    const { server, neighbour, manager } = await startBuildingSmoke();

    await leaveAssociation(neighbour);

    expect(listSubjects(server, neighbour.admin).slice(1)).toEqual([
      'No more updates on the smoke alarm at Fjellhus',
    ]);
    expect(listSubjects(server, manager)).toEqual(['Smoke in H0101']);
  });
});

describe('an association that is deleted during a smoke alarm', () => {
  it('ends the alarm once for each neighbour', async () => {
    const { server, association, neighbour, manager } = await startBuildingSmoke();

    await readBody(manager.api.delete(association.path));
    await server.waitUntilIdle();

    expect(listSubjects(server, neighbour.admin).slice(1)).toEqual([
      'No more updates on the smoke alarm at Fjellhus',
    ]);
  });
});

describe('a unit that leaves with no smoke alarm', () => {
  it('notifies nobody', async () => {
    const { server, home } = await startBuilding('smoke');

    await leaveAssociation(home);

    expect(server.smtp.messages).toEqual([]);
  });
});
