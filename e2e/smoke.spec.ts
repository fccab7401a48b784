import { expect } from '@playwright/test';
import { MINUTE_MS } from '../dev/stack/time';
import { expectPhysicalState, listAlarms, waitForAlarm } from './support/assertions';
import { createAssociation } from './support/association';
import { test } from './support/fixtures';
import { createContact } from './support/people';

test('check 5: smoke sounds both homes, reaches the manager and escalates after 60 s', async ({
  stack,
  home,
  hub,
  addDevice,
  phone,
}) => {
  const association = await createAssociation(stack, home);
  const neighbour = await association.addNeighbour();
  const detector = await addDevice({ model: 'smokeWarning', room: 'Hallway' });
  const contact = await createContact(stack, home, 'Kari');
  await phone.openApp(association.manager);

  await hub.simulator.runDeviceAction(detector, 'setSmoke', true);

  for (const unit of [home, neighbour.home]) {
    await expect
      .poll(() => unit.getSnapshot())
      .toMatchObject({ devices: [{ state: { sounding: true } }] });
  }
  await expectPhysicalState(neighbour.hub, neighbour.detector, { isSounding: true });
  await phone.expectText(/Smoke.*4B/);

  const { raisedAt } = await waitForAlarm(home, 'smoke');
  await stack.clock.advanceTime(MINUTE_MS);

  await expect.poll(contact.listMessages).toHaveLength(1);
  const { text, receivedAt } = contact.listMessages()[0]!;
  expect(text).toContain('Solbakken 4B');
  expect(Date.parse(receivedAt)).toBeGreaterThanOrEqual(Date.parse(raisedAt) + MINUTE_MS);
  const listAlarmCentreMessages = () =>
    stack.messages
      .listMessages({ channel: 'alarmCentre' })
      .filter((message) => message.receivedAt > raisedAt);
  await expect
    .poll(listAlarmCentreMessages)
    .toContainEqual(expect.objectContaining({ subject: 'smokeAlarm' }));
});

test('check 6: a detector test is logged and reaches neither contact nor manager', async ({
  stack,
  home,
  hub,
  addDevice,
  phone,
}) => {
  const association = await createAssociation(stack, home);
  const detector = await addDevice({ model: 'smokeWarning', name: 'Hallway detector' });
  const contact = await createContact(stack, home, 'Kari');
  await phone.openApp(home.admin);

  await hub.simulator.runDeviceAction(detector, 'pressTestButton');
  await phone.pressButton(/^Alarm history/);
  await phone.expectText('Hallway detector tested');
  await expect
    .poll(() => home.getSnapshot())
    .toMatchObject({ devices: [{ state: { test: false, smoke: false } }] });
  await stack.clock.advanceTime(2 * MINUTE_MS);
  await home.waitUntilHubOnline();

  expect(await listAlarms(home)).toEqual([]);
  expect(await association.listForwardedAlarms()).toEqual([]);
  expect(contact.listMessages()).toEqual([]);
});
