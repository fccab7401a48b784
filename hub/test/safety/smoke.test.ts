import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time.js';
import { startHubHarness } from '../support/hubHarness.js';
import { listClears, listTriggers, silenceLatestTrigger } from './safetyFixtures.js';

async function startSmokeHome() {
  const harness = await startHubHarness();
  const detector = await harness.addDevice('smokeBuzzer', 'smoke');
  const linkedDetector = await harness.addDevice('smokeWarning', 'smoke');
  return { harness, detector, linkedDetector };
}

async function startSmokeAlarm() {
  const home = await startSmokeHome();
  await home.harness.runAction(home.detector, 'setSmoke', true);
  return home;
}

describe('smoke', () => {
  it('sounds detectors of every siren protocol with the server down', async () => {
    const { harness, detector, linkedDetector } = await startSmokeHome();
    const sirens = [
      detector,
      linkedDetector,
      await harness.addDevice('smokeAlarmControl', 'smoke'),
      await harness.addDevice('smokeAutomationSiren', 'smoke'),
    ];
    const origin = await harness.addDevice('smokeBasic', 'smoke');
    await harness.stopServer();

    await harness.runAction(origin, 'setSmoke', true);

    expect(sirens.map(({ state }) => state.isSounding)).toEqual([true, true, true, true]);
  });

  it('reports a linked detector as sounding, with no alarm of its own', async () => {
    const { harness, detector, linkedDetector } = await startSmokeAlarm();

    expect(harness.server.getDeviceReport(linkedDetector)?.state).toMatchObject({
      smoke: false,
      sounding: true,
    });
    expect(listTriggers(harness, 'smoke')).toMatchObject([{ deviceId: detector.id }]);
  });

  it('keeps sounding across a restart until the smoke clears', async () => {
    const { harness, detector, linkedDetector } = await startSmokeAlarm();

    await harness.restartHub(5 * MINUTE_MS);
    expect(linkedDetector.state.isSounding).toBe(true);

    await harness.runAction(detector, 'setSmoke', false);
    expect(linkedDetector.state.isSounding).toBe(false);
    expect(listClears(harness, 'smoke')).toHaveLength(1);
  });

  it('treats smoke an hour later with no clear report as a new trigger', async () => {
    const { harness, detector } = await startSmokeAlarm();
    await harness.restartHub(HOUR_MS);

    await harness.runAction(detector, 'setSmoke', true);

    expect(listTriggers(harness, 'smoke')).toHaveLength(2);
  });
});

describe('smoke silence', () => {
  it('lasts 10 min if the smoke stays, also across a restart', async () => {
    const { harness, linkedDetector } = await startSmokeAlarm();
    await silenceLatestTrigger(harness, 'smoke');

    await harness.restartHub(10 * MINUTE_MS - 1);
    expect(linkedDetector.state.isSounding).toBe(false);

    await harness.advanceTime(1);
    expect(linkedDetector.state.isSounding).toBe(true);
    expect(harness.server.listEvents('silenceExpired')).toHaveLength(1);
  });

  it('does not expire once the smoke has cleared', async () => {
    const { harness, detector } = await startSmokeAlarm();
    await silenceLatestTrigger(harness, 'smoke');

    await harness.runAction(detector, 'setSmoke', false);
    await harness.advanceTime(11 * MINUTE_MS);

    expect(harness.server.listEvents('silenceExpired')).toEqual([]);
  });

  it('leaves the sirens on while another detector has unsilenced smoke', async () => {
    const { harness, linkedDetector } = await startSmokeAlarm();
    await harness.runAction(linkedDetector, 'setSmoke', true);

    await silenceLatestTrigger(harness, 'smoke');

    expect(linkedDetector.state.isSounding).toBe(true);
  });
});

describe('detector test', () => {
  it('is logged once and raises no alarm', async () => {
    const { harness, detector, linkedDetector } = await startSmokeHome();

    await harness.runAction(detector, 'pressTestButton');
    await harness.runAction(detector, 'sendReport');
    await harness.advanceTime(MINUTE_MS);

    expect(harness.server.events).toMatchObject([
      { type: 'detectorTested', deviceId: detector.id },
    ]);
    expect(linkedDetector.receivedCommands).toEqual([]);
  });

  it('becomes an alarm 30 s after the first report if the smoke has not cleared', async () => {
    const { harness, detector } = await startSmokeHome();
    await harness.publishReport(detector, { smoke: true, test: true });

    await harness.restartHub(30 * SECOND_MS - 1);
    await harness.publishReport(detector, { smoke: true, test: true });
    expect(listTriggers(harness, 'smoke')).toEqual([]);

    await harness.advanceTime(1);
    expect(listTriggers(harness, 'smoke')).toHaveLength(1);
  });

  it('becomes an alarm at once when smoke is reported without test', async () => {
    const { harness, detector } = await startSmokeHome();
    await harness.publishReport(detector, { smoke: true, test: true });

    await harness.publishReport(detector, { smoke: true, test: false });

    expect(listTriggers(harness, 'smoke')).toHaveLength(1);
  });

  it.each([
    [2 * MINUTE_MS - 1, 'detectorTested'],
    [2 * MINUTE_MS, 'alarmTriggered'],
  ])('records smoke %i ms after "Test detector" as %s', async (delayMs, type) => {
    const harness = await startHubHarness();
    const detector = await harness.addDevice('smokeBasic', 'smoke');
    await harness.sendRequest('startDetectorTest', { deviceId: detector.id });
    await harness.advanceTime(delayMs);

    await harness.runAction(detector, 'setSmoke', true);

    expect(harness.server.events).toMatchObject([{ type }]);
  });

  it('applies "Test detector" to that detector only', async () => {
    const { harness, detector, linkedDetector } = await startSmokeHome();
    await harness.sendRequest('startDetectorTest', { deviceId: detector.id });

    await harness.runAction(linkedDetector, 'setSmoke', true);

    expect(listTriggers(harness, 'smoke')).toHaveLength(1);
  });
});

describe('relayed sirens', () => {
  it('sound until the server stops them, and raise no alarm', async () => {
    const { harness, detector } = await startSmokeHome();

    await harness.sendRequest('applyRelayedSirens', { remainingMs: 15 * MINUTE_MS });
    expect(detector.state.isSounding).toBe(true);

    await harness.sendRequest('applyRelayedSirens', { remainingMs: 0 });
    expect(detector.state.isSounding).toBe(false);
    expect(harness.server.events).toEqual([]);
  });

  it('stop after at most 15 min, also across a restart', async () => {
    const { harness, detector } = await startSmokeHome();
    await harness.sendRequest('applyRelayedSirens', { remainingMs: HOUR_MS });

    await harness.restartHub(15 * MINUTE_MS - 1);
    expect(detector.state.isSounding).toBe(true);

    await harness.advanceTime(1);
    expect(detector.state.isSounding).toBe(false);
  });

  it('do not stop the sirens of smoke in this home', async () => {
    const { harness, linkedDetector } = await startSmokeAlarm();

    await harness.sendRequest('applyRelayedSirens', { remainingMs: 0 });

    expect(linkedDetector.state.isSounding).toBe(true);
  });
});
