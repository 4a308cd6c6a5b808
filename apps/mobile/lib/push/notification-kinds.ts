import type { PushPayload } from '@/types/api';

export type NotificationKind = PushPayload['kind'];
export type NotificationCategory = 'matches' | 'messages' | 'meetups' | 'nearbyLive' | 'safety';

export function getCategory(kind: NotificationKind): NotificationCategory {
  if (kind === 'match' || kind === 'group_match') return 'matches';
  if (kind === 'message') return 'messages';
  if (kind === 'nearby_live') return 'nearbyLive';
  return kind.startsWith('meetup_') ? 'meetups' : 'safety';
}

export function isAlert(kind: NotificationKind): boolean {
  return kind === 'check_in_missed' || kind === 'departure_missed' || kind === 'help_requested';
}

export function isPrompt(kind: NotificationKind): boolean {
  return kind === 'check_in_prompt' || kind === 'departure_prompt';
}
