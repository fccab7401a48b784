import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import {
  clearAlarm,
  getAlarm,
  listEmails,
  listSubjects,
  sendAlarmAction,
  startHomeWithSensor,
  triggerAlarm,
} from '../support/alarms.js';
import { addDevice } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

describe('alarm triggers', () => {
  it('sends a new alarm to the app with its device and room', async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');
    const app = await connectApp(server, admin);

    const alarm = await triggerAlarm(home, sensor, { shutoffStatus: 'closing' });

    expect(await app.waitForEvent('alarm:raised')).toEqual(alarm);
    expect(alarm).toMatchObject({
      state: 'active',
      deviceName: 'Sensor',
      roomName: 'Kitchen',
      shutoff: { status: 'closing' },
    });
  });

  it("makes last week's open alarm active again and notifies anew", async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');
    const alarm = await triggerAlarm(home, sensor);
    await sendAlarmAction(home, alarm, 'silence');
    await sendAlarmAction(home, alarm, 'acknowledge');
    await server.advanceClock(7 * DAY_MS);

    const reactivatedAlarm = await triggerAlarm(home, sensor);

    expect(reactivatedAlarm).toMatchObject({
      id: alarm.id,
      raisedAt: alarm.raisedAt,
      state: 'active',
      ackBy: null,
      silencedAt: null,
    });
    expect(listEmails(server, admin)).toHaveLength(2);
  });

  it.each(['leak', 'lowBattery'])(
    'notifies once a minute of a flapping %s report',
    async (alarmType) => {
      const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');

      for (let count = 0; count < 4; count++) {
        await clearAlarm(home, sensor, { alarmType });
        await triggerAlarm(home, sensor, { alarmType });
        await server.advanceClock(10_000);
      }

      expect(listEmails(server, admin)).toHaveLength(1);
      await server.advanceClock(20_000);
      expect(listEmails(server, admin)).toHaveLength(2);
      await server.advanceClock(3 * MINUTE_MS);
      expect(listEmails(server, admin)).toHaveLength(2);
    },
  );

  it.each([
    ['offline', 'resolved'],
    ['lowBattery', 'resolved'],
    ['frost', 'resolved'],
    ['leak', 'active'],
    ['smoke', 'active'],
    ['motion', 'active'],
  ])('leaves a cleared %s alarm %s', async (alarmType, state) => {
    const { home, hub, sensor } = await startHomeWithSensor('smoke');
    const alarm = await triggerAlarm(home, sensor, { alarmType });

    await clearAlarm(home, sensor, { alarmType });

    expect(await getAlarm(home, alarm)).toMatchObject({ state, clearedAt: hub.getTime() });
  });

  it('does not let a stale trigger delay the notification of a current one', async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('smoke');
    await triggerAlarm(home, sensor, { clearedForMs: HOUR_MS });

    await triggerAlarm(home, sensor);

    expect(listEmails(server, admin).at(-1).text).toContain('call 110');
  });

  it('tells members once of frost that ended while the hub was offline', async () => {
    const { server, hub, admin, sensor } = await startHomeWithSensor('leakSensor');
    const alarmKey = { alarmType: 'frost', deviceId: sensor.id };
    const events = [3, 2, 1].flatMap((hours) => [
      hub.buildEvent({ type: 'alarmTriggered', ...alarmKey, clearedForMs: hours * HOUR_MS }),
      hub.buildEvent({ type: 'alarmCleared', ...alarmKey }),
    ]);

    await hub.socket.emitWithAck('hub:events', { events });
    await server.advanceClock(HOUR_MS);

    expect(listEmails(server, admin)).toMatchObject([
      { text: expect.stringContaining('It is over now') },
    ]);
  });
});

describe('leak reminders', () => {
  it('notifies again after 5, 15 and 30 minutes, also when silenced', async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');
    await sendAlarmAction(home, await triggerAlarm(home, sensor), 'silence');
    const emailCounts = [];

    for (const minutes of [4, 1, 9, 1, 14, 1, 60]) {
      await server.advanceClock(minutes * MINUTE_MS);
      emailCounts.push(listEmails(server, admin).length);
    }

    expect(emailCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  it('sends one reminder when several became due during a server outage', async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');
    await triggerAlarm(home, sensor);

    await server.advanceClock(HOUR_MS);

    expect(listEmails(server, admin)).toHaveLength(2);
  });

  it('stops at the acknowledgement', async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');
    await sendAlarmAction(home, await triggerAlarm(home, sensor), 'acknowledge');

    await server.advanceClock(HOUR_MS);

    expect(listEmails(server, admin)).toHaveLength(1);
  });

  it('sends none for a leak that had been dry for over 10 minutes at receipt', async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');
    await triggerAlarm(home, sensor, { clearedForMs: 11 * MINUTE_MS });

    await server.advanceClock(HOUR_MS);

    expect(listEmails(server, admin)).toMatchObject([{ text: expect.stringContaining('dry now') }]);
  });
});

describe('shut-off status', () => {
  it('notifies once per home when the valve does not close', async () => {
    const { server, home, hub, admin, sensor } = await startHomeWithSensor('leakSensor');
    await triggerAlarm(home, sensor);
    await triggerAlarm(home, await addDevice(home, 'leakSensor'));

    await hub.sendEvent({ type: 'shutoffChanged', status: 'failed' });
    await hub.sendEvent({ type: 'shutoffChanged', status: 'failed' });

    expect(listSubjects(server, admin).slice(2)).toEqual(['Valve did not close at Solbakken']);
  });

  it('withdraws the failure when the valve closes later', async () => {
    const { server, home, hub, admin, sensor } = await startHomeWithSensor('leakSensor');
    const alarm = await triggerAlarm(home, sensor);
    await hub.sendEvent({ type: 'shutoffChanged', status: 'failed' });

    await hub.sendEvent({ type: 'shutoffChanged', status: 'closed' });

    expect((await getAlarm(home, alarm)).shutoff.status).toBe('closed');
    expect(listSubjects(server, admin).at(-1)).toBe('The valve has now closed at Solbakken');
  });
});
