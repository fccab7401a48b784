import type { Alarm, Device } from '@/api/schema';
import { buildAlarm, buildHomeStatus, NOW } from '@test/fixtures';
import { buildBuildingAlarm, buildDelivery } from '@test/safetyFixtures';
import {
  DEVICES,
  getRelativeTime,
  HUB_OFFLINE_HOME,
  LONG_NAME,
  overrideDevice,
} from '../data/home';
import { createRequestScenes, type Scene, type Scenes, type Step } from '../scene';

const LEAK: Partial<Alarm> = {
  deviceId: DEVICES.leakSensor.id,
  shutoff: { status: 'closed', at: NOW },
};
const CLEARED_LEAK: Partial<Alarm> = { ...LEAK, clearedAt: NOW, silencedAt: NOW };

function describeSource({ id, name, roomId }: Device): Partial<Alarm> {
  return { deviceId: id, deviceName: name, roomName: roomId };
}

/** An urgent alarm opens by itself. Any other is opened from History by `scene.steps`. */
function createAlarmScene(overrides: Partial<Alarm>, scene: Scene = {}): Scene {
  const alarm = buildAlarm(overrides);
  const deliveries = [buildDelivery()];
  if (alarm.type === 'leak' || alarm.type === 'smoke')
    deliveries.push(buildDelivery({ audience: 'manager', recipientName: null }));
  return {
    steps: [{ waitForText: 'alarms.deliveries.accepted' }],
    ...scene,
    snapshot: {
      openAlarms: alarm.resolvedAt ? [] : [alarm],
      devices: overrideDevice('valve', {
        state: { position: alarm.shutoff?.status === 'closed' ? 'closed' : 'open' },
      }),
      ...scene.snapshot,
    },
    api: {
      getAlarm: { ...alarm, deliveries },
      listHistory: { items: [{ kind: 'alarm', id: alarm.id, at: NOW, category: 'home', alarm }] },
    },
  };
}

function openFromHistory(title: Step): Scene {
  return { steps: ['dashboard.history', title] };
}

export const ALARM_SCENES: Scenes = {
  'alarm-leak': createAlarmScene(LEAK),
  'alarm-leak-offline': createAlarmScene(LEAK, { isOffline: true }),
  'alarm-leak-hub-offline': createAlarmScene(LEAK, { snapshot: HUB_OFFLINE_HOME }),
  'alarm-leak-long-names': createAlarmScene({
    ...LEAK,
    deviceName: LONG_NAME,
    roomName: LONG_NAME,
  }),
  'alarm-leak-valve-failed': createAlarmScene({ ...LEAK, shutoff: { status: 'failed', at: NOW } }),
  'alarm-leak-stuck-sensor': createAlarmScene({
    ...LEAK,
    raisedAt: getRelativeTime(-30),
    triggeredAt: getRelativeTime(-30),
  }),
  'alarm-leak-call-sheet': createAlarmScene(LEAK, { steps: ['alarms.call.contact'] }),
  'alarm-leak-resolve-sheet': createAlarmScene(CLEARED_LEAK, { steps: ['alarms.resolve.action'] }),
  'alarm-leak-resolved': createAlarmScene(
    {
      ...CLEARED_LEAK,
      state: 'resolved',
      resolvedAt: NOW,
      resolvedByName: 'Ingrid Berg',
      note: 'Tightened the dishwasher hose.',
    },
    openFromHistory('alarms.titles.leak'),
  ),
  'alarm-leak-dashboard': createAlarmScene(LEAK, {
    steps: [{ waitForText: 'alarms.acknowledge' }, 'common.close'],
  }),
  'alarm-leak-valve-dialog': createAlarmScene(LEAK, {
    steps: [{ waitForText: 'alarms.acknowledge' }, 'common.close', 'devices.valve.openValve'],
  }),
  'alarm-smoke': createAlarmScene({
    ...describeSource(DEVICES.smoke),
    type: 'smoke',
    escalatesAt: getRelativeTime(1),
  }),
  'alarm-motion': createAlarmScene(
    { ...describeSource(DEVICES.motion), type: 'motion' },
    { snapshot: { status: buildHomeStatus({ isMotionArmed: true }) } },
  ),
  'alarm-frost': createAlarmScene(
    { ...describeSource(DEVICES.airSensor), type: 'frost' },
    openFromHistory('alarms.titles.frost'),
  ),
  'alarm-low-battery': createAlarmScene(
    { ...describeSource(DEVICES.smoke), type: 'lowBattery' },
    openFromHistory('alarms.titles.lowBattery'),
  ),
  'alarm-device-offline': createAlarmScene(
    { ...describeSource(DEVICES.leakSensor), type: 'offline', offlineCause: 'unavailable' },
    openFromHistory('alarms.titles.unavailable'),
  ),
  'alarm-hub-offline': createAlarmScene(
    { deviceId: null, deviceName: null, roomName: null, type: 'offline', offlineCause: 'hub' },
    { ...openFromHistory('alarms.titles.hub'), snapshot: HUB_OFFLINE_HOME },
  ),
  'alarm-building': {
    snapshot: { buildingAlarm: buildBuildingAlarm() },
    steps: [{ waitForText: 'alarms.building.steps.call' }],
  },
  ...createRequestScenes('alarm', ['getAlarm'], openFromHistory('alarms.titles.leak')),
};
