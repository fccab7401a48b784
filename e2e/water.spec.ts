import { expect } from '@playwright/test';
import type { Device } from '../src/api/schema';
import { expectPhysicalState, listCommands } from './support/assertions';
import { test } from './support/fixtures';

let valve: Device;
let sensor: Device;

test.beforeEach(async ({ home, hub, addDevice, phone }) => {
  valve = await addDevice({ model: 'valve' });
  sensor = await addDevice({ model: 'leakSensor', room: 'Kitchen' });
  await phone.openApp(home.admin);
  await phone.expectText('Water is on');
  await hub.simulator.runDeviceAction(sensor, 'setWet', true);
});

test('check 3: a leak closes the valve, sends a push and is active in history', async ({
  stack,
  hub,
  phone,
}) => {
  await phone.getButton(/^Notification: Water leak/).waitFor();
  await phone.expectText('Water shut off');
  await expectPhysicalState(hub, valve, { isOpen: false });
  const pushToken = await phone.readStorage('varde.installationToken');
  await expect
    .poll(() => stack.messages.listMessages({ channel: 'push', to: pushToken! }))
    .toHaveLength(1);

  await phone.pressButton('Close');
  await phone.expectText('Water is off');
  await phone.pressButton(/^Alarm history/);

  await expect(phone.getButton(/Water leak.*Kitchen.*Active/)).toBeVisible();
});

test('check 4: the valve stays closed when the second prompt is cancelled', async ({
  home,
  hub,
  phone,
}) => {
  await phone.pressButton('Close');
  await phone.pressButton('Open valve');
  await phone.expectText('Open the valve during a leak?');

  await phone.pressButton('Keep it closed');

  await expect(phone.getButton('Open valve')).toBeEnabled();
  await phone.expectText('Water is off');
  await expectPhysicalState(hub, valve, { isOpen: false });
  expect((await listCommands(home)).map(({ command }) => command)).not.toContain('openValve');
});

test('the valve opens during a leak when the second prompt is confirmed', async ({
  hub,
  phone,
}) => {
  await phone.pressButton('Close');
  await phone.pressButton('Open valve');

  await phone.pressButton('Open anyway');

  await phone.expectText('Water is on');
  await expectPhysicalState(hub, valve, { isOpen: true });
});

test('after a leak is resolved the valve opens without a second prompt', async ({ hub, phone }) => {
  await phone.expectText('Water shut off');
  await hub.simulator.runDeviceAction(sensor, 'setWet', false);
  await phone.pressButton('Resolve');
  await phone.pressButton('Resolve alarm');
  await phone.expectText('The water is still off');

  await phone.pressButton('Open valve');

  await expectPhysicalState(hub, valve, { isOpen: true });
});
