import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/app/contexts';
import { type Action, useAction } from '@/hooks/app/use-action';
import { useDialogs } from '@/hooks/app/use-dialogs';
import { useSelectedDog } from '@/hooks/profile/use-profile';
import { readData } from '@/lib/api/client';
import { buildDogRequest, type DogFormValues } from '@/lib/dogs/dog-form';
import { cacheOwnDog, removeOwnDog } from '@/lib/query/own-dog-updates';
import { queryKeys } from '@/lib/query/query-keys';
import type { Dog, DogProfile } from '@/types/api';

export function useDogProfileQuery(id: string): UseQueryResult<DogProfile> {
  const { api } = useSession();
  const selectedDogId = useSelectedDog().id;

  return useQuery({
    queryKey: queryKeys.dog(id, selectedDogId),
    queryFn: () =>
      readData(api.GET('/dogs/{id}', { params: { path: { id }, query: { selectedDogId } } })),
  });
}

/** Returns a function that updates the dog with `id`, or creates a dog if `id` is undefined. */
export function useSaveDog(id?: string): (values: DogFormValues) => Promise<void> {
  const { api, queryClient } = useSession();

  return async (values) => {
    const body = buildDogRequest(values);
    const dog = id
      ? await readData(api.PATCH('/dogs/{id}', { params: { path: { id } }, body }))
      : await readData(api.POST('/dogs', { body }));
    cacheOwnDog(queryClient, dog);
  };
}

export function useRemoveDog(onRemoved: () => void): Action<[Dog]> {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const { confirmDestructiveAction } = useDialogs();

  return useAction(async ({ id, name }: Dog) => {
    const isConfirmed = await confirmDestructiveAction({
      title: t('common.removeTitle', { name }),
      message: t('dog.removeWarning'),
      confirmLabel: t('common.remove'),
    });
    if (!isConfirmed) return;
    await api.DELETE('/dogs/{id}', { params: { path: { id } } });
    onRemoved();
    removeOwnDog(queryClient, id);
  });
}
