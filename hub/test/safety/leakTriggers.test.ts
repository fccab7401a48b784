import { describe, expect, it } from 'vitest';
import { VALVE_TRAVEL_MS } from '../../dev/simulator/catalogue/water.js';
import { classifySensorReport } from '../../src/alarms/classifySensorReport.js';
import { MINUTE_MS } from '../../src/time.js';
import {
  dryAndResolveLeak,
  listClears,
  listTriggers,
  replayRetainedReport,
  silenceLatestTrigger,
  startLeakingHome,
  startWaterHome,
} from './safetyFixtures.js';

describe('classifySensorReport', () => {
  it.each`
    value        | isCached | isCausePresent | minutesSinceTrigger | expected
    ${true}      | ${false} | ${null}        | ${Infinity}         | ${'trigger'}
    ${true}      | ${false} | ${false}       | ${0}                | ${'trigger'}
    ${true}      | ${false} | ${true}        | ${10}               | ${'none'}
    ${true}      | ${false} | ${true}        | ${10.01}            | ${'trigger'}
    ${true}      | ${false} | ${true}        | ${-1}               | ${'trigger'}
    ${false}     | ${false} | ${true}        | ${0}                | ${'clear'}
    ${false}     | ${false} | ${false}       | ${0}                | ${'none'}
    ${null}      | ${false} | ${true}        | ${0}                | ${'none'}
    ${undefined} | ${false} | ${true}        | ${60}               | ${'none'}
    ${true}      | ${true}  | ${false}       | ${60}               | ${'none'}
    ${true}      | ${true}  | ${true}        | ${60}               | ${'none'}
    ${false}     | ${true}  | ${true}        | ${60}               | ${'none'}
    ${true}      | ${true}  | ${null}        | ${Infinity}         | ${'trigger'}
    ${false}     | ${true}  | ${null}        | ${Infinity}         | ${'clear'}
  `(
    'gives $expected for value $value, cached $isCached, cause $isCausePresent, $minutesSinceTrigger min',
    ({ expected, minutesSinceTrigger, ...observation }) => {
      const msSinceTrigger = minutesSinceTrigger * MINUTE_MS;
      expect(classifySensorReport({ ...observation, msSinceTrigger })).toBe(expected);
    },
  );
});

describe('leak triggers', () => {
  it('triggers again only after 10 min when the sensor stays wet', async () => {
    const { harness, sensor } = await startLeakingHome();

    await harness.advanceTime(9 * MINUTE_MS);
    await harness.runAction(sensor, 'setWet', true);
    expect(listTriggers(harness, 'leak')).toHaveLength(1);

    await harness.advanceTime(MINUTE_MS);
    await harness.runAction(sensor, 'setWet', true);
    expect(listTriggers(harness, 'leak')).toHaveLength(2);
  });

  it('reports null as unknown and clears no alarm', async () => {
    const { harness, sensor } = await startLeakingHome();

    await harness.publishReport(sensor, { water_leak: null });

    expect(harness.server.getDeviceReport(sensor)?.state).toEqual({ wet: null });
    expect(listClears(harness, 'leak')).toEqual([]);
  });

  it('ignores a retained wet message from a sensor that has since reported dry', async () => {
    const { harness, sensor } = await startLeakingHome();
    await dryAndResolveLeak(harness, sensor);

    await replayRetainedReport(harness, sensor, { water_leak: true });

    expect(listTriggers(harness, 'leak')).toHaveLength(1);
    expect(harness.server.getDeviceReport(sensor)?.state).toEqual({ wet: false });
  });

  it('does not clear an alarm on a retained dry message', async () => {
    const { harness, sensor } = await startLeakingHome();

    await replayRetainedReport(harness, sensor, { water_leak: false });

    expect(listClears(harness, 'leak')).toEqual([]);
    expect(harness.server.getDeviceReport(sensor)?.state).toEqual({ wet: true });
  });

  it('triggers when a sensor that is already wet is added', async () => {
    const { harness, valve } = await startWaterHome();
    const sensor = harness.simulator.addDevice('leakSensor');
    await harness.runAction(sensor, 'setWet', true);

    const deviceId = await harness.configureDevice({
      externalId: sensor.externalId,
      type: 'leakSensor',
    });

    expect(listTriggers(harness, 'leak')).toMatchObject([{ deviceId }]);
    expect(valve.receivedCommands).toEqual([{ state: 'OFF' }]);
  });

  it('does not trigger on what a sensor reported before it was removed and paired again', async () => {
    const { harness, sensor } = await startLeakingHome();
    const { externalId } = sensor;
    await harness.runAction(sensor, 'setUnresponsive', true);
    await harness.removeDevice(sensor);
    await harness.sendRequest('removeFromNetwork', { externalId });

    await harness.sendRequest('startPairing', { type: 'leakSensor' });
    await harness.runAction(sensor, 'pressPairingButton');
    await harness.configureDevice({ externalId, type: 'leakSensor' });

    expect(listTriggers(harness, 'leak')).toHaveLength(1);
  });

  it('acts on a leak that was reported while the hub was down', async () => {
    const { harness, sensor, valve } = await startWaterHome();
    await harness.stopHub();
    await harness.runAction(sensor, 'setWet', true);

    await harness.startHub();
    await harness.advanceTime(VALVE_TRAVEL_MS);

    expect(valve.state.isOpen).toBe(false);
    expect(listTriggers(harness, 'leak')).toHaveLength(1);
  });
});

describe('leak sounders', () => {
  it('sounds until silenced, also across a restart', async () => {
    const { harness, sensor } = await startLeakingHome();
    expect(sensor.state.isSounding).toBe(true);

    await silenceLatestTrigger(harness, 'leak');
    await harness.restartHub();

    expect(sensor.state.isSounding).toBe(false);
    expect(harness.server.listEvents('alarmSilenced')).toHaveLength(1);
  });

  it('stops when the sensor is dry', async () => {
    const { harness, sensor } = await startLeakingHome();

    await harness.runAction(sensor, 'setWet', false);

    expect(sensor.state.isSounding).toBe(false);
  });

  it('does not apply a silence to a later trigger', async () => {
    const { harness, sensor } = await startLeakingHome();
    const triggerId = listTriggers(harness, 'leak')[0]!.id;
    await harness.sendRequest('silenceAlarm', { triggerId });
    await harness.runAction(sensor, 'setWet', false);
    await harness.runAction(sensor, 'setWet', true);

    const response = await harness.sendRequest('silenceAlarm', { triggerId });

    expect(response).toEqual({ ok: false, code: 'triggerOutdated' });
    expect(sensor.state.isSounding).toBe(true);
  });
});
