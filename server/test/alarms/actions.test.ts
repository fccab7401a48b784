import { describe, expect, it } from 'vitest';
import {
  clearAlarm,
  getAlarm,
  sendAlarmAction,
  startHomeWithSensor,
  triggerAlarm,
} from '../support/alarms.js';
import { connectApp } from '../support/sockets.js';

async function startAlarm(sensorType = 'leakSensor') {
  const setup = await startHomeWithSensor(sensorType);
  return { ...setup, alarm: await triggerAlarm(setup.home, setup.sensor) };
}

describe('alarm actions', () => {
  it('silences the trigger on the hub and tells the app', async () => {
    const { server, home, hub, admin, alarm } = await startAlarm();
    const app = await connectApp(server, admin);

    const { body } = await sendAlarmAction(home, alarm, 'silence');

    expect(body).toMatchObject({ state: 'silenced', resolvedAt: null });
    expect(hub.listRequests('silenceAlarm')).toEqual([{ triggerId: alarm.triggerId }]);
    expect(await app.waitForEvent('alarm:updated')).toEqual(body);
  });

  it('cannot silence while the hub is offline', async () => {
    const { home, hub, alarm } = await startAlarm('smoke');
    await hub.disconnect();

    expect((await sendAlarmAction(home, alarm, 'silence')).body.code).toBe('hubNotReachable');
  });

  it('follows a silence that starts and expires on the hub', async () => {
    const { home, hub, alarm } = await startAlarm('smoke');

    await hub.sendEvent({ type: 'alarmSilenced', triggerId: alarm.triggerId });
    expect((await getAlarm(home, alarm)).state).toBe('silenced');
    await hub.sendEvent({ type: 'silenceExpired', triggerId: alarm.triggerId });
    expect((await getAlarm(home, alarm)).state).toBe('active');
  });

  it('acknowledges while the hub is offline', async () => {
    const { home, hub, admin, alarm } = await startAlarm();
    await hub.disconnect();

    const { body } = await sendAlarmAction(home, alarm, 'acknowledge');

    expect(body).toMatchObject({ state: 'acknowledged', ackBy: admin.id, ackByName: 'Kari' });
  });

  it.each(['silence', 'acknowledge', 'resolve'])('does not %s a later trigger', async (action) => {
    const { home, sensor, alarm } = await startAlarm();
    await triggerAlarm(home, sensor);
    await clearAlarm(home, sensor);

    expect((await sendAlarmAction(home, alarm, action)).body.code).toBe('triggerOutdated');
    expect((await getAlarm(home, alarm)).state).toBe('active');
  });

  it('refuses to resolve a leak while the sensor is wet', async () => {
    const { home, alarm } = await startAlarm();

    expect((await sendAlarmAction(home, alarm, 'resolve')).body.code).toBe('causeNotCleared');
  });

  it('resolves a motion alarm while there is motion', async () => {
    const { home, alarm } = await startAlarm('motion');

    expect((await sendAlarmAction(home, alarm, 'resolve')).body.state).toBe('resolved');
  });

  it('resolves a cleared alarm once, with a note', async () => {
    const { home, sensor, alarm } = await startAlarm();
    await clearAlarm(home, sensor);

    const first = await sendAlarmAction(home, alarm, 'resolve', { note: ' Loose hose ' });
    const second = await sendAlarmAction(home, alarm, 'resolve');

    expect(first.body).toMatchObject({
      state: 'resolved',
      note: 'Loose hose',
      resolvedByName: 'Kari',
    });
    expect(second.body.code).toBe('alarmAlreadyResolved');
  });

  it('tells an offline hub of the resolved trigger when it connects', async () => {
    const { home, hub, sensor, alarm } = await startAlarm();
    await clearAlarm(home, sensor);
    await hub.disconnect();
    await sendAlarmAction(home, alarm, 'resolve');

    await hub.connect();

    expect(hub.getLastRequest('applyConfig').home.alarmTriggers).toEqual([
      { deviceId: sensor.id, alarmType: 'leak', triggerId: alarm.triggerId, isResolved: true },
    ]);
  });

  it('opens a new alarm for a trigger after the resolution', async () => {
    const { home, hub, sensor, alarm } = await startAlarm();
    await clearAlarm(home, sensor);
    await sendAlarmAction(home, alarm, 'resolve');

    const { id, triggerId } = await triggerAlarm(home, sensor);
    await hub.connect();

    expect(id).not.toBe(alarm.id);
    expect(hub.getLastRequest('applyConfig').home.alarmTriggers).toMatchObject([
      { triggerId, isResolved: false },
    ]);
  });
});
