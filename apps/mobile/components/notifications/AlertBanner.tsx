import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, CompactText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useMeetupQuery } from '@/hooks/meetups/use-meetups';
import { useDismissAlert } from '@/hooks/notifications/use-notifications';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
import { isAlertResolved } from '@/lib/meetups/meetup-actions';
import { cornerRadius, space } from '@/theme/tokens';
import type { Schemas } from '@/types/api';

export function AlertBanner({ alert }: { alert: Schemas['Notification'] }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const dismissAlert = useDismissAlert();
  const { data: meetup } = useMeetupQuery(alert.targetId);
  const isResolved = meetup !== undefined && isAlertResolved(meetup, alert.createdAt);
  useAnnouncement(alert.title);

  return (
    <Surface
      role="alert"
      color={isResolved ? 'successFill' : 'dangerFill'}
      style={[styles.banner, { marginTop: insets.top + space.xs }]}
    >
      <Touchable onPress={() => openNotification(alert)} style={styles.content}>
        <Icon name={isResolved ? 'shield-checkmark' : 'warning'} color="textOnFill" />
        <View style={styles.text}>
          <CompactText>
            <AppText variant="secondaryStrong" color="textOnFill" numberOfLines={3}>
              {isResolved ? t('notifications.resolvedAlert', { title: alert.title }) : alert.title}
            </AppText>
            <AppText variant="small" color="textOnFill" numberOfLines={1}>
              {t('notifications.openAlert')}
            </AppText>
          </CompactText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="textOnFill"
        label={t('notifications.dismissAlert')}
        isDisabled={dismissAlert.isPending}
        onPress={() => dismissAlert.run(alert.id)}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.xs,
    borderRadius: cornerRadius.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingStart: space.s,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
