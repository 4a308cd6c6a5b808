import { type ReactNode, useState } from 'react';

import { QuizForm } from '@/components/quiz/QuizForm';
import { QuizResult } from '@/components/quiz/QuizResult';
import { NotFoundState } from '@/components/ui/ErrorState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useProfile } from '@/hooks/profile/use-profile';
import { useQuizQuery } from '@/hooks/quiz/use-quiz';
import type { ScreenProps } from '@/types/navigation';

export function QuizScreen({ route }: ScreenProps<'Quiz'>): ReactNode {
  const dog = useProfile().dogs.find(({ id }) => id === route.params.dogId);
  const quizQuery = useQuizQuery();
  const [isRetaking, setIsRetaking] = useState(false);

  if (!dog) return <NotFoundState />;
  if (dog.personalityType && !isRetaking) {
    return (
      <QuizResult
        dog={dog}
        personalityType={dog.personalityType}
        onRetake={() => setIsRetaking(true)}
      />
    );
  }
  return (
    <QueryBoundary query={quizQuery}>
      {({ questions }) => (
        <QuizForm dog={dog} questions={questions} onSaved={() => setIsRetaking(false)} />
      )}
    </QueryBoundary>
  );
}
