import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it } from 'vitest';
import { createChargerClient } from '../../../dev/simulator/ocpp/chargerClient.js';
import { POLL_OPTIONS, waitUntil } from '../../support/waitUntil.js';
import { isPortOpen, pairCharger, startChargerPairing } from '../support/chargerHarness.js';
import { startDriverHarness } from '../support/driverHarness.js';

describe('OCPP pairing', () => {
  it('returns connection settings only for a car charger', async () => {
    const harness = await startDriverHarness();

    expect(await harness.driver.startInclusion('valve', 60_000)).toBeNull();
    expect(await harness.driver.startInclusion('evCharger', 60_000)).toEqual({
      url: expect.stringMatching(/^ws:\/\/127\.0\.0\.1:\d+\/ocpp$/),
      identity: expect.stringMatching(/^varde\w{5}$/),
      password: expect.stringMatching(/^\w{16}$/),
    });
  });

  it('pairs a charger while Zigbee2MQTT is offline', async () => {
    const harness = await startDriverHarness();
    await harness.simulator.setBridgeOnline(false);

    expect(await harness.driver.startInclusion('evCharger', 60_000)).toHaveProperty('url');
  });

  it('lists a charger that has connected as a new candidate', async () => {
    const { harness, credentials } = await startChargerPairing();
    const candidatesBefore = harness.driver.listDiscoveredDevices();

    const charger = await harness.simulator.connectCharger(credentials);
    await waitUntil(() => charger.state.isCharging);

    expect(candidatesBefore).toEqual([]);
    expect(harness.driver.listDiscoveredDevices()).toMatchObject([
      { vendor: 'Simulert', model: 'OC-32', supportedTypes: ['evCharger'], isNewlyJoined: true },
    ]);
  });

  it('keeps a connected candidate for 15 min', async () => {
    const { harness, credentials } = await startChargerPairing();
    const charger = await harness.simulator.connectCharger(credentials);
    await waitUntil(() => charger.state.isCharging);

    await harness.advanceTime(14 * 60_000);
    const candidatesAfter14Minutes = harness.driver.listDiscoveredDevices();
    await harness.advanceTime(60_000);

    expect(candidatesAfter14Minutes).toHaveLength(1);
    expect(harness.driver.listDiscoveredDevices()).toEqual([]);
  });

  it('stops listening when the window ends with no charger', async () => {
    const { harness, credentials } = await startChargerPairing();

    await harness.advanceTime(60_000);

    expect(await isPortOpen(credentials.url)).toBe(false);
  });

  it('shows the same settings on a retry, also after a restart', async () => {
    const { harness, credentials } = await startChargerPairing();
    await harness.advanceTime(5 * 60_000);
    await harness.driver.stopDriver();
    await harness.startDriver();

    expect(await harness.driver.startInclusion('evCharger', 60_000)).toEqual(credentials);
  });

  it('gives the next charger its own password', async () => {
    const { harness, credentials } = await pairCharger();

    const nextCredentials = await harness.driver.startInclusion('evCharger', 60_000);

    expect(nextCredentials?.password).not.toBe(credentials.password);
  });

  it('stores no plaintext password for a paired charger', async () => {
    const { harness, credentials } = await pairCharger();

    expect([...harness.store.jsonByKey.values()].join()).not.toContain(credentials.password);
  });

  it.each([{ password: 'incorrect-password' }, { password: '' }, { identity: 'unknown' }])(
    'refuses a charger with %j',
    async (overrides) => {
      const { credentials } = await startChargerPairing();

      const connection = createChargerClient({ ...credentials, ...overrides }).connect();

      await expect(connection).rejects.toMatchObject({ code: 401 });
    },
  );

  it('lifts the limit of a removed charger and stops listening', async () => {
    const { harness, credentials, charger, device, waitForState } = await pairCharger();
    await harness.sendCommand(device, { command: 'setPowerState', value: false });
    await waitForState({ on: false });

    await harness.setConfigs([]);
    await waitUntil(() => !charger.state.isConnected);

    expect(charger.state.isCharging).toBe(true);
    expect(await isPortOpen(credentials.url)).toBe(false);
  });

  it('reports a configured charger whose password it does not have as having left', async () => {
    const harness = await startDriverHarness();

    const device = await harness.configureDevice({ externalId: 'ocpp:varde12345' }, 'evCharger');

    expect(harness.listener.availability.get(device.id)).toBe('leftNetwork');
  });

  it('retries listening when the port was in use at start', async () => {
    const { harness, credentials, charger } = await pairCharger();
    await charger.setConnectionEnabled(false);
    await harness.driver.stopDriver();
    const otherServer = createServer().listen(Number(new URL(credentials.url).port), '127.0.0.1');
    await once(otherServer, 'listening');
    await harness.startDriver();
    await waitUntil(() => harness.logger.error.mock.calls.length > 0);
    await once(otherServer.close(), 'close');

    await harness.advanceTime(30_000);

    await expect.poll(() => isPortOpen(credentials.url), POLL_OPTIONS).toBe(true);
  });
});
