import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, cornerRadius } from '@/theme/tokens';

import { Surface } from './Surface';

interface ProgressBarProps {
  label: string;
  value: number;
  maximum: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  value,
  maximum,
  color = 'accentText',
}: ProgressBarProps): ReactNode {
  return (
    <Surface
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      color="controlBackground"
      style={styles.bar}
    >
      <Surface color={color} style={[styles.bar, { width: `${(100 * value) / maximum}%` }]} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, minWidth: 6, borderRadius: cornerRadius.round },
});
