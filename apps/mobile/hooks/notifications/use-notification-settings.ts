import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/hooks/app/contexts';
import { type Action, useAction } from '@/hooks/app/use-action';
import { readData } from '@/lib/api/client';
import { queryKeys } from '@/lib/query/query-keys';
import type { Schemas } from '@/types/api';

export type NotificationSettings = Schemas['NotificationSettings'];

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.notificationSettings,
    queryFn: () => readData(api.GET('/me/notification-settings')),
  });
}

export function useSaveNotificationSetting(
  name: keyof NotificationSettings,
): Action<[isEnabled: boolean]> {
  const { api, queryClient } = useSession();

  return useAction(async (isEnabled: boolean) => {
    const body = { [name]: isEnabled };
    await api.PATCH('/me/notification-settings', { body });
    // The response is not cached, because it can predate a concurrent change of another setting.
    queryClient.setQueryData<NotificationSettings>(
      queryKeys.notificationSettings,
      (settings) => settings && { ...settings, ...body },
    );
  });
}
