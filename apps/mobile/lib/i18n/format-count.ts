import { i18n } from '.';

const MAX_BADGE_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Returns the accessibility label of a control that carries an unread badge. */
export function appendUnreadCount(label: string, unreadCount: number): string {
  return unreadCount > 0 ? i18n.t('common.withUnreadCount', { label, unreadCount }) : label;
}
