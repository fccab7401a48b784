import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/time.js';
import { listLoggedCommands } from '../energy/energyFixtures.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';
import { buildAutomation, buildSwitchOnAction, buildTimeTrigger } from './automationFixtures.js';

const GOOD_NIGHT = { kind: 'goodNight', params: {} } as const;
const NEXT_MINUTE = buildTimeTrigger('13:01');

describe('good night', () => {
  it('runs the automations with that trigger, and no other', async () => {
    const harness = await startHubHarness();
    const light = await harness.addDevice('lightSwitch', 'light');
    const otherLight = await harness.addDevice('lightSwitch', 'light');
    const automations = [
      buildAutomation(GOOD_NIGHT, [buildSwitchOnAction(light)]),
      buildAutomation(NEXT_MINUTE, [buildSwitchOnAction(otherLight)]),
    ];
    await harness.updateConfig({ automations });
    const envelope = await harness.sendRequest('runGoodNight', { userId: USER_ID });
    const results = [{ deviceId: light.id, status: 'done' }];

    expect(envelope).toEqual({ ok: true, response: { results } });
    expect([light.state.isOn, otherLight.state.isOn]).toEqual([true, false]);
  });

  it('finishes and is recorded when the server stops after the request', async () => {
    const harness = await startHubHarness();
    const valve = await harness.addDevice('valve', 'valve');
    const automation = buildAutomation(GOOD_NIGHT, [{ deviceId: valve.id, command: 'closeValve' }]);
    await harness.updateConfig({ automations: [automation] });
    void harness.server.sendRequest('runGoodNight', { userId: USER_ID });
    await harness.flushTraffic();
    await harness.stopServer();
    await harness.advanceTime(MINUTE_MS);

    expect(valve.state.isOpen).toBe(false);

    await harness.startServer();

    expect(harness.server.events).toMatchObject([
      { type: 'goodNightStarted', userId: USER_ID },
      { type: 'commandFinished', source: 'automation', automationId: automation.id },
      { type: 'automationRan', automationId: automation.id, outcome: 'done' },
    ]);
  });
});

describe('runActions', () => {
  it('returns the result of each action and records no automation run', async () => {
    const harness = await startHubHarness();
    const light = await harness.addDevice('dimmer', 'light');
    const actions = [
      { deviceId: light.id, command: 'setLevel', value: 140 } as const,
      buildSwitchOnAction(light),
    ];
    const envelope = await harness.sendRequest('runActions', { userId: USER_ID, actions });
    const results = [{ status: 'failed', reason: 'outOfRange' }, { status: 'done' }];

    expect(envelope).toMatchObject({ response: { results } });
    expect(harness.server.listEvents('automationRan')).toEqual([]);
  });
});

describe('an automation with an unresponsive device', () => {
  async function startStalledAutomation() {
    const harness = await startHubHarness();
    const unresponsiveLight = await harness.addDevice('lightSwitch', 'light');
    const light = await harness.addDevice('lightSwitch', 'light');
    await harness.runAction(unresponsiveLight, 'setUnresponsive', true);
    const actions = [unresponsiveLight, light].map(buildSwitchOnAction);
    await harness.updateConfig({ automations: [buildAutomation(NEXT_MINUTE, actions)] });
    await harness.advanceTime(MINUTE_MS);
    return { harness, light };
  }

  it('runs its other actions at once, and reports a partial outcome', async () => {
    const { harness, light } = await startStalledAutomation();

    expect(light.state.isOn).toBe(true);

    await harness.advanceTime(MINUTE_MS);

    expect(harness.server.listEvents('automationRan')).toMatchObject([{ outcome: 'partial' }]);
  });

  it('does not delay the leak shut-off', async () => {
    const { harness } = await startStalledAutomation();
    const valve = await harness.addDevice('valve', 'valve');
    const sensor = await harness.addDevice('leakSensor', 'leakSensor');
    await harness.runAction(sensor, 'setWet', true);

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
  });
});

describe('forbidden actions', () => {
  it.each([
    ['lock', 'unlockDoor'],
    ['valve', 'openValve'],
  ] as const)('never reach a %s as %s, from a trigger or on request', async (type, command) => {
    const harness = await startHubHarness();
    const device = await harness.addDevice(type, type);
    const actions = [{ deviceId: device.id, command }];
    await harness.updateConfig({ automations: [buildAutomation(NEXT_MINUTE, actions)] });
    await harness.advanceTime(MINUTE_MS);
    await harness.sendRequest('runActions', { userId: USER_ID, actions });
    const refusal = { status: 'refused', reason: 'notPermitted' };

    expect(device.receivedCommands).toEqual([]);
    expect(listLoggedCommands(harness, 'automation')).toMatchObject([refusal, refusal]);
    expect(harness.server.listEvents('automationRan')).toMatchObject([{ outcome: 'failed' }]);
  });
});
