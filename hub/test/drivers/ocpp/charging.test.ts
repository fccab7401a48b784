import { describe, expect, it } from 'vitest';
import { CHARGER_QUIRKS } from '../../../dev/simulator/ocpp/profileStore.js';
import { POLL_OPTIONS, waitUntil } from '../../support/waitUntil.js';
import { pairCharger } from '../support/chargerHarness.js';

const PAUSE = { command: 'setPowerState', value: false } as const;
const RESUME = { command: 'setPowerState', value: true } as const;
const LIMIT_TO_10_A = { command: 'setChargeCurrent', value: 10 } as const;

describe.each([
  ['no quirks', []],
  ['profiles that a reboot erases', ['forgetsProfilesOnReboot']],
  ['every quirk', CHARGER_QUIRKS],
] as const)('a charger with %s', (_name, quirks) => {
  it('pauses without ending the transaction', async () => {
    const { harness, charger, device, waitForState } = await pairCharger(quirks);

    await harness.sendCommand(device, PAUSE);
    await waitForState({ on: false, pluggedIn: true, charging: false, powerW: 0 });

    expect(charger.state.isCharging).toBe(false);
    expect(charger.receivedMethods).not.toContain('RemoteStopTransaction');
  });

  it('resumes at the current that was set while it was paused', async () => {
    const { harness, charger, device, waitForState } = await pairCharger(quirks);

    for (const command of [PAUSE, LIMIT_TO_10_A, RESUME]) {
      await harness.sendCommand(device, command);
    }
    await waitForState({ on: true, currentA: 10, powerW: 2300 });

    expect(charger.state).toMatchObject({ isCharging: true, currentLimitA: 10 });
  });

  it('gets its limit again after a reboot', async () => {
    const { harness, charger, device, waitForState } = await pairCharger(quirks);
    await harness.sendCommand(device, LIMIT_TO_10_A);
    await waitForState({ powerW: 2300 });

    charger.runAction('rebootCharger');

    await expect
      .poll(() => charger.state, POLL_OPTIONS)
      .toMatchObject({ isCharging: true, currentLimitA: 10 });
  });

  it('charges a car that was plugged in during a pause only after it is resumed', async () => {
    const { harness, charger, device, waitForState } = await pairCharger(quirks);
    charger.runAction('setPluggedIn', false);
    await harness.sendCommand(device, PAUSE);
    await waitForState({ on: false, pluggedIn: false });
    charger.runAction('setPluggedIn', true);
    await charger.flushCalls();
    const wasChargingDuringPause = charger.state.isCharging;

    await harness.sendCommand(device, RESUME);
    await waitForState({ on: true, charging: true });

    expect(wasChargingDuringPause).toBe(false);
  });
});

describe('OCPP charging', () => {
  it('does not confirm a pause that the charger accepts and ignores', async () => {
    const { harness, device, waitForState } = await pairCharger(['ignoresProfiles']);

    await harness.sendCommand(device, PAUSE);
    await harness.sendCommand(device, LIMIT_TO_10_A);
    await waitForState({ currentA: 10 });

    expect(harness.listener.reports.map(({ state }) => state)).not.toContainEqual(
      expect.objectContaining({ on: false }),
    );
  });

  it('neither writes nor queues a command while the charger is disconnected', async () => {
    const { harness, charger, device, waitForState } = await pairCharger();
    await charger.setConnectionEnabled(false);
    await waitUntil(() => harness.listener.availability.get(device.id) === 'unavailable');

    const isWritten = await harness.sendCommand(device, PAUSE);
    await charger.setConnectionEnabled(true);
    await waitUntil(() => harness.listener.availability.get(device.id) === 'available');
    await waitForState({ currentA: 32 });

    expect(isWritten).toBe(false);
    expect(charger.state.isCharging).toBe(true);
  });

  it('resumes a transaction that was paused before a restart', async () => {
    const { harness, charger, device, waitForState } = await pairCharger();
    await harness.sendCommand(device, PAUSE);
    await waitForState({ on: false });
    await harness.driver.stopDriver();
    await harness.startDriver();

    await waitUntil(() => harness.driver.sendCommand(device.id, RESUME));
    await waitForState({ on: true, charging: true });

    expect(charger.state.isCharging).toBe(true);
  });

  it('ignores an impossible meter value', async () => {
    const { harness, charger, device } = await pairCharger();

    charger.runAction('sendImpossibleMeterValue');
    await charger.flushCalls();

    expect(harness.listener.getState(device).powerW).toBe(7360);
  });
});
