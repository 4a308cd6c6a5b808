import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/tokens';

import { Surface } from './Surface';

interface ScrollScreenProps {
  children: ReactNode;
  /** Pinned above the home bar, or above the keyboard while that is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollScreen({ children, footer, contentStyle }: ScrollScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.l}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: space.l + (footer ? 0 : bottom) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Surface
            color="screenBackground"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottom + space.s }]}
          >
            {footer}
          </Surface>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.l, padding: space.m },
  footer: { gap: space.xs, paddingHorizontal: space.m, paddingTop: space.s },
});
