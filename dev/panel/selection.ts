/** These stores outlive the sheet, so that it reopens where it was closed. */
import { createStore } from '@/utils/store';

export const SECTIONS = ['Logins', 'Hubs', 'Inbox', 'System'] as const;

export const selectedSection = createStore<(typeof SECTIONS)[number]>('Logins');
export const selectedSerial = createStore<string | null>(null);
export const expandedDeviceId = createStore<string | null>(null);
