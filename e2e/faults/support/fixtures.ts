import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { expect, test as baseTest } from '@playwright/test';
import {
  startProductionHome,
  type InstalledDevice,
  type ProductionHome,
} from '../../../dev/stack/production/productionHome';
import {
  startProductionStack,
  type ProductionStack,
} from '../../../dev/stack/production/productionStack';
import {
  createMysql,
  createRedis,
  type NetworkService,
} from '../../../dev/stack/production/systemServices';

interface TestFixtures {
  /** Has no services yet. Their output goes to services.log in the test's output directory. */
  stack: ProductionStack;
  redis: NetworkService;
  server: NetworkService;
  home: ProductionHome;
  valve: InstalledDevice;
  leakSensor: InstalledDevice;
}

export const test = baseTest.extend<TestFixtures, { workerMysql: NetworkService }>({
  workerMysql: [
    async ({}, use) => {
      const stack = await startProductionStack();
      try {
        await use(await stack.addService(await createMysql(stack)));
      } finally {
        await stack.stopStack();
      }
    },
    { scope: 'worker' },
  ],

  stack: async ({}, use, testInfo) => {
    const logFile = createWriteStream(testInfo.outputPath('services.log'));
    const stack = await startProductionStack((line) => logFile.write(`${line}\n`));
    await use(stack);
    await stack.stopStack();
    logFile.end();
    expect(stack.listCrashedServices(), 'services that exited by themselves').toEqual([]);
  },

  redis: async ({ stack }, use) => use(await stack.addService(await createRedis(stack))),

  server: async ({ stack, workerMysql, redis }, use) => {
    await stack.migrateDatabase(`${workerMysql.url}_${randomBytes(6).toString('hex')}`);
    await use(await stack.startServer(redis));
  },

  home: async ({ stack, server }, use) => use(await startProductionHome(stack, server)),
  valve: async ({ home }, use) => use(await home.installDevice('valve')),
  leakSensor: async ({ home }, use) => use(await home.installDevice('leakSensor')),
});
