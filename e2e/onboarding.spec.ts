import { expect } from '@playwright/test';
import { readBody } from '../dev/stack/api/apiClient';
import { waitUntil } from '../dev/stack/time';
import { test } from './support/fixtures';
import { createEmail, createUser } from './support/people';
import type { Phone } from './support/phone';

async function submitHubForm(phone: Phone, serial: string) {
  await phone.fillField('Hub serial', serial);
  await phone.fillField('Home name', 'Solbakken 4B');
  await phone.fillField('Address', 'Solbakken 4, 0678 Oslo');
  await phone.pressButton('Add hub');
}

test('check 1: a new account adds an online hub and sees no devices', async ({ stack, phone }) => {
  const hub = await stack.hubs.provisionHub();
  const email = createEmail();
  await phone.openApp();

  await phone.fillField('Email', email);
  await phone.pressButton('Send code');
  const { code } = await waitUntil(
    'a code is sent',
    () => stack.messages.listSignInCodes(email)[0],
  );
  await phone.fillField('Sign-in code', code);
  await phone.fillField('Your name', 'Ingrid Berg');
  await phone.pressButton('Continue');
  await submitHubForm(phone, hub.serial);
  await phone.openTab('Devices');

  await phone.expectText('No devices yet');
});

test('check 2: adding an unplugged hub fails and creates no home', async ({ stack, phone }) => {
  const hub = await stack.hubs.provisionHub({ isPluggedIn: false });
  const user = await createUser(stack, 'Ingrid Berg');
  await phone.openApp(user);

  await submitHubForm(phone, hub.serial);

  await phone.expectText('Hub not reachable – check its power and network');
  expect(await readBody(user.api.GET('/homes'))).toEqual({ items: [] });
});
