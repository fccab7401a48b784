import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import { createChargerClient } from '../../../dev/simulator/ocpp/chargerClient.js';
import type { ChargerQuirk } from '../../../dev/simulator/ocpp/profileStore.js';
import { POLL_OPTIONS, waitUntil } from '../../support/waitUntil.js';
import { startDriverHarness } from './driverHarness.js';

export async function startChargerPairing() {
  const harness = await startDriverHarness();
  const credentials = (await harness.driver.startInclusion('evCharger', 60_000))!;
  return { harness, credentials };
}

/** Pairs a charging, simulated charger. The test fails if any message violates OCPP's schemas. */
export async function pairCharger(quirks?: readonly ChargerQuirk[]) {
  const { harness, credentials } = await startChargerPairing();
  const charger = await harness.simulator.connectCharger({ ...credentials, quirks });
  onTestFinished(() => expect(charger.validationFailures).toEqual([]));
  await waitUntil(() => harness.driver.findDiscoveredDevice(charger.externalId));
  const device = await harness.configureDevice(charger, 'evCharger');
  const waitForState = (expectedState: object) =>
    expect.poll(() => harness.listener.getState(device), POLL_OPTIONS).toMatchObject(expectedState);
  await waitForState({ on: true, currentA: 32, powerW: 7360 });
  return { harness, credentials, charger, device, waitForState };
}

/** Pairs a client that answers no call from the hub and sends only what the test tells it to. */
export async function pairBareClient(options?: { isStrict: boolean }) {
  const { harness, credentials } = await startChargerPairing();
  const client = createChargerClient(credentials, options);
  await client.connect();
  const device = await harness.configureDevice(
    { externalId: `ocpp:${credentials.identity}` },
    'evCharger',
  );
  return { harness, credentials, client, device };
}

export async function isPortOpen(url: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  const isOpen = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isOpen;
}
