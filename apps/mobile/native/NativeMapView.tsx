import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';

import type { MapViewProps } from '@/lib/adapters';
import { computeDegreeSpans } from '@/lib/location/degree-spans';
import type { Coordinates } from '@/types/api';

import { NativeMapMarker } from './NativeMapMarker';

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({
  label,
  center: { lat, lng },
  radiusKm,
  markers,
  bottomInset = 0,
  isStatic = false,
  onPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  // Only a new center or radius moves the map, so any other render keeps the user's panning.
  useEffect(() => {
    // The duration is 0 because a change of `mapPadding` stops an animation halfway on Android.
    if (isReady) mapRef.current?.animateToRegion(computeRegion({ lat, lng }, radiusKm), 0);
  }, [isReady, lat, lng, radiusKm]);

  function reportPress({ nativeEvent: { coordinate } }: MapPressEvent): void {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      accessible={isStatic}
      role={isStatic ? 'img' : undefined}
      aria-label={label}
      style={[styles.map, isStatic && styles.static]}
    >
      <MapView
        ref={mapRef}
        initialRegion={computeRegion({ lat, lng }, radiusKm)}
        // Android applies padding to the Google map, which does not exist before onMapReady.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // Otherwise Android reports a tap on a park's name as a point of interest, not as a press.
        poiClickEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={reportPress}
        style={styles.map}
      >
        {markers.map((marker, index) => (
          // Android reads zIndex only when it creates a marker, so the key includes it.
          <NativeMapMarker key={`${index}:${marker.key}`} marker={marker} zIndex={index} />
        ))}
      </MapView>
    </View>
  );
}

function computeRegion(center: Coordinates, radiusKm: number): Region {
  const spans = computeDegreeSpans(center, radiusKm);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: spans.lat,
    longitudeDelta: spans.lng,
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  static: { pointerEvents: 'none' },
});
