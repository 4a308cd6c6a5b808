import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DogFields } from '@/components/dogs/DogFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { PageHeading } from '@/components/ui/PageHeading';
import { useSaveDog } from '@/hooks/dogs/use-dogs';
import { useDiscardConfirmation } from '@/hooks/forms/use-discard-confirmation';
import { useSubmitForm } from '@/hooks/forms/use-submit-form';
import { type DogFormValues, getDogFormValues } from '@/lib/dogs/dog-form';

export function DogStepScreen(): ReactNode {
  const { t } = useTranslation();
  const saveDog = useSaveDog();
  const form = useSubmitForm<DogFormValues>(getDogFormValues(), saveDog);
  const { isDirty } = useFormState({ control: form.control });
  useDiscardConfirmation(isDirty);

  return (
    <OnboardingStep
      stepNumber={2}
      footer={<SubmitButton form={form} label={t('common.continue')} mentionsFieldErrors />}
    >
      <PageHeading title={t('onboarding.dogTitle')} message={t('onboarding.dogMessage')} />
      <DogFields control={form.control} />
    </OnboardingStep>
  );
}
