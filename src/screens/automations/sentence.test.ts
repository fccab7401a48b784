import type { DeviceAction, Trigger } from '@/api/schema';
import { createFormatters } from '@/utils/useFormatters';
import { buildDevice, buildRoom, buildSnapshot } from '@test/fixtures';
import { selectInventory } from './homeInventory';
import { buildSentence, joinPhrases } from './sentence';

const room = buildRoom();
const light = buildDevice('light', { name: 'Lamp' });
const turnOn: DeviceAction = { deviceId: light.id, command: 'setPowerState', value: true };
const goodNight: Trigger = { kind: 'goodNight', params: {} };

function describeAutomation(trigger: Trigger, actions: DeviceAction[], device = light): string {
  const inventory = selectInventory(buildSnapshot({ rooms: [room], devices: [device] }));
  return joinPhrases(buildSentence({ trigger, actions }, inventory, createFormatters('en', 'UTC')));
}

describe('buildSentence', () => {
  it.each<[string, Trigger]>([
    ['At 06:30 at weekends', { kind: 'time', params: { time: '06:30', weekdays: [7, 6] } }],
    ['At 06:30 on Mon, Wed', { kind: 'time', params: { time: '06:30', weekdays: [1, 3] } }],
    ['30 min before sunset', { kind: 'sunset', params: { offsetMinutes: -30 } }],
    ['When there is motion in Kitchen', { kind: 'motion', params: { roomId: room.id } }],
    ['When there is motion in a deleted room', { kind: 'motion', params: { roomId: 'deleted' } }],
    ['When any door is unlocked', { kind: 'doorUnlocked', params: {} }],
    [
      'When the price falls below 0.50\u00a0kr/kWh',
      { kind: 'priceBelow', params: { pricePerKwh: 0.5 } },
    ],
    ['When CO₂ rises above 900 ppm in any room', { kind: 'co2Above', params: { ppm: 900 } }],
    ['When someone taps Good night', goodNight],
  ])('begins with "%s"', (expectedStart, trigger) => {
    expect(describeAutomation(trigger, [turnOn])).toBe(`${expectedStart}, turn on Lamp.`);
  });

  it('abbreviates a long list of actions', () => {
    expect(describeAutomation(goodNight, Array(50).fill(turnOn))).toMatch(
      /Lamp and do 47 more things\.$/,
    );
  });

  it('keeps markup and placeholders in a device name as text', () => {
    const name = '<b>{{value}}</b> $t(common.on)';

    expect(describeAutomation(goodNight, [turnOn], { ...light, name })).toContain(name);
  });
});
