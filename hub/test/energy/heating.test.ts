import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { blockDatabaseWrites } from '../support/dataDirectory.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';
import { advanceToMinute, buildPlan, sendSchedule } from './energyFixtures.js';

/** The thermostat's normal setpoint is 21 °C. */
async function startHeatedHome() {
  const harness = await startHubHarness();
  const thermostat = await harness.addDevice('thermostat', 'thermostat');
  return {
    harness,
    thermostat,
    sendPlan: () => sendSchedule(harness, { loads: [buildPlan(thermostat, [[3, 5]])] }),
    setAway: (isAway: boolean) => harness.sendRequest('setAway', { isAway, userId: USER_ID }),
    listSentSetpoints: () =>
      thermostat.receivedCommands.map((payload) => payload.occupied_heating_setpoint),
  };
}

describe('planned heating', () => {
  it('is lowered by 3 °C outside its hours, once, across restarts', async () => {
    const { harness, sendPlan, listSentSetpoints } = await startHeatedHome();
    await sendPlan();
    await harness.restartHub(MINUTE_MS);
    await sendPlan();
    await advanceToMinute(harness, 4);
    await harness.restartHub(2 * MINUTE_MS);

    expect(listSentSetpoints()).toEqual([18, 21, 18]);
  });

  it('takes a setpoint from the app as the new normal one', async () => {
    const { harness, thermostat, sendPlan, listSentSetpoints } = await startHeatedHome();
    await sendPlan();
    await harness.sendCommand(thermostat, { command: 'setSetpoint', value: 23 });
    await advanceToMinute(harness, 5);

    expect(listSentSetpoints()).toEqual([18, 23, 20]);
  });

  it('takes a setpoint chosen at the device as the new normal one', async () => {
    const { harness, thermostat, sendPlan, listSentSetpoints } = await startHeatedHome();
    await sendPlan();
    thermostat.updateState({ setpoint: 18.5 });
    await advanceToMinute(harness, 5);

    expect(listSentSetpoints()).toEqual([18, 15.5]);
  });

  it('keeps a setpoint chosen at the device while the hub was down', async () => {
    const { harness, thermostat, sendPlan } = await startHeatedHome();
    await sendPlan();
    await harness.stopHub();
    thermostat.updateState({ setpoint: 24 });
    await advanceToMinute(harness, 4);
    await harness.startHub();

    expect(thermostat.state.setpoint).toBe(24);
  });

  it('recognises its own setpoint when the confirmation comes after a restart', async () => {
    const { harness, thermostat, sendPlan } = await startHeatedHome();
    await harness.runAction(thermostat, 'setUnresponsive', true);
    await sendPlan();
    await harness.restartHub(4 * MINUTE_MS);
    thermostat.updateState({ setpoint: 18, isUnresponsive: false });
    await harness.flushTraffic();

    expect(thermostat.state.setpoint).toBe(21);
  });

  it('does not take a retained, lowered setpoint for the normal one', async () => {
    const { harness, thermostat, sendPlan, listSentSetpoints } = await startHeatedHome();
    await sendPlan();
    const topic = `zigbee2mqtt/${thermostat.friendlyName}`;
    harness.simulator.publishRaw(topic, { occupied_heating_setpoint: 18 }, { retain: true });
    await advanceToMinute(harness, 4);
    await harness.runAction(thermostat, 'setUnresponsive', true);
    await harness.restartHub();
    await advanceToMinute(harness, 5);

    expect(listSentSetpoints()).toEqual([18, 21, 18]);
  });

  it('keeps the normal setpoint when Zigbee2MQTT republishes an outdated cache', async () => {
    const { harness, thermostat } = await startHeatedHome();
    await advanceToMinute(harness, 6);
    await sendSchedule(harness, { loads: [buildPlan(thermostat, [[8, 10]])] });

    await harness.simulator.setBridgeOnline(false, { isCrash: true });
    await harness.simulator.setBridgeOnline(true);
    await advanceToMinute(harness, 9);

    expect(thermostat.state.setpoint).toBe(21);
  });

  it('is not lowered while the normal setpoint cannot be stored', async () => {
    const { harness, thermostat, sendPlan } = await startHeatedHome();
    const unblockWrites = blockDatabaseWrites(harness.dataDirectory);
    await sendPlan();

    expect(thermostat.state.setpoint).toBe(21);

    unblockWrites();
    await advanceToMinute(harness, 1);

    expect(thermostat.state.setpoint).toBe(18);
  });
});

describe('heating during Away', () => {
  it('is lowered with no rule, and restored on coming home after a restart', async () => {
    const { harness, setAway, listSentSetpoints } = await startHeatedHome();
    await setAway(true);
    await harness.restartHub();
    await setAway(false);

    expect(listSentSetpoints()).toEqual([18, 21]);
  });

  it('is left alone if the admin has chosen so', async () => {
    const { harness, setAway, listSentSetpoints } = await startHeatedHome();
    const away = { closeValve: true, lowerHeating: false };
    await harness.updateConfig({ protection: { ...harness.home.protection, away } });
    await setAway(true);

    expect(listSentSetpoints()).toEqual([]);
  });

  it('keeps a manual setpoint until the next Away', async () => {
    const { harness, thermostat, setAway, listSentSetpoints } = await startHeatedHome();
    await setAway(true);
    await harness.sendCommand(thermostat, { command: 'setSetpoint', value: 23 });
    await setAway(false);

    expect(listSentSetpoints()).toEqual([18, 23]);

    await setAway(true);

    expect(thermostat.state.setpoint).toBe(20);
  });

  it("lowers an automation's setpoint too", async () => {
    const { harness, thermostat, setAway, listSentSetpoints } = await startHeatedHome();
    await setAway(true);
    const actions = [{ deviceId: thermostat.id, command: 'setSetpoint', value: 23 } as const];
    await harness.sendRequest('runActions', { userId: USER_ID, actions });
    await setAway(false);

    expect(listSentSetpoints()).toEqual([18, 23, 20, 23]);
  });
});
