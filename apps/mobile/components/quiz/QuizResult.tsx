import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Illustration } from '@/components/ui/Illustration';
import { PageHeading } from '@/components/ui/PageHeading';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { Dog, PersonalityType } from '@/types/api';

import { PERSONALITY_APPEARANCE } from './personality-appearance';
import { TraitBars } from './TraitBars';

interface QuizResultProps {
  dog: Dog;
  personalityType: PersonalityType;
  onRetake: () => void;
}

export function QuizResult({ dog, personalityType, onRetake }: QuizResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('quiz.retake')} onPress={onRetake} />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </ButtonRow>
  );

  return (
    <ScrollScreen footer={footer}>
      <Illustration {...PERSONALITY_APPEARANCE[personalityType]} />
      <PageHeading
        title={t(`quiz.types.${personalityType}.name`)}
        message={t(`quiz.types.${personalityType}.description`, { name: dog.name })}
        isCentered
      />
      <Section footer={t('quiz.disclaimer')}>
        <TraitBars dogs={[dog]} />
      </Section>
    </ScrollScreen>
  );
}
