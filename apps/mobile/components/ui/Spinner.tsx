import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/app/use-palette';
import type { ColorName } from '@/theme/tokens';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'textSecondary', size }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={palette[color]}
      size={size}
    />
  );
}
