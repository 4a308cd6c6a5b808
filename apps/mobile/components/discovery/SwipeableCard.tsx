import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useCardGesture } from '@/hooks/discovery/use-card-gesture';
import { describeCard } from '@/lib/dogs/format-dog';
import { durationMs } from '@/theme/tokens';
import type { DeckCard, SwipeDirection } from '@/types/api';

import { CardFace } from './CardFace';
import { SwipeLabel } from './SwipeLabel';

const PX_PER_DEGREE = 18;
const NEXT_CARD = { scale: 0.93, offsetY: 10 };
const PRESSED_SCALE = 0.985;

export interface SwipeableCardHandle {
  swipeCard: (direction: SwipeDirection) => void;
}

interface SwipeableCardProps {
  ref?: Ref<SwipeableCardHandle>;
  card: DeckCard;
  isTop: boolean;
  onSwipe: (dogId: string, direction: SwipeDirection) => void;
}

export function SwipeableCard({ ref, card, isTop, onSwipe }: SwipeableCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openProfile = () => navigation.navigate('DogProfile', { dogId: card.dogId });
  const { gesture, offsetX, offsetY, isPressed, swipeCard } = useCardGesture(
    (direction) => onSwipe(card.dogId, direction),
    openProfile,
  );
  useImperativeHandle(ref, () => ({ swipeCard }));

  const restingOffsetY = useDerivedValue(() =>
    withTiming(isTop ? 0 : NEXT_CARD.offsetY, { duration: durationMs.short }),
  );
  const scale = useDerivedValue(() => {
    const topScale = isPressed.get() ? PRESSED_SCALE : 1;
    return withTiming(isTop ? topScale : NEXT_CARD.scale, { duration: durationMs.short });
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() + restingOffsetY.get() },
      { rotate: `${offsetX.get() / PX_PER_DEGREE}deg` },
      { scale: scale.get() },
    ],
  }));

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'boop' || actionName === 'pass') swipeCard(actionName);
    else openProfile();
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible={isTop}
        role={isTop ? 'button' : undefined}
        aria-hidden={!isTop}
        aria-label={describeCard(card)}
        accessibilityActions={[
          { name: 'activate', label: t('dog.viewProfile', { name: card.name }) },
          { name: 'boop', label: t('swipe.boop') },
          { name: 'pass', label: t('swipe.pass') },
        ]}
        onAccessibilityAction={runAccessibilityAction}
        onAccessibilityTap={openProfile}
        style={[StyleSheet.absoluteFill, styles.card, !isTop && styles.nextCard, animatedStyle]}
      >
        <CardFace card={card} />
        <SwipeLabel direction="boop" offsetX={offsetX} />
        <SwipeLabel direction="pass" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { transformOrigin: 'center bottom' },
  nextCard: { pointerEvents: 'none' },
});
