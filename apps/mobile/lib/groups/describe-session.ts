import { i18n } from '@/lib/i18n';
import type { GroupSession } from '@/types/api';

export function describeGroupSession({
  state,
  guestId,
  friend,
  friendStatus,
}: GroupSession): string {
  if (state === 'ended' && guestId === null) return i18n.t('group.invitationEnded');
  return i18n.t(`group.statuses.${friendStatus}`, { name: friend?.name });
}
