import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { climateSamples } from '../../src/modules/climate/tables.js';
import { readBody } from '../support/apiClient.js';
import { addDevice, addRoom, startHome } from '../support/builders.js';

async function startRoomWithSensor() {
  const { server, home, hub, api } = await startHome({ now: '2027-01-11T10:00:00Z' });
  const { id: roomId } = await addRoom(home);
  const sensor = await addDevice(home, 'airSensor', { roomId });
  const listSamples = async () =>
    (await readBody(api.get(`${home.path}/rooms/${roomId}/climate`))).items;
  return { server, home, hub, roomId, sensor, listSamples };
}

describe('climate samples', () => {
  it('keeps the last report of each 15-minute interval, oldest first', async () => {
    const { server, hub, sensor, listSamples } = await startRoomWithSensor();

    for (const co2 of [600, 700, 800]) {
      await hub.reportDevice(sensor, { co2, tempC: 21.5 });
      server.clock.advanceTime(10 * MINUTE_MS);
    }

    expect(await listSamples()).toEqual([
      { at: '2027-01-11T10:00:00.000Z', co2: 700, tempC: 21.5, humidity: null },
      { at: '2027-01-11T10:15:00.000Z', co2: 800, tempC: 21.5, humidity: null },
    ]);
  });

  it('combines sensors into the mean temperature and the highest CO₂ and humidity', async () => {
    const { home, hub, roomId, sensor, listSamples } = await startRoomWithSensor();
    const otherSensor = await addDevice(home, 'airSensor', { roomId });

    await hub.reportDevice(sensor, { co2: 900, humidity: 30, tempC: 20 });
    await hub.reportDevice(otherSensor, { co2: 600, humidity: 50, tempC: 22 });

    expect(await listSamples()).toMatchObject([{ co2: 900, humidity: 50, tempC: 21 }]);
  });

  it("uses a leak sensor's temperature only while no air sensor has one", async () => {
    const { home, hub, roomId, sensor, listSamples } = await startRoomWithSensor();
    await hub.reportDevice(await addDevice(home, 'leakSensor', { roomId }), {}, { roomTempC: 16 });
    expect(await listSamples()).toMatchObject([{ tempC: 16 }]);

    await hub.reportDevice(sensor, { tempC: 21 });

    expect(await listSamples()).toMatchObject([{ tempC: 21 }]);
  });

  it('adds no sample when the hub repeats an old report', async () => {
    const { server, hub, sensor, listSamples } = await startRoomWithSensor();
    const devices = [hub.buildReport(sensor, { co2: 600 })];
    await hub.sendState({ devices });
    server.clock.advanceTime(HOUR_MS);

    await hub.sendState({ devices });

    expect(await listSamples()).toMatchObject([{ at: '2027-01-11T10:00:00.000Z' }]);
  });

  it('deletes samples that are older than 24 hours', async () => {
    const { server, hub, sensor, listSamples } = await startRoomWithSensor();

    for (const co2 of [600, 700]) {
      await hub.reportDevice(sensor, { co2 });
      await server.advanceClock(13 * HOUR_MS);
    }

    expect(await listSamples()).toMatchObject([{ co2: 700 }]);
    expect(await server.context.db.$count(climateSamples)).toBe(1);
  });
});
