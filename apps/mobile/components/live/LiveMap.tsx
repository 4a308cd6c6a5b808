import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Pill } from '@/components/ui/Pill';
import { Surface } from '@/components/ui/Surface';
import { useAdapters } from '@/hooks/app/contexts';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useParksQuery, useRunningSessions } from '@/hooks/live/use-live-sessions';
import { getParkVenue, getSessionVenue, getVenueKey, groupByVenue } from '@/lib/live/venues';
import { boxShadow, cornerRadius, space } from '@/theme/tokens';
import type { Coordinates, Venue } from '@/types/api';

import { LivePanel } from './LivePanel';
import { buildLiveMarker, buildParkMarker } from './map-markers';

export function LiveMap({
  center,
  radiusKm,
}: {
  center: Coordinates;
  radiusKm: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { MapView } = useAdapters();
  const parks = useParksQuery().data ?? [];
  const sessions = useRunningSessions();
  const [selectedVenue, setSelectedVenue] = useState<Venue>();
  const [panelHeight, setPanelHeight] = useState(0);

  const sessionsByVenue = groupByVenue(sessions);
  const parkMarkers = parks
    .filter((park) => !sessionsByVenue.has(getVenueKey(park)))
    .map((park) => buildParkMarker(park, () => setSelectedVenue(getParkVenue(park))));
  const liveMarkers = [...sessionsByVenue.values()].map((group) =>
    buildLiveMarker(group, () => setSelectedVenue(getSessionVenue(group[0]))),
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          label={t('live.mapLabel')}
          center={center}
          radiusKm={radiusKm}
          markers={[...parkMarkers, ...liveMarkers]}
          bottomInset={panelHeight + space.m}
        />
      </View>
      <View style={styles.statusBar}>
        <View style={styles.floating}>
          <Pill
            icon="radio"
            color={sessions.length > 0 ? 'dangerText' : 'textSecondary'}
            label={t('live.status', { sessionCount: sessions.length, km: radiusKm })}
          />
        </View>
        <IconButton
          icon="options-outline"
          label={t('live.changeDistance')}
          background="cardBackground"
          onPress={() => navigation.navigate('Filters')}
          style={styles.floating}
        />
      </View>
      <OfflineBanner message={t('offline.goLive')} />
      <Surface
        color="cardBackground"
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        style={styles.panel}
      >
        <CompactText>
          <LivePanel
            sessions={sessions}
            selectedVenue={selectedVenue}
            onClearVenue={() => setSelectedVenue(undefined)}
          />
        </CompactText>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    pointerEvents: 'box-none',
  },
  floating: { flexShrink: 1, borderRadius: cornerRadius.round, boxShadow: boxShadow.floating },
  panel: {
    maxHeight: '46%',
    margin: space.m,
    marginTop: 'auto',
    borderRadius: cornerRadius.sheet,
    boxShadow: boxShadow.floating,
  },
});
