import { Image } from 'expo-image';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { type MapMarker as MarkerHandle, Marker } from 'react-native-maps';

import type { MapMarker } from '@/lib/adapters';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** A downloaded image still has to be decoded and displayed. The second delay is for slow phones. */
const REDRAW_DELAYS_MS = [150, 1500];

interface NativeMapMarkerProps {
  marker: MapMarker;
  zIndex: number;
}

/** Google Maps shows a bitmap of a marker's content, so it is redrawn once the content is complete. */
export function NativeMapMarker({ marker, zIndex }: NativeMapMarkerProps): ReactNode {
  const { lat, lng, label, content, imageUrl, onPress } = marker;
  const markerRef = useRef<MarkerHandle>(null);
  const [isImagePending, setIsImagePending] = useState(Boolean(imageUrl));

  useEffect(() => {
    // A failed download resolves too, and the marker is then drawn without the image.
    if (imageUrl) void Image.prefetch(imageUrl).then(() => setIsImagePending(false));
  }, [imageUrl]);

  useEffect(() => {
    if (isImagePending) return;
    const timers = REDRAW_DELAYS_MS.map((delayMs) =>
      setTimeout(() => markerRef.current?.redraw(), delayMs),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isImagePending]);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {/* The marker takes the size of its first native child, so this view must not be flattened. */}
      <View collapsable={false} accessible role={onPress ? 'button' : 'img'} aria-label={label}>
        {content}
      </View>
    </Marker>
  );
}
