import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationService } from './notifications';

const target = { kind: 'alarm', homeId: 'home-1', alarmId: 'alarm-1' } as const;

let mockLastResponse: object | null = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2 },
  getPermissionsAsync: async () => ({ status: 'granted' }),
  getNotificationChannelAsync: async () => ({ importance: 2 }),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

describe('notification service', () => {
  it.each([
    [true, 'alarms'],
    [false, 'updates'],
  ])('displays a message with isCritical %s on the %s channel', async (isCritical, channelId) => {
    const message = { id: 'push-1', title: 'Water leak', body: 'Kitchen', isCritical, target };

    await createNotificationService().displayMessage(message);

    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
      { content: { data: { target } }, trigger: { channelId } },
    ]);
  });

  it.each([
    ['android', 'denied'],
    ['ios', 'granted'],
  ] as const)('on %s reports %s when only the alarm channel is blocked', async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(await createNotificationService().getPermission()).toBe(expected);
  });

  it('reports the tap that launched the app to the first subscriber only', () => {
    mockLastResponse = { notification: { request: { content: { data: { target } } } } };
    const service = createNotificationService();
    const handleTap = jest.fn();

    service.onTap(handleTap);
    service.onTap(handleTap);

    expect(handleTap.mock.calls).toEqual([[target]]);
  });
});
