import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/components/AppText';
import { useStore } from '@/utils/store';
import type { FakeNotifications } from './fakeNotifications';

const DISPLAY_DURATION_MS = 4000;

interface Props {
  notifications: FakeNotifications;
}

/** Draws the latest notification as the phone's operating system would. */
export function NotificationBanner({ notifications }: Props) {
  const message = useStore(notifications.displayedMessages).at(-1);
  const [dismissedId, setDismissedId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDismissedId(message?.id), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message || message.id === dismissedId) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${message.title}`}
      className="absolute left-16 right-2 top-2 rounded-card border border-border bg-background px-4 py-2"
      onPress={() => {
        setDismissedId(message.id);
        notifications.tapNotification(message.target);
      }}
    >
      <AppText variant="secondary" color="text" numberOfLines={2}>
        {message.title} · {message.body}
      </AppText>
    </Pressable>
  );
}
