import { describe, expect, it } from 'vitest';
import type { EvChargerState, PairingSession } from '../../src/contract/schema.js';
import { startHubHarness, waitUntil } from '../support/hubHarness.js';
import { advanceToMinute, buildPlan, sendSchedule } from './energyFixtures.js';

async function startChargingHome() {
  const harness = await startHubHarness();
  const envelope = await harness.sendRequest('startPairing', { type: 'evCharger' });
  const { ocpp } = (envelope as { response: PairingSession }).response;
  const charger = await harness.simulator.connectCharger(ocpp!);
  const id = await harness.configureDevice({ externalId: charger.externalId, type: 'evCharger' });
  const waitForReportedState = (expected: Partial<EvChargerState>) =>
    expect
      .poll(() => harness.server.getDeviceReport({ id })?.state, { timeout: 20_000, interval: 5 })
      .toMatchObject(expected);
  await waitForReportedState({ on: true, currentA: 32, powerW: 7360 });
  return { harness, charger, id, waitForReportedState };
}

describe('an OCPP charger', () => {
  it('stays paused through a reboot and starts at the planned time', async () => {
    const { harness, charger, id, waitForReportedState } = await startChargingHome();
    await sendSchedule(harness, { loads: [buildPlan({ id }, [[1, 60]])] });
    await waitForReportedState({ on: false });
    charger.receivedMethods.length = 0;
    charger.runAction('rebootCharger');
    await waitUntil(() => charger.receivedMethods.length > 0 && !charger.state.isOn);
    await waitForReportedState({ on: false, charging: false });
    await advanceToMinute(harness, 1);
    await waitForReportedState({ on: true, charging: true, currentA: 32 });
  });

  it('is reduced by the live limit and gets its current back', async () => {
    const { harness, waitForReportedState } = await startChargingHome();
    const meter = await harness.addDevice('meterReader', 'meterReader');
    await sendSchedule(harness, { maxKw: 10 });
    await harness.runAction(meter, 'setExtraLoad', 5);
    await waitForReportedState({ currentA: 14, powerW: 3220 });
    await sendSchedule(harness, { maxKw: null });
    await waitForReportedState({ currentA: 32, powerW: 7360 });
  });
});
