import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { MINUTE_MS } from '../../src/time.js';
import { readDataDirectory } from '../support/dataDirectory.js';
import { buildHomeConfig } from '../support/homeConfig.js';
import { startHubHarness, USER_ID } from '../support/hubHarness.js';
import { listTriggers, setAway, startLeakingHome, startWaterHome } from './safetyFixtures.js';

async function startReclaimedHome() {
  const home = await startWaterHome();
  await home.harness.releaseHub();
  await home.harness.updateConfig(buildHomeConfig());
  return home;
}

describe('a released hub', () => {
  it.each(['unclaimed', 'claimed by another home'])(
    'keeps no personal data on disk when %s',
    async (ending) => {
      const { harness, sensor } = await startWaterHome();
      const roomId = await harness.addRoom();
      const lock = await harness.addDevice('lock', 'lock', { roomId });
      await harness.addDevice('smokeBasic', 'smoke', { roomId });
      harness.server.isStoring = false;
      await harness.sendCommand(lock, { command: 'unlockDoor' });
      await setAway(harness, true);
      await harness.restartHub();
      const { id: homeId, latitude } = harness.home;
      const personalValues = [
        homeId,
        `${latitude}`,
        roomId,
        lock.id,
        USER_ID,
        'unlockDoor',
        'away/since',
      ];
      const listValuesOnDisk = () =>
        personalValues.filter((value) => readDataDirectory(harness.dataDirectory).includes(value));
      expect(listValuesOnDisk()).toEqual(personalValues);

      await (ending === 'unclaimed'
        ? harness.releaseHub()
        : harness.updateConfig(buildHomeConfig({ latitude: 63.4 })));

      expect(listValuesOnDisk()).toEqual([]);
      expect(readDataDirectory(harness.dataDirectory)).toContain(sensor.externalId);
    },
  );

  it('locks a door that was waiting for its relock', async () => {
    const harness = await startHubHarness();
    const lock = await harness.addDevice('lock', 'lock');
    await harness.sendCommand(lock, { command: 'unlockDoor' });

    await harness.releaseHub();

    expect(lock.state.isLocked).toBe(true);
  });

  it('goes on protecting against water and fire after a restart', async () => {
    const { harness, valve, sensor } = await startWaterHome();
    const detector = await harness.addDevice('smokeBasic', 'smoke');
    const linkedDetector = await harness.addDevice('smokeBuzzer', 'smoke');
    await harness.releaseHub();
    await harness.restartHub();

    await harness.runAction(sensor, 'setWet', true);
    await harness.runAction(detector, 'setSmoke', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
    expect(linkedDetector.state.isSounding).toBe(true);
  });

  it.each([true, false])(
    'lets a valve be opened by hand only when dry (wet: %s)',
    async (isWet) => {
      const { harness, valve, sensor } = await startLeakingHome();
      await harness.releaseHub();
      await harness.runAction(sensor, 'setWet', isWet);

      await harness.runAction(valve, 'setOpen', true);
      await harness.advanceTime(MINUTE_MS);

      expect(valve.state.isOpen).toBe(!isWet);
    },
  );
});

describe('a hub that is claimed again', () => {
  it('sends the new home no event or status of the former one', async () => {
    const { harness } = await startWaterHome();
    harness.server.isStoring = false;
    await setAway(harness, true);
    await harness.releaseHub();
    harness.server.isStoring = true;

    await harness.updateConfig(buildHomeConfig());
    await harness.advanceTime(MINUTE_MS);

    expect(harness.server.events).toEqual([]);
    expect(harness.server.status).toMatchObject({ isMotionArmed: false, awaySince: null });
  });

  it('protects with devices that have not been added again', async () => {
    const { harness, valve, sensor } = await startReclaimedHome();

    await harness.runAction(sensor, 'setWet', true);
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
  });

  it('commands a valve once after it has been added again', async () => {
    const { harness, valve, sensor } = await startReclaimedHome();
    await harness.configureDevice({ externalId: valve.externalId, type: 'valve' });

    await harness.runAction(sensor, 'setWet', true);

    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
  });

  it('raises one alarm when a sensor that is still wet is added again', async () => {
    const { harness, sensor } = await startReclaimedHome();
    await harness.runAction(sensor, 'setWet', true);

    const deviceId = await harness.configureDevice({
      externalId: sensor.externalId,
      type: 'leakSensor',
    });

    expect(listTriggers(harness, 'leak')).toMatchObject([{ deviceId }]);
    expect(harness.server.events.at(-1)).toMatchObject({ type: 'shutoffChanged' });
  });
});
