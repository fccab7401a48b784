import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { SECOND_MS } from '../../src/time.js';
import type { HubHarness } from '../support/hubHarness.js';
import { dryAndResolveLeak, startWaterHome } from './safetyFixtures.js';

const ALL_PERMISSIONS = { valveCmd: true, silenceCmd: true, statusRead: true };

async function startLinkedHome(permissions = {}) {
  const home = await startWaterHome({
    home: { buildingPermissions: { ...ALL_PERMISSIONS, ...permissions } },
  });
  return { ...home, ioModule: await home.harness.addDevice('ioModule', 'ioModule') };
}

function listBuildingCommands(harness: HubHarness) {
  return harness.server.listEvents('commandFinished').filter(({ source }) => source === 'bms');
}

describe('building system inputs', () => {
  it('close and open the valve with the server down, and are logged', async () => {
    const { harness, valve, ioModule } = await startLinkedHome();
    await harness.stopServer();

    await harness.runAction(ioModule, 'setInput2', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);
    expect(valve.state.isOpen).toBe(false);

    await harness.runAction(ioModule, 'setInput2', false);
    await harness.runAction(ioModule, 'setInput1', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);
    await harness.startServer();
    expect(listBuildingCommands(harness)).toMatchObject([
      { command: 'closeValve', status: 'done' },
      { command: 'openValve', status: 'done' },
    ]);
  });

  it.each([
    ['setInput1', 'valveCmd', 'openValve'],
    ['setInput2', 'valveCmd', 'closeValve'],
    ['setInput3', 'silenceCmd', 'silenceAlarm'],
  ])('refuse %s with %s off', async (action, permission, command) => {
    const { harness, valve, ioModule } = await startLinkedHome({ [permission]: false });

    await harness.runAction(ioModule, action, true);

    expect(listBuildingCommands(harness)).toMatchObject([
      { command, status: 'refused', reason: 'notPermitted' },
    ]);
    expect(valve.receivedCommands).toEqual([]);
  });

  it('act once while an input stays on, also across a restart', async () => {
    const { harness, valve, ioModule } = await startLinkedHome();
    await harness.runAction(ioModule, 'setInput2', true);

    await harness.restartHub();
    await harness.runAction(ioModule, 'sendReport');

    expect(valve.receivedCommands).toHaveLength(1);
  });

  it('let close win over open', async () => {
    const { harness, valve, ioModule } = await startLinkedHome();

    await harness.publishReport(ioModule, { input_l1: 'ON', input_l2: 'ON' });

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
    expect(listBuildingCommands(harness)).toMatchObject([
      { command: 'openValve', status: 'refused' },
    ]);
  });

  it('cannot open the valve during a leak', async () => {
    const { harness, sensor, ioModule } = await startLinkedHome();
    await harness.runAction(sensor, 'setWet', true);

    await harness.runAction(ioModule, 'setInput1', true);

    expect(listBuildingCommands(harness)).toMatchObject([
      { status: 'refused', reason: 'leakAlarmOpen' },
    ]);
  });

  it('silence the water alarm but not smoke', async () => {
    const { harness, sensor, ioModule } = await startLinkedHome();
    const detector = await harness.addDevice('smokeBuzzer', 'smoke');
    await harness.runAction(sensor, 'setWet', true);
    await harness.runAction(detector, 'setSmoke', true);

    await harness.runAction(ioModule, 'setInput3', true);

    expect(sensor.state.isSounding).toBe(false);
    expect(detector.state.isSounding).toBe(true);
  });
});

describe('building system outputs', () => {
  it('show the leak until it is resolved, and the valve once it has closed', async () => {
    const { harness, sensor, ioModule } = await startLinkedHome();

    await harness.runAction(sensor, 'setWet', true);
    expect(ioModule.state).toMatchObject({ output1: true, output2: false });

    await harness.advanceTime(VALVE_TRAVEL_MS);
    await dryAndResolveLeak(harness, sensor);
    expect(ioModule.state).toMatchObject({ output1: false, output2: true });
  });

  it('turn off when statusRead is withdrawn', async () => {
    const { harness, sensor, ioModule } = await startLinkedHome();
    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);
    const buildingPermissions = { ...ALL_PERMISSIONS, statusRead: false };

    await harness.updateConfig({ buildingPermissions });

    expect(ioModule.state).toMatchObject({ output1: false, output2: false });
    expect(harness.server.getDeviceReport(ioModule)?.state).toMatchObject(buildingPermissions);
  });

  it('are corrected within 30 s when a relay resets', async () => {
    const { harness, sensor, ioModule } = await startLinkedHome();
    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    ioModule.updateState({ output1: false });
    await harness.advanceTime(30 * SECOND_MS);

    expect(ioModule.state.output1).toBe(true);
  });
});
