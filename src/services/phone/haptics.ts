import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticEffect } from '../types';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(effect: HapticEffect): void {
  void (effect === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[effect]));
}
