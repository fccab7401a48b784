import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes, unless its screen is covered. */
export function useAnnouncement(
  message: string | undefined,
  { includesInitialMessage = false } = {},
): void {
  const navigation = useContext(NavigationContext);
  const previousMessage = useRef(includesInitialMessage ? undefined : message);

  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message && isFocused && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [navigation, message]);
}
