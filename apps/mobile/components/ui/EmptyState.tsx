import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Illustration icon={icon} />
      <View style={styles.group}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.group}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.l, padding: space.l },
  group: { gap: space.xs },
});
