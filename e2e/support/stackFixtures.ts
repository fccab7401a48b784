import { TZDate } from '@date-fns/tz';
import { test } from '@playwright/test';
import { addDays, setHours, startOfDay } from 'date-fns';
import type { HomeClient } from '../../dev/stack/api/homeClient';
import type { DevHub } from '../../dev/stack/processes/devHub';
import {
  installDevice,
  installHome,
  type DeviceDefinition,
  type Installation,
} from '../../dev/stack/seed/installation';
import { startTemporaryStack, type Stack } from '../../dev/stack/startStack';
import { IN_OSLO, TIMEZONE } from '../../dev/stack/time';
import type { Device } from '../../src/api/schema';
import { createUser } from './people';

interface StackOptions {
  /** The hour in Norway at which the test starts. */
  startHour: number;
  isPriceSourceReachable: boolean;
}

interface StackFixtures {
  stack: Stack;
  /** A claimed hub with no devices, of which `home` and `hub` are the two sides. */
  installation: Installation;
  home: HomeClient;
  hub: DevHub;
  addDevice: (definition: DeviceDefinition) => Promise<Device>;
}

/** What the stack's processes have logged since the previous test of this worker. */
const logLines: string[] = [];

/** January has no clock change. A future one keeps tokens valid by the browser's real clock. */
function getInitialClockOffsetMs(): number {
  return new TZDate(new Date().getFullYear() + 1, 0, 2, TIMEZONE).getTime() - Date.now();
}

export const stackTest = test.extend<StackOptions & StackFixtures, { workerStack: Stack }>({
  startHour: [17, { option: true }],
  isPriceSourceReachable: [true, { option: true }],

  workerStack: [
    async ({}, use) => {
      const stack = await startTemporaryStack({
        clockOffsetMs: getInitialClockOffsetMs(),
        writeLog: (line) => logLines.push(line),
      });
      await use(stack);
      await stack.stopStack();
    },
    { scope: 'worker' },
  ],

  async stack({ workerStack: stack, startHour, isPriceSourceReachable }, use, testInfo) {
    stack.priceSource.isReachable = isPriceSourceReachable;
    // The server has stored no prices for the day after tomorrow.
    const startDay = addDays(startOfDay(stack.clock.getTime(), IN_OSLO), 2);
    await stack.clock.advanceToTime(setHours(startDay, startHour));
    await stack.server.startServer();
    await use(stack);
    const log = logLines.splice(0).join('\n');
    if (testInfo.status !== testInfo.expectedStatus) console.error(log);
    await Promise.all(stack.hubs.listHubs().map((hub) => stack.hubs.deleteHub(hub)));
  },

  async installation({ stack }, use) {
    const admin = await createUser(stack, 'Ingrid Berg');
    await use(await installHome(stack, admin, { name: 'Solbakken 4B' }));
  },
  home: ({ installation }, use) => use(installation.home),
  hub: ({ installation }, use) => use(installation.hub),
  addDevice: ({ installation }, use) =>
    use((definition) => installDevice(installation, definition)),
});
