import { useQuery } from '@tanstack/react-query';

import type { PermissionState } from '@/lib/adapters';
import { invalidateKeys } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';

import { useAdapters, useSession } from './contexts';

export type PermissionName = 'location' | 'localNotifications';

interface Permission {
  /** Undefined until the system has answered. Refreshed on each return to the foreground. */
  state?: PermissionState;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestOnce: () => Promise<void>;
  /** Shows the system's prompt or, once that has been answered, the system settings. */
  requestChange: () => Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const adapters = useAdapters();
  const { queryClient } = useSession();
  const { getPermission, requestPermission } = adapters[name];
  const queryKey = queryKeys.permission(name);
  const { data: state } = useQuery({ queryKey, queryFn: getPermission, staleTime: 0 });

  async function requestOnce(): Promise<void> {
    if ((await getPermission()) !== 'undetermined') return;
    await requestPermission();
    await invalidateKeys(queryClient, queryKey);
  }

  async function requestChange(): Promise<void> {
    if (state === 'undetermined') await requestOnce();
    else adapters.openSystemSettings();
  }

  return { state, requestOnce, requestChange };
}
