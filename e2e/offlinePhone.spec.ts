import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';

async function expectLastKnownState(phone: Phone) {
  await phone.expectText(/Showing your home as of .*17:0\d/);
  await phone.expectText('Water is on');
  await expect(phone.getButton('Close valve')).toBeDisabled();
  await expect(phone.getButton('Unlock')).toBeDisabled();
}

test('check 12: an offline phone shows the last known state with its controls disabled', async ({
  home,
  addDevice,
  phone,
}) => {
  await addDevice({ model: 'valve' });
  const lock = await addDevice({ model: 'lock' });
  await phone.openApp(home.admin);
  await phone.expectText('Water is on');

  await test.step('in airplane mode', async () => {
    phone.setAirplaneMode(true);
    await expectLastKnownState(phone);
  });

  await test.step('after a restart of the app', async () => {
    await expect.poll(() => phone.readStorage('varde.queryCache')).toContain(lock.id);
    await phone.page.reload();
    await expectLastKnownState(phone);
  });

  await test.step('until the connection returns', async () => {
    phone.setAirplaneMode(false);
    await expect(phone.getButton('Close valve')).toBeEnabled();
  });
});
