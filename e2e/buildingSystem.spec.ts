import { expect } from '@playwright/test';
import type { Device } from '../src/api/schema';
import { expectPhysicalState, listCommands } from './support/assertions';
import { test } from './support/fixtures';

let valve: Device;
let ioModule: Device;

test.beforeEach(async ({ home, addDevice, phone }) => {
  valve = await addDevice({ model: 'valve' });
  ioModule = await addDevice({ model: 'ioModule' });
  await phone.openApp(home.admin);
  await phone.pressButton('Settings');
  await phone.pressButton('Building system link');
});

test('check 11: a valve command without the permission is refused and logged', async ({
  home,
  hub,
  phone,
}) => {
  await expect(phone.page.getByRole('switch', { name: 'Control the valve' })).not.toBeChecked();

  await hub.simulator.runDeviceAction(ioModule, 'setInput2', true);

  await phone.expectText(/^Refused$/);
  expect(await listCommands(home)).toMatchObject([
    { command: 'closeValve', source: 'bms', status: 'refused' },
  ]);
  await expectPhysicalState(hub, valve, { isOpen: true });
});

test('a valve command with the permission closes the valve', async ({ home, hub, phone }) => {
  await phone.page.getByRole('switch', { name: 'Control the valve' }).click();
  await expect
    .poll(async () => (await home.getSnapshot()).devices.find(({ id }) => id === ioModule.id))
    .toMatchObject({ state: { valveCmd: true } });

  await hub.simulator.runDeviceAction(ioModule, 'setInput2', true);

  await phone.expectText(/^Done$/);
  await expectPhysicalState(hub, valve, { isOpen: false });
});
