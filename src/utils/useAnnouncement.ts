import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes on the focused screen. */
export function useAnnouncement(message: string, { includesInitialMessage = false } = {}): void {
  const isFocused = useIsFocused();
  const previousMessage = useRef(includesInitialMessage ? null : message);

  useEffect(() => {
    if (isFocused && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [isFocused, message]);
}
