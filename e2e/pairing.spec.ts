import { expect } from '@playwright/test';
import { expectPhysicalState } from './support/assertions';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';

async function startPairing(phone: Phone, typeLabel: string) {
  await phone.openTab('Devices');
  await phone.pressButton('Add your first device');
  await phone.getText(new RegExp(`^${typeLabel}$`)).click();
  await phone.expectText('Looking for your');
}

async function pairInDevPanel(phone: Phone, modelLabel: string | RegExp) {
  await phone.pressButton('Open dev panel');
  await phone.page.getByRole('radio', { name: 'Hubs' }).click();
  await phone.pressButton(/^Press a pairing button/);
  await phone.pressButton(modelLabel);
  await phone.pressButton('Close');
}

test('a sensor that joins during pairing is added with a name and a room', async ({
  home,
  phone,
}) => {
  const roomId = await home.ensureRoom('Kitchen');
  await phone.openApp(home.admin);

  await startPairing(phone, 'Leak sensor');
  await pairInDevPanel(phone, 'Water leak sensor LS-100');
  await phone.fillField('Name', 'Under the sink');
  await phone.page.getByRole('radio', { name: 'Kitchen' }).click();
  await phone.pressButton('Add device');

  await expect(phone.getButton(/Under the sink/)).toBeVisible();
  expect((await home.getSnapshot()).devices).toMatchObject([{ type: 'leakSensor', roomId }]);
});

test('the check of an inverted valve makes a leak shut off the water', async ({
  home,
  hub,
  addDevice,
  phone,
}) => {
  const sensor = await addDevice({ model: 'leakSensor' });
  const valve = await hub.simulator.addDevice({ model: 'invertedValve', name: 'Main valve' });
  await phone.openApp(home.admin);
  await phone.pressButton('Set up');
  await phone.pressButton(/^Main valve/);
  await phone.pressButton('Add device');
  await phone.pressButton('Close valve');
  await phone.pressButton('No, it’s still running');
  await phone.expectText('Has it stopped now?');
  await phone.pressButton('Yes, it stopped');
  await phone.pressButton('Open valve');
  await phone.expectText('The water is back on');
  await expectPhysicalState(hub, valve, { isOpen: true });

  await hub.simulator.runDeviceAction(sensor, 'setWet', true);

  await expectPhysicalState(hub, valve, { isOpen: false });
});

test('an OCPP charger is added after it connects with the shown credentials', async ({
  home,
  phone,
}) => {
  await phone.openApp(home.admin);

  await startPairing(phone, 'Car charger');
  await pairInDevPanel(phone, /OCPP/);
  await phone.pressButton('Add device');

  await expect
    .poll(() => home.getSnapshot())
    .toMatchObject({ devices: [{ type: 'evCharger', online: true }] });
});
