/** The resources of the control API, shared with the dev panel. */
import type { SimulatedHome } from '../simulator/types';

export interface SentMessage {
  /** The sender's idempotency key. */
  id: string;
  channel: 'email' | 'push' | 'sms' | 'alarmCentre';
  /** An email address, a phone number or a push token. */
  to: string;
  subject?: string;
  text: string;
  /** The body of a webhook. */
  payload?: object;
  receivedAt: string;
}

export interface HubSummary {
  serial: string;
  label: string;
  isPluggedIn: boolean;
  isLinkOnline: boolean;
}

export type HubDetail = HubSummary & SimulatedHome;

export interface StackStatus {
  time: string;
  isServerRunning: boolean;
  isPriceSourceReachable: boolean;
  logins: { email: string; displayName: string; description: string }[];
  /** Newest first. */
  signInCodes: { email: string; code: string; receivedAt: string }[];
  hubs: HubSummary[];
}
