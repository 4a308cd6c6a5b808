import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { usePreference, useRequiredContext, useSession } from '@/hooks/app/contexts';
import { readData } from '@/lib/api/client';
import { replaceData } from '@/lib/query/query-client';
import { queryKeys } from '@/lib/query/query-keys';
import type { Dog, Profile, Schemas } from '@/types/api';

export const ProfileContext = createContext<Profile | null>(null);

/** Also keeps the server's copy of the time zone current, for the times in pushes and emails. */
export function useProfileQuery(): UseQueryResult<Profile> {
  const { api } = useSession();

  return useQuery({
    queryKey: queryKeys.profile,
    async queryFn() {
      const profile = await readData(api.GET('/me'));
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      // A zone that the server does not know must not keep the profile from loading.
      if (profile.timeZone !== timeZone)
        await Promise.allSettled([api.PATCH('/me', { body: { timeZone } })]);
      return profile;
    },
  });
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

/** Returns the dog that is swiping. Only for screens after onboarding, when there is one. */
export function useSelectedDog(): Dog {
  const { dogs } = useProfile();
  const selectedDogId = usePreference('selectedDogId');
  const dog = dogs.find(({ id }) => id === selectedDogId) ?? dogs[0];
  if (!dog) throw new Error('profile.dogs is empty.');
  return dog;
}

export function useSaveProfile(): (body: Schemas['PatchedProfileInputRequest']) => Promise<void> {
  const { api, queryClient } = useSession();

  return async (body) => {
    replaceData(queryClient, queryKeys.profile, await readData(api.PATCH('/me', { body })));
  };
}
