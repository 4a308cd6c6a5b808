import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { usePalette } from '@/hooks/app/use-palette';
import { maxFontScale, textStyles } from '@/theme/tokens';

export function AppTextInput({
  style,
  ...props
}: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  const palette = usePalette();

  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale.regular}
      placeholderTextColor={palette.textSecondary}
      style={[{ color: palette.textPrimary, fontSize: textStyles.body.fontSize }, style]}
      {...props}
    />
  );
}
