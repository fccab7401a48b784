import { buildAlarm, NOW } from '@test/fixtures';
import { buildDelivery } from '@test/safetyFixtures';
import type { Alarm, Delivery } from '@/api/schema';
import { createFormatters } from '@/utils/useFormatters';
import { selectCurrentDeliveries } from './deliveryEntries';
import { listTimelineEntries } from './timelineEntries';

const formatters = createFormatters('en', 'Europe/Oslo');
const LAST_WEEK = '2027-01-05T18:30:00.000Z';

function listTexts(
  overrides: Partial<Alarm>,
  deliveries: Delivery[] = [],
  isCauseObservable = true,
) {
  return listTimelineEntries(
    { alarm: buildAlarm(overrides), deliveries, isCauseObservable, isDeviceNetworkReachable: true },
    formatters,
  ).map(({ text }) => text);
}

it('counts a recipient as notified when any channel accepted the message', () => {
  const deliveries = [buildDelivery({ status: 'failed' }), buildDelivery({ channel: 'email' })];

  expect(listTexts({}, deliveries)).toEqual(['Household notified', 'Sensor is still wet']);
});

it('names each member when one of them was not reached', () => {
  const deliveries = [buildDelivery(), buildDelivery({ recipientName: 'Jonas', status: 'failed' })];

  expect(listTexts({}, deliveries)).toEqual([
    'Ingrid Berg notified',
    'Jonas not reached',
    'Sensor is still wet',
  ]);
});

it.each([
  ['pending', 'Alarm centre not reached yet'],
  ['failed', 'Alarm centre not reached'],
  ['unavailable', 'Alarm centre can’t be notified'],
] as const)('does not report a %s delivery as notified', (status, expectedText) => {
  const delivery = buildDelivery({ audience: 'alarmCentre', recipientName: null, status });

  expect(listTexts({}, [delivery])[0]).toBe(expectedText);
});

it('omits the deliveries of an earlier trigger', () => {
  const currentDelivery = buildDelivery();
  const deliveries = [buildDelivery({ at: LAST_WEEK }), currentDelivery];

  expect(selectCurrentDeliveries(buildAlarm({ raisedAt: LAST_WEEK }), deliveries)).toEqual([
    currentDelivery,
  ]);
});

it('does not claim the current state of a sensor that cannot report', () => {
  expect(listTexts({}, [], false)).toEqual(['Sensor was wet at last report']);
});

it('does not call the sensor dry when the alarm ended by its removal', () => {
  expect(listTexts({ resolvedAt: NOW })).toEqual(['Resolved']);
});

it('orders the responses by time', () => {
  const texts = listTexts({
    clearedAt: NOW,
    acknowledgedAt: '2027-01-12T18:35:00.000Z',
    ackByName: 'Jonas',
  });

  expect(texts).toEqual(['Sensor is dry again', 'Acknowledged by Jonas']);
});
