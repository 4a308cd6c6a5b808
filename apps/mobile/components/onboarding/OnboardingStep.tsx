import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { space } from '@/theme/tokens';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepNumber: number;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ stepNumber, footer, children }: OnboardingStepProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar
          label={t('onboarding.progress', { number: stepNumber, total: STEP_COUNT })}
          value={stepNumber}
          maximum={STEP_COUNT}
        />
      </View>
      <OfflineBanner />
      <ScrollScreen footer={footer}>{children}</ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.m, paddingBottom: space.xs },
});
