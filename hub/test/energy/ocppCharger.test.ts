import { describe, expect, it } from 'vitest';
import type { EvChargerState, PairingSession } from '../../src/contract/schema.js';
import { startHubHarness } from '../support/hubHarness.js';
import { POLL_OPTIONS, waitUntil } from '../support/waitUntil.js';
import { advanceToMinute, buildPlan, sendSchedule } from './energyFixtures.js';

async function startChargingHome() {
  const harness = await startHubHarness();
  const envelope = await harness.sendRequest('startPairing', { type: 'evCharger' });
  const { ocpp } = (envelope as { response: PairingSession }).response;
  const charger = await harness.simulator.connectCharger(ocpp!);
  const id = await harness.configureDevice({ externalId: charger.externalId, type: 'evCharger' });
  const waitForReportedState = (expected: Partial<EvChargerState>) =>
    expect
      .poll(() => harness.server.getDeviceReport({ id })?.state, POLL_OPTIONS)
      .toMatchObject(expected);
  await waitForReportedState({ on: true, currentA: 32, powerW: 7360 });
  return { harness, charger, id, waitForReportedState };
}

describe('an OCPP charger', () => {
  it('confirms a pause command when it has paused', async () => {
    const { harness, charger, id } = await startChargingHome();

    const result = await harness.sendCommand({ id }, { command: 'setPowerState', value: false });
    await waitUntil(() => result.outcome);

    expect(result.outcome).toEqual({ status: 'done' });
    expect(charger.state.isCharging).toBe(false);
  });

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
