import { expect } from '@playwright/test';
import { readBody } from '../dev/stack/api/apiClient';
import type { Device } from '../src/api/schema';
import { expectPhysicalState } from './support/assertions';
import { test } from './support/fixtures';

let lock: Device;
let light: Device;

/** Each test starts in the editor, with a name and a trigger. */
test.beforeEach(async ({ home, addDevice, phone }) => {
  lock = await addDevice({ model: 'lock' });
  light = await addDevice({ model: 'dimmer', name: 'Hallway light' });
  await phone.openApp(home.admin);
  await phone.pressButton('Automations');
  await phone.pressButton('New automation');
  await phone.fillField('Name', 'Welcome home');
  await phone.pressButton(/^Choose what starts it/);
  await phone.page.getByText('A door is unlocked', { exact: true }).click();
});

test('check 10: an automation with no action is refused and not saved', async ({ home, phone }) => {
  await phone.pressButton('Save');

  await phone.expectText('Add at least one action.');
  const { api, params } = home;
  expect(await readBody(api.GET('/homes/{id}/automations', { params }))).toEqual({ items: [] });
});

test('a saved automation runs on the hub while the server is stopped', async ({
  stack,
  hub,
  phone,
}) => {
  await phone.pressButton('Add action');
  await phone.pressButton(/^Hallway light/);
  await phone.pressButton('Done');
  await phone.pressButton('Save');
  await phone.expectText('Hasn’t run yet');
  await stack.server.stopServer();

  await hub.simulator.runDeviceAction(lock, 'setLocked', false);

  await expectPhysicalState(hub, light, { isOn: true });
});
