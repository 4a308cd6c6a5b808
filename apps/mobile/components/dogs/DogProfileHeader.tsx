import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/app/use-palette';
import { useCloseScreen } from '@/hooks/app/use-stack-navigation';
import { space } from '@/theme/tokens';

import { PHOTO_HEIGHT } from './DogHero';

/** A floating back button. A bar fades in behind it before any text scrolls underneath. */
export function DogProfileHeader({ scrollY }: { scrollY: SharedValue<number> }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const closeScreen = useCloseScreen();
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get() / PHOTO_HEIGHT, [0.5, 0.8], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top + space.xs }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.screenBackground }, barStyle]}
      />
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        color="textPrimary"
        background="cardBackground"
        onPress={closeScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: space.m,
    paddingBottom: space.xs,
  },
});
