import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { SWIPE_THRESHOLD_PX } from '@/hooks/discovery/use-card-gesture';
import { cornerRadius, fixedColors, space } from '@/theme/tokens';
import type { SwipeDirection } from '@/types/api';

interface SwipeLabelProps {
  direction: SwipeDirection;
  offsetX: SharedValue<number>;
}

/** BOOP or PASS, fading in as the card is dragged in that direction. */
export function SwipeLabel({ direction, offsetX }: SwipeLabelProps): ReactNode {
  const { t } = useTranslation();
  const thresholdX = direction === 'boop' ? SWIPE_THRESHOLD_PX : -SWIPE_THRESHOLD_PX;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp(offsetX.get() / thresholdX, 0, 1),
  }));

  return (
    <Animated.View aria-hidden style={[styles.label, styles[direction], animatedStyle]}>
      <AppText variant="title" color="textOnFill" style={styles.text}>
        {t(`swipe.${direction}`)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: space.xl,
    paddingHorizontal: space.m,
    paddingVertical: space.xxs,
    borderRadius: cornerRadius.button,
  },
  boop: {
    left: space.l,
    backgroundColor: fixedColors.accentFill,
    transform: [{ rotate: '-12deg' }],
  },
  pass: {
    right: space.l,
    backgroundColor: fixedColors.photoOverlay,
    transform: [{ rotate: '12deg' }],
  },
  text: { letterSpacing: 2, textTransform: 'uppercase' },
});
