import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { LoadPlan } from '../../src/energy/schedule.js';
import { HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';
import {
  advanceToMinute,
  buildPlan,
  formatMinute,
  listLoggedCommands,
  sendSchedule,
} from './energyFixtures.js';

const SWITCH_ON = { command: 'setPowerState', value: true } as const;
const SWITCH_OFF = { command: 'setPowerState', value: false } as const;

async function startPlannedHeater(runMinutes: [number, number][], overrides?: Partial<LoadPlan>) {
  const harness = await startHubHarness();
  const heater = await harness.addDevice('waterHeater', 'waterHeater');
  await sendSchedule(harness, { loads: [buildPlan(heater, runMinutes, overrides)] });
  const listSentStates = () => heater.receivedCommands.map(({ state }) => state);
  return { harness, heater, listSentStates };
}

describe('plan execution', () => {
  it('starts and stops a charger at the planned times with no server, after a restart', async () => {
    const harness = await startHubHarness();
    const charger = await harness.addDevice('evCharger', 'evCharger');
    await sendSchedule(harness, { loads: [buildPlan(charger, [[2, 4]])] });
    await harness.stopServer();
    await harness.restartHub();
    const states = [];
    for (const minute of [1, 2, 3, 4]) {
      await advanceToMinute(harness, minute);
      states.push(charger.state.isOn);
    }

    expect(states).toEqual([false, true, true, false]);
  });

  it('logs each command once with source energy', async () => {
    const { harness } = await startPlannedHeater([[2, 60]]);
    await advanceToMinute(harness, 5);

    expect(listLoggedCommands(harness, 'energy')).toMatchObject([
      { ...SWITCH_OFF, status: 'done' },
      { ...SWITCH_ON, status: 'done' },
    ]);
  });

  it('ignores a schedule that is older than the last one of the connection', async () => {
    const { harness, heater } = await startPlannedHeater([]);
    await sendSchedule(harness, { version: 0 });

    expect(heater.state.isOn).toBe(false);
  });

  it('applies the first schedule of a connection whatever its version', async () => {
    const { harness, heater } = await startPlannedHeater([]);
    await harness.stopServer();
    await harness.startServer();
    await sendSchedule(harness, { version: 0 });

    expect(heater.state.isOn).toBe(true);
  });

  it('rejects the schedule of another home', async () => {
    const { harness } = await startPlannedHeater([]);
    const response = await sendSchedule(harness, { homeId: randomUUID() });

    expect(response).toEqual({ ok: false, code: 'notFound' });
  });
});

describe('return to normal operation', () => {
  it('follows the deletion of the rule', async () => {
    const { harness, listSentStates } = await startPlannedHeater([]);
    await sendSchedule(harness, { loads: [] });

    expect(listSentStates()).toEqual(['OFF', 'ON']);
  });

  it('follows the end of the plan', async () => {
    const { harness, listSentStates } = await startPlannedHeater([], {
      validUntil: formatMinute(2),
    });
    await advanceToMinute(harness, 2);

    expect(listSentStates()).toEqual(['OFF', 'ON']);
  });

  it('precedes the removal of the device', async () => {
    const { harness, heater, listSentStates } = await startPlannedHeater([]);
    await harness.removeDevice(heater);

    expect(listSentStates()).toEqual(['OFF', 'ON']);
  });

  it('precedes the release of the hub', async () => {
    const { harness, listSentStates } = await startPlannedHeater([]);
    await harness.releaseHub();

    expect(listSentStates()).toEqual(['OFF', 'ON']);
  });

  it('leaves a heater off that the user switched off before deleting the rule', async () => {
    const { harness, heater } = await startPlannedHeater([[0, 60]]);
    await harness.sendCommand(heater, SWITCH_OFF);
    await sendSchedule(harness, { loads: [] });

    expect(heater.state.isOn).toBe(false);
  });
});

describe('holds', () => {
  it("keeps a manual command across a restart until the plan's next change", async () => {
    const { harness, heater, listSentStates } = await startPlannedHeater([[3, 5]]);
    await harness.sendCommand(heater, SWITCH_ON);
    await harness.restartHub();
    await advanceToMinute(harness, 4);

    expect(listSentStates()).toEqual(['OFF', 'ON']);

    await advanceToMinute(harness, 5);

    expect(heater.state.isOn).toBe(false);
  });

  it('keeps an automation command', async () => {
    const { harness, heater } = await startPlannedHeater([[30, 60]]);
    const actions = [{ deviceId: heater.id, ...SWITCH_ON }];
    await harness.sendRequest('runActions', { userId: USER_ID, actions });
    await advanceToMinute(harness, 2);

    expect(heater.state.isOn).toBe(true);
  });

  it('keeps a change made at the device when the plan is sent again', async () => {
    const { harness, heater } = await startPlannedHeater([[0, 60]]);
    await harness.runAction(heater, 'setOn', false);
    await advanceToMinute(harness, 2);
    await sendSchedule(harness, { loads: [buildPlan(heater, [[2, 62]])] });

    expect(heater.state.isOn).toBe(false);
  });

  it('pauses a charger again that started by itself', async () => {
    const harness = await startHubHarness();
    const charger = await harness.addDevice('evCharger', 'evCharger');
    await sendSchedule(harness, { loads: [buildPlan(charger, [[30, 60]])] });
    charger.updateState({ isOn: true });
    await harness.flushTraffic();

    expect(charger.state.isOn).toBe(false);
  });

  it('ends a hold for Run now, which lasts for the hours still needed', async () => {
    const { harness, heater } = await startPlannedHeater([[0, 60]]);
    await harness.sendCommand(heater, SWITCH_OFF);
    await sendSchedule(harness, {
      loads: [buildPlan(heater, [], { runNowUntil: formatMinute(3) })],
    });
    await advanceToMinute(harness, 2);

    expect(heater.state.isOn).toBe(true);

    await advanceToMinute(harness, 3);

    expect(heater.state.isOn).toBe(false);
  });

  it('does not carry out a failed manual command later', async () => {
    const { harness, heater } = await startPlannedHeater([]);
    await harness.runAction(heater, 'setUnresponsive', true);
    await harness.sendCommand(heater, SWITCH_ON);
    await advanceToMinute(harness, 1);
    await harness.runAction(heater, 'setUnresponsive', false);
    await advanceToMinute(harness, 3);

    expect(heater.state.isOn).toBe(false);
  });
});

describe('retries', () => {
  it('repeats a command until the device confirms it, and logs one failure', async () => {
    const { harness, heater } = await startPlannedHeater([[1, 60]]);
    await harness.runAction(heater, 'setUnresponsive', true);
    await advanceToMinute(harness, 10);
    await harness.runAction(heater, 'setUnresponsive', false);
    await advanceToMinute(harness, 12);

    expect(listLoggedCommands(harness, 'energy').slice(1)).toMatchObject([
      { ...SWITCH_ON, status: 'failed', reason: 'timeout' },
      { ...SWITCH_ON, status: 'done' },
    ]);
  });

  it('catches up when Zigbee2MQTT returns, and logs no failure', async () => {
    const { harness } = await startPlannedHeater([[1, 60]]);
    await harness.simulator.setBridgeOnline(false);
    await advanceToMinute(harness, 3);
    await harness.simulator.setBridgeOnline(true);
    await advanceToMinute(harness, 4);

    expect(listLoggedCommands(harness, 'energy').slice(1)).toMatchObject([
      { ...SWITCH_ON, status: 'done' },
    ]);
  });
});

describe('water heater off time', () => {
  it('is at most 24 hours, also across a restart', async () => {
    const { harness, heater } = await startPlannedHeater([]);
    await harness.restartHub(24 * HOUR_MS - 10 * MINUTE_MS);

    expect(heater.state.isOn).toBe(false);

    await advanceToMinute(harness, 24 * 60);

    expect(heater.state.isOn).toBe(true);
  });

  it('resumes after two hours of reheating', async () => {
    const { harness, listSentStates } = await startPlannedHeater([]);
    await harness.restartHub(24 * HOUR_MS);
    await harness.restartHub(2 * HOUR_MS - MINUTE_MS);

    expect(listSentStates()).toEqual(['OFF', 'ON']);

    await harness.advanceTime(MINUTE_MS);

    expect(listSentStates()).toEqual(['OFF', 'ON', 'OFF']);
  });

  it('is unlimited for a heater with no rule', async () => {
    const harness = await startHubHarness();
    const heater = await harness.addDevice('waterHeater', 'waterHeater');
    await harness.sendCommand(heater, SWITCH_OFF);
    await harness.restartHub(25 * HOUR_MS);

    expect(heater.state.isOn).toBe(false);
  });
});
