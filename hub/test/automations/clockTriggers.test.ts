import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { startHubHarness } from '../support/hubHarness.js';
import { automateLightOffline, buildTimeTrigger } from './automationFixtures.js';

/** By default the hub starts at 13:00 in the home's timezone. */
async function startTimedLight(time: string, startTime?: string) {
  const harness = await startHubHarness({ startTime });
  return { harness, countRuns: await automateLightOffline(harness, buildTimeTrigger(time)) };
}

describe('a time trigger with no server', () => {
  it('fires at its time', async () => {
    const { harness, countRuns } = await startTimedLight('13:02');
    await harness.advanceTime(2 * MINUTE_MS - 1);

    expect(countRuns()).toBe(0);

    await harness.advanceTime(1);

    expect(countRuns()).toBe(1);
  });

  it('fires again on each following day', async () => {
    const { harness, countRuns } = await startTimedLight('13:01');
    for (let dayIndex = 0; dayIndex < 4; dayIndex += 1) {
      await harness.advanceTime(MINUTE_MS);
      harness.clock.shiftWallClock(24 * HOUR_MS - MINUTE_MS);
    }

    expect(countRuns()).toBe(4);
  });

  it('does not fire again after a restart', async () => {
    const { harness, countRuns } = await startTimedLight('13:01');
    await harness.advanceTime(MINUTE_MS);
    await harness.restartHub();
    await harness.advanceTime(MINUTE_MS);

    expect(countRuns()).toBe(1);
  });

  it('does not fire again when the wall clock steps back', async () => {
    const { harness, countRuns } = await startTimedLight('13:01');
    await harness.advanceTime(MINUTE_MS);
    harness.clock.shiftWallClock(-2 * MINUTE_MS);
    await harness.advanceTime(2 * MINUTE_MS);

    expect(countRuns()).toBe(1);
  });

  it.each([
    { lateMinutes: 5, expected: 1 },
    { lateMinutes: 6, expected: 0 },
  ])(
    'fires $expected times if the hub starts $lateMinutes min late',
    async ({ lateMinutes, expected }) => {
      const { harness, countRuns } = await startTimedLight('13:01');
      await harness.restartHub((1 + lateMinutes) * MINUTE_MS);
      await harness.advanceTime(MINUTE_MS);
      expect(countRuns()).toBe(expected);
    },
  );

  it('waits for Zigbee2MQTT when the hub starts before it', async () => {
    const { harness, countRuns } = await startTimedLight('13:01');
    await harness.simulator.setBridgeOnline(false);
    await harness.restartHub(MINUTE_MS);
    await harness.advanceTime(MINUTE_MS);
    await harness.simulator.setBridgeOnline(true);
    await harness.flushTraffic();

    expect(countRuns()).toBe(1);
  });

  it('fires at start when Zigbee2MQTT is online before the automations have loaded', async () => {
    const { harness, countRuns } = await startTimedLight('13:01');
    const subscription = harness.simulator.broker.waitForSubscription();
    vi.doMock('../../src/secondaryFeatures.js', async (importOriginal) => {
      await subscription;
      await harness.simulator.flush();
      return importOriginal();
    });
    onTestFinished(() => vi.doUnmock('../../src/secondaryFeatures.js'));

    await harness.restartHub(5.5 * MINUTE_MS);

    expect(countRuns()).toBe(1);
  });

  it('does not fire for a time just before it was saved', async () => {
    const { harness, countRuns } = await startTimedLight('12:58');
    await harness.advanceTime(MINUTE_MS);

    expect(countRuns()).toBe(0);
  });

  it.each([
    ['forward', '2026-03-29T00:29:00Z'],
    ['back', '2026-10-25T00:29:00Z'],
  ])('fires once for 02:30 when the clocks go %s', async (_name, startTime) => {
    const { harness, countRuns } = await startTimedLight('02:30', startTime);
    await harness.advanceTime(2 * MINUTE_MS);
    harness.clock.shiftWallClock(58 * MINUTE_MS);
    await harness.advanceTime(2 * MINUTE_MS);

    expect(countRuns()).toBe(1);
  });
});

describe('a sunset trigger with no server', () => {
  it.each([
    ['at sunset in Oslo', '2026-12-21T14:10:00Z', {}],
    ['at solar noon in Tromsø', '2026-12-21T10:40:00Z', { latitude: 69.6492, longitude: 18.9553 }],
  ])('fires %s in December', async (_name, startTime, home) => {
    const harness = await startHubHarness({ startTime, home });
    const trigger = { kind: 'sunset', params: { offsetMinutes: 0 } } as const;
    const countRuns = await automateLightOffline(harness, trigger);
    await harness.advanceTime(5 * MINUTE_MS);

    expect(countRuns()).toBe(1);
  });
});
