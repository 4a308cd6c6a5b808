import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildPinMarker } from '@/components/live/map-markers';
import { AppText } from '@/components/ui/AppText';
import { useAdapters } from '@/hooks/app/contexts';
import { formatDayAndTime } from '@/lib/i18n/format-time';
import type { DisplayStatus } from '@/lib/meetups/meetup-actions';
import { cornerRadius, space } from '@/theme/tokens';
import type { Meetup } from '@/types/api';

import { MeetupStatusPill } from './MeetupStatusPill';

const MAP_RADIUS_KM = 0.4;

export function MeetupHeader({
  meetup,
  status,
}: {
  meetup: Meetup;
  status: DisplayStatus;
}): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { parkName } = meetup;

  return (
    <View style={styles.header}>
      <View style={styles.map}>
        <MapView
          isStatic
          label={t('meetup.mapLabel', { parkName })}
          center={meetup}
          radiusKm={MAP_RADIUS_KM}
          markers={[buildPinMarker(meetup, parkName)]}
        />
        <View style={styles.status}>
          <MeetupStatusPill status={status} />
        </View>
      </View>
      <AppText role="heading" variant="heading" selectable>
        {parkName}
      </AppText>
      <AppText color="textSecondary">{formatDayAndTime(meetup.startsAt)}</AppText>
      {meetup.note !== null && <AppText selectable>{meetup.note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xxs },
  map: { height: 168, marginBottom: space.xs, borderRadius: cornerRadius.card, overflow: 'hidden' },
  status: { position: 'absolute', top: space.s, start: space.s },
});
