import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import {
  getAlarm,
  listEmails,
  listSubjects,
  registerPushToken,
  startHomeWithSensor,
  triggerAlarm,
} from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addMember, createUser } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

const NO_WEBHOOKS = { environment: { PUSH_WEBHOOK_URL: '', SMS_WEBHOOK_URL: '' } };

/** The admin has a phone number and a push registration. */
async function startReachableAdmin(serverOptions?) {
  const setup = await startHomeWithSensor('leakSensor', serverOptions);
  await readBody(setup.api.patch('/me', { phone: '91234567' }));
  const leakEvent = { type: 'alarmTriggered', alarmType: 'leak', deviceId: setup.sensor.id };
  return { ...setup, leakEvent, token: await registerPushToken(setup.admin) };
}

async function getStatusByChannel(home, alarm) {
  const { deliveries } = await getAlarm(home, alarm);
  return Object.fromEntries(deliveries.map(({ channel, status }) => [channel, status]));
}

describe('notification channels', () => {
  it('sends a leak by socket, push webhook, email and SMS', async () => {
    const { server, home, admin, sensor, token } = await startReachableAdmin();
    const app = await connectApp(server, admin);

    const alarm = await triggerAlarm(home, sensor, { shutoffStatus: 'closing' });

    const title = 'Water leak at Solbakken';
    const body =
      'Sensor (Kitchen) detected water on 11 January at 11:00. The water is being shut off.';
    const push = await app.waitForEvent('push:message');
    expect(push).toMatchObject({ title, body, isCritical: true, target: { alarmId: alarm.id } });
    expect(server.push.messages).toEqual([{ token, ...push }]);
    expect(server.sms.messages).toEqual([{ to: '+4791234567', text: `Varde: ${title}. ${body}` }]);
    expect(listSubjects(server, admin)).toEqual([title]);
  });

  it('writes to each member in their own language', async () => {
    const { server, home, sensor } = await startReachableAdmin();
    const member = await addMember(home, { language: 'nb' });

    await triggerAlarm(home, sensor);

    expect(listSubjects(server, member).at(-1)).toBe('Vannlekkasje: Solbakken');
  });

  it('keeps template syntax and markup in names as text', async () => {
    const { server, home, admin, api, sensor } = await startReachableAdmin();
    const name = '{{time}} $t(locale) <b> $&';
    await readBody(api.patch(`${home.path}/devices/${sensor.id}`, { name }));

    await triggerAlarm(home, sensor);

    expect(listEmails(server, admin)[0].text).toContain(
      `${name} (Kitchen) detected water on 11 January`,
    );
  });

  it('keeps a MIME encoded-word in a name as text in the subject', async () => {
    const { server, home, admin, api, sensor } = await startHomeWithSensor('leakSensor');
    const name = '=?UTF-8?Q?a=0D=0Ab?=';
    await readBody(api.patch(home.path, { name }));

    await triggerAlarm(home, sensor);

    expect(listEmails(server, admin)).toMatchObject([{ subject: `Water leak at ${name}` }]);
  });

  it('pushes a leak even when every preference is off', async () => {
    const { home, admin, api, sensor } = await startReachableAdmin();
    const preferences = Object.fromEntries(
      Object.keys(admin.preferences).map((name) => [name, false]),
    );
    await readBody(api.patch('/me', { preferences }));

    const alarm = await triggerAlarm(home, sensor);

    expect(await getStatusByChannel(home, alarm)).toEqual({ push: 'accepted' });
  });

  it.each([
    [true, { push: 'accepted', email: 'accepted' }],
    [false, {}],
  ])('sends a lesser alarm whose preference is %s as %j', async (frost, expectedStatuses) => {
    const { home, api, sensor } = await startReachableAdmin();
    await readBody(api.patch('/me', { preferences: { frost } }));

    const alarm = await triggerAlarm(home, sensor, { alarmType: 'frost' });

    expect(await getStatusByChannel(home, alarm)).toEqual(expectedStatuses);
  });

  it('shows a channel without configuration as unavailable', async () => {
    const { home, api, sensor } = await startReachableAdmin(NO_WEBHOOKS);

    const alarm = await triggerAlarm(home, sensor);

    expect(await readBody(api.get('/notification-channels'))).toEqual({
      push: false,
      sms: false,
      alarmCentre: true,
    });
    expect(await getStatusByChannel(home, alarm)).toEqual({
      push: 'unavailable',
      sms: 'unavailable',
      email: 'accepted',
    });
  });

  it('pushes a leak to an app that reconnects just after it', async () => {
    const { server, home, admin, sensor } = await startReachableAdmin(NO_WEBHOOKS);
    const alarm = await triggerAlarm(home, sensor);

    await connectApp(server, admin);
    await server.advanceClock(5000);

    expect((await getStatusByChannel(home, alarm)).push).toBe('accepted');
  });
});

describe('failing channels', () => {
  it('retries with the same idempotency key until the channel accepts', async () => {
    const { server, home, sensor } = await startReachableAdmin();
    server.sms.status = 503;
    const alarm = await triggerAlarm(home, sensor);
    expect((await getStatusByChannel(home, alarm)).sms).toBe('pending');

    server.sms.status = 200;
    await server.advanceClock(1000);

    const [webhookId] = server.sms.attemptIds;
    expect(server.sms.attemptIds).toEqual([webhookId, webhookId]);
    expect((await getStatusByChannel(home, alarm)).sms).toBe('accepted');
  });

  it('marks the delivery as failed after the last attempt', async () => {
    const { server, home, sensor } = await startReachableAdmin();
    server.push.status = 500;
    const alarm = await triggerAlarm(home, sensor, { alarmType: 'lowBattery' });

    for (let minute = 0; minute < 66; minute++) await server.advanceClock(MINUTE_MS);

    expect(server.push.attemptIds).toHaveLength(65);
    expect((await getStatusByChannel(home, alarm)).push).toBe('failed');
  });

  it("logs an SMTP rejection without the recipient's address", async () => {
    const { server, home, admin, sensor } = await startHomeWithSensor('leakSensor');
    server.smtp.isFailing = true;

    await triggerAlarm(home, sensor);

    const logText = JSON.stringify(server.logs);
    expect(logText).toContain('Mailbox unavailable');
    expect(logText).not.toContain(admin.email);
  });

  it('sends on the other channels while one hangs', async () => {
    const { server, hub, leakEvent } = await startReachableAdmin();
    let answerPush;
    server.push.status = new Promise((resolve) => (answerPush = resolve));

    hub.socket.emit('hub:events', { events: [hub.buildEvent(leakEvent)] });

    await expect
      .poll(() => [server.sms.messages.length, server.smtp.messages.length])
      .toEqual([1, 1]);
    expect(server.push.messages).toEqual([]);
    answerPush(204);
  });
});

describe('push registrations', () => {
  it('ends at sign-out, also for a push that awaits a retry', async () => {
    const { server, hub, api, leakEvent } = await startReachableAdmin();
    server.push.status = 500;
    await hub.sendEvent(leakEvent);

    await readBody(api.post('/auth/sign-out'));
    await server.advanceClock(5 * MINUTE_MS);

    expect(server.push.attemptIds).toHaveLength(1);
  });

  it('outlives the expiry of the session token', async () => {
    const { server, hub, leakEvent, token } = await startReachableAdmin();
    await server.advanceClock(365 * DAY_MS);

    await hub.sendEvent(leakEvent);

    expect(server.push.messages).toMatchObject([{ token }]);
  });

  it('moves to the next user who signs in on the phone', async () => {
    const { server, hub, leakEvent, token } = await startReachableAdmin();
    await registerPushToken(await createUser(server), token);

    await hub.sendEvent(leakEvent);

    expect(server.push.messages).toEqual([]);
  });
});
