import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSessionStatus } from '@/hooks/app/contexts';
import { cornerRadius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Surface } from './Surface';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useSessionStatus('isOffline');

  if (!isOffline) return null;
  return (
    <Surface aria-live="polite" color="cardBackground" style={styles.banner}>
      <Icon name="cloud-offline" color="warningText" size={18} />
      <AppText variant="smallStrong" color="warningText" style={styles.message}>
        {message ?? t('offline.general')}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.m,
    marginVertical: space.xxs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: cornerRadius.button,
  },
  message: { flex: 1 },
});
