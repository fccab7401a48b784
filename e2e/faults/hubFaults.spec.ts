import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import Database from 'libsql';
import type { ProductionHome } from '../../dev/stack/production/productionHome';
import { DAY_MS } from '../../dev/stack/time';
import { DURATIONS_MS } from '../../src/api/constants';
import { createClockOffsetOptions } from './support/clockOffset';
import { test } from './support/fixtures';
import { waitForOpenAlarms, waitUntilValveClosed } from './support/observations';

/** With a file size limit of 0 every write to a file fails, as on a full disk. */
const NO_WRITES_OPTION = '--fsize=0';

async function expectOneLeakAlarm(home: ProductionHome): Promise<void> {
  const alarms = await waitForOpenAlarms(home, 'an alarm shows the closure', (open) =>
    open.some(({ shutoff }) => shutoff?.status === 'closed'),
  );
  expect(alarms).toMatchObject([{ type: 'leak', state: 'active' }]);
}

test.describe('a hub closes the valve and raises the alarm', () => {
  test('when its disk becomes full', async ({ home, valve, leakSensor }) => {
    execFileSync('prlimit', [`--pid=${home.hub.pid}`, NO_WRITES_OPTION]);

    await home.bridge.reportState(leakSensor, { water_leak: true });

    await waitUntilValveClosed(valve);
    await expectOneLeakAlarm(home);
  });

  const restarts = [
    ['on a full disk after SIGKILL', 'SIGKILL', { commandPrefix: ['prlimit', NO_WRITES_OPTION] }],
    ['on a full disk after SIGTERM', 'SIGTERM', { commandPrefix: ['prlimit', NO_WRITES_OPTION] }],
    ['with its clock in 1970', 'SIGTERM', createClockOffsetOptions(-Date.now())],
    ['with its clock 10 years ahead', 'SIGTERM', createClockOffsetOptions(3650 * DAY_MS)],
  ] as const;

  for (const [condition, signal, startOptions] of restarts) {
    test(`when it starts ${condition}`, async ({ home, valve, leakSensor }) => {
      await home.hub.stopService(signal);
      await home.bridge.reportState(leakSensor, { water_leak: true });

      await home.hub.startService(startOptions);

      await waitUntilValveClosed(valve);
      await expectOneLeakAlarm(home);
    });
  }

  test('when malformed events are first in its outbox', async ({ home, valve, leakSensor }) => {
    await home.hub.stopService();
    const id = randomUUID();
    const database = new Database(path.join(home.hub.dataDirectory, 'hub.db'));
    const insertEvent = database.prepare('INSERT INTO outbox (id, event) VALUES (?, ?)');
    insertEvent.run(id, JSON.stringify({ id, type: 'alarmTriggered', alarmType: 'flood' }));
    for (const event of ['{"type":"alarmTrig', 'null', '{}']) insertEvent.run(randomUUID(), event);
    database.close();
    await home.hub.startService();

    await home.bridge.reportState(leakSensor, { water_leak: true });

    await waitUntilValveClosed(valve);
    await expectOneLeakAlarm(home);
  });
});

test('a hub refuses an unlock that a stalled link delayed', async ({ stack, server, home }) => {
  const lock = await home.installDevice('lock');
  const phone = await stack.connectPhone(server, home.admin);
  home.link.setStalled(true);

  const commandId = phone.sendCommand({ deviceId: lock.id, command: 'unlockDoor' });
  await setTimeout(2 * DURATIONS_MS.maxCommandTransit + 1000);
  home.link.setStalled(false);

  expect(await phone.waitForResult(commandId)).toMatchObject({ reason: 'expired' });
  expect(lock.receivedCommands).toEqual([]);
});
