import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { cornerRadius, size } from '@/theme/tokens';

export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactNode {
  const isDark = useColorScheme() === 'dark';

  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={cornerRadius.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: size.button },
});
