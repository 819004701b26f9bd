import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/types/services';

import { useAction } from './useAction';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the first check completes. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  const { run: requestPermission } = useAction(async () => {
    queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
  }, 'Reminders couldn’t be turned on.');
  // The user may have changed the permission in the system settings.
  useForegroundEffect(refetch);

  return { permission, requestPermission };
}
