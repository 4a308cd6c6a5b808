import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { usePermission } from '@/hooks/app/use-permission';
import { useAlertContacts, useConfirmSafety } from '@/hooks/meetups/use-safety-actions';
import { formatTime } from '@/lib/i18n/format-time';
import { canUseDepartureTimer, isSafetyWindowOpen } from '@/lib/meetups/meetup-actions';
import type { Meetup, OwnSafety } from '@/types/api';

import { DepartureTimer } from './DepartureTimer';
import { SafetyStateRow } from './SafetyStateRow';

interface OwnSafetySectionProps {
  meetup: Meetup;
  safety: OwnSafety;
  now: number;
}

export function OwnSafetySection({ meetup, safety, now }: OwnSafetySectionProps): ReactNode {
  const { t } = useTranslation();
  const alertContacts = useAlertContacts(meetup);
  const confirmSafety = useConfirmSafety(meetup);
  const notificationPermission = usePermission('localNotifications');
  const hasPendingPrompt = safety.checkInDueAt !== null || safety.departureDueAt !== null;

  function getExplanation(): string | undefined {
    if (safety.hasOpenAlert) return t('meetup.openAlertNote');
    if (safety.checkInDueAt)
      return t('meetup.checkInNote', { time: formatTime(safety.checkInDueAt) });
    return undefined;
  }

  return (
    <Section title={t('meetup.ownCheckIn')} footer={getExplanation()}>
      <SafetyStateRow safety={safety} />
      {canUseDepartureTimer(meetup, now) && (
        <DepartureTimer meetup={meetup} dueAt={safety.departureDueAt} />
      )}
      {/* Not pinned where "I've arrived" was, so that a double tap cannot end the check-in. */}
      {safety.state === 'arrived' &&
        safety.departureDueAt === null &&
        isSafetyWindowOpen(meetup, now) && (
          <Row
            kind="action"
            icon="home"
            title={t('meetup.homeSafe')}
            isPending={confirmSafety.isPending}
            onPress={confirmSafety.run}
          />
        )}
      {hasPendingPrompt && notificationPermission.state !== 'granted' && (
        <Row
          kind="action"
          icon="notifications-off"
          iconColor="warningText"
          title={t('meetup.enableReminders')}
          onPress={notificationPermission.requestChange}
        />
      )}
      {isSafetyWindowOpen(meetup, now) && (
        <Row
          kind="destructive"
          icon="alert-circle"
          title={t('meetup.alertContacts')}
          isPending={alertContacts.isPending}
          onPress={alertContacts.run}
        />
      )}
    </Section>
  );
}
