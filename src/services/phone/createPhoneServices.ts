import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking, Share } from 'react-native';
import { createServerSocket } from '@/api/socket';
import { createSocketPushGateway } from '../socketPushGateway';
import type { Services } from '../types';
import { CameraScanner } from './CameraScanner';
import { deviceAuthenticator } from './deviceAuthenticator';
import { playHaptic } from './haptics';
import { NativeTimePicker } from './NativeTimePicker';
import { createNotificationService } from './notifications';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    sendHttpRequest: (url, options) => fetch(url, options),
    createSocket: (credentials) => createServerSocket(apiUrl, credentials),
    createPushGateway: createSocketPushGateway,
    createUuid: randomUUID,
    storage: AsyncStorage,
    notifications: createNotificationService(),
    deviceAuthenticator,
    BarcodeScanner: CameraScanner,
    TimePicker: NativeTimePicker,
    playHaptic,
    callPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
    async shareText(message) {
      await Share.share({ message });
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
