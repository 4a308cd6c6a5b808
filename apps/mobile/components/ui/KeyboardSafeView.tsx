import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen down to the home bar, or down to the keyboard while that is open. */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      style={{ flex: 1, marginBottom: insets.bottom }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
