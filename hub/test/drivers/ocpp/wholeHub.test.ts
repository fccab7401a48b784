import { describe, expect, it } from 'vitest';
import type { PairingSession } from '../../../src/contract/schema.js';
import { startHubHarness, waitUntil } from '../../support/hubHarness.js';

describe('an OCPP charger on the whole hub', () => {
  it('pairs, and a pause command is done when the charger has paused', async () => {
    const harness = await startHubHarness();
    const envelope = await harness.sendRequest('startPairing', { type: 'evCharger' });
    const { ocpp } = (envelope as { response: PairingSession }).response;
    const charger = await harness.simulator.connectCharger(ocpp!);
    await waitUntil(() => charger.state.isCharging);
    const id = await harness.configureDevice({ externalId: charger.externalId, type: 'evCharger' });

    const result = await harness.sendCommand({ id }, { command: 'setPowerState', value: false });
    await waitUntil(() => result.outcome);

    expect(result.outcome).toEqual({ status: 'done' });
    expect(charger.state.isCharging).toBe(false);
  });
});
