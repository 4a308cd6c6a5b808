import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

import { Surface } from './Surface';

export function Separator(): ReactNode {
  return <Surface color="separator" style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth, marginStart: space.m },
});
