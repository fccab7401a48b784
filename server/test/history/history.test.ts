import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sendAlarmAction, startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addDevice, listHistory, startHome } from '../support/builders.js';

/** Oldest first: deviceAdded twice, leak, doorOperated, lowBattery (acknowledged). */
async function startMixedHistory() {
  const setup = await startHomeWithSensor('leakSensor');
  const { home, hub, sensor } = setup;
  const lock = await addDevice(home, 'lock');
  await triggerAlarm(home, sensor);
  await hub.sendEvent({ type: 'doorOperated', deviceId: lock.id, isLocked: false });
  await sendAlarmAction(
    home,
    await triggerAlarm(home, lock, { alarmType: 'lowBattery' }),
    'acknowledge',
  );
  return { ...setup, lock };
}

function getItemLabel(item) {
  return item.kind === 'alarm' ? item.alarm.type : item.details.code;
}

describe('history', () => {
  it('records who unlocked, with the names that device and room had', async () => {
    const { home, hub, admin, api, room, sensor: lock } = await startHomeWithSensor('lock');
    const record = {
      command: 'unlockDoor',
      value: { relockMinutes: 5 },
      source: 'app',
      status: 'done',
      reason: null,
    };
    const ids = {
      commandId: randomUUID(),
      deviceId: lock.id,
      userId: admin.id,
      automationId: null,
    };
    await hub.sendEvent({ type: 'commandFinished', ...ids, ...record });

    await readBody(api.delete(`${home.path}/rooms/${room.id}`));
    await readBody(api.delete(`${home.path}/devices/${lock.id}`));

    expect(await listHistory(home, 'category=door')).toMatchObject([
      {
        actorName: 'Kari',
        deviceName: 'Sensor',
        roomName: 'Kitchen',
        details: { code: 'command', ...record },
      },
    ]);
  });

  it.each([
    ['kind=alarm', ['lowBattery', 'leak']],
    ['kind=event', ['doorOperated', 'deviceAdded', 'deviceAdded']],
    ['category=water', ['leak']],
    ['category=devices', ['lowBattery', 'deviceAdded', 'deviceAdded']],
    ['state=acknowledged', ['lowBattery']],
    ['deviceId=LOCK', ['lowBattery', 'doorOperated', 'deviceAdded']],
  ])('filters by %s', async (query, expectedLabels) => {
    const { home, lock } = await startMixedHistory();

    const items = await listHistory(home, query.replace('LOCK', lock.id));

    expect(items.map(getItemLabel)).toEqual(expectedLabels);
  });

  it('pages through alarms and events that have the same time', async () => {
    const { home, api } = await startMixedHistory();
    const pages = [];

    for (let cursor = ''; cursor !== undefined;) {
      const page = await readBody(api.get(`${home.path}/history?limit=2&cursor=${cursor}`));
      pages.push(page.items.map(getItemLabel));
      cursor = page.nextCursor;
    }

    expect(pages).toEqual([
      ['lowBattery', 'doorOperated'],
      ['leak', 'deviceAdded'],
      ['deviceAdded'],
    ]);
  });

  it('refuses a malformed cursor', async () => {
    const { home, api } = await startHome();

    expect((await api.get(`${home.path}/history?cursor=x`)).body.errors).toMatchObject([
      { field: 'cursor' },
    ]);
  });
});
