import type { ComponentType } from 'react';
import type { ApiClient } from '@/api/client';
import type { PushMessage, PushTarget } from '@/api/schema';
import type { ServerSocket, SocketCredentials } from '@/api/socket';
import type { HttpTransport } from '@/api/transport';
import type { Unsubscribe } from '@/utils/store';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only while the system still allows asking. */
  requestPermission(): Promise<NotificationPermission>;
  displayMessage(message: PushMessage): Promise<void>;
  dismissMessages(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(handler: (target: PushTarget) => void): Unsubscribe;
}

export type AuthenticationResult = 'passed' | 'cancelled' | 'failed' | 'noScreenLock';

export interface DeviceAuthenticator {
  /** Runs the phone's biometric check, with its PIN as the fallback. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface BarcodeScannerProps {
  onScan: (content: string) => void;
}

export interface TimePickerProps {
  /** `HH:mm` */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export type HapticEffect = 'selection' | 'success' | 'warning' | 'error';

/** Everything that the app needs from the phone and the network. */
export interface Services {
  apiUrl: string;
  sendHttpRequest: HttpTransport;
  createSocket(credentials: SocketCredentials): ServerSocket;
  createPushGateway(api: ApiClient, socket: ServerSocket): PushGateway;
  createUuid(): string;
  storage: KeyValueStorage;
  notifications: NotificationService;
  deviceAuthenticator: DeviceAuthenticator;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  /** Open while mounted. */
  TimePicker: ComponentType<TimePickerProps>;
  playHaptic(effect: HapticEffect): void;
  /** Rejects on a device that cannot make calls. */
  callPhoneNumber(phoneNumber: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
