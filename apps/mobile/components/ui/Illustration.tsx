import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import dogImage from '@/assets/adaptive-icon-foreground.png';
import { boxShadow, type ColorName, cornerRadius, fixedColors } from '@/theme/tokens';

import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';

const DIAMETER = 132;

interface IllustrationProps {
  icon: IconName;
  color?: ColorName;
}

/** The Playbow dog in a park, beside a bubble that shows the screen's subject. */
export function Illustration({ icon, color = 'accentText' }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <BrandGradient style={styles.scene}>
        <Svg viewBox="0 0 132 132" fill={fixedColors.textOnFill} style={StyleSheet.absoluteFill}>
          <Circle cx={38} cy={30} r={11} opacity={0.22} />
          <Path d="M0 84Q34 62 70 80T132 74V132H0Z" opacity={0.12} />
          <Path d="M0 100Q66 84 132 100V132H0Z" opacity={0.2} />
        </Svg>
        <Image accessibilityLabel="" source={dogImage} contentFit="contain" style={styles.dog} />
      </BrandGradient>
      <Surface color="cardBackground" style={styles.bubble}>
        <Icon name={icon} color={color} size={26} />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: DIAMETER, height: DIAMETER },
  scene: { flex: 1, borderRadius: DIAMETER / 2, overflow: 'hidden' },
  // The image has the wide transparent margin that an Android icon needs.
  dog: { position: 'absolute', top: -10, bottom: -18, left: -14, right: -14 },
  bubble: {
    position: 'absolute',
    top: -2,
    right: -14,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.round,
    boxShadow: boxShadow.floating,
  },
});
