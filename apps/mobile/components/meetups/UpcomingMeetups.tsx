import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Section, SectionTitle } from '@/components/ui/Section';
import { useNow } from '@/hooks/app/use-now';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useMeetupsQuery } from '@/hooks/meetups/use-meetups';
import { formatDayAndTime } from '@/lib/i18n/format-time';
import { formatNames } from '@/lib/matches/match-members';
import { getBoundaryTimes, getDisplayStatus } from '@/lib/meetups/meetup-actions';
import type { Meetup } from '@/types/api';

import { STATUS_APPEARANCE } from './MeetupStatusPill';

export function UpcomingMeetups(): ReactNode {
  const { t } = useTranslation();
  const { data: meetups = [], isLoadingError, refetch } = useMeetupsQuery();

  if (meetups.length === 0 && !isLoadingError) return null;
  return (
    <>
      <Section title={t('meetup.listTitle')}>
        {isLoadingError && (
          <Row kind="action" icon="refresh" title={t('meetup.loadFailed')} onPress={refetch} />
        )}
        {meetups.map((meetup) => (
          <MeetupRow key={meetup.id} meetup={meetup} />
        ))}
      </Section>
      <SectionTitle title={t('matches.chats')} />
    </>
  );
}

function MeetupRow({ meetup }: { meetup: Meetup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = getDisplayStatus(meetup, useNow(getBoundaryTimes(meetup)));
  const isContact = meetup.ownResponse === null;
  const role = isContact
    ? t('meetup.contactFor', {
        names: formatNames(meetup.watchedAttendees.map(({ owner }) => owner)),
      })
    : t(`meetup.statuses.${status}`);

  return (
    <Row
      icon={isContact ? 'shield-checkmark' : 'calendar'}
      iconColor={STATUS_APPEARANCE[status].color}
      title={meetup.parkName}
      maxLineCount={2}
      subtitle={`${formatDayAndTime(meetup.startsAt)} · ${role}`}
      onPress={() => navigation.navigate('Meetup', { meetupId: meetup.id })}
    />
  );
}
