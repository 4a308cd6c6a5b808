/** Converts between a push payload and a Notifee notification. */
import { AndroidStyle, type Notification } from '@notifee/react-native';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { getCategory } from '@/lib/push/notification-kinds';
import { fixedColors } from '@/theme/tokens';
import type { PushPayload } from '@/types/api';

/** The drawable that app.config.ts adds to the Android project. */
const ANDROID_ICON_NAME = 'notification_icon';

interface Delivery {
  /** Unique to one displayed notification, whereas a repeated prompt reuses `payload.id`. */
  id: string;
  payload: PushPayload;
}

export function buildNotification(payload: PushPayload): Notification {
  const delivery: Delivery = { id: randomUUID(), payload };
  const content = Platform.OS === 'ios' ? buildIosContent(payload) : buildAndroidContent(payload);
  return { ...content, id: payload.id, data: { delivery: JSON.stringify(delivery) } };
}

/** Returns null for a notification that `buildNotification` did not build. */
export function readDelivery(notification: Notification | undefined): Delivery | null {
  const json = notification?.data?.delivery;
  return typeof json === 'string' ? (JSON.parse(json) as Delivery) : null;
}

function buildIosContent({ kind, title, body, targetId }: PushPayload): Notification {
  const interruptionLevel = getCategory(kind) === 'safety' ? 'timeSensitive' : 'active';
  return { title, body, ios: { sound: 'default', threadId: targetId, interruptionLevel } };
}

function buildAndroidContent({ kind, title, body }: PushPayload): Notification {
  const bodyHtml = escapeHtml(body);
  return {
    title: escapeHtml(title),
    body: bodyHtml,
    android: {
      channelId: getCategory(kind),
      smallIcon: ANDROID_ICON_NAME,
      color: fixedColors.accentFill,
      showTimestamp: true,
      // Without this action, a press does not open the app.
      pressAction: { id: 'default' },
      // Notifee rejects this style with an empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: bodyHtml } }),
    },
  };
}

/** Notifee parses text as HTML on Android, and names and messages come from other users. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}
