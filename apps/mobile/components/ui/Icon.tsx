import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/app/use-palette';
import type { ColorName } from '@/theme/tokens';

/** Under the family name of the font that app.config.ts embeds, icons need no asynchronous load. */
const EmbeddedIcons = createIconSet(Ionicons.glyphMap, 'Ionicons', Ionicons.font.ionicons);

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
  return <EmbeddedIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
