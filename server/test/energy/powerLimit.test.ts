import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock.js';
import { recordReadings } from '../metering/readings.js';
import { getInstant, MONDAY } from '../prices/priceSource.js';
import { readBody } from '../support/apiClient.js';
import { addDevice, startHome } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';
import { addRule } from './energyHome.js';

const POWER = {
  at: '2027-01-11T10:00:00.000Z',
  currentKw: 3,
  hourKwh: 1,
  projectedHourKwh: 2.5,
  limitedLoads: [],
};

describe('power limit', () => {
  it('refuses a maxKw below the load of an enabled rule and names the load', async () => {
    const { home, api } = await startHome();
    await addRule(home, 'evCharger');

    const { body } = await api.put(`${home.path}/power-limit`, { maxKw: '7,3' });

    expect(body).toMatchObject({ code: 'loadExceedsPowerLimit', limit: 7.3, names: ['evCharger'] });
  });

  it("lists the month's three highest hours, each from another day", async () => {
    const { home, api } = await startHome();
    await recordReadings(home, [
      ['2026-12-31', '23:00', 20],
      ['2027-01-01', '00:00', 6],
      ['2027-01-05', '17:00', 9],
      ['2027-01-05', '18:00', 11],
      ['2027-01-08', '18:00', 5],
      [MONDAY, '07:00', 7],
    ]);

    expect((await api.get(`${home.path}/power-limit`)).body).toMatchObject({
      monthPeaks: [
        { hourStart: getInstant('2027-01-05', '18:00'), kWh: 11 },
        { hourStart: getInstant(MONDAY, '07:00'), kWh: 7 },
        { hourStart: getInstant('2027-01-01', '00:00'), kWh: 6 },
      ],
      meanPeakKwh: 8,
    });
  });

  it('lists what the live limit did in the last 24 hours, newest first', async () => {
    const { server, home, hub, api } = await startHome();
    const { id: deviceId } = await addDevice(home, 'evCharger', { name: 'Garage' });
    for (const action of ['reduced', 'paused', 'restored']) {
      await hub.sendEvent({
        type: 'loadLimited',
        deviceId,
        action,
        currentA: null,
        projectedKwh: 11,
        maxKw: 10,
      });
      await server.advanceClock(9 * HOUR_MS);
    }

    expect((await api.get(`${home.path}/power-limit`)).body.recentActions).toMatchObject([
      { action: 'restored' },
      { action: 'paused', deviceName: 'Garage', projectedKwh: 11 },
    ]);
  });

  it('tells the app when the live limit acts', async () => {
    const { server, home, hub, admin } = await startHome();
    const { id: deviceId } = await addDevice(home, 'evCharger');
    const app = await connectApp(server, admin);

    await hub.sendEvent({
      type: 'loadLimited',
      deviceId,
      action: 'paused',
      currentA: null,
      projectedKwh: 11,
      maxKw: 10,
    });

    expect(await app.waitForEvent('home:changed', { resources: ['energy'] })).toMatchObject({
      homeId: home.id,
    });
  });
});

describe('live power', () => {
  it("returns the hub's latest report", async () => {
    const { home, hub, api } = await startHome();
    await hub.sendState({ power: { ...POWER, currentKw: 9 } });

    await hub.sendState({ power: POWER });

    expect((await api.get(`${home.path}/live-power`)).body).toEqual({ power: POWER });
  });

  it('is unknown after the hub is removed', async () => {
    const { home, hub, api } = await startHome();
    await hub.sendState({ power: POWER });

    await readBody(api.delete(`${home.path}/hub`));

    expect((await api.get(`${home.path}/live-power`)).body).toEqual({ power: null });
  });
});
