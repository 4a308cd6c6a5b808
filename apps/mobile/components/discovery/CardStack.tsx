import { Image } from 'expo-image';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RENDERED_CARD_COUNT } from '@/lib/discovery/deck-order';
import { boxShadow, space } from '@/theme/tokens';
import type { DeckCard, SwipeDirection } from '@/types/api';

import { SelectedDogButton } from './SelectedDogButton';
import { SwipeableCard, type SwipeableCardHandle } from './SwipeableCard';

const PREFETCHED_PHOTO_COUNT = 8;

interface CardStackProps {
  cards: DeckCard[];
  onSwipe: (dogId: string, direction: SwipeDirection) => void;
}

export function CardStack({ cards, onSwipe }: CardStackProps): ReactNode {
  const { t } = useTranslation();
  const topCardRef = useRef<SwipeableCardHandle>(null);
  const [topCard] = cards;

  useEffect(() => {
    const photoUrls = cards.slice(0, PREFETCHED_PHOTO_COUNT).map((card) => card.photoUrl);
    void Image.prefetch(photoUrls.filter(Boolean), 'disk');
  }, [cards]);

  return (
    <>
      <View style={styles.stack}>
        {cards
          .slice(0, RENDERED_CARD_COUNT)
          .reverse()
          .map((card) => (
            <SwipeableCard
              key={card.dogId}
              ref={card === topCard ? topCardRef : undefined}
              card={card}
              isTop={card === topCard}
              onSwipe={onSwipe}
            />
          ))}
      </View>
      <View style={styles.buttons}>
        <View style={styles.selectedDog}>
          <SelectedDogButton />
        </View>
        <IconButton
          icon="close"
          label={t('swipe.pass')}
          diameter={56}
          color="textSecondary"
          background="cardBackground"
          onPress={() => topCardRef.current?.swipeCard('pass')}
          style={styles.button}
        />
        <IconButton
          icon="paw"
          label={t('swipe.boop')}
          diameter={72}
          color="textOnFill"
          background="accentFill"
          onPress={() => topCardRef.current?.swipeCard('boop')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: {
    flex: 1,
    zIndex: 1,
    marginHorizontal: space.m,
    marginTop: space.xxs,
    marginBottom: space.xs,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    paddingVertical: space.s,
  },
  selectedDog: { position: 'absolute', start: space.m },
  button: { boxShadow: boxShadow.floating },
});
