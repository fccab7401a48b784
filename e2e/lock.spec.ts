import { expect } from '@playwright/test';
import { MINUTE_MS } from '../dev/stack/time';
import type { Device } from '../src/api/schema';
import { expectPhysicalState, listCommands } from './support/assertions';
import { test } from './support/fixtures';

let lock: Device;

/** Each test starts one tap away from passing the PIN check. */
test.beforeEach(async ({ home, addDevice, phone }) => {
  lock = await addDevice({ model: 'lock', name: 'Front door' });
  await phone.openApp(home.admin);
  await phone.pressButton('Unlock');
  await phone.pressButton('Unlock now');
  await phone.fillField('PIN', '1234');
});

test('check 7: the lock opens after the PIN check, relocks after 2 min and logs both', async ({
  stack,
  hub,
  phone,
}) => {
  await expectPhysicalState(hub, lock, { isLocked: true });

  await phone.pressButton('Confirm');
  await phone.expectText(/Locks in/);
  await expectPhysicalState(hub, lock, { isLocked: false });
  await stack.clock.advanceTime(2 * MINUTE_MS);

  await expectPhysicalState(hub, lock, { isLocked: true });
  await phone.pressButton(/^Alarm history/);
  await phone.expectText('Front door unlocked');
  await phone.expectText('Front door locked');
});

test('an unlock requested while the phone is offline is never carried out', async ({
  home,
  hub,
  phone,
}) => {
  phone.setAirplaneMode(true);
  await phone.pressButton('Confirm');
  await phone.expectText('You’re offline, so nothing was sent.');

  phone.setAirplaneMode(false);
  await expect(phone.getButton('Unlock')).toBeEnabled();

  await home.waitUntilHubOnline();
  await expectPhysicalState(hub, lock, { isLocked: true });
  expect(await listCommands(home)).not.toContainEqual(expect.objectContaining({ status: 'done' }));
});

test('an unlock requested while the hub is offline is never carried out', async ({
  home,
  hub,
  phone,
}) => {
  hub.serverLink.setOnline(false);
  await expect.poll(() => home.getSnapshot()).toMatchObject({ hub: { online: false } });
  await phone.pressButton('Confirm');
  await phone.expectText('Hub not reachable');

  hub.serverLink.setOnline(true);
  await expect(phone.getButton('Unlock')).toBeEnabled();

  await home.waitUntilHubOnline();
  await expectPhysicalState(hub, lock, { isLocked: true });
  expect(await listCommands(home)).not.toContainEqual(expect.objectContaining({ status: 'done' }));
});
