import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePalette } from '@/hooks/app/use-palette';
import type { StackParams } from '@/types/navigation';

interface NavigationRootProps {
  linking?: LinkingOptions<StackParams>;
  children: ReactNode;
}

export function NavigationRoot({ linking, children }: NavigationRootProps): ReactNode {
  const palette = usePalette();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    primary: palette.accentText,
    background: palette.screenBackground,
    card: palette.screenBackground,
    text: palette.textPrimary,
    border: palette.separator,
    notification: palette.dangerFill,
  };

  return (
    <NavigationContainer theme={{ ...baseTheme, colors }} linking={linking}>
      {children}
    </NavigationContainer>
  );
}
