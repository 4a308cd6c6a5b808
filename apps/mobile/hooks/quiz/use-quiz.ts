import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/app/contexts';
import { readData } from '@/lib/api/client';
import { cacheOwnDog } from '@/lib/query/own-dog-updates';
import { queryKeys } from '@/lib/query/query-keys';
import type { Dog, Schemas } from '@/types/api';

export function useQuizQuery(): UseQueryResult<Schemas['Quiz']> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.quiz, queryFn: () => readData(api.GET('/quiz')) });
}

export function useSubmitQuiz(
  dog: Dog,
  onSaved: () => void,
): UseMutationResult<Schemas['QuizResult'], Error, number[]> {
  const { api, queryClient } = useSession();
  const params = { path: { id: dog.id } };

  return useMutation({
    mutationFn: (optionIndexes) =>
      readData(api.PUT('/dogs/{id}/quiz', { params, body: { optionIndexes } })),
    onSuccess(result) {
      cacheOwnDog(queryClient, { ...dog, ...result });
      onSaved();
    },
  });
}
