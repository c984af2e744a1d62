import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/notifications';
import { runAction } from '@/stores/unexpectedError';

import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. It is read again on each return to the app. */
  permission: NotificationPermission | undefined;
  /** True when the rider has refused notifications. */
  isDisabled: boolean;
  /** Opens the system prompt, unless the rider has answered it before. */
  requestPermission: () => Promise<void>;
  /** Opens the system prompt, or the phone's settings when it can no longer be shown. */
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: notifications.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });

  return {
    permission,
    isDisabled: permission === 'denied' || permission === 'blocked',
    async requestPermission() {
      if ((await notifications.getPermission()) !== 'undetermined') return;
      queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission());
    },
    enableNotifications: () =>
      runAction(async () => {
        if (permission === 'blocked') await notifications.openSettings();
        else await notifications.requestPermission();
        await refetch();
      }),
  };
}
