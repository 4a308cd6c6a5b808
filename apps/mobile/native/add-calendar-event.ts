// Only the legacy API opens the system's event editor without access to a calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/lib/adapters';

export async function addCalendarEvent(event: CalendarEvent): Promise<'presented' | 'denied'> {
  // On Android, and from iOS 17, the editor runs outside the app and needs no permission.
  const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
  await createEventInCalendarAsync(event);
  return 'presented';
}
