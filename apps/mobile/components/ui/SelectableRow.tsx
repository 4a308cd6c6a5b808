import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectableRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({
  role,
  title,
  leading,
  isSelected,
  onPress,
}: SelectableRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <AppText style={styles.title}>{title}</AppText>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accentText' : 'textSecondary'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 60,
    paddingHorizontal: space.m,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});
