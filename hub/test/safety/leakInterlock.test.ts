import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { HOUR_MS, MINUTE_MS, formatInstant } from '../../src/time.js';
import {
  dryAndResolveLeak,
  listShutoffStatuses,
  listTriggers,
  OPEN_WITH_OVERRIDE,
  resolveTriggers,
  silenceLatestTrigger,
  startLeakingHome,
  startWaterHome,
} from './safetyFixtures.js';

const REFUSED = { status: 'failed', reason: 'leakAlarmOpen' };

describe('leak interlock', () => {
  it('rejects openValve without overrideLeak while a leak alarm is open', async () => {
    const { harness, valve, sensor } = await startLeakingHome();
    await silenceLatestTrigger(harness, 'leak');
    await harness.runAction(sensor, 'setWet', false);
    await harness.restartHub();

    const { outcome } = await harness.sendCommand(valve, { command: 'openValve' });

    expect(outcome).toEqual(REFUSED);
    expect(harness.server.listEvents('commandFinished').at(-1)?.status).toBe('refused');
  });

  it('does not reopen on a dry sensor, Resolve or a restart', async () => {
    const { harness, valve, sensor } = await startLeakingHome();

    await dryAndResolveLeak(harness, sensor);
    await harness.restartHub();
    await harness.advanceTime(MINUTE_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it.each(['resolved', 'removed with its sensor'])('lifts when the alarm is %s', async (ending) => {
    const { harness, valve, sensor } = await startLeakingHome();
    await (ending === 'resolved'
      ? dryAndResolveLeak(harness, sensor)
      : harness.removeDevice(sensor));

    await harness.sendCommand(valve, { command: 'openValve' });
    await harness.advanceTime(MINUTE_MS);

    expect(valve.state.isOpen).toBe(true);
  });

  it('holds when Resolve names an earlier trigger', async () => {
    const { harness, valve, sensor } = await startLeakingHome();
    await harness.runAction(sensor, 'setWet', false);
    await harness.runAction(sensor, 'setWet', true);
    await resolveTriggers(harness, listTriggers(harness, 'leak').slice(0, 1));

    const { outcome } = await harness.sendCommand(valve, { command: 'openValve' });

    expect(outcome).toEqual(REFUSED);
  });

  it('inherits an open leak alarm that it has no record of', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    await harness.updateConfig({
      alarmTriggers: [
        { alarmType: 'leak', deviceId: sensor.id, triggerId: randomUUID(), isResolved: false },
      ],
    });
    await harness.advanceTime(VALVE_TRAVEL_MS);

    const { outcome } = await harness.sendCommand(valve, { command: 'openValve' });

    expect(outcome).toEqual(REFUSED);
    expect(valve.state.isOpen).toBe(false);
  });
});

describe('leak override', () => {
  async function startOverride() {
    const home = await startLeakingHome();
    await home.harness.sendCommand(home.valve, OPEN_WITH_OVERRIDE);
    return home;
  }

  it('lasts 60 min, also across a restart, then the valve closes again', async () => {
    const { harness, valve } = await startOverride();
    expect(harness.server.status?.leakOverrideUntil).toBe(
      formatInstant(harness.clock.getTime() + HOUR_MS),
    );

    await harness.restartHub(59 * MINUTE_MS);
    await harness.advanceTime(MINUTE_MS);
    expect(valve.state.isOpen).toBe(true);

    await harness.advanceTime(VALVE_TRAVEL_MS);
    expect(valve.state.isOpen).toBe(false);
    expect(harness.server.status?.leakOverrideUntil).toBeNull();
    expect(listShutoffStatuses(harness)).toEqual(['closed', 'overridden', 'closing', 'closed']);
  });

  it('ends when any sensor turns wet', async () => {
    const { harness, valve } = await startOverride();
    const otherSensor = await harness.addDevice('leakSensor', 'leakSensor');
    await harness.advanceTime(MINUTE_MS);

    await harness.runAction(otherSensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
    expect(harness.server.status?.leakOverrideUntil).toBeNull();
  });

  it('ends when the hub restarts with a clock that is behind', async () => {
    const { harness, valve } = await startOverride();
    await harness.advanceTime(MINUTE_MS);

    harness.clock.shiftWallClock(-24 * HOUR_MS);
    await harness.restartHub();
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('ends when the user closes the valve', async () => {
    const { harness, valve } = await startOverride();

    await harness.sendCommand(valve, { command: 'closeValve' });

    expect(harness.server.status?.leakOverrideUntil).toBeNull();
  });

  it('leaves the valve open when the alarm is resolved in time', async () => {
    const { harness, valve, sensor } = await startOverride();

    await dryAndResolveLeak(harness, sensor);
    await harness.advanceTime(61 * MINUTE_MS);

    expect(valve.state.isOpen).toBe(true);
  });

  it('covers only the valve that the user opened', async () => {
    const { harness } = await startOverride();

    const otherValve = await harness.addDevice('valve', 'valve');
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(otherValve.state.isOpen).toBe(false);
  });
});
