import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { FakeNotifications } from '@/dev/fakes/fake-notifications';
import { boxShadow, cornerRadius, space } from '@/theme/tokens';

const DISPLAY_DURATION_MS = 3000;

export function NotificationOverlay({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactNode {
  const payload = useStore(notifications.store, ({ displayed }) => displayed[0]);

  useEffect(() => {
    if (!payload) return;
    const timer = setTimeout(() => void notifications.cancel(payload.id), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [payload, notifications]);

  if (!payload) return null;
  return (
    <Touchable
      testID="notification-overlay"
      color="cardBackground"
      onPress={() => notifications.pressNotification(payload)}
      style={styles.notification}
    >
      <AppText variant="secondaryStrong">{payload.title}</AppText>
      <AppText variant="secondary" numberOfLines={2}>
        {payload.body}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notification: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    right: space.xs,
    padding: space.s,
    borderRadius: cornerRadius.card,
    boxShadow: boxShadow.floating,
  },
});
