import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appTile from '@/assets/app-tile.png';
import { AppText } from '@/components/ui/AppText';
import { cornerRadius, space } from '@/theme/tokens';

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Image accessibilityLabel="" source={appTile} style={styles.tile} />
      <AppText role="heading" variant="display">
        {t('app.name')}
      </AppText>
      <AppText color="textSecondary">{t('app.tagline')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xxs },
  tile: { width: 68, height: 68, marginBottom: space.s, borderRadius: cornerRadius.card },
});
