import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { brandGradient } from '@/theme/tokens';

export function BrandGradient(props: ViewProps): ReactNode {
  return <LinearGradient colors={brandGradient} start={[0, 0]} end={[1, 1]} {...props} />;
}
