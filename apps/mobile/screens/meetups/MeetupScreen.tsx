import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetupDetail } from '@/components/meetups/MeetupDetail';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useMeetupQuery } from '@/hooks/meetups/use-meetups';
import type { ScreenProps } from '@/types/navigation';

export function MeetupScreen({ route }: ScreenProps<'Meetup'>): ReactNode {
  const { t } = useTranslation();
  const meetupQuery = useMeetupQuery(route.params.meetupId);

  return (
    <>
      <OfflineBanner message={t('offline.checkIn')} />
      <QueryBoundary query={meetupQuery}>
        {(meetup) => <MeetupDetail meetup={meetup} />}
      </QueryBoundary>
    </>
  );
}
