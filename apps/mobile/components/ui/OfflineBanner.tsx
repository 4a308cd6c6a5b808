import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSessionStatus } from '@/hooks/app/contexts';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { cornerRadius, space } from '@/theme/tokens';

import { AppText, CompactText } from './AppText';
import { Icon } from './Icon';
import { Surface } from './Surface';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useSessionStatus('isOffline');
  const text = message ?? t('offline.general');
  const isFocused = useIsFocused();
  useAnnouncement(isOffline && isFocused ? text : undefined);

  if (!isOffline) return null;
  return (
    <Surface color="cardBackground" style={styles.banner}>
      <Icon name="cloud-offline" color="warningText" size={18} />
      <CompactText>
        <AppText variant="smallStrong" color="warningText" style={styles.message}>
          {text}
        </AppText>
      </CompactText>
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
