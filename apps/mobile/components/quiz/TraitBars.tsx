import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionBody } from '@/components/ui/Section';
import { type ColorName, space } from '@/theme/tokens';
import type { Dog, PersonalityType } from '@/types/api';

/** The order of a quiz vector's elements. */
const TRAITS: PersonalityType[] = ['explorer', 'cuddler', 'athlete', 'guardian', 'clown'];
const MAX_TRAIT_SCORE = 4;
const DOG_COLORS: ColorName[] = ['accentText', 'textSecondary'];

/** One dog's trait scores, or two dogs' side by side. */
export function TraitBars({ dogs }: { dogs: Dog[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <SectionBody>
      {dogs.length > 1 && (
        <View style={styles.line}>
          {dogs.map((dog, dogIndex) => (
            <View key={dog.id} style={styles.legendEntry}>
              <Icon name="ellipse" color={DOG_COLORS[dogIndex]} size={10} />
              <AppText variant="smallStrong" color={DOG_COLORS[dogIndex]} style={styles.legendName}>
                {dog.name}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {TRAITS.map((trait, traitIndex) => (
        <View key={trait} style={styles.line}>
          <AppText aria-hidden variant="secondary" style={styles.traitName}>
            {t(`quiz.types.${trait}.name`)}
          </AppText>
          <View style={styles.bars}>
            {dogs.map((dog, dogIndex) => (
              <ProgressBar
                key={dog.id}
                label={t('quiz.traitOfDog', {
                  trait: t(`quiz.types.${trait}.name`),
                  name: dog.name,
                })}
                value={dog.quizVector?.[traitIndex] ?? 0}
                maximum={MAX_TRAIT_SCORE}
                color={DOG_COLORS[dogIndex]}
              />
            ))}
          </View>
        </View>
      ))}
    </SectionBody>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, maxWidth: '100%' },
  legendName: { flexShrink: 1 },
  traitName: { minWidth: 72 },
  bars: { flex: 1, minWidth: 150, gap: space.xxs },
});
