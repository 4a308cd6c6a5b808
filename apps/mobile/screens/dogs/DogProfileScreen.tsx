import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DogFacts } from '@/components/dogs/DogFacts';
import { DogHero } from '@/components/dogs/DogHero';
import { DogProfileHeader } from '@/components/dogs/DogProfileHeader';
import { ModerationSection } from '@/components/moderation/ModerationSection';
import { OwnerRow } from '@/components/profile/OwnerRow';
import { PersonalitySection } from '@/components/quiz/PersonalitySection';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/app/contexts';
import { useDogProfileQuery } from '@/hooks/dogs/use-dogs';
import { space } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

export function DogProfileScreen({ route }: ScreenProps<'DogProfile'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { userId } = useSession();
  const dogQuery = useDogProfileQuery(route.params.dogId);
  const scrollY = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  return (
    <>
      <DogProfileHeader scrollY={scrollY} />
      <QueryBoundary query={dogQuery}>
        {(dog) => (
          <Animated.ScrollView
            onScroll={trackScroll}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.l }]}
          >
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
          </Animated.ScrollView>
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.l, padding: space.m },
});
