import { expect } from '@playwright/test';
import type { HomeClient } from '../dev/stack/api/homeClient';
import { HOUR_MS } from '../dev/stack/time';
import type { Device } from '../src/api/schema';
import { expectPhysicalState } from './support/assertions';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';

let charger: Device;

async function addRuleForFourHoursBySeven(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.pressButton('Energy rules');
  await phone.pressButton('Add rule');
  await phone.expectText('Runs in the 4 cheapest hours before 07:00');
  await phone.pressButton('Save');
}

async function pauseCharger({ api, params }: HomeClient) {
  const action = { deviceId: charger.id, command: 'setPowerState', value: false } as const;
  await api.POST('/homes/{id}/automation-trials', { params, body: { actions: [action] } });
}

test.beforeEach(async ({ home, addDevice, phone }) => {
  charger = await addDevice({ model: 'evCharger', name: 'Car charger' });
  await phone.openApp(home.admin);
});

test('check 8: the car charges in the 4 cheapest hours before 07:00', async ({
  stack,
  hub,
  phone,
}) => {
  await expectPhysicalState(hub, charger, { isOn: true });

  await addRuleForFourHoursBySeven(phone);

  // The sample's cheapest hours on every night.
  await phone.expectText('01:00–05:00');
  await test.step('it pauses at 17:00', () => expectPhysicalState(hub, charger, { isOn: false }));
  await stack.clock.advanceTime(8 * HOUR_MS);
  await test.step('it starts at 01:00', () => expectPhysicalState(hub, charger, { isOn: true }));
  await stack.clock.advanceTime(4 * HOUR_MS);
  await test.step('it stops at 05:00', () => expectPhysicalState(hub, charger, { isOn: false }));
});

for (const [period, startHour] of [
  ['before 13:15', 10],
  ['after 13:15', 17],
] as const) {
  test.describe(period, () => {
    test.use({ startHour, isPriceSourceReachable: false });

    test('check 9: without prices the car charges now and a notice is shown', async ({
      home,
      hub,
      phone,
    }) => {
      await pauseCharger(home);
      await expectPhysicalState(hub, charger, { isOn: false });

      await addRuleForFourHoursBySeven(phone);

      await phone.expectText('Prices are missing');
      await phone.expectText(/^Now until/);
      await expectPhysicalState(hub, charger, { isOn: true });
    });
  });
}

test.describe('before 13:15', () => {
  test.use({ startHour: 10 });

  test('the plan is provisional until the prices of tomorrow are published', async ({
    stack,
    phone,
  }) => {
    await addRuleForFourHoursBySeven(phone);
    await phone.expectText('This plan is provisional. It is updated at 13:15');

    await stack.clock.advanceTime(3.25 * HOUR_MS);

    await expect(phone.getText('This plan is provisional')).toBeHidden();
    await expect(phone.getText('Prices are missing')).toBeHidden();
  });
});
