import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { startHubHarness } from '../support/hubHarness.js';
import { advanceToMinute, formatMinute } from './energyFixtures.js';

/** The meter reports 35,000 kWh at 12:00, and after that only what the test publishes. */
async function startMeteredHome() {
  const harness = await startHubHarness();
  const meter = await harness.addDevice('meterReader', 'meterReader');
  await harness.runAction(meter, 'setUnresponsive', true);
  const publishReport = (payload: object) => harness.publishReport(meter, payload);
  await publishReport({ power: 3000, energy: 35_000 });
  const listReadings = () =>
    harness.server.listEvents('readingsRecorded').flatMap(({ readings }) => readings);
  return { harness, publishReport, listReadings };
}

describe('live power', () => {
  it('reports the power, the consumption in this hour and the projection', async () => {
    const { harness, publishReport } = await startMeteredHome();
    await advanceToMinute(harness, 4);
    await publishReport({ power: 6000 });

    expect(harness.server.power).toEqual({
      at: formatMinute(4),
      currentKw: 6,
      hourKwh: 0.2,
      projectedHourKwh: 5.8,
      limitedLoads: [],
    });
  });

  it('corrects the hour from a total that shows more than the power samples', async () => {
    const { harness, publishReport } = await startMeteredHome();
    await advanceToMinute(harness, 4);
    await publishReport({ power: 6000, energy: 35_000.35 });

    expect(harness.server.power?.hourKwh).toBe(0.35);
  });

  it('keeps the consumption in this hour across a restart', async () => {
    const { harness, publishReport } = await startMeteredHome();
    await advanceToMinute(harness, 4);
    await harness.restartHub();
    await publishReport({ power: 0 });

    expect(harness.server.power).toMatchObject({ currentKw: 0, hourKwh: 0.2 });
  });

  it('starts each clock hour from zero', async () => {
    const { harness, publishReport } = await startMeteredHome();
    await harness.restartHub(HOUR_MS - 120_000);
    await publishReport({ power: 6000 });
    await advanceToMinute(harness, 61);

    expect(harness.server.power?.hourKwh).toBe(0.1);
  });

  it('counts no consumption while the home exports', async () => {
    const { harness, publishReport } = await startMeteredHome();
    await publishReport({ power: -2000 });
    await advanceToMinute(harness, 2);

    expect(harness.server.power).toMatchObject({ currentKw: -2, hourKwh: 0, projectedHourKwh: 0 });
  });

  it('is unknown once the meter has been unresponsive for five minutes', async () => {
    const { harness } = await startMeteredHome();
    await advanceToMinute(harness, 6);

    expect(harness.server.power).toMatchObject({ currentKw: null, projectedHourKwh: null });
  });

  it('ignores an impossible power value', async () => {
    const { harness, publishReport } = await startMeteredHome();
    await publishReport({ power: 8_388_607 });

    expect(harness.server.power?.currentKw).toBe(3);
  });

  it('ignores a second meter reader', async () => {
    const { harness } = await startMeteredHome();
    const submeter = await harness.addDevice('meterReader', 'meterReader');
    await harness.publishReport(submeter, { power: 500 });

    expect(harness.server.power?.currentKw).toBe(3);
  });
});

describe('hourly readings', () => {
  it('keeps readings through a server outage and a restart', async () => {
    const { harness, publishReport, listReadings } = await startMeteredHome();
    await harness.stopServer();
    await harness.restartHub(HOUR_MS + 10_000);
    await publishReport({ power: 3000, energy: 35_002.5 });
    await harness.restartHub();
    await harness.startServer();

    expect(listReadings()).toEqual([{ hourStart: formatMinute(0), kWh: 2.5, isEstimated: false }]);
  });

  it('sends a long gap in events of at most 48 readings', async () => {
    const { harness, publishReport } = await startMeteredHome();
    harness.clock.shiftWallClock(50 * HOUR_MS);
    await publishReport({ energy: 35_100 });
    const events = harness.server.listEvents('readingsRecorded');

    expect(events.map(({ readings }) => readings.length)).toEqual([48, 2]);
  });
});
