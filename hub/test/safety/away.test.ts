import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { USER_ID, type HubHarness } from '../support/hubHarness.js';
import { dryAndResolveLeak, setAway, startWaterHome } from './safetyFixtures.js';

async function startAwayHome() {
  const home = await startWaterHome();
  const lock = await home.harness.addDevice('lock', 'lock');
  await home.harness.runAction(lock, 'setLocked', false);
  await switchAway(home.harness, true);
  return { ...home, lock };
}

/** Also waits for the valve. */
async function switchAway(harness: HubHarness, isAway: boolean) {
  await setAway(harness, isAway);
  await harness.advanceTime(VALVE_TRAVEL_MS);
}

describe('Away', () => {
  it('arms motion, locks the doors and closes the valve', async () => {
    const { harness, valve, lock } = await startAwayHome();

    expect(harness.server.status).toMatchObject({
      isMotionArmed: true,
      awaySince: '2026-01-14T12:00:00.000Z',
    });
    expect(lock.state.isLocked).toBe(true);
    expect(valve.state.isOpen).toBe(false);
  });

  it('leaves the valve open when the admin has chosen so', async () => {
    const { harness, valve } = await startWaterHome();
    const away = { closeValve: false, lowerHeating: true };
    await harness.updateConfig({ protection: { ...harness.home.protection, away } });

    await switchAway(harness, true);

    expect(valve.receivedCommands).toEqual([]);
  });

  it('takes over the closure of a running valve test', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.sendRequest('startValveTest', { deviceId: valve.id });

    await switchAway(harness, true);
    await harness.advanceTime(MINUTE_MS);
    expect(valve.state.isOpen).toBe(false);

    await switchAway(harness, false);
    expect(valve.state.isOpen).toBe(true);
  });
});

describe('coming home', () => {
  it('disarms and reopens but never unlocks, also after a restart', async () => {
    const { harness, valve, lock } = await startAwayHome();
    await harness.restartHub(HOUR_MS);

    await switchAway(harness, false);

    expect(harness.server.status).toMatchObject({ isMotionArmed: false, awaySince: null });
    expect(valve.state.isOpen).toBe(true);
    expect(lock.state.isLocked).toBe(true);
  });

  it('keeps motion armed when a user had armed it', async () => {
    const { harness } = await startWaterHome();
    await harness.sendRequest('setMotionArmed', { isArmed: true, userId: USER_ID });
    await switchAway(harness, true);

    await switchAway(harness, false);

    expect(harness.server.status?.isMotionArmed).toBe(true);
  });

  it('keeps a valve closed that was closed before Away', async () => {
    const { harness, valve } = await startWaterHome();
    await harness.runAction(valve, 'setOpen', false);
    await switchAway(harness, true);

    await switchAway(harness, false);

    expect(valve.state.isOpen).toBe(false);
  });

  it('keeps the valve closed after a leak, even a resolved one', async () => {
    const { harness, valve, sensor } = await startAwayHome();
    await harness.runAction(sensor, 'setWet', true);
    await dryAndResolveLeak(harness, sensor);
    await harness.restartHub();

    await switchAway(harness, false);

    expect(valve.state.isOpen).toBe(false);
  });

  it.each([true, false])(
    'keeps the valve closed after a close command (network online: %s)',
    async (isOnline) => {
      const { harness, valve } = await startAwayHome();
      await harness.simulator.setBridgeOnline(isOnline);
      await harness.sendCommand(valve, { command: 'closeValve' });
      await harness.simulator.setBridgeOnline(true);

      await switchAway(harness, false);

      expect(valve.state.isOpen).toBe(false);
    },
  );
});
