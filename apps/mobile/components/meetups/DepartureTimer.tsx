import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionBody } from '@/components/ui/Section';
import {
  TIMER_EXTENSION_MINUTES,
  type TimerHours,
  useDepartureTimer,
} from '@/hooks/meetups/use-safety-actions';
import { formatTime } from '@/lib/i18n/format-time';
import { space } from '@/theme/tokens';
import type { Meetup } from '@/types/api';

const DURATIONS_HOURS: TimerHours[] = [1, 2, 3];

export function DepartureTimer({
  meetup,
  dueAt,
}: {
  meetup: Meetup;
  dueAt: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { start, extend } = useDepartureTimer(meetup);

  return (
    <SectionBody>
      <View>
        <AppText>
          {dueAt ? t('meetup.timerRunning', { time: formatTime(dueAt) }) : t('meetup.timerOffer')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('meetup.timerNote')}
        </AppText>
      </View>
      {dueAt ? (
        <Button
          variant="secondary"
          shape="compact"
          label={t('meetup.extendTimer', { minutes: TIMER_EXTENSION_MINUTES })}
          isPending={extend.isPending}
          onPress={() => extend.run(dueAt)}
        />
      ) : (
        <View style={styles.durations}>
          {DURATIONS_HOURS.map((hours) => (
            <Button
              key={hours}
              variant="secondary"
              shape="compact"
              label={t(`meetup.timerDurations.${hours}`)}
              isDisabled={start.isPending}
              onPress={() => start.run(hours)}
              style={styles.duration}
            />
          ))}
        </View>
      )}
    </SectionBody>
  );
}

const styles = StyleSheet.create({
  durations: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  duration: { flexGrow: 1, paddingHorizontal: space.xxs },
});
