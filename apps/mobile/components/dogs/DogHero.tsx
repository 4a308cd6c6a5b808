import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Photo } from '@/components/ui/Photo';
import { usePalette } from '@/hooks/app/use-palette';
import { space } from '@/theme/tokens';
import type { DogProfile } from '@/types/api';

export const PHOTO_HEIGHT = 300;

export function DogHero({ dog }: { dog: DogProfile }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { screenBackground } = usePalette();
  const transparentBackground = `${screenBackground}00`;

  return (
    <View style={styles.hero}>
      <View style={styles.photoFrame}>
        <Photo url={dog.photoUrl} style={{ height: PHOTO_HEIGHT + insets.top }} />
        {/* Keeps the status bar legible on any photo. */}
        <LinearGradient
          colors={[screenBackground, transparentBackground]}
          style={[styles.fade, { top: 0, height: insets.top * 1.5 }]}
        />
        <LinearGradient
          colors={[transparentBackground, screenBackground]}
          style={[styles.fade, styles.bottomFade]}
        />
      </View>
      <AppText role="heading" variant="display">
        {dog.name}
      </AppText>
      {dog.distanceKm !== null && (
        <AppText color="textSecondary">{t('common.distanceAway', { km: dog.distanceKm })}</AppText>
      )}
      {dog.description !== null && <AppText style={styles.description}>{dog.description}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xxs },
  photoFrame: { marginHorizontal: -space.m, marginTop: -space.m },
  fade: { position: 'absolute', left: 0, right: 0 },
  bottomFade: { bottom: 0, height: 56 },
  description: { marginTop: space.xs },
});
