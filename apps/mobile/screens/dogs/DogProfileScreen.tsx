import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DogFacts } from '@/components/dogs/DogFacts';
import { DogHero } from '@/components/dogs/DogHero';
import { ModerationSection } from '@/components/moderation/ModerationSection';
import { OwnerRow } from '@/components/profile/OwnerRow';
import { PersonalitySection } from '@/components/quiz/PersonalitySection';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/app/contexts';
import { useDogProfileQuery } from '@/hooks/dogs/use-dogs';
import { space } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

export function DogProfileScreen({ navigation, route }: ScreenProps<'DogProfile'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { userId } = useSession();
  const dogQuery = useDogProfileQuery(route.params.dogId);

  return (
    <>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        color="textOnFill"
        background="photoOverlay"
        onPress={() => navigation.goBack()}
        style={[styles.backButton, { top: insets.top + space.xs }]}
      />
      <QueryBoundary query={dogQuery}>
        {(dog) => (
          <ScrollScreen>
            <DogHero dog={dog} />
            <DogFacts dog={dog} />
            <PersonalitySection dog={dog} />
            <Section title={t('dog.withOwner')}>
              <OwnerRow
                owner={dog.owner}
                subtitle={t(`owner.accountTypes.${dog.owner.accountType}`)}
              />
            </Section>
            {dog.ownerId !== userId && <ModerationSection owner={dog.owner} />}
          </ScrollScreen>
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', start: space.m, zIndex: 1 },
});
