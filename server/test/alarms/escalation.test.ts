import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import {
  addContact,
  clearAlarm,
  listSubjects,
  sendAlarmAction,
  startHomeWithSensor,
  triggerAlarm,
} from '../support/alarms.js';
import { readBody } from '../support/apiClient.js';
import { addDevice } from '../support/builders.js';
import { startInstance } from '../support/testServer.js';

const FIRST_PHONE = '+4791111111';
const SECOND_PHONE = '+4792222222';

async function startSmokeAlarm(triggerFields?) {
  const setup = await startHomeWithSensor('smoke');
  await addContact(setup.home, 'Anne', FIRST_PHONE);
  await addContact(setup.home, 'Bjørn', SECOND_PHONE);
  return { ...setup, alarm: await triggerAlarm(setup.home, setup.sensor, triggerFields) };
}

function listSmsRecipients(server, text = 'Nobody in the household has answered') {
  return server.sms.messages.filter((message) => message.text.includes(text)).map(({ to }) => to);
}

describe('smoke escalation', () => {
  it('messages contact 1 and the alarm centre at 60 s, and contact 2 at 90 s', async () => {
    const { server } = await startSmokeAlarm();

    await server.advanceClock(59_999);
    expect(listSmsRecipients(server)).toEqual([]);
    await server.advanceClock(1);
    expect(listSmsRecipients(server)).toEqual([FIRST_PHONE]);
    await server.advanceClock(30_000);
    expect(listSmsRecipients(server)).toEqual([FIRST_PHONE, SECOND_PHONE]);
    expect(server.alarmCentre.messages).toMatchObject([
      { type: 'smokeAlarm', address: 'Storgata 1, Oslo' },
    ]);
  });

  it.each([
    ['en', 'Smoke alarm at Solbakken, Storgata 1, Oslo, Kitchen on 11 January at 11:00.'],
    ['nb', 'Røykalarm 11. januar kl. 11:00: Solbakken, Storgata 1, Oslo, Kitchen.'],
  ])(
    "names home, address, room and time in the admin's language %s",
    async (language, expectedText) => {
      const { server, api } = await startSmokeAlarm();
      await readBody(api.patch('/me', { language }));

      await server.advanceClock(MINUTE_MS);

      expect(server.sms.messages[0].text).toContain(expectedText);
    },
  );

  it('continues when the alarm is silenced and the hub goes offline', async () => {
    const { server, home, hub, alarm } = await startSmokeAlarm();
    await sendAlarmAction(home, alarm, 'silence');
    await hub.disconnect();

    await server.advanceClock(MINUTE_MS);

    expect(listSmsRecipients(server)).toEqual([FIRST_PHONE]);
  });

  it('continues when the smoke clears, and says so', async () => {
    const { server, home, sensor } = await startSmokeAlarm();
    await clearAlarm(home, sensor);

    await server.advanceClock(MINUTE_MS);

    expect(listSmsRecipients(server, 'The smoke has cleared')).toEqual([FIRST_PHONE]);
  });

  it('continues after a server restart', async () => {
    const { server } = await startSmokeAlarm();
    await server.advanceClock(30_000);
    await server.stopServer();

    await (await startInstance(server)).advanceClock(30_000);

    expect(listSmsRecipients(server)).toEqual([FIRST_PHONE]);
  });

  it('stops for all detectors at one acknowledgement', async () => {
    const { server, home, alarm } = await startSmokeAlarm();
    await triggerAlarm(home, await addDevice(home, 'smoke'));
    await server.advanceClock(MINUTE_MS);

    await sendAlarmAction(home, alarm, 'acknowledge');
    await server.advanceClock(HOUR_MS);

    expect(listSmsRecipients(server)).toEqual([FIRST_PHONE]);
  });

  it('is not postponed by a flapping detector', async () => {
    const { server, home, sensor } = await startSmokeAlarm();
    await server.advanceClock(50_000);
    await clearAlarm(home, sensor);
    await triggerAlarm(home, sensor);

    await server.advanceClock(10_000);

    expect(listSmsRecipients(server)).toEqual([FIRST_PHONE]);
  });

  it.each([20, 120])('runs once when a second detector triggers after %i s', async (seconds) => {
    const { server, home } = await startSmokeAlarm();
    await server.advanceClock(seconds * 1000);

    await triggerAlarm(home, await addDevice(home, 'smoke'));
    await server.advanceClock(HOUR_MS);

    expect(listSmsRecipients(server)).toHaveLength(2);
  });

  it('starts anew for a new trigger on an acknowledged alarm', async () => {
    const { server, home, sensor, alarm } = await startSmokeAlarm();
    await sendAlarmAction(home, alarm, 'acknowledge');

    await triggerAlarm(home, sensor);
    await server.advanceClock(MINUTE_MS);

    expect(listSmsRecipients(server)).toEqual([FIRST_PHONE]);
  });

  it("is neither hidden nor stopped by last week's alarm of another detector", async () => {
    const { server, home, alarm } = await startSmokeAlarm();
    await server.advanceClock(2 * MINUTE_MS);
    await server.advanceClock(7 * DAY_MS);

    await triggerAlarm(home, await addDevice(home, 'smoke'));
    await sendAlarmAction(home, alarm, 'acknowledge');
    await server.advanceClock(MINUTE_MS);

    expect(listSmsRecipients(server).slice(2)).toEqual([FIRST_PHONE]);
  });

  it("keeps the hub's time of a late trigger and counts from its receipt", async () => {
    const { alarm } = await startSmokeAlarm({ occurredAt: '2027-01-11T09:00:00.000Z' });

    expect(alarm).toMatchObject({
      raisedAt: '2027-01-11T09:00:00.000Z',
      escalatesAt: '2027-01-11T10:01:00.000Z',
    });
  });

  it('tells only the members of smoke that cleared over 10 minutes before receipt', async () => {
    const { server, admin } = await startSmokeAlarm({ clearedForMs: 11 * MINUTE_MS });

    await server.advanceClock(HOUR_MS);

    expect(listSubjects(server, admin)).toEqual(['Smoke at Solbakken']);
    expect([...server.sms.messages, ...server.alarmCentre.messages]).toEqual([]);
  });
});

describe('all-clear', () => {
  it('goes once to everyone who was alerted', async () => {
    const { server, home, admin, sensor, alarm } = await startSmokeAlarm();
    await server.advanceClock(MINUTE_MS);

    await sendAlarmAction(home, alarm, 'acknowledge');
    await clearAlarm(home, sensor);
    await sendAlarmAction(home, alarm, 'resolve');
    await server.advanceClock(HOUR_MS);

    const [{ escalationId }] = server.alarmCentre.messages;
    expect(server.alarmCentre.messages.slice(1)).toMatchObject([
      { type: 'allClear', escalationId },
    ]);
    expect(listSmsRecipients(server, 'All clear')).toEqual([FIRST_PHONE]);
    expect(listSubjects(server, admin)).toEqual([
      'Smoke at Solbakken',
      'Smoke alarm over at Solbakken',
    ]);
  });

  it('follows the last contact when the smoke cleared and nobody answered', async () => {
    const { server, home, sensor } = await startSmokeAlarm();
    await clearAlarm(home, sensor);

    await server.advanceClock(90_000);
    await server.advanceClock(30_000);

    expect(listSmsRecipients(server, 'All clear')).toHaveLength(2);
  });

  it('waits while another detector reports smoke', async () => {
    const { server, home, sensor, alarm } = await startSmokeAlarm();
    await triggerAlarm(home, await addDevice(home, 'smoke'));
    await server.advanceClock(2 * MINUTE_MS);

    await clearAlarm(home, sensor);
    await sendAlarmAction(home, alarm, 'resolve');
    await server.advanceClock(HOUR_MS);

    expect(listSmsRecipients(server, 'Smoke alarm over')).toEqual([]);
  });

  it('does not claim that the smoke cleared when the detector is removed', async () => {
    const { server, home, api, sensor } = await startSmokeAlarm();
    await server.advanceClock(MINUTE_MS);

    await readBody(api.delete(`${home.path}/devices/${sensor.id}`));
    await server.advanceClock(HOUR_MS);

    expect(listSmsRecipients(server, 'The household has closed the alarm')).toEqual([FIRST_PHONE]);
  });
});
