import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import type { NotificationPermission } from './types';
import { useServices } from './useServices';

/** Read again on each return to the foreground, since it is changed in the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
  });
  return data ?? 'undetermined';
}
