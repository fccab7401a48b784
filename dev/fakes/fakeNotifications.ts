import type { PushMessage, PushTarget } from '@/api/schema';
import type { NotificationPermission, NotificationService } from '@/services/types';
import { createEmitter, createStore, type Store } from '@/utils/store';

export interface FakeNotifications extends NotificationService {
  displayedMessages: Store<PushMessage[]>;
  tapNotification(target: PushTarget): void;
}

export function createFakeNotifications(
  initialPermission: NotificationPermission,
): FakeNotifications {
  const displayedMessages = createStore<PushMessage[]>([]);
  const taps = createEmitter<PushTarget>();
  let permission = initialPermission;
  return {
    displayedMessages,
    tapNotification: taps.emit,
    onTap: taps.subscribe,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async displayMessage(message) {
      if (permission === 'granted') {
        displayedMessages.setState([...displayedMessages.getState(), message]);
      }
    },
    dismissMessages: async () => displayedMessages.setState([]),
  };
}
