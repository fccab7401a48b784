import { AccessibilityInfo } from 'react-native';
import { describeError } from '@/i18n/describeError';
import type { Tone } from '@/theme/colors';
import { createStore } from '@/utils/store';

export const currentToast = createStore<{ message: string; tone: Tone } | null>(null);

export function showToast(message: string, tone: Tone = 'success'): void {
  currentToast.setState({ message, tone });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'danger');
}
