import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { OfflineBanner } from './OfflineBanner';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

export function TabScreen({ title, actions, offlineMessage, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <OfflineBanner message={offlineMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingStart: space.m,
    paddingEnd: space.xs,
  },
  title: { flex: 1 },
});
