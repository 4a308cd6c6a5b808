import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { LocalNotifications } from '@/lib/adapters';
import type { PushPayload } from '@/types/api';

import { readDelivery } from './content';

interface PressObserver extends Pick<LocalNotifications, 'onPress'> {
  discardPendingPress: () => void;
}

/** Reports each press once. A press that arrives before there is a listener waits for one. */
export function observePresses(): PressObserver {
  const listeners = new Set<(payload: PushPayload) => void>();
  // The press that launches the app arrives both as an event and as the initial notification.
  const pressedDeliveryIds = new Set<string>();
  let pendingPayload: PushPayload | null = null;

  function flushPendingPress(): void {
    const payload = pendingPayload;
    if (payload === null || listeners.size === 0) return;
    pendingPayload = null;
    for (const listener of listeners) listener(payload);
  }

  function recordPress(notification: Notification | undefined): void {
    const delivery = readDelivery(notification);
    if (delivery === null || pressedDeliveryIds.has(delivery.id)) return;
    pressedDeliveryIds.add(delivery.id);
    pendingPayload = delivery.payload;
    flushPendingPress();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) recordPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  void notifee.getInitialNotification().then((initial) => {
    // Without a pressAction it is an old launch intent, which Android reuses when it restores a task.
    if (initial?.pressAction) recordPress(initial.notification);
  });

  return {
    onPress(listener) {
      listeners.add(listener);
      flushPendingPress();
      return () => listeners.delete(listener);
    },
    discardPendingPress() {
      pendingPayload = null;
    },
  };
}
