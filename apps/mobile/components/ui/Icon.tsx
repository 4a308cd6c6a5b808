import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/app/use-palette';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconAppearance {
  icon: IconName;
  color: ColorName;
}

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'textPrimary', size = 22 }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
