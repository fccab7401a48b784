import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { changeHome } from '../../src/modules/homes/service.js';
import { getAlarm, sendAlarmAction, startHomeWithSensor, triggerAlarm } from '../support/alarms.js';
import { createHome, getSnapshot, listHistory, startHome } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

function buildArmEvent(hub, isArmed) {
  return hub.buildEvent({ type: 'motionArmChanged', isArmed, userId: null });
}

describe('hub events', () => {
  it('applies a resent trigger once', async () => {
    const { home, sensor } = await startHomeWithSensor('leakSensor');
    const alarm = await triggerAlarm(home, sensor);
    await sendAlarmAction(home, alarm, 'acknowledge');

    await triggerAlarm(home, sensor, { id: alarm.triggerId });

    expect((await getAlarm(home, alarm)).state).toBe('acknowledged');
  });

  it("acknowledges a resent batch without waiting for the home's lock", async () => {
    const { server, home, hub } = await startHome();
    const events = [buildArmEvent(hub, true), buildArmEvent(hub, false)];
    await hub.socket.emitWithAck('hub:events', { events });

    const { eventIds } = await changeHome(server.context, home.id, () =>
      hub.socket.emitWithAck('hub:events', { events }),
    );

    expect(eventIds).toEqual(events.map((event) => event.id));
    expect(await listHistory(home)).toHaveLength(2);
  });

  it('applies a batch in order and acknowledges a malformed event in it', async () => {
    const { home, hub } = await startHome();
    const events = [
      buildArmEvent(hub, true),
      buildArmEvent(hub, 'maybe'),
      buildArmEvent(hub, false),
    ];

    const { eventIds } = await hub.socket.emitWithAck('hub:events', { events });

    expect(eventIds).toEqual(events.map((event) => event.id));
    expect((await listHistory(home)).map((item) => item.details.isArmed)).toEqual([false, true]);
  });

  it("ignores a trigger for another home's device", async () => {
    const { server, home, sensor } = await startHomeWithSensor('smoke');
    const otherHome = await createHome(server);

    await triggerAlarm(otherHome, sensor);

    expect((await getSnapshot(home)).openAlarms).toEqual([]);
    expect((await getSnapshot(otherHome)).openAlarms).toEqual([]);
  });

  it('replaces a time in the future with the time of receipt', async () => {
    const { home, hub, sensor } = await startHomeWithSensor('leakSensor');

    const alarm = await triggerAlarm(home, sensor, { occurredAt: '2099-01-01T00:00:00.000Z' });

    expect(alarm.raisedAt).toBe(hub.getTime());
  });

  it('keeps working after arbitrary socket payloads', async () => {
    const { server, home, hub, admin, sensor } = await startHomeWithSensor('leakSensor');
    const app = await connectApp(server, admin);

    for (const value of fc.sample(fc.jsonValue(), { seed: 1, numRuns: 100 })) {
      for (const payload of [
        value,
        { events: [value], devices: [value], deviceId: sensor.id, value },
      ]) {
        for (const name of ['hub:events', 'hub:state', 'hub:discoveryChanged']) {
          hub.socket.emit(name, payload, value);
        }
        app.socket.emit('command', payload, value);
      }
    }

    expect(await triggerAlarm(home, sensor)).toMatchObject({ state: 'active' });
    await expect.poll(() => app.listEvents('command:result')).toHaveLength(200);
  });
});
