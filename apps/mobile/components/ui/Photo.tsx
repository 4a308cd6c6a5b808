import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/app/use-palette';

interface PhotoProps {
  url: string;
  style: ImageProps['style'];
}

/** Decorative to screen readers: every photo stands beside the name of its dog or owner. */
export function Photo({ url, style }: PhotoProps): ReactNode {
  const palette = usePalette();

  return (
    <Image
      accessibilityLabel=""
      source={url}
      cachePolicy="memory-disk"
      draggable={false}
      style={[{ backgroundColor: palette.controlBackground }, style]}
    />
  );
}
