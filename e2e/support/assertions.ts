import { expect } from '@playwright/test';
import type { HomeClient } from '../../dev/stack/api/homeClient';
import type { DevHub } from '../../dev/stack/processes/devHub';
import { waitUntil } from '../../dev/stack/time';
import type { Alarm, AlarmType } from '../../src/api/schema';

/** Asserts on the simulated device itself, whatever the hub or the server believes. */
export async function expectPhysicalState(
  hub: DevHub,
  device: { externalId: string },
  expectedState: Record<string, unknown>,
): Promise<void> {
  await expect.poll(() => hub.simulator.getPhysicalState(device)).toMatchObject(expectedState);
}

export function waitForAlarm(home: HomeClient, type: AlarmType): Promise<Alarm> {
  return waitUntil(`a ${type} alarm is open`, async () =>
    (await home.getSnapshot()).openAlarms.find((alarm) => alarm.type === type),
  );
}

export async function listAlarms(home: HomeClient): Promise<Alarm[]> {
  return (await home.listHistory()).flatMap((item) => (item.kind === 'alarm' ? item.alarm : []));
}

/** Returns the logged commands, newest first. */
export async function listCommands(home: HomeClient) {
  return (await home.listHistory()).flatMap((item) =>
    item.kind === 'event' && item.details.code === 'command' ? item.details : [],
  );
}
