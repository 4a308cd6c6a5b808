import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, cornerRadius, size } from '@/theme/tokens';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  diameter?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accentText',
  background,
  diameter = size.touchTarget,
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      color={background}
      style={[styles.button, { width: diameter, height: diameter }, style]}
    >
      <Icon name={icon} color={color} size={Math.round(diameter * 0.52)} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadius.round },
  badge: { position: 'absolute', top: 0, right: 0 },
});
