import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Surface } from '@/components/ui/Surface';
import type { FakeDialogs } from '@/dev/fakes/fake-dialogs';
import { cornerRadius, space } from '@/theme/tokens';

export function DialogOverlay({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const { dialog } = useStore(dialogs.store);

  if (!dialog) return null;
  return (
    <Surface
      color="photoOverlay"
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Surface
        role="alertdialog"
        aria-label={dialog.title}
        color="cardBackground"
        style={styles.dialog}
      >
        <AppText variant="bodyStrong" isCentered>
          {dialog.title}
        </AppText>
        <AppText variant="secondary" isCentered>
          {dialog.message}
        </AppText>
        {dialog.buttons.map(({ label, isDestructive, onPress }) => (
          <Button
            key={label}
            variant={isDestructive ? 'danger' : 'secondary'}
            shape="compact"
            label={label}
            onPress={onPress}
          />
        ))}
      </Surface>
    </Surface>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  dialog: { width: 280, gap: space.xs, padding: space.m, borderRadius: cornerRadius.sheet },
});
