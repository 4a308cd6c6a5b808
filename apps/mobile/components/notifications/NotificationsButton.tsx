import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useNotificationSummaryQuery } from '@/hooks/notifications/use-notifications';
import { appendUnreadCount } from '@/lib/i18n/format-count';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unreadCount = useNotificationSummaryQuery().data?.unreadCount ?? 0;

  return (
    <IconButton
      icon="notifications-outline"
      label={appendUnreadCount(t('notifications.title'), unreadCount)}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
