import { expect } from '@playwright/test';
import { SECOND_MS } from '../dev/stack/time';
import { expectPhysicalState, listAlarms, waitForAlarm } from './support/assertions';
import { createAssociation } from './support/association';
import { test } from './support/fixtures';
import { createContact } from './support/people';

test('a leak during a server outage closes the valve and arrives once afterwards', async ({
  stack,
  home,
  hub,
  addDevice,
}) => {
  const valve = await addDevice({ model: 'valve' });
  const sensor = await addDevice({ model: 'leakSensor' });
  const listLeakEmails = () =>
    stack.messages
      .listMessages({ to: home.admin.user.email })
      .filter(({ subject }) => subject?.includes('leak'));
  await stack.server.stopServer();

  await hub.simulator.runDeviceAction(sensor, 'setWet', true);
  await expectPhysicalState(hub, valve, { isOpen: false });
  await stack.server.startServer();

  await expect
    .poll(() => listAlarms(home))
    .toMatchObject([{ type: 'leak', state: 'active', shutoff: { status: 'closed' } }]);
  await expect.poll(listLeakEmails).toHaveLength(1);
});

test('a hub that starts during a server outage closes the valve for a leak it missed', async ({
  stack,
  hub,
  addDevice,
}) => {
  const valve = await addDevice({ model: 'invertedValve' });
  const sensor = await addDevice({ model: 'leakSensor' });
  await stack.server.stopServer();
  await hub.setPluggedIn(false);

  await hub.simulator.runDeviceAction(sensor, 'setWet', true);
  await hub.setPluggedIn(true);

  await expectPhysicalState(hub, valve, { isOpen: false });
});

test('a server killed at second 30 messages contact 1 at second 60, once', async ({
  stack,
  home,
  hub,
  addDevice,
}) => {
  const firstContact = await createContact(stack, home, 'Kari');
  const secondContact = await createContact(stack, home, 'Per');
  await hub.simulator.runDeviceAction(await addDevice({ model: 'smokeBuzzer' }), 'setSmoke', true);
  const { escalatesAt } = await waitForAlarm(home, 'smoke');
  const escalationTime = Date.parse(escalatesAt!);

  await stack.clock.advanceToTime(escalationTime - 30 * SECOND_MS);
  await stack.server.stopServer('SIGKILL');
  await stack.server.startServer();
  await stack.clock.advanceToTime(escalationTime);

  await expect.poll(firstContact.listMessages).toHaveLength(1);
  await stack.clock.advanceTime(30 * SECOND_MS);
  await expect.poll(secondContact.listMessages).toHaveLength(1);
  const [message, ...duplicates] = firstContact.listMessages();
  expect(duplicates).toEqual([]);
  expect(Date.parse(message!.receivedAt)).toBeGreaterThanOrEqual(escalationTime);
});

test('a hub that goes offline during smoke stops neither sirens nor escalation', async ({
  stack,
  home,
  hub,
  addDevice,
}) => {
  const association = await createAssociation(stack, home);
  const neighbour = await association.addNeighbour();
  const detector = await addDevice({ model: 'smokeBasic' });
  const linkedDetector = await addDevice({ model: 'smokeAlarmControl' });
  const contact = await createContact(stack, home, 'Kari');
  await hub.simulator.runDeviceAction(detector, 'setSmoke', true);
  await waitForAlarm(home, 'smoke');

  hub.serverLink.setOnline(false);
  await expect.poll(() => home.getSnapshot()).toMatchObject({ hub: { online: false } });
  await stack.clock.advanceTime(60 * SECOND_MS);

  await expect.poll(contact.listMessages).toHaveLength(1);
  await expectPhysicalState(hub, linkedDetector, { isSounding: true });
  await expectPhysicalState(neighbour.hub, neighbour.detector, { isSounding: true });
  expect(await association.listForwardedAlarms()).toMatchObject([
    { unitName: '4B', isOver: false },
  ]);
});
