import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerRow } from '@/components/profile/OwnerRow';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/app/contexts';
import { useNow } from '@/hooks/app/use-now';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useAddToCalendar, useStatusActions } from '@/hooks/meetups/use-meetup-actions';
import {
  canCancel,
  getBoundaryTimes,
  getDisplayStatus,
  hasArrived,
  hasMainAction,
} from '@/lib/meetups/meetup-actions';
import type { Meetup } from '@/types/api';

import { MainMeetupAction } from './MainMeetupAction';
import { MeetupContactsSection } from './MeetupContactsSection';
import { MeetupHeader } from './MeetupHeader';
import { OwnSafetySection } from './OwnSafetySection';
import { SafetyStateRow } from './SafetyStateRow';

/** A safety contact gets no `ownSafety`, `ownResponse` or `matchId`, and so sees no action. */
export function MeetupDetail({ meetup }: { meetup: Meetup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { userId } = useSession();
  const now = useNow(getBoundaryTimes(meetup));
  const { cancel } = useStatusActions(meetup);
  const addToCalendar = useAddToCalendar(meetup);
  const { matchId, ownSafety } = meetup;
  const status = getDisplayStatus(meetup, now);

  return (
    <ScrollScreen
      footer={hasMainAction(meetup, now) && <MainMeetupAction meetup={meetup} now={now} />}
    >
      <MeetupHeader meetup={meetup} status={status} />
      {meetup.watchedAttendees.map((safety) => (
        <Section
          key={safety.owner.id}
          title={t('meetup.checkInOf', { name: safety.owner.name })}
          footer={t(safety.hasOpenAlert ? 'meetup.contactAdvice' : 'meetup.contactNote', {
            name: safety.owner.name,
          })}
        >
          <SafetyStateRow safety={safety} />
        </Section>
      ))}
      {ownSafety && <OwnSafetySection meetup={meetup} safety={ownSafety} now={now} />}
      <Section title={t('meetup.attendees')}>
        {meetup.attendees.map((owner) => (
          <OwnerRow
            key={owner.id}
            owner={owner}
            title={owner.id === userId ? t('common.you') : owner.name}
            subtitle={hasArrived(meetup, owner.id) ? t('meetup.safetyStates.arrived') : undefined}
          />
        ))}
      </Section>
      {ownSafety && <MeetupContactsSection meetup={meetup} />}
      <Section>
        {matchId !== null && (
          <Row
            icon="chatbubble"
            title={t('meetup.openChat')}
            onPress={() => navigation.popTo('Chat', { matchId })}
          />
        )}
        {ownSafety && status === 'accepted' && (
          <Row
            kind="action"
            icon="calendar"
            title={t('meetup.addToCalendar')}
            onPress={addToCalendar.run}
          />
        )}
        {canCancel(meetup, now) && (
          <Row
            kind="destructive"
            icon="close-circle"
            title={t('meetup.cancel')}
            isPending={cancel.isPending}
            onPress={cancel.run}
          />
        )}
      </Section>
    </ScrollScreen>
  );
}
