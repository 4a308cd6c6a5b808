import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cornerRadius, size } from '@/theme/tokens';

import { Icon, type IconAppearance } from './Icon';
import { Surface } from './Surface';

export function IconTile({ icon, color }: IconAppearance): ReactNode {
  return (
    <Surface color="controlBackground" style={styles.tile}>
      <Icon name={icon} color={color} size={18} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.cell,
  },
});
