import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushMessage, PushTarget } from '@/api/schema';
import { i18n } from '@/i18n';
import type { NotificationPermission, NotificationService } from '../types';

const ALARM_CHANNEL_ID = 'alarms';
const UPDATE_CHANNEL_ID = 'updates';

async function createAndroidChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: i18n.t('common.notificationChannels.alarms'),
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
  await Notifications.setNotificationChannelAsync(UPDATE_CHANNEL_ID, {
    name: i18n.t('common.notificationChannels.updates'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android lets the user block one channel while the app keeps its permission. */
async function isAlarmChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  if (await isAlarmChannelBlocked()) return 'denied';
  return (await Notifications.getPermissionsAsync()).status;
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows its permission prompt only after a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function displayMessage({ id, title, body, isCritical, target }: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { target },
      sound: true,
      interruptionLevel: isCritical ? 'timeSensitive' : 'active',
    },
    trigger: { channelId: isCritical ? ALARM_CHANNEL_ID : UPDATE_CHANNEL_ID },
  });
}

function isPushTarget(value: unknown): value is PushTarget {
  return typeof value === 'object' && value !== null && 'kind' in value;
}

function subscribeToTaps(handler: (target: PushTarget) => void) {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const target = response?.notification.request.content.data?.target;
    if (!isPushTarget(target)) return;
    Notifications.clearLastNotificationResponse();
    handler(target);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    displayMessage,
    dismissMessages: Notifications.dismissAllNotificationsAsync,
    onTap: subscribeToTaps,
  };
}
