import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PERSONALITY_APPEARANCE } from '@/components/quiz/personality-appearance';
import { AppText, CompactText } from '@/components/ui/AppText';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Surface } from '@/components/ui/Surface';
import { formatCardFacts, formatCardTitle } from '@/lib/dogs/format-dog';
import { cornerRadius, fixedColors, space } from '@/theme/tokens';
import type { DeckCard } from '@/types/api';

export function CardFace({ card }: { card: DeckCard }): ReactNode {
  const { t } = useTranslation();
  const { personalityType, compatibility } = card;

  return (
    <Surface color="cardBackground" style={styles.face}>
      <Photo url={card.photoUrl} style={StyleSheet.absoluteFill} />
      <CompactText>
        <LinearGradient
          colors={['transparent', fixedColors.photoOverlay, fixedColors.photoScrim]}
          locations={[0, 0.42, 1]}
          style={styles.caption}
        >
          <AppText variant="title" color="textOnFill" numberOfLines={2}>
            {formatCardTitle(card)}
          </AppText>
          <AppText variant="secondary" color="textOnFill">
            {formatCardFacts(card)}
          </AppText>
          {personalityType !== null && (
            <View style={styles.pills}>
              <Pill
                {...PERSONALITY_APPEARANCE[personalityType]}
                label={t(`quiz.types.${personalityType}.name`)}
              />
              {compatibility !== null && (
                <Pill
                  icon="paw"
                  color="textPrimary"
                  label={t('quiz.compatibility', { percent: compatibility })}
                />
              )}
            </View>
          )}
        </LinearGradient>
      </CompactText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: cornerRadius.sheet,
    overflow: 'hidden',
  },
  caption: { gap: 2, padding: space.m, paddingTop: 56 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
});
