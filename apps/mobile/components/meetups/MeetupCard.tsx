import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/app/use-now';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useMeetupQuery } from '@/hooks/meetups/use-meetups';
import { formatDayAndTime } from '@/lib/i18n/format-time';
import { canRespond, getBoundaryTimes, getDisplayStatus } from '@/lib/meetups/meetup-actions';
import { cornerRadius, space } from '@/theme/tokens';

import { MeetupStatusPill } from './MeetupStatusPill';
import { ResponseButtons } from './ResponseButtons';

interface MeetupCardProps {
  meetupId: string;
  /** Shown until the meetup has loaded. */
  summary: string;
  style: StyleProp<ViewStyle>;
}

export function MeetupCard({ meetupId, summary, style }: MeetupCardProps): ReactNode {
  const navigation = useStackNavigation();
  const { data: meetup } = useMeetupQuery(meetupId);
  const now = useNow(meetup ? getBoundaryTimes(meetup) : []);

  return (
    <Surface color="cardBackground" style={[styles.card, style]}>
      <Touchable onPress={() => navigation.navigate('Meetup', { meetupId })} style={styles.details}>
        {meetup ? (
          <>
            <MeetupStatusPill
              status={getDisplayStatus(meetup, now)}
              background="screenBackground"
            />
            <AppText variant="bodyStrong">{meetup.parkName}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {formatDayAndTime(meetup.startsAt)}
            </AppText>
            {meetup.note !== null && <AppText variant="secondary">{meetup.note}</AppText>}
          </>
        ) : (
          <AppText>{summary}</AppText>
        )}
      </Touchable>
      {meetup && canRespond(meetup, now) && <ResponseButtons meetup={meetup} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.s, borderRadius: cornerRadius.card },
  details: { gap: space.xxs },
});
