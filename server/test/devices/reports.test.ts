import { describe, expect, it } from 'vitest';
import { DEVICE_TYPES } from '../../src/contract/constants.js';
import { addDevice, createHome, getSnapshot, startHome } from '../support/builders.js';
import { IDLE_STATUS } from '../support/fakeHub.js';
import { connectApp } from '../support/sockets.js';

describe('state reports', () => {
  it('shows every value as unknown until the hub reports it', async () => {
    const { home } = await startHome();

    for (const type of DEVICE_TYPES) await addDevice(home, type);

    const { devices } = await getSnapshot(home);
    expect(devices.map((device) => device.type)).toEqual(DEVICE_TYPES);
    expect(new Set(devices.flatMap((device) => Object.values(device.state)))).toEqual(
      new Set([null]),
    );
  });

  it('stores a report and sends it to the app', async () => {
    const { server, home, hub, admin } = await startHome();
    const valve = await addDevice(home, 'valve');
    const app = await connectApp(server, admin);

    await hub.reportDevice(valve, { position: 'closed' }, { battery: 80 });

    const expectedFields = { state: { position: 'closed' }, battery: 80, online: true };
    expect(await app.waitForEvent('device:state')).toMatchObject({
      deviceId: valve.id,
      ...expectedFields,
    });
    expect((await getSnapshot(home)).devices).toMatchObject([expectedFields]);
  });

  it('keeps the latest of several reports in one batch', async () => {
    const { home, hub } = await startHome();
    const light = await addDevice(home, 'light');

    await Promise.all([10, 20, 30].map((level) => hub.reportDevice(light, { level })));

    expect((await getSnapshot(home)).devices[0].state.level).toBe(30);
  });

  it("ignores a report about another home's device", async () => {
    const { server, home } = await startHome();
    const lock = await addDevice(home, 'lock');
    const otherHome = await createHome(server);

    await otherHome.hub.reportDevice(lock, { locked: true });

    expect((await getSnapshot(home)).devices[0].state.locked).toBeNull();
  });

  it('stores the valid parts of a partly malformed message', async () => {
    const { home, hub } = await startHome();
    const light = await addDevice(home, 'light');
    const devices = [{ deviceId: 7 }, hub.buildReport(light, { on: true })];

    await hub.sendState({ devices, status: IDLE_STATUS, power: 'high' });

    expect(await getSnapshot(home)).toMatchObject({
      devices: [{ state: { on: true } }],
      status: IDLE_STATUS,
    });
  });
});
