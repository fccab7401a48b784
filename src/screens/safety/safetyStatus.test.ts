import {
  buildAlarm,
  buildDevice,
  buildHomeStatus,
  buildHub,
  buildSnapshot,
  NOW,
} from '@test/fixtures';
import { buildBuildingAlarm } from '@test/safetyFixtures';
import type { HomeSnapshot } from '@/api/schema';
import { getSafetyStatus } from './safetyStatus';
import { summarizeSensors } from './sensorSummary';

function buildProtectedHome(overrides: Partial<HomeSnapshot> = {}) {
  return buildSnapshot({
    devices: [buildDevice('valve'), buildDevice('leakSensor')],
    ...overrides,
  });
}

describe('getSafetyStatus', () => {
  it('is safe when only a device that is not a safety device is offline', () => {
    const devices = [
      buildDevice('valve'),
      buildDevice('smoke'),
      buildDevice('light', { online: false }),
    ];

    expect(getSafetyStatus(buildSnapshot({ devices }), true)).toEqual({
      kind: 'safe',
      deviceCount: 2,
    });
  });

  it.each([
    ['noHub', 'there is no hub', { hub: null }],
    ['hubOffline', 'the hub is offline', { hub: buildHub({ online: false }) }],
    [
      'networkOffline',
      'the device network is down',
      { status: buildHomeStatus({ isDeviceNetworkOnline: false }) },
    ],
    [
      'alarm',
      'an acknowledged alarm is open',
      { openAlarms: [buildAlarm({ state: 'acknowledged', clearedAt: NOW })] },
    ],
    ['alarm', 'a low-battery alarm is open', { openAlarms: [buildAlarm({ type: 'lowBattery' })] }],
    ['buildingAlarm', 'the building has smoke', { buildingAlarm: buildBuildingAlarm() }],
    ['noDevices', 'there is no safety device', { devices: [buildDevice('light')] }],
    [
      'unresponsive',
      'a detector is offline',
      { devices: [buildDevice('smoke', { online: false })] },
    ],
    [
      'unknown',
      'a sensor has no value',
      { devices: [buildDevice('leakSensor', { state: { wet: null } })] },
    ],
    [
      'unknown',
      'a valve has no position',
      { devices: [buildDevice('valve', { state: { position: null } })] },
    ],
    ['abnormal', 'a detector has a fault', { devices: [buildDevice('smoke', { hasFault: true })] }],
    [
      'abnormal',
      'a sensor is wet with no alarm',
      { devices: [buildDevice('leakSensor', { state: { wet: true } })] },
    ],
  ])('is %s when %s', (expectedKind, _condition, overrides) => {
    expect(getSafetyStatus(buildProtectedHome(overrides), true).kind).toBe(expectedKind);
  });

  it('is never safe for a cached snapshot', () => {
    expect(getSafetyStatus(buildProtectedHome(), false).kind).toBe('cached');
  });

  it('does not promise an offline shut-off to a home with no valve', () => {
    const snapshot = buildSnapshot({ devices: [buildDevice('leakSensor')] });

    expect(getSafetyStatus(snapshot, false)).toMatchObject({ hasShutoff: false });
  });

  it('ranks smoke in the home above smoke in the building and a leak', () => {
    const alarm = buildAlarm({ type: 'smoke' });
    const snapshot = buildProtectedHome({
      openAlarms: [buildAlarm(), alarm],
      buildingAlarm: buildBuildingAlarm(),
    });

    expect(getSafetyStatus(snapshot, true)).toEqual({ kind: 'alarm', alarm });
  });

  it('ranks an ongoing leak above smoke that has cleared', () => {
    const alarm = buildAlarm();
    const snapshot = buildProtectedHome({
      openAlarms: [buildAlarm({ type: 'smoke', clearedAt: NOW }), alarm],
    });

    expect(getSafetyStatus(snapshot, true)).toEqual({ kind: 'alarm', alarm });
  });
});

describe('summarizeSensors', () => {
  it.each([
    ['No leaks', {}],
    ['Water detected', { state: { wet: true } }],
    ['Leak status unknown', { state: { wet: null } }],
    ['Leak status unknown', { online: false }],
  ])('gives "%s" for a dry sensor and one with %j', (expectedTitle, overrides) => {
    const devices = [buildDevice('leakSensor'), buildDevice('leakSensor', overrides)];

    expect(summarizeSensors('leakSensor', buildSnapshot({ devices })).title).toBe(expectedTitle);
  });

  it('does not call sensors dry while the hub is offline', () => {
    const snapshot = buildProtectedHome({ hub: buildHub({ online: false }) });

    expect(summarizeSensors('leakSensor', snapshot).title).toBe('Leak status unknown');
  });

  it('shows a leak alarm as open after its sensor has dried', () => {
    const snapshot = buildProtectedHome({ openAlarms: [buildAlarm({ clearedAt: NOW })] });

    expect(summarizeSensors('leakSensor', snapshot).title).toBe('Leak alarm still open');
  });

  it.each([
    ['Smoke detected', { smoke: true, sounding: true }],
    ['Sirens are sounding', { sounding: true }],
    ['Detector test in progress', { smoke: true, test: true }],
    ['Smoke status unknown', { smoke: null }],
  ])('gives "%s" for a detector with state %j', (expectedTitle, state) => {
    const devices = [buildDevice('smoke', { state })];

    expect(summarizeSensors('smoke', buildSnapshot({ devices })).title).toBe(expectedTitle);
  });

  it('does not call detectors linked when one has no remote siren', () => {
    const devices = [
      buildDevice('smoke'),
      buildDevice('smoke', { capabilities: { hasSiren: false } }),
    ];

    expect(summarizeSensors('smoke', buildSnapshot({ devices })).subtitle).toBe('2 detectors');
  });
});
