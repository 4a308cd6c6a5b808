import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/app/use-palette';
import { type ColorName, textStyles } from '@/theme/tokens';

/** Text grows with the system's text size up to this size, as the platforms' own titles do. */
const MAX_FONT_SIZE = 40;
const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const textStyle = textStyles[variant];

  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / textStyle.fontSize)}
      style={[
        textStyle,
        { color: palette[color], minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
