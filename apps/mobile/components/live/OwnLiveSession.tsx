import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useRemainingMs } from '@/hooks/app/use-now';
import { useEndLiveSession } from '@/hooks/live/use-live-sessions';
import { space } from '@/theme/tokens';
import type { LiveSession } from '@/types/api';

export function OwnLiveSession({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(Date.parse(session.endsAt));
  const endSession = useEndLiveSession(session.id);

  return (
    <View style={styles.row}>
      <View accessible style={styles.status}>
        <AppText variant="secondaryStrong" color="dangerText">
          {t('live.timeLeft', { minutes: Math.ceil(remainingMs / millisecondsInMinute) })}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {session.parkName}
        </AppText>
      </View>
      <Button
        variant="danger"
        shape="pill"
        label={t('live.end')}
        isPending={endSession.isPending}
        onPress={endSession.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  status: { flex: 1, paddingStart: space.xxs },
  button: { minWidth: 84 },
});
