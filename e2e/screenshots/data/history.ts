import type { Alarm, Device, EventDetails, HistoryCategory, HistoryItem } from '@/api/schema';
import { buildAlarm, createId } from '@test/fixtures';
import { DEVICES, getRelativeTime } from './home';

const COMMAND = {
  code: 'command',
  value: null,
  source: 'app',
  status: 'done',
  reason: null,
  automationName: null,
} as const;

function buildEventItem(
  ageMinutes: number,
  category: HistoryCategory,
  device: Device,
  details: EventDetails,
): HistoryItem {
  return {
    kind: 'event',
    id: createId('event'),
    at: getRelativeTime(-ageMinutes),
    category,
    deviceId: device.id,
    deviceType: device.type,
    deviceName: device.name,
    roomName: device.roomId,
    actorName: details.code === 'command' && details.source === 'app' ? 'Ingrid Berg' : null,
    details,
  };
}

function buildAlarmItem(
  ageMinutes: number,
  category: HistoryCategory,
  overrides: Partial<Alarm>,
): HistoryItem {
  const at = getRelativeTime(-ageMinutes);
  const alarm = buildAlarm({ raisedAt: at, triggeredAt: at, ...overrides });
  return { kind: 'alarm', id: alarm.id, at, category, alarm };
}

export const HISTORY_ITEMS = [
  buildAlarmItem(20, 'water', { state: 'resolved', resolvedAt: getRelativeTime(-5) }),
  buildEventItem(60, 'door', DEVICES.lock, {
    ...COMMAND,
    command: 'lockDoor',
    status: 'failed',
    reason: 'jammed',
  }),
  buildEventItem(62, 'door', DEVICES.lock, { ...COMMAND, command: 'unlockDoor' }),
  buildEventItem(90, 'energy', DEVICES.evCharger, {
    ...COMMAND,
    command: 'setPowerState',
    value: false,
    source: 'energy',
    status: 'failed',
    reason: 'timeout',
  }),
  ...[200, 260].map((ageMinutes) =>
    buildEventItem(ageMinutes, 'climate', DEVICES.ventilation, {
      ...COMMAND,
      command: 'setLevel',
      value: 3,
      source: 'climate',
    }),
  ),
  buildEventItem(1500, 'water', DEVICES.valve, {
    ...COMMAND,
    command: 'openValve',
    source: 'bms',
    status: 'refused',
    reason: 'notPermitted',
  }),
  buildAlarmItem(1600, 'devices', { type: 'lowBattery', state: 'acknowledged' }),
  buildEventItem(2000, 'water', DEVICES.valve, {
    code: 'valveTestFinished',
    outcome: 'passed',
    travelTimeMs: 8200,
  }),
];
