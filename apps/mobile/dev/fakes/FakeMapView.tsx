import { type ReactNode, useId, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { MapViewProps } from '@/lib/adapters';
import { computeDegreeSpans } from '@/lib/location/degree-spans';

const COLORS = {
  light: { ground: '#e4e9e2', grid: '#f7f9f6' },
  dark: { ground: '#22282b', grid: '#30383c' },
};

/** Draws the markers at their true relative positions on a plain grid. It has no map data. */
export function FakeMapView({
  label,
  center,
  radiusKm,
  markers,
  bottomInset = 0,
  onPress,
}: MapViewProps): ReactNode {
  const colors = COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const patternId = useId();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const origin = { x: width / 2, y: (height - bottomInset) / 2 };
  const diameterPx = 2 * Math.min(origin.x, origin.y);
  const spans = computeDegreeSpans(center, radiusKm);

  function reportPress({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    onPress?.({
      lat: center.lat - ((locationY - origin.y) / diameterPx) * spans.lat,
      lng: center.lng + ((locationX - origin.x) / diameterPx) * spans.lng,
    });
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={reportPress}
      style={[styles.map, { backgroundColor: colors.ground }]}
    >
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={56} height={56} patternUnits="userSpaceOnUse">
            <Path d="M0 28H56M28 0V56" stroke={colors.grid} strokeWidth={3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={marker.onPress}
          style={[
            styles.marker,
            {
              left: origin.x + ((marker.lng - center.lng) / spans.lng) * diameterPx,
              top: origin.y - ((marker.lat - center.lat) / spans.lat) * diameterPx,
            },
          ]}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
