import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, cornerRadius, size, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type Variant =
  'primary' | 'success' | 'danger' | 'secondary' | 'plain' | 'inverted' | 'plainInverted';

const COLORS: Record<Variant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'accentFill', content: 'textOnFill' },
  success: { background: 'successFill', content: 'textOnFill' },
  danger: { background: 'dangerFill', content: 'textOnFill' },
  secondary: { background: 'controlBackground', content: 'textPrimary' },
  plain: { content: 'accentText' },
  inverted: { background: 'textOnFill', content: 'accentFill' },
  plainInverted: { content: 'textOnFill' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  shape?: 'regular' | 'pill' | 'compact';
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'regular',
  icon,
  isPending = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { background, content } = COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      color={background}
      style={[styles.button, styles[shape], style]}
    >
      {isPending ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon name={icon} color={content} size={20} />
      )}
      <AppText variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: cornerRadius.button,
  },
  regular: { minHeight: size.button },
  pill: { minHeight: size.pillButton, borderRadius: cornerRadius.round },
  compact: { paddingHorizontal: space.s },
  label: { flexShrink: 1 },
});
