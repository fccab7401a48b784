import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { listShutoffStatuses, startWaterHome } from './safetyFixtures.js';

describe('a valve that does not close', () => {
  async function startLeakWithFault(action: 'setJammed' | 'setUnresponsive') {
    const home = await startWaterHome();
    await home.harness.runAction(home.valve, action, true);
    await home.harness.runAction(home.sensor, 'setWet', true);
    return home;
  }

  it.each([0, -400 * 24 * HOUR_MS, 400 * 24 * HOUR_MS])(
    'is retried every 5 s and fails at 30 s when the clock jumps by %i ms',
    async (clockOffsetMs) => {
      const { harness, valve } = await startLeakWithFault('setJammed');
      harness.clock.shiftWallClock(clockOffsetMs);

      await harness.advanceTime(30 * SECOND_MS - 1);
      expect(valve.receivedCommands).toHaveLength(6);
      expect(listShutoffStatuses(harness)).toEqual([]);

      await harness.advanceTime(1);
      expect(valve.receivedCommands).toHaveLength(7);
      expect(listShutoffStatuses(harness)).toEqual(['failed']);
    },
  );

  it('withdraws the failure when it closes later, and logs one failed command', async () => {
    const { harness, valve } = await startLeakWithFault('setJammed');
    await harness.advanceTime(2 * MINUTE_MS);

    await harness.runAction(valve, 'setJammed', false);
    await harness.advanceTime(10 * SECOND_MS);

    expect(listShutoffStatuses(harness)).toEqual(['failed', 'closed']);
    expect(harness.server.listEvents('commandFinished')).toMatchObject([
      { source: 'safety', status: 'failed', reason: 'timeout' },
      { source: 'safety', status: 'done' },
    ]);
  });

  it('fails at 30 s although the sensor flaps', async () => {
    const { harness, sensor } = await startLeakWithFault('setJammed');
    await harness.advanceTime(20 * SECOND_MS);

    await harness.runAction(sensor, 'setWet', false);
    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(10 * SECOND_MS);

    expect(listShutoffStatuses(harness)).toEqual(['failed']);
  });

  it('does not report the failure again after a restart', async () => {
    const { harness } = await startLeakWithFault('setJammed');
    await harness.advanceTime(30 * SECOND_MS);

    await harness.restartHub();
    await harness.advanceTime(MINUTE_MS);

    expect(listShutoffStatuses(harness)).toEqual(['failed']);
  });

  it.each([
    ['setJammed', 'open'],
    ['setUnresponsive', null],
  ] as const)('after %s is shown as %s, not as moving', async (action, position) => {
    const { harness, valve } = await startLeakWithFault(action);

    await harness.advanceTime(40 * SECOND_MS);

    expect(harness.server.getDeviceReport(valve)?.state).toEqual({ position });
  });
});
