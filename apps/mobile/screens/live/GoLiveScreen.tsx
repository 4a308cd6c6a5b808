import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { DogsField } from '@/components/live/DogsField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { VenueField } from '@/components/venues/VenueField';
import { useSessionStatus } from '@/hooks/app/contexts';
import { useModalForm } from '@/hooks/forms/use-modal-form';
import { type GoLiveValues, useGoLive } from '@/hooks/live/use-live-sessions';
import { useProfile, useSelectedDog } from '@/hooks/profile/use-profile';
import type { ScreenProps } from '@/types/navigation';

const DURATIONS_MINUTES: GoLiveValues['durationMinutes'][] = [30, 60, 120];

export function GoLiveScreen({ route }: ScreenProps<'GoLive'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useSessionStatus('isOffline');
  const { dogs } = useProfile();
  const selectedDog = useSelectedDog();
  const goLive = useGoLive();
  const form = useModalForm<GoLiveValues>(
    { venue: route.params.venue, durationMinutes: 60, dogIds: [selectedDog.id] },
    goLive,
  );

  return (
    <>
      <OfflineBanner message={t('offline.goLive')} />
      <ScrollScreen
        footer={
          <SubmitButton
            form={form}
            variant="success"
            shape="pill"
            icon="radio"
            label={t('live.goLive')}
            isDisabled={isOffline}
          />
        }
      >
        <Section footer={t('live.visibilityNote')}>
          <VenueField control={form.control} name="venue" />
          <ChoiceField
            control={form.control}
            name="durationMinutes"
            label={t('live.duration')}
            segments={DURATIONS_MINUTES.map((minutes) => ({
              value: minutes,
              label: t('time.minutes', { minutes }),
            }))}
          />
        </Section>
        {dogs.length > 1 && <DogsField control={form.control} dogs={dogs} />}
      </ScrollScreen>
    </>
  );
}
