import type { CommandSource, EnergySchedule } from '../../src/contract/schema.js';
import type { LoadPlan } from '../../src/energy/schedule.js';
import { formatInstant, MINUTE_MS } from '../../src/time.js';
import type { HubHarness } from '../support/hubHarness.js';

/** The harness's default start time. Fixtures give instants as minutes after it. */
const START_TIME = Date.parse('2026-01-14T12:00:00Z');

export function getTimeAt(minute: number) {
  return START_TIME + minute * MINUTE_MS;
}

export function formatMinute(minute: number) {
  return formatInstant(getTimeAt(minute));
}

export function buildPlan(
  device: { id: string },
  runMinutes: [start: number, end: number][],
  overrides: Partial<LoadPlan> = {},
): LoadPlan {
  return {
    deviceId: device.id,
    loadKw: 2,
    runIntervals: runMinutes.map(([start, end]) => ({
      start: formatMinute(start),
      end: formatMinute(end),
    })),
    runNowUntil: null,
    validUntil: formatMinute(48 * 60),
    ...overrides,
  };
}

export function sendSchedule(harness: HubHarness, schedule: Partial<EnergySchedule>) {
  const defaults = { homeId: harness.home.id, version: 1, maxKw: null, prices: [], loads: [] };
  return harness.sendRequest('applyEnergySchedule', { ...defaults, ...schedule });
}

export function advanceToMinute(harness: HubHarness, minute: number) {
  return harness.advanceTime(getTimeAt(minute) - harness.clock.getTime());
}

export function listLoggedCommands(harness: HubHarness, source: CommandSource) {
  return harness.server.listEvents('commandFinished').filter((event) => event.source === source);
}
