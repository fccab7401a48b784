import { expect } from '@playwright/test';
import { startControlApi } from '../dev/stack/control/controlApi';
import { resetDevData } from '../dev/stack/devData';
import { seedHomes } from '../dev/stack/seed/seedHomes';
import { DEVICE_TYPES } from '../src/api/constants';
import { test } from './support/fixtures';

test('a test login opens the seeded home, which is safe and has every device type', async ({
  stack,
  phone,
}) => {
  test.slow();
  const { home } = await seedHomes(stack);
  await phone.openApp();

  await phone.pressButton('Open dev panel');
  await phone.pressButton(/^Ingrid Berg/);

  await phone.expectText('Your home is safe');
  const { devices } = await home.getSnapshot();
  expect(new Set(devices.map(({ type }) => type))).toEqual(new Set(DEVICE_TYPES));
});

test('the control API refuses a page from another host', async ({ stack }) => {
  const { url, stopServer } = await startControlApi(stack);

  const response = await fetch(`${url}/status`, { headers: { origin: 'https://example.com' } });

  stopServer();
  expect(response.status).toBe(403);
});

test('a reset refuses a database that npm run dev did not create', async ({ stack }) => {
  await expect(resetDevData(stack)).rejects.toThrow('left unchanged');
});
