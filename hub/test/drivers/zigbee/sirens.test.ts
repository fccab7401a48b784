import { describe, expect, it } from 'vitest';
import { startDriverHarness } from '../support/driverHarness.js';

const START_SIREN = { command: 'setSiren', value: true } as const;
const STOP_SIREN = { command: 'setSiren', value: false } as const;

describe.each([
  'smokeWarning',
  'smokeAlarmControl',
  'smokeBuzzer',
  'smokeAutomationSiren',
] as const)('siren of %s', (model) => {
  it('sounds and is reported as sounding without smoke', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice(model);

    await harness.sendCommand(detector, START_SIREN);

    expect(detector.state.isSounding).toBe(true);
    expect(harness.listener.getState(detector)).toMatchObject({ smoke: false, sounding: true });
  });

  it('stays stopped after a stop', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice(model);
    await harness.sendCommand(detector, START_SIREN);

    await harness.sendCommand(detector, STOP_SIREN);
    await harness.advanceTime(45_000);

    expect(detector.state.isSounding).toBe(false);
    expect(harness.listener.getState(detector).sounding).toBe(false);
  });

  it('stops after a restart', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice(model);
    await harness.sendCommand(detector, START_SIREN);
    await harness.driver.stopDriver();
    await harness.startDriver();

    await harness.sendCommand(detector, STOP_SIREN);

    expect(detector.state.isSounding).toBe(false);
  });

  it('gets no stop when the hub has not started it', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice(model);

    await harness.sendCommand(detector, STOP_SIREN);

    expect(detector.receivedCommands).toEqual([]);
  });
});

describe('sirens', () => {
  it('keeps a timed siren sounding with no gap for 10 min', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice('smokeWarning');
    await harness.sendCommand(detector, START_SIREN);
    const samples = new Set();

    for (let seconds = 0; seconds < 600; seconds += 5) {
      await harness.advanceTime(5000);
      samples.add(detector.state.isSounding);
    }

    expect([...samples]).toEqual([true]);
  });

  it('repeats a timed siren within its max_duration', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice('smokeWarning');
    await harness.publishMessage(detector.friendlyName, { max_duration: 10 });

    await harness.sendCommand(detector, START_SIREN);
    await harness.advanceTime(9000);

    expect(detector.receivedCommands).toMatchObject([
      { warning: { duration: 10 } },
      { warning: { duration: 10 } },
    ]);
  });

  it('sends a stop that was requested during an outage when the bridge returns', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice('smokeAlarmControl');
    await harness.sendCommand(detector, START_SIREN);
    await harness.simulator.setBridgeOnline(false);
    await harness.sendCommand(detector, STOP_SIREN);

    await harness.simulator.setBridgeOnline(true);

    expect(detector.state.isSounding).toBe(false);
  });

  it('stops the siren of a device that is removed', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice('smokeAlarmControl');
    await harness.sendCommand(detector, START_SIREN);

    await harness.setConfigs([]);

    expect(detector.state.isSounding).toBe(false);
  });

  it('starts the sounder of a leak sensor', async () => {
    const harness = await startDriverHarness();
    const sensor = await harness.addDevice('leakSensorWithSiren');

    await harness.sendCommand(sensor, START_SIREN);

    expect(sensor.state.isSounding).toBe(true);
  });

  it('refuses to start a detector that has no remote siren', async () => {
    const harness = await startDriverHarness();
    const detector = await harness.addDevice('smokeBasic');

    expect(await harness.sendCommand(detector, START_SIREN)).toBe(false);
  });
});
