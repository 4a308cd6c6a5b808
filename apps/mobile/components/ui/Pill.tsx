import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, cornerRadius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconAppearance } from './Icon';
import { Surface } from './Surface';

interface PillProps extends IconAppearance {
  label: string;
  background?: ColorName;
}

export function Pill({ icon, color, label, background = 'cardBackground' }: PillProps): ReactNode {
  return (
    <Surface color={background} style={styles.pill}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xxs,
    paddingHorizontal: space.s,
    paddingVertical: 6,
    borderRadius: cornerRadius.round,
  },
  label: { flexShrink: 1 },
});
